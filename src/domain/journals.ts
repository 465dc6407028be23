// A user has one personal journal and any number of couple journals, at most one of them open.
import type { Instant } from './days';
import type { Entitlement } from './entitlement';
import { compareText } from './text';

export const PERSONAL = 'personal';
export const SEATS = ['owner', 'partner'] as const;
export const LINK_STATES = ['none', 'invited', 'linked', 'unlinked'] as const;

export type Mode = 'couple' | 'single';
export type Seat = (typeof SEATS)[number];
export type LinkState = (typeof LINK_STATES)[number];

/** This user's standing in one couple journal. Its names and start date are a `couple` record. */
export interface CoupleJournal {
  id: string;
  seat: Seat;
  linkState: LinkState;
  /** The owner's, as last reported to the server. */
  entitlement: Entitlement;
  /** When it became a read-only past journal, by an unlink or by being set aside on this device. */
  closedAt: Instant | null;
}

export function otherSeat(seat: Seat): Seat {
  return seat === 'owner' ? 'partner' : 'owner';
}

export function nameAt(names: readonly [string, string], seat: Seat): string {
  return seat === 'owner' ? names[0] : names[1];
}

export function openJournalOf(journals: readonly CoupleJournal[]): CoupleJournal | undefined {
  return journals.find((journal) => journal.closedAt === null);
}

export function listPastJournals(journals: readonly CoupleJournal[]): CoupleJournal[] {
  return journals.filter((journal) => journal.closedAt !== null);
}

/** Sorts journals by `closedAt`, with the open one last. */
export function compareByClosedAt(a: CoupleJournal, b: CoupleJournal): number {
  return compareText(a.closedAt ?? 'open', b.closedAt ?? 'open');
}
