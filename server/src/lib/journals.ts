// Who holds which journal. Every way to a journal starts from the caller's seat in it.
// Locks are taken in one order, which rules out deadlocks: the account, then journals by key.
import { toInstant } from '@/domain/days';
import { NO_ENTITLEMENT, type Entitlement } from '@/domain/entitlement';
import { PERSONAL } from '@/domain/journals';
import { LIMITS, type Couple } from '@/domain/sync/protocol';
import type { Membership } from '@/domain/sync/secrecy';
import { asked, type Sql, type Transaction } from './database';
import { Refusal } from './refusal';
import type { Resources } from './resources';

export interface Journal {
  /** The server's own name for it. */
  key: string;
  version: number;
  /** Changes whenever the journal's row does. */
  rowTag: string;
  ownerId: string | null;
  partnerId: string | null;
}

/** A journal as one of its members holds it. */
export interface Holding extends Journal, Membership {
  /** What devices call it. */
  id: string;
  entitlement: Entitlement | null;
  unlinkedAt: Date | null;
  photoBytes: number;
}

export const TOO_MANY_JOURNALS = `An account holds at most ${LIMITS.journalsPerAccount} journals. Remove a past one.`;

const JOURNAL = `key, version, xmin as "rowTag", owner_id as "ownerId", partner_id as "partnerId"`;

export const JOURNAL_ID = `coalesce(couple_id::text, '${PERSONAL}')`;

// These two need the user in a column named `holder`.
export const HELD = '(owner_id = holder or partner_id = holder)';
export const JOURNAL_AND_MEMBERSHIP = `${JOURNAL},
  partner_seat_taken as "partnerSeatTaken",
  case when owner_id = holder then 'owner' else 'partner' end as seat,
  case when unlinked_at is not null then 'unlinked'
       when partner_seat_taken then 'linked'
       when invite_expires_at > now() then 'invited'
       else 'none' end as "linkState"`;

export function holdingsOf(sql: Sql, userId: string): Promise<Holding[]> {
  return sql.ask(
    `select n, ${JOURNAL_AND_MEMBERSHIP}, ${JOURNAL_ID} as id,
       entitlement, unlinked_at as "unlinkedAt", photo_bytes as "photoBytes"
     from ${asked('holder uuid')}, journals where ${HELD}
     order by unlinked_at, couple_id nulls first`,
    { holder: userId },
  );
}

/** Someone else's journal is answered like one that does not exist. */
export function heldAmong(holdings: Holding[], journalId: string): Holding {
  const holding = holdings.find(({ id }) => id === journalId);
  if (!holding) throw new Refusal('not_found');
  return holding;
}

/** Keeps the set of journals that this user holds as it is until the commit. */
export async function lockAccount(tx: Sql, userId: string): Promise<{ email: string }> {
  const [account] = await tx.query<{ email: string }>(
    'select email from users where id = $1 for no key update',
    [userId],
  );
  if (!account) throw new Refusal('account_deleted');
  return account;
}

/** Locks the user's journals, and with them the one that `inviteHash` opens. */
export async function lockHoldings(
  tx: Sql,
  userId: string,
  inviteHash?: Buffer,
): Promise<Holding[]> {
  await tx.query(
    `select from (select $1::uuid as holder) caller, journals where ${HELD} or invite_hash = $2
     order by key for no key update of journals`,
    [userId, inviteHash],
  );
  return holdingsOf(tx, userId);
}

/** Changes a journal that the user holds, under its lock, and wakes its members. */
export function changeHolding<Result>(
  { db, wakeups }: Resources,
  userId: string,
  journalId: string,
  change: (tx: Transaction, holding: Holding, allHoldings: Holding[]) => Promise<Result>,
): Promise<Result> {
  return db.transaction(async (tx) => {
    const holdings = await lockHoldings(tx, userId);
    const holding = heldAmong(holdings, journalId);
    tx.afterCommit(() => wakeups.wake(membersOf(holding)));
    return change(tx, holding, holdings);
  });
}

export async function lockJournal(tx: Sql, key: string): Promise<Journal | undefined> {
  const [journal] = await tx.query<Journal>(
    `select ${JOURNAL} from journals where key = $1 for no key update`,
    [key],
  );
  return journal;
}

export function membersOf({
  ownerId,
  partnerId,
}: Pick<Journal, 'ownerId' | 'partnerId'>): string[] {
  return [ownerId, partnerId].filter((userId) => userId !== null);
}

export function isOpenCouple({ id, linkState }: Holding): boolean {
  return id !== PERSONAL && linkState !== 'unlinked';
}

export function asCouple(holding: Holding): Couple {
  const { id, seat, ownerId, partnerId, linkState } = holding;
  const entitlement = holding.entitlement ?? NO_ENTITLEMENT;
  const unlinkedAt = holding.unlinkedAt && toInstant(holding.unlinkedAt);
  return { id, seat, ownerId, partnerId, linkState, entitlement, unlinkedAt };
}
