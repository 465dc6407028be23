import type { Instant } from '@/domain/days';
import { openJournalOf, type CoupleJournal } from '@/domain/journals';
import { explain } from '@/domain/problem';
import type { LocalRecord, RecordRef } from '@/domain/records/record';
import { API_ERRORS } from '@/domain/sync/errors';
import { showsRefusedEdit } from '@/domain/sync/local';
import type { Invite } from '@/domain/sync/protocol';
import type { SyncProgress } from '@/services/sync/engine';
import { NO_PHOTOS_MOVING, type PhotoProgress } from '@/services/sync/photoMover';
import type { OwnJournalQuestion, SavedAccount } from './saved';

/**
 * - `off`: never signed in, signed out here, or sync is turned off.
 * - `signedOut`: the server answered 401. Records and queue stay; the user has to sign in again.
 * - `accountDeleted`: it was deleted from another device. Records stay, to export or erase.
 * - `offline`: no network, or the server is unreachable or refusing. It keeps trying.
 */
export type SyncPhase = 'off' | 'signedOut' | 'accountDeleted' | 'offline' | 'syncing' | 'synced';

export interface RefusedChange {
  ref: RecordRef;
  reason: string;
  /** What the refused edit said. */
  data: object | null;
  canRetry: boolean;
}

/** Each field keeps its identity until it changes. */
export interface AccountStatus {
  phase: SyncPhase;
  isSignedIn: boolean;
  /** The account that this device's records belong to. It stays after a sign-out. */
  email: string | null;
  syncEnabled: boolean;
  /** Why inviting and joining can't be done, as the message to show; null when they can. */
  linkBlocker: string | null;
  /** After a sign-in or a join, until the records are all here. Offer no set-up meanwhile. */
  isFetching: boolean;
  /** Why records or photos aren't moving at present. */
  problem: string | null;
  lastSyncedAt: Instant | null;
  /** Edits waiting to be sent, while sync runs. At other times, ask `countUnsynced`. */
  waiting: number;
  photos: PhotoProgress;
  refused: RefusedChange[];
  /** To be answered with `bringInJournal` or `keepAsPastJournal`. It survives a kill. */
  question: OwnJournalQuestion | null;
  /** The invite made on this device, until it is used or cancelled. It may have expired. */
  sentInvite: Invite | null;
  /** The code given to `holdInvite`. It survives a kill, a sign-in and a change of account. */
  heldInvite: string | null;
}

export function linkBlockerOf({ session, syncEnabled }: SavedAccount): string | null {
  if (!syncEnabled) return 'Turn on cloud sync to link';
  return session === 'active' ? null : API_ERRORS.signed_out[1];
}

function phaseOf({ session, syncEnabled }: SavedAccount, progress?: SyncProgress): SyncPhase {
  if (session === 'deleted') return 'accountDeleted';
  if (session === 'none' || !syncEnabled) return 'off';
  if (session === 'ended') return 'signedOut';
  if (progress?.failure) return 'offline';
  const isDone =
    progress?.isCaughtUp && progress.photos.toUpload + progress.photos.toDownload === 0;
  return isDone ? 'synced' : 'syncing';
}

function refusedChangesIn(
  record: LocalRecord,
  journals: readonly CoupleJournal[],
): RefusedChange[] {
  const { journalId, kind, id, refusal } = record;
  const journal = journals.find((known) => known.id === journalId);
  // All of a journal that was set aside is this device's own, so none of it is singled out.
  if (!refusal || (journal?.closedAt && journal.linkState !== 'unlinked')) return [];
  const canRetry = showsRefusedEdit(record) && !journal?.closedAt;
  return [{ ref: { journalId, kind, id }, ...refusal, canRetry }];
}

export function statusOf(
  saved: SavedAccount,
  journals: readonly CoupleJournal[],
  progress?: SyncProgress,
): AccountStatus {
  const open = openJournalOf(journals);
  const failure = progress?.failure ?? progress?.photoFailure;
  const linkBlocker = linkBlockerOf(saved);
  const { question } = saved;
  return {
    phase: phaseOf(saved, progress),
    isSignedIn: saved.session === 'active',
    email: saved.user?.email ?? null,
    syncEnabled: saved.syncEnabled,
    linkBlocker,
    isFetching: saved.isFetching && !linkBlocker,
    problem: failure ? explain(failure) : null,
    lastSyncedAt: saved.lastSyncedAt,
    waiting: progress?.waiting ?? 0,
    photos: progress?.photos ?? NO_PHOTOS_MOVING,
    refused: progress?.refused.flatMap((record) => refusedChangesIn(record, journals)) ?? [],
    question: open && open.id !== question?.journalId ? question : null,
    sentInvite: open?.linkState === 'invited' ? saved.sentInvite : null,
    heldInvite: saved.heldInvite,
  };
}
