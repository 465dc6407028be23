import { PlanEditor } from '@/components/plans/PlanEditor';
import { withParams } from '@/ui/navigation';

export default withParams(PlanEditor);
