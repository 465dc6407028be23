import type { CoupleJournal } from '@/domain/journals';
import { afterServerRestore } from '@/domain/sync/local';
import { membershipIn } from '@/domain/sync/standing';
import type { RecordStore } from '../records/recordStore';

/**
 * Queues every record again for a server that was restored from a backup. The pull that follows
 * takes out those that it still has, so only what it lacks is sent.
 */
export async function queueEverything(
  records: RecordStore,
  journals: readonly CoupleJournal[],
): Promise<void> {
  await records.update(await records.all(), (local, { journalId }) => {
    const member = membershipIn(journals.find(({ id }) => id === journalId));
    return local && afterServerRestore(local, member);
  });
}
