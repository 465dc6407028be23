// Removes the devices, accounts and memberships that a database restore brought back.
import { changeHolding, HELD } from './journals';
import { deleteAccount, removeMembership } from './leaving';
import { Refusal } from './refusal';
import type { Resources } from './resources';
import { listRevokedIds } from './revocations';

/** Instances that start together find the same rows, and only one of them removes each. */
function ignoreAlreadyRemoved(error: unknown): void {
  const isAlreadyRemoved =
    error instanceof Refusal && ['account_deleted', 'not_found'].includes(error.code);
  if (!isAlreadyRemoved) throw error;
}

async function reapplyAccountDeletions(resources: Resources): Promise<void> {
  const accounts = await resources.db.query<{ id: string }>(
    'select id from users where id = any($1)',
    [await listRevokedIds(resources, 'accounts')],
  );
  for (const { id } of accounts) await deleteAccount(resources, id).catch(ignoreAlreadyRemoved);
}

async function reapplyJournalRemovals(resources: Resources): Promise<void> {
  const memberships = await resources.db.query<{ userId: string; coupleId: string }>(
    `select holder as "userId", couple_id as "coupleId"
     from (
       select split_part(id, '.', 1)::uuid as holder, split_part(id, '.', 2)::uuid as journal_key
       from unnest($1::text[]) as id
     ) revoked, journals where key = journal_key and ${HELD}`,
    [await listRevokedIds(resources, 'memberships')],
  );
  for (const { userId, coupleId } of memberships) {
    await changeHolding(resources, userId, coupleId, (tx, holding) =>
      removeMembership(resources, tx, holding),
    ).catch(ignoreAlreadyRemoved);
  }
}

export async function reapplyRevocations(resources: Resources): Promise<void> {
  const deviceIds = await listRevokedIds(resources, 'devices');
  await resources.db.query('delete from devices where id = any($1)', [deviceIds]);
  await reapplyAccountDeletions(resources);
  await reapplyJournalRemovals(resources);
}
