import { VaultViewer } from '@/components/vault/VaultViewer';
import { withParams } from '@/ui/navigation';

export default withParams(VaultViewer);
