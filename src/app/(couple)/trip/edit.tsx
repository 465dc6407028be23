import { TripEditor } from '@/components/trips/TripEditor';
import { withParams } from '@/ui/navigation';

export default withParams(TripEditor);
