import { MemoryEditor } from '@/components/memories/MemoryEditor';
import { withParams } from '@/ui/navigation';

export default withParams(MemoryEditor);
