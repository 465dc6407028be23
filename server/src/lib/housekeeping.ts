// Every instance tidies at start and then hourly. Each step works under the journal's lock and finds
// nothing to do the second time, so instances need not agree on whose turn it is.
import { setTimeout as sleep } from 'node:timers/promises';
import { DAY_MS, MINUTE_MS, toInstant } from '@/domain/days';
import { DAYS_KEPT_AFTER_DELETION } from '@/domain/records/record';
import type { Sql } from './database';
import { lockJournal } from './journals';
import { discardUnusedPhotos, removeDiscarded } from './photoRemoval';
import { reapplyRevocations } from './reapplyRevocations';
import type { Resources } from './resources';

const DAYS_FOR_A_PHOTO_TO_BE_USED = 30;

const daysAgo = (days: number): string => toInstant(Date.now() - days * DAY_MS);

/** Leaves their markers, under the same versions: devices do the same by themselves. */
async function emptyDeletedRecords(tx: Sql, journalKey: string): Promise<{ id: string }[]> {
  return tx.query(
    `with due as (
       select kind, id, photo_ids, length(data) as size from records
       where journal_key = $1 and deleted_at <= $2 and data is not null
     ), emptied as (
       update records set data = null, photo_ids = '{}'
       where journal_key = $1 and deleted_at <= $2 and data is not null
     ), shrunk as (
       update journals set text_size = text_size - (select coalesce(sum(size), 0) from due)
       where key = $1
     )
     select unnest(photo_ids) as id from due`,
    [journalKey, daysAgo(DAYS_KEPT_AFTER_DELETION)],
  );
}

function endPhotoTrials(tx: Sql, journalKey: string): Promise<{ id: string }[]> {
  return tx.query(
    `update photo_files set on_trial = false
     where journal_key = $1 and on_trial and stored_at <= $2 returning photo_id as id`,
    [journalKey, daysAgo(DAYS_FOR_A_PHOTO_TO_BE_USED)],
  );
}

async function tidy(resources: Resources, signal: AbortSignal): Promise<void> {
  const { db, media } = resources;
  await reapplyRevocations(resources);
  const untidy = await db.query<{ key: string }>(
    `select journal_key as key from records where deleted_at <= $1 and data is not null
     union select journal_key from photo_files where on_trial and stored_at <= $2`,
    [daysAgo(DAYS_KEPT_AFTER_DELETION), daysAgo(DAYS_FOR_A_PHOTO_TO_BE_USED)],
  );
  for (const { key } of untidy) {
    if (signal.aborted) return;
    await db.transaction(async (tx) => {
      await lockJournal(tx, key);
      const photos = [...(await emptyDeletedRecords(tx, key)), ...(await endPhotoTrials(tx, key))];
      await discardUnusedPhotos(
        resources,
        tx,
        key,
        photos.map(({ id }) => id),
      );
    });
  }
  await db.query('delete from sign_in_codes where expires_at < now()');
  await db.query('delete from attempts where resets_at < now()');
  await media.removeIncomingBefore(Date.now() - 60 * MINUTE_MS);
  await removeDiscarded(resources);
}

/** Runs until the signal aborts. */
export async function keepHouse(resources: Resources, signal: AbortSignal): Promise<void> {
  while (!signal.aborted) {
    await tidy(resources, signal).then(
      () => resources.log.info('Housekeeping done'),
      (err: unknown) => resources.log.error({ err }, 'Housekeeping failed'),
    );
    await sleep(60 * MINUTE_MS, undefined, { signal }).catch(() => undefined);
  }
}
