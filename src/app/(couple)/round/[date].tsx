import { RoundDetail } from '@/components/game/RoundDetail';
import { withParams } from '@/ui/navigation';

export default withParams(RoundDetail);
