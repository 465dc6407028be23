import { RecapScreen } from '@/components/recap/RecapScreen';
import { withParams } from '@/ui/navigation';

export default withParams(RecapScreen);
