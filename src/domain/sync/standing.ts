// How a device's list of couple journals follows the server's. No journal ever leaves the list this
// way, and one that was unlinked never opens again.
import type { Instant } from '../days';
import { compareByClosedAt, openJournalOf, type CoupleJournal } from '../journals';
import { compareText } from '../text';
import type { Couple } from './protocol';
import type { Membership } from './secrecy';

/** The server's reason for refusing changes to a journal that is someone else's, or nobody's. */
export const JOURNAL_NOT_HELD = "This journal isn't in your account.";

/** With no journal, the standing in the personal one. */
export function membershipIn(journal: CoupleJournal | undefined): Membership {
  const { seat = 'owner', linkState = 'none' } = journal ?? {};
  const partnerSeatTaken = seat === 'partner' || linkState === 'linked' || linkState === 'unlinked';
  return { seat, linkState, partnerSeatTaken };
}

/** Takes in some of the account's journals. If one is open, the device's own is set aside for it. */
export function withCouples(
  journals: readonly CoupleJournal[],
  couples: readonly Couple[],
  now: Instant,
): CoupleJournal[] {
  const named = couples.map(({ id, seat, linkState, entitlement, unlinkedAt }): CoupleJournal => {
    const closedAt = linkState === 'unlinked' ? (unlinkedAt ?? now) : null;
    const unlinked = journals.find((known) => known.id === id && known.linkState === 'unlinked');
    return unlinked ?? { id, seat, linkState, entitlement, closedAt };
  });
  const others = journals
    .filter((journal) => !named.some(({ id }) => id === journal.id))
    .map((own) => (openJournalOf(named) ? { ...own, closedAt: own.closedAt ?? now } : own));
  return [...others, ...named].sort((a, b) => compareByClosedAt(a, b) || compareText(a.id, b.id));
}

/**
 * Takes in the account's whole list. A journal that it lacks is new, or was lost in a restore: its
 * owner sends it again, and a partner keeps it as a past journal until invited again.
 */
export function withEveryCouple(
  journals: readonly CoupleJournal[],
  couples: readonly Couple[],
  now: Instant,
): CoupleJournal[] {
  const checked = journals.map((journal): CoupleJournal => {
    if (journal.closedAt || couples.some(({ id }) => id === journal.id)) return journal;
    return { ...journal, linkState: 'none', closedAt: journal.seat === 'partner' ? now : null };
  });
  return withCouples(checked, couples, now);
}
