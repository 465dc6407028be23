// A photo that moved to the vault is in no journal from then on. Its `hiddenPhoto` record marks that
// permanently, on all of the user's devices, whatever happens to the vault's copy.
import { PERSONAL } from '@/domain/journals';
import type { DataOf } from '@/domain/records/kinds';
import { photoIdsOf, type LocalRecord, type Revision } from '@/domain/records/record';
import type { Core } from '../core';
import type { Drafts } from '../drafts';

type PhotoIds = ReadonlySet<string>;

function usesAnyPhoto(record: Revision, photoIds: PhotoIds): boolean {
  return photoIdsOf(record).some((id) => photoIds.has(id));
}

function omitFromData<Data extends object>(data: Data, hiddenIds: PhotoIds): Data {
  const { photoIds } = data as { photoIds?: string[] };
  return photoIds ? { ...data, photoIds: photoIds.filter((id) => !hiddenIds.has(id)) } : data;
}

export function omitHiddenPhotos<R extends Revision>(record: R, hiddenIds: PhotoIds): R {
  if (!record.data || !usesAnyPhoto(record, hiddenIds)) return record;
  if (record.kind !== 'replaced') return { ...record, data: omitFromData(record.data, hiddenIds) };
  const replaced = record.data as DataOf<'replaced'>;
  return { ...record, data: { ...replaced, data: omitFromData(replaced.data, hiddenIds) } };
}

function omitFromDrafts(drafts: Drafts, hiddenIds: PhotoIds): Drafts {
  const entries = Object.entries(drafts).map(([key, draft]) => [
    key,
    draft && {
      ...draft,
      base: draft.base && omitFromData(draft.base, hiddenIds),
      values: omitFromData(draft.values, hiddenIds),
    },
  ]);
  return Object.fromEntries(entries);
}

/** Queues an edit of each editable record, so that the server and the partner lose the photos too. */
async function removeByEdit(
  { edits }: Core,
  targets: LocalRecord[],
  hiddenIds: PhotoIds,
): Promise<void> {
  const editable = targets.filter(
    (record) => usesAnyPhoto(record, hiddenIds) && edits.canEdit(record.journalId),
  );
  await edits.revise(editable, (current) => current && omitHiddenPhotos(current, hiddenIds));
}

/** Changes only this device's records, drafts and files, which is all that a past journal allows. */
async function removeLocally(
  core: Core,
  targets: LocalRecord[],
  hiddenIds: PhotoIds,
): Promise<void> {
  const { records, drafts, photos } = core;
  await records.update(
    targets.filter((record) => usesAnyPhoto(record, hiddenIds)),
    (current) => current && omitHiddenPhotos(current, hiddenIds),
  );
  await drafts.update((current) => omitFromDrafts(current, hiddenIds));
  const { thumb, full } = await photos.list();
  for (const id of hiddenIds) if (thumb.has(id) || full.has(id)) await photos.remove(id);
}

export async function readHiddenPhotoIds({ records }: Core): Promise<PhotoIds> {
  return new Set((await records.entries(PERSONAL, 'hiddenPhoto')).map(({ id }) => id));
}

/** Hides `photoIds`, and finishes any earlier call that was interrupted. */
export async function hidePhotos(core: Core, photoIds: string[]): Promise<void> {
  const markers = photoIds.map((id) => ({ journalId: PERSONAL, kind: 'hiddenPhoto', id }));
  await core.edits.revise(markers, () => ({ data: {}, deletedAt: null }));
  const hiddenIds = await readHiddenPhotoIds(core);
  if (hiddenIds.size === 0) return;
  const allRecords = await core.records.all();
  await removeByEdit(core, allRecords, hiddenIds);
  await removeLocally(core, allRecords, hiddenIds);
}

/**
 * A partner's concurrent edit or a restore can refer to a hidden photo again. Only `written` records
 * are edited: any other may be about to be replaced by a pull, and an edit would win over that.
 */
export async function keepPhotosHidden(core: Core, written: LocalRecord[]): Promise<void> {
  const hiddenIds = await readHiddenPhotoIds(core);
  const affected = written.filter((record) => usesAnyPhoto(record, hiddenIds));
  const hasPulledMarker = written.some(({ kind, pending }) => kind === 'hiddenPhoto' && !pending);
  if (affected.length === 0 && !hasPulledMarker) return;
  // Editing a refused record would only be refused again, in an endless loop.
  const notRefused = affected.filter(({ refusal }) => !refusal);
  await removeByEdit(core, notRefused, hiddenIds);
  await removeLocally(core, hasPulledMarker ? await core.records.all() : affected, hiddenIds);
}
