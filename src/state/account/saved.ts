import type { Instant } from '@/domain/days';
import type { Invite } from '@/domain/sync/protocol';

/** A couple journal of this device's own that was set aside, and whose fate the user hasn't chosen. */
export interface OwnJournalQuestion {
  journalId: string;
  /** How many records bringing it in would copy. */
  records: number;
}

/** What this device keeps about its account. The token is apart, in secure storage. */
export interface SavedAccount {
  /** Whose records these are. It outlasts a sign-out. */
  user: { id: string; email: string } | null;
  /** `ended` by the server or from another device; `none` before sign-in and after sign-out. */
  session: 'none' | 'active' | 'ended' | 'deleted';
  syncEnabled: boolean;
  cursor: string | null;
  /** From a sign-in or a join until its records have all arrived. */
  isFetching: boolean;
  lastSyncedAt: Instant | null;
  question: OwnJournalQuestion | null;
  sentInvite: Invite | null;
  heldInvite: string | null;
  /** The store has named a purchase on this install. */
  hasSeenPurchase: boolean;
}

export const NO_ACCOUNT: SavedAccount = {
  user: null,
  session: 'none',
  syncEnabled: false,
  cursor: null,
  isFetching: false,
  lastSyncedAt: null,
  question: null,
  sentInvite: null,
  heldInvite: null,
  hasSeenPurchase: false,
};
