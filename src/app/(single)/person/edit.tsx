import { PersonEditor } from '@/components/people/PersonEditor';
import { withParams } from '@/ui/navigation';

export default withParams(PersonEditor);
