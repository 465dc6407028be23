// A file's row goes first, in the transaction that frees it, and the file after the commit. So a
// failed transaction loses no photo, and housekeeping finishes what a crash left.
import type { MediaRef } from '@/domain/sync/protocol';
import type { Transaction } from './database';
import { photoPath } from './mediaFolder';
import { recordPhotoFiles } from './photoRecords';
import type { Resources } from './resources';

/** Holds each path's row while it removes the file, so that a new upload to that path waits. */
export function removeDiscarded({ db, media }: Resources, paths?: string[]): Promise<void> {
  return db.transaction(async (tx) => {
    const claimed = await tx.query<{ path: string }>(
      `delete from discarded_paths where path in (
         select path from discarded_paths where $1::text[] is null or path = any($1)
         for update skip locked
       ) returning path`,
      [paths],
    );
    for (const { path } of claimed) await media.remove(path);
  });
}

export async function discardPaths(
  resources: Resources,
  tx: Transaction,
  paths: string[],
): Promise<void> {
  await tx.query('insert into discarded_paths select unnest($1::text[]) on conflict do nothing', [
    paths,
  ]);
  tx.afterCommit(() =>
    removeDiscarded(resources, paths).catch((err: unknown) =>
      resources.log.error({ err }, 'Left discarded photos to housekeeping'),
    ),
  );
}

/** Discards those of the photos that no record of the journal uses. Its lock must be held. */
export async function discardUnusedPhotos(
  resources: Resources,
  tx: Transaction,
  journalKey: string,
  photoIds: readonly string[],
): Promise<void> {
  if (photoIds.length === 0) return;
  const files = await tx.query<MediaRef & { bytes: number }>(
    `delete from photo_files where journal_key = $1 and photo_id = any(array(
       select unnest($2::uuid[])
       except select unnest(photo_ids) from records where journal_key = $1
     )) returning photo_id as id, size, bytes`,
    [journalKey, photoIds],
  );
  if (files.length === 0) return;
  const freedBytes = files.reduce((sum, { bytes }) => sum + bytes, 0);
  await discardPaths(
    resources,
    tx,
    files.map((file) => photoPath(journalKey, file)),
  );
  await recordPhotoFiles(
    resources,
    tx,
    journalKey,
    files.map(({ id }) => id),
    -freedBytes,
  );
}
