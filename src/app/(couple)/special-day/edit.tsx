import { SpecialDayEditor } from '@/components/specialDays/SpecialDayEditor';
import { withParams } from '@/ui/navigation';

export default withParams(SpecialDayEditor);
