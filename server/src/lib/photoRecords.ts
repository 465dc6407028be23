import { randomUUID } from 'node:crypto';
import type { PhotoSize } from '@/domain/photos';
import type { DataOf } from '@/domain/records/kinds';
import type { SyncedRecord } from '@/domain/records/record';
import { stampAfter } from '@/domain/sync/stamps';
import type { Transaction } from './database';
import { lockJournal, membersOf } from './journals';
import { parsed, RECORD, storeRows, versionBase, type Stored } from './records';
import type { Resources } from './resources';

/** Once files of these photos came or went, tells devices which sizes the server now holds. */
export async function recordPhotoFiles(
  { wakeups }: Resources,
  tx: Transaction,
  journalKey: string,
  photoIds: readonly string[],
  addedBytes: number,
): Promise<void> {
  const journal = await lockJournal(tx, journalKey);
  if (!journal) return;
  const photos = await tx.query<{
    id: string;
    sizes: PhotoSize[];
    before: Stored<SyncedRecord> | null;
  }>(
    `select photo as id,
       array(select size from photo_files where journal_key = $1 and photo_id = photo) as sizes,
       (select to_json(found) from (
         select ${RECORD} from records where journal_key = $1 and kind = 'photo' and id = photo::text
       ) found) as before
     from unnest($2::uuid[]) as photo`,
    [journalKey, [...new Set(photoIds)]],
  );
  const base = versionBase(journal);
  const rows = photos.map(({ id, sizes, before }, index) => {
    const stamp = stampAfter(before ? parsed(before) : undefined, Date.now());
    const held: DataOf<'photo'> = { thumb: sizes.includes('thumb'), full: sizes.includes('full') };
    return {
      kind: 'photo',
      id,
      version: base + index + 1,
      changeId: randomUUID(),
      updatedAt: stamp,
      ...(sizes.length > 0 ? { deletedAt: null, data: held } : { deletedAt: stamp, data: null }),
      deviceId: 'server',
      earlierChangeIds: [],
      wasClamped: false,
    };
  });
  await storeRows(
    tx,
    journal,
    rows,
    photos.flatMap(({ before }) => before ?? []),
  );
  await tx.query('update journals set photo_bytes = photo_bytes + $2 where key = $1', [
    journalKey,
    addedBytes,
  ]);
  tx.afterCommit(() => wakeups.wake(membersOf(journal)));
}
