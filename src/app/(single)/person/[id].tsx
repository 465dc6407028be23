import { PersonDetail } from '@/components/people/PersonDetail';
import { withParams } from '@/ui/navigation';

export default withParams(PersonDetail);
