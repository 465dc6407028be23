import { TripDetail } from '@/components/trips/TripDetail';
import { withParams } from '@/ui/navigation';

export default withParams(TripDetail);
