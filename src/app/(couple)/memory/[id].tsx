import { MemoryDetail } from '@/components/memories/MemoryDetail';
import { withParams } from '@/ui/navigation';

export default withParams(MemoryDetail);
