import { Invitation } from '@/components/partner/Invitation';
import { withParams } from '@/ui/navigation';

export default withParams(Invitation);
