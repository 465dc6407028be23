// How a backup meets what is on the phone. A record keeps the stamp that it was exported with, so a
// later edit wins wherever it was made, and restoring twice changes nothing.
import { toInstant } from '../days';
import { NO_ENTITLEMENT } from '../entitlement';
import { openJournalOf, type CoupleJournal } from '../journals';
import type { LocalRecord, Revision } from '../records/record';
import { holdsSeatOf, isGameRecord } from '../sync/secrecy';
import { isLater, stampAfter } from '../sync/stamps';
import { membershipIn } from '../sync/standing';
import { compareText } from '../text';
import type { Contents } from './format';

/**
 * A journal that is new to this phone opens only for its owner, and only if none is open. Its link
 * is the server's to tell: signing in to an account that holds it brings that back.
 */
export function withRestoredJournals(
  here: readonly CoupleJournal[],
  { journals, exportedAt }: Pick<Contents, 'journals' | 'exportedAt'>,
): CoupleJournal[] {
  const all = [...here];
  for (const { id, seat, closedAt } of journals) {
    if (all.some((known) => known.id === id)) continue;
    const opens = closedAt === null && seat === 'owner' && !openJournalOf(all);
    const standing = { linkState: 'none', entitlement: NO_ENTITLEMENT } as const;
    all.push({ id, seat, ...standing, closedAt: opens ? null : (closedAt ?? exportedAt) });
  }
  if (all.length === here.length) return all;
  return all.sort((a, b) => compareText(a.closedAt ?? 'open', b.closedAt ?? 'open'));
}

/** Whether restoring `saved` changes the record that is here. A restore never deletes. */
export function changesRecord(here: Revision | undefined, saved: Revision, now: number): boolean {
  if (!here) return true;
  if (saved.deletedAt || isGameRecord(saved)) return false;
  if (here.deletedAt) return true;
  // A stamp from a clock that ran ahead says nothing about which is newer.
  const isHonest = Date.parse(saved.updatedAt) <= now;
  return isHonest && saved.changeId !== here.changeId && isLater(saved, here);
}

/** The record's next state, where `changesRecord`. */
export function restoredRecord(
  here: LocalRecord | undefined,
  saved: Revision,
  journal: CoupleJournal | undefined,
  { now, newId }: { now: number; newId(): string },
): LocalRecord {
  const revived = here?.deletedAt && {
    changeId: newId(),
    // Just after the deletion, so that it undoes that and beats nothing else.
    updatedAt: stampAfter(here, Date.parse(saved.updatedAt)),
    data: isLater(here, saved) ? (here.data ?? saved.data) : saved.data,
  };
  return {
    ...saved,
    ...revived,
    version: here?.version ?? null,
    pending: !isGameRecord(saved) || holdsSeatOf(saved.id, membershipIn(journal)),
    restored: { changeId: newId(), updatedAt: toInstant(now) },
    ...(here?.incoming && { incoming: here.incoming }),
  };
}
