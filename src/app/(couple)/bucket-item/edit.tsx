import { BucketItemEditor } from '@/components/plans/BucketItemEditor';
import { withParams } from '@/ui/navigation';

export default withParams(BucketItemEditor);
