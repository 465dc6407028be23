import { toInstant } from '@/domain/days';
import type { Device } from '@/domain/sync/protocol';
import { asked, type Sql } from './database';
import { Refusal } from './refusal';
import type { Resources } from './resources';
import { recordRevocation } from './revocations';
import { fingerprint } from './secrets';

/** The signed-in device behind a request. */
export interface Caller {
  userId: string;
  deviceId: string;
  token: string;
}

/** Asks the database every time, so that a sign-out holds at once on every instance. */
export async function identify(sql: Sql, token: string): Promise<Caller> {
  const tokenHash = fingerprint(token);
  const [device] = await sql.ask<{ id: string; userId: string; wasAway: boolean }>(
    `select n, id, user_id as "userId", last_seen_at < now() - interval '5 minutes' as "wasAway"
     from ${asked('hash text')}, devices where token_hash = decode(hash, 'hex')`,
    { hash: tokenHash.toString('hex') },
  );
  if (!device) {
    const [deleted] = await sql.query('select from deleted_account_tokens where token_hash = $1', [
      tokenHash,
    ]);
    throw new Refusal(deleted ? 'account_deleted' : 'signed_out');
  }
  if (device.wasAway) {
    await sql.query('update devices set last_seen_at = now() where id = $1', [device.id]);
  }
  return { userId: device.userId, deviceId: device.id, token };
}

export async function listDevices(sql: Sql, caller: Caller): Promise<Device[]> {
  const rows = await sql.query<{ id: string; name: string; signedIn: Date; lastSeen: Date }>(
    `select id, name, signed_in_at as "signedIn", last_seen_at as "lastSeen"
     from devices where user_id = $1 order by signed_in_at`,
    [caller.userId],
  );
  return rows.map(({ id, name, signedIn, lastSeen }) => ({
    id,
    name,
    signedInAt: toInstant(signedIn),
    lastSeenAt: toInstant(lastSeen),
    isCurrent: id === caller.deviceId,
  }));
}

export async function signOut(
  resources: Resources,
  userId: string,
  deviceId: string,
): Promise<void> {
  const [deletedDevice] = await resources.db.query(
    'delete from devices where user_id = $1 and id::text = $2 returning id',
    [userId, deviceId],
  );
  if (!deletedDevice) throw new Refusal('not_found');
  resources.wakeups.wake([userId]);
  await recordRevocation(resources, 'devices', deviceId);
}
