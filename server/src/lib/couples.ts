import { toInstant } from '@/domain/days';
import type { Entitlement } from '@/domain/entitlement';
import {
  INVITE_ALPHABET,
  INVITE_CODE_LENGTH,
  LIMITS,
  type Couple,
  type Invite,
} from '@/domain/sync/protocol';
import { countAttempt } from './attempts';
import { only, type Sql } from './database';
import {
  asCouple,
  changeHolding,
  heldAmong,
  holdingsOf,
  isOpenCouple,
  lockAccount,
  lockHoldings,
  membersOf,
  TOO_MANY_JOURNALS,
  type Holding,
} from './journals';
import { Refusal } from './refusal';
import type { Resources } from './resources';
import { drawCode, fingerprint } from './secrets';

async function readCouple(sql: Sql, userId: string, coupleId: string): Promise<Couple> {
  return asCouple(heldAmong(await holdingsOf(sql, userId), coupleId));
}

function checkOwnsOpen({ seat, linkState }: Holding): void {
  if (seat !== 'owner') throw new Refusal('owner_only');
  if (linkState === 'unlinked') throw new Refusal('journal_closed');
}

export function invite(
  resources: Resources,
  userId: string,
  coupleId: string,
  entitlement: Entitlement,
): Promise<Invite> {
  return changeHolding(resources, userId, coupleId, async (tx, holding) => {
    checkOwnsOpen(holding);
    if (holding.linkState === 'linked') throw new Refusal('already_linked');
    const code = drawCode(INVITE_ALPHABET, INVITE_CODE_LENGTH);
    const { expiry } = only(
      await tx.query<{ expiry: Date }>(
        `update journals
         set invite_hash = $2, invite_expires_at = now() + interval '24 hours', entitlement = $3
         where key = $1 returning invite_expires_at as expiry`,
        [holding.key, fingerprint(code), entitlement],
      ),
    );
    const url = `${resources.settings.PUBLIC_URL}/invite/${code}`;
    return { code, expiresAt: toInstant(expiry), url };
  });
}

export function cancelInvite(
  resources: Resources,
  userId: string,
  coupleId: string,
): Promise<Couple> {
  return changeHolding(resources, userId, coupleId, async (tx, holding) => {
    checkOwnsOpen(holding);
    await tx.query(
      'update journals set invite_hash = null, invite_expires_at = null where key = $1',
      [holding.key],
    );
    return readCouple(tx, userId, coupleId);
  });
}

export function reportEntitlement(
  resources: Resources,
  userId: string,
  coupleId: string,
  entitlement: Entitlement,
): Promise<Couple> {
  return changeHolding(resources, userId, coupleId, async (tx, holding) => {
    checkOwnsOpen(holding);
    await tx.query('update journals set entitlement = $2 where key = $1', [
      holding.key,
      entitlement,
    ]);
    return readCouple(tx, userId, coupleId);
  });
}

/** Freezes a journal, and ends its invite and its shared entitlement. */
export async function closeJournal(tx: Sql, { key }: Holding): Promise<void> {
  await tx.query(
    `update journals
     set unlinked_at = now(), invite_hash = null, invite_expires_at = null, entitlement = null
     where key = $1 and unlinked_at is null`,
    [key],
  );
}

export function unlink(resources: Resources, userId: string, coupleId: string): Promise<Couple> {
  return changeHolding(resources, userId, coupleId, async (tx, holding) => {
    await closeJournal(tx, holding);
    return readCouple(tx, userId, coupleId);
  });
}

export async function accept(resources: Resources, userId: string, code: string): Promise<Couple> {
  await countAttempt(resources, 'inviteByUser', userId);
  const inviteHash = fingerprint(code);
  const couple = await resources.db.transaction(async (tx) => {
    await lockAccount(tx, userId);
    const holdings = await lockHoldings(tx, userId, inviteHash);
    const own = holdings.find(isOpenCouple);
    if (own?.linkState === 'linked') throw new Refusal('already_linked');
    if (holdings.length >= LIMITS.journalsPerAccount) {
      throw new Refusal('storage_full', { message: TOO_MANY_JOURNALS });
    }
    const [joined] = await tx.query<{ coupleId: string }>(
      `update journals
       set partner_id = $1, partner_seat_taken = true, invite_hash = null, invite_expires_at = null
       where invite_hash = $2 and invite_expires_at > now() returning couple_id as "coupleId"`,
      [userId, inviteHash],
    );
    if (!joined) throw new Refusal('invite_invalid');
    if (joined.coupleId === own?.id) throw new Refusal('own_invite');
    if (own) await closeJournal(tx, own);
    return readCouple(tx, userId, joined.coupleId);
  });
  resources.wakeups.wake(membersOf(couple));
  return couple;
}
