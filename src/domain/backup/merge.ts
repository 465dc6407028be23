// Merges a backup into the device's records. A record keeps the timestamp that it was exported with,
// so a later edit wins wherever it was made, and restoring twice changes nothing.
import { toInstant } from '../days';
import { NO_ENTITLEMENT } from '../entitlement';
import { compareByClosedAt, openJournalOf, type CoupleJournal } from '../journals';
import type { LocalRecord, Revision } from '../records/record';
import { holdsSeatOf, isGameRecord } from '../sync/secrecy';
import { isLater, stampAfter } from '../sync/stamps';
import { membershipIn } from '../sync/standing';
import type { Contents } from './format';

/**
 * A journal that is new to this device opens only for its owner, and only if none is open. Its link
 * state comes from the server, after a sign-in to an account that has the journal.
 */
export function mergeJournals(
  local: readonly CoupleJournal[],
  { journals, exportedAt }: Pick<Contents, 'journals' | 'exportedAt'>,
): CoupleJournal[] {
  const merged = [...local];
  for (const { id, seat, closedAt } of journals) {
    if (merged.some((known) => known.id === id)) continue;
    const isOpen = closedAt === null && seat === 'owner' && !openJournalOf(merged);
    const defaults = { linkState: 'none', entitlement: NO_ENTITLEMENT } as const;
    merged.push({ id, seat, ...defaults, closedAt: isOpen ? null : (closedAt ?? exportedAt) });
  }
  if (merged.length === local.length) return merged;
  return merged.sort(compareByClosedAt);
}

/** Whether restoring `exported` changes `local`. A restore never deletes. */
export function shouldRestoreRecord(
  local: Revision | undefined,
  exported: Revision,
  now: number,
): boolean {
  if (!local) return true;
  if (exported.deletedAt || isGameRecord(exported)) return false;
  if (local.deletedAt) return true;
  // An `updatedAt` in the future comes from a wrong clock, so it can't order the two versions.
  const isFromFuture = Date.parse(exported.updatedAt) > now;
  return !isFromFuture && exported.changeId !== local.changeId && isLater(exported, local);
}

/** The record's next state, for when `shouldRestoreRecord` is true. */
export function buildRestoredRecord(
  local: LocalRecord | undefined,
  exported: Revision,
  journal: CoupleJournal | undefined,
  { now, newId }: { now: number; newId(): string },
): LocalRecord {
  const undeleted = local?.deletedAt && {
    changeId: newId(),
    // Just after the deletion, so that it undoes that and wins over no other edit.
    updatedAt: stampAfter(local, Date.parse(exported.updatedAt)),
    data: isLater(local, exported) ? (local.data ?? exported.data) : exported.data,
  };
  return {
    ...exported,
    ...undeleted,
    version: local?.version ?? null,
    pending: !isGameRecord(exported) || holdsSeatOf(exported.id, membershipIn(journal)),
    restored: { changeId: newId(), updatedAt: toInstant(now) },
    ...(local?.incoming && { incoming: local.incoming }),
  };
}
