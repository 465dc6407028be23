import { MoveOut } from '@/components/vault/MoveOut';
import { withParams } from '@/ui/navigation';

export default withParams(MoveOut);
