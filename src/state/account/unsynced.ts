import { photoIdsOf, type RecordRef } from '@/domain/records/record';
import { afterDismissal, afterRetry, showsRefusedEdit } from '@/domain/sync/local';
import { sizesOnServer } from '@/services/sync/photoLedger';
import type { Core } from '../core';
import type { Connection } from './connection';

/** What exists on this device alone. */
export interface Unsynced {
  edits: number;
  photos: number;
}

export interface UnsyncedActions {
  /** In one journal, or in all. It reads every record, so ask when it is about to be shown. */
  countUnsynced(journalId?: string): Promise<Unsynced>;
  /** Sends refused changes again, those of them that `canRetry`. */
  retryRefused(refs: readonly RecordRef[]): Promise<void>;
  /** Takes changes off the list of refused ones. They are never sent. */
  dismissRefused(refs: readonly RecordRef[]): Promise<void>;
  /** Tries the photos of `status.photos.refused` again, as each launch also does. */
  retryPhotos(): void;
}

/** The photos of a journal that the server holds at full size. */
export async function photosOnServer({ records }: Core, journalId: string): Promise<string[]> {
  const held = await records.entries(journalId, 'photo');
  return held.filter(({ data }) => data.full).map(({ id }) => id);
}

export async function countUnsynced(core: Core, journalId?: string): Promise<Unsynced> {
  const { records, photos } = core;
  const [all, here] = await Promise.all([records.all(journalId), photos.list()]);
  const onlyHere = all.flatMap((record) =>
    photoIdsOf(record).filter(
      (id) => here.full.has(id) && !sizesOnServer(records, record.journalId, id).full,
    ),
  );
  return {
    edits: all.filter(({ pending, refusal, data }) => refusal || (pending && data)).length,
    photos: new Set(onlyHere).size,
  };
}

export function unsyncedActions(core: Core, { engine }: Connection): UnsyncedActions {
  const { records, edits } = core;
  return {
    countUnsynced: (journalId) => countUnsynced(core, journalId),
    retryRefused: (refs) => records.update(refs, (local) => local && afterRetry(local)),
    dismissRefused: (refs) =>
      records.update(refs, (local, { journalId }) => {
        if (!local?.refusal) return local;
        // A past journal sends nothing, so there the edit goes back to being this phone's own.
        const staysHere = !edits.canEdit(journalId) && showsRefusedEdit(local);
        return staysHere ? afterRetry(local) : afterDismissal(local);
      }),
    retryPhotos: () => engine()?.retryPhotos(),
  };
}
