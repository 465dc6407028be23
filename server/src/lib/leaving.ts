// Giving up one's copy of a journal, or the whole account.
import { otherSeat } from '@/domain/journals';
import type { SyncedRecord } from '@/domain/records/record';
import { asSeenBy } from '@/domain/sync/secrecy';
import { forgetAttempts } from './attempts';
import { closeJournal } from './couples';
import type { Sql, Transaction } from './database';
import { changeHolding, lockAccount, lockHoldings, membersOf, type Holding } from './journals';
import { journalPath } from './mediaFolder';
import { discardPaths } from './photoRemoval';
import { parsed, RECORD, type Stored } from './records';
import { Refusal } from './refusal';
import type { Resources } from './resources';
import { recordRevocation } from './revocations';
import { forgetCode } from './signIn';

/** Cuts the leaver's unrevealed answers down to what the other member is shown anyway. */
async function eraseHiddenAnswers(tx: Sql, holding: Holding): Promise<void> {
  const rows = await tx.query<Stored<SyncedRecord>>(
    `select ${RECORD}, $2::text as "journalId" from records
     where journal_key = $1 and kind = 'gameAnswer'`,
    [holding.key, holding.id],
  );
  const answers = new Map(rows.map((row) => [row.id, parsed(row)]));
  const otherMember = { ...holding, seat: otherSeat(holding.seat) };
  const hidden = [...answers.values()]
    .map((answer) => asSeenBy(otherMember, answer, (id) => answers.get(id)))
    .filter(({ id, data }) => data !== answers.get(id)?.data);
  await tx.query(
    `update records set data = hidden.data from unnest($2::text[], $3::text[]) as hidden (id, data)
     where journal_key = $1 and kind = 'gameAnswer' and records.id = hidden.id`,
    [
      holding.key,
      hidden.map(({ id }) => id),
      hidden.map(({ data }) => data && JSON.stringify(data)),
    ],
  );
}

/** Empties the holder's seat. A journal that nobody holds is deleted, with its photos. */
export async function removeMembership(
  resources: Resources,
  tx: Transaction,
  holding: Holding,
): Promise<void> {
  if (membersOf(holding).length === 1) {
    await tx.query('delete from journals where key = $1', [holding.key]);
    return discardPaths(resources, tx, [journalPath(holding.key)]);
  }
  await closeJournal(tx, holding);
  await eraseHiddenAnswers(tx, holding);
  await tx.query(`update journals set ${holding.seat}_id = null where key = $1`, [holding.key]);
}

export function leave(resources: Resources, userId: string, coupleId: string): Promise<void> {
  return changeHolding(resources, userId, coupleId, (tx, holding) => {
    if (holding.linkState !== 'unlinked') {
      throw new Refusal('invalid_request', { message: 'Unlink this journal before removing it.' });
    }
    tx.afterCommit(() => recordRevocation(resources, 'memberships', `${userId}.${holding.key}`));
    return removeMembership(resources, tx, holding);
  });
}

export function deleteAccount(resources: Resources, userId: string): Promise<void> {
  return resources.db.transaction(async (tx) => {
    const { email } = await lockAccount(tx, userId);
    const holdings = await lockHoldings(tx, userId);
    tx.afterCommit(() => recordRevocation(resources, 'accounts', userId));
    tx.afterCommit(() => resources.wakeups.wake(holdings.flatMap(membersOf)));
    for (const holding of holdings) await removeMembership(resources, tx, holding);
    await forgetCode(tx, email);
    await forgetAttempts(tx, email, userId);
    await tx.query(
      'insert into deleted_account_tokens select token_hash from devices where user_id = $1',
      [userId],
    );
    await tx.query('delete from users where id = $1', [userId]);
  });
}
