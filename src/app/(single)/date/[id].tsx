import { DateDetail } from '@/components/dates/DateDetail';
import { withParams } from '@/ui/navigation';

export default withParams(DateDetail);
