import { dequal } from 'dequal/lite';
import { DAY_MS, toInstant, type Instant } from '@/domain/days';
import { isKind, rulesOf, type DataOf, type Kind } from '@/domain/records/kinds';
import {
  DAYS_KEPT_AFTER_DELETION,
  getRecordKey,
  isDueForRemoval,
  photoIdsOf,
  type RecordRef,
  type Revision,
} from '@/domain/records/record';
import { compareText } from '@/domain/text';
import type { Core } from './core';

export interface DeletedItem {
  ref: RecordRef;
  /** `replaced`: the losing side of two edits that crossed. */
  cause: 'deleted' | 'replaced';
  /** The kind of `data`. For a replaced version that is the edited record's kind. */
  kind: Kind;
  data: object;
  deletedAt: Instant;
  /** From 30 down to 1. */
  daysLeft: number;
}

function replacedIn({ kind, data }: Revision): DataOf<'replaced'> | null {
  return kind === 'replaced' ? (data as DataOf<'replaced'> | null) : null;
}

function itemsFor(record: Revision, now: number): DeletedItem[] {
  const { journalId, id, deletedAt } = record;
  const replaced = replacedIn(record);
  const { kind, data } = replaced ?? record;
  if (!deletedAt || !data || !isKind(kind) || isDueForRemoval(record, now)) return [];
  const { role } = rulesOf(kind);
  if (role !== 'content' && role !== 'header') return [];
  const daysGone = Math.max(0, Math.floor((now - Date.parse(deletedAt)) / DAY_MS));
  const daysLeft = DAYS_KEPT_AFTER_DELETION - daysGone;
  const ref = { journalId, kind: record.kind, id };
  return [{ ref, cause: replaced ? 'replaced' : 'deleted', kind, data, deletedAt, daysLeft }];
}

/** Latest first. It changes when `records.subscribe` says so. */
export async function listRecentlyDeleted(
  { records, edits }: Core,
  journalId: string,
): Promise<DeletedItem[]> {
  const now = edits.correctedNow();
  return (await records.all(journalId))
    .flatMap((record) => itemsFor(record, now))
    .sort((a, b) => compareText(b.deletedAt, a.deletedAt));
}

/** A replaced version changes places with the one that stands, so that neither is lost. */
export async function bringBack({ records, edits, services }: Core, ref: RecordRef): Promise<void> {
  const record = await records.get(ref);
  const replaced = record && replacedIn(record);
  if (!replaced) return edits.undoRemove([ref]);

  const target = { journalId: ref.journalId, kind: replaced.kind, id: replaced.recordId };
  const keeper = { ...ref, id: services.crypto.uuid() };
  const collection = records.collection(target.journalId, target.kind);
  await collection.load();
  await edits.revise([keeper, target], (_, item) => {
    if (item === target) return { data: replaced.data, deletedAt: null };
    const standing = collection.get(target.id)?.data;
    if (!standing || dequal(standing, replaced.data)) return undefined;
    return { data: { ...replaced, data: standing }, deletedAt: toInstant(edits.correctedNow()) };
  });
  await edits.removeForGood([ref]);
}

/** Takes with it their replaced versions, and their photos unless another record uses them. */
export async function removeForGood(core: Core, refs: readonly RecordRef[]): Promise<void> {
  const { records, edits, photoLibrary } = core;
  // One that was brought back on another phone while the list was open is no longer meant.
  const deleted = (await records.all()).filter(({ deletedAt }) => deletedAt !== null);
  const asked = new Set(refs.map(getRecordKey));
  const chosen = new Set(deleted.map(getRecordKey).filter((key) => asked.has(key)));
  const going = deleted.filter((record) => {
    const replaced = replacedIn(record);
    const original = replaced && { ...record, kind: replaced.kind, id: replaced.recordId };
    return chosen.has(getRecordKey(record)) || (original && chosen.has(getRecordKey(original)));
  });
  await edits.revise(going, (current) =>
    current?.deletedAt ? { data: null, deletedAt: current.deletedAt } : undefined,
  );
  await photoLibrary.release(going.flatMap(photoIdsOf));
}

/**
 * Empties what was deleted 30 days ago. The server does the same to its own copy, so this is no
 * edit: as one, it would beat a partner's bringing the record back while this phone was away.
 */
export async function removeExpired({ records, photoLibrary }: Core, now: number): Promise<void> {
  const expired = (await records.all()).filter((record) => isDueForRemoval(record, now));
  await records.update(expired, (current) =>
    current && isDueForRemoval(current, now) ? { ...current, data: null } : current,
  );
  await photoLibrary.release(expired.flatMap(photoIdsOf));
}
