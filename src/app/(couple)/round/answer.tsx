import { TakeTurn } from '@/components/game/TakeTurn';
import { withParams } from '@/ui/navigation';

export default withParams(TakeTurn);
