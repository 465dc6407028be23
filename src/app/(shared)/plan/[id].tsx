import { PlanDetail } from '@/components/plans/PlanDetail';
import { withParams } from '@/ui/navigation';

export default withParams(PlanDetail);
