import { DateEditor } from '@/components/dates/DateEditor';
import { withParams } from '@/ui/navigation';

export default withParams(DateEditor);
