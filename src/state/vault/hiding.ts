// A photo that went to the vault is in no journal from then on. Its `hiddenPhoto` record says so for
// good, on all of the user's devices, whatever becomes of the vault's copy.
import { PERSONAL } from '@/domain/journals';
import type { DataOf } from '@/domain/records/kinds';
import { photoIdsOf, type LocalRecord, type Revision } from '@/domain/records/record';
import type { Core } from '../core';
import type { Drafts } from '../drafts';

type Hidden = ReadonlySet<string>;

function without<Content extends object>(hidden: Hidden, content: Content): Content {
  const { photoIds } = content as { photoIds?: string[] };
  return photoIds ? { ...content, photoIds: photoIds.filter((id) => !hidden.has(id)) } : content;
}

function shows(hidden: Hidden, record: Revision): boolean {
  return photoIdsOf(record).some((id) => hidden.has(id));
}

/** The record without its hidden photos. */
export function cleared<R extends Revision>(hidden: Hidden, record: R): R {
  if (!record.data || !shows(hidden, record)) return record;
  if (record.kind !== 'replaced') return { ...record, data: without(hidden, record.data) };
  const replaced = record.data as DataOf<'replaced'>;
  return { ...record, data: { ...replaced, data: without(hidden, replaced.data) } };
}

function clearedDrafts(hidden: Hidden, drafts: Drafts): Drafts {
  const entries = Object.entries(drafts).map(([key, draft]) => [
    key,
    draft && {
      ...draft,
      base: draft.base && without(hidden, draft.base),
      values: without(hidden, draft.values),
    },
  ]);
  return Object.fromEntries(entries);
}

/** Edits those of the records that can be edited, so that the partner and the server lose it too. */
async function editOut({ edits }: Core, hidden: Hidden, among: LocalRecord[]): Promise<void> {
  const editable = among.filter(
    (record) => shows(hidden, record) && edits.canEdit(record.journalId),
  );
  await edits.revise(editable, (current) => current && cleared(hidden, current));
}

/** Changes this device's copies alone, which is all that a past journal allows. */
async function clearDevice({ records, drafts, photos }: Core, hidden: Hidden): Promise<void> {
  const showing = (await records.all()).filter((record) => shows(hidden, record));
  await records.update(showing, (current) => current && cleared(hidden, current));
  await drafts.update((current) => clearedDrafts(hidden, current));
  const { thumb, full } = await photos.list();
  for (const id of hidden) if (thumb.has(id) || full.has(id)) await photos.remove(id);
}

export async function hiddenIds({ records }: Core): Promise<Hidden> {
  return new Set((await records.entries(PERSONAL, 'hiddenPhoto')).map(({ id }) => id));
}

/** Hides these photos, and finishes hiding any others. */
export async function hide(core: Core, photoIds: string[]): Promise<void> {
  const markers = photoIds.map((id) => ({ journalId: PERSONAL, kind: 'hiddenPhoto', id }));
  await core.edits.revise(markers, () => ({ data: {}, deletedAt: null }));
  const hidden = await hiddenIds(core);
  if (hidden.size === 0) return;
  await editOut(core, hidden, await core.records.all());
  await clearDevice(core, hidden);
}

/**
 * A partner's crossing edit or a restore can name a hidden photo again. Only what was just written is
 * edited: an older record may be about to be replaced by a pull, and editing it would beat that.
 */
export async function keepHidden(core: Core, written: LocalRecord[]): Promise<void> {
  const hidden = await hiddenIds(core);
  const showing = written.filter((record) => shows(hidden, record));
  const wasHiddenElsewhere = written.some(
    ({ kind, pending }) => kind === 'hiddenPhoto' && !pending,
  );
  if (showing.length === 0 && !wasHiddenElsewhere) return;
  // The server would turn the same edit down again, without end.
  const notRefused = showing.filter(({ refusal }) => !refusal);
  await editOut(core, hidden, notRefused);
  await clearDevice(core, hidden);
}
