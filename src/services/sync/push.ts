// Sends one batch of the queue and stores what the server said of each change.
import { toInstant } from '@/domain/days';
import { isDueForRemoval, type LocalRecord } from '@/domain/records/record';
import { refused } from '@/domain/sync/checkChange';
import { afterPush, toChange } from '@/domain/sync/local';
import type { Change, ChangeResult } from '@/domain/sync/protocol';
import { failedWith, unreachable, type BackendSession } from '../backend/backend';
import { unlessAbandoned, type Contact } from './contact';
import type { SyncHost } from './host';
import type { Next } from './loop';

// Well under the server's limits, so that a batch also gets through on a weak signal.
const BATCH_CHANGES = 500;
const BATCH_LENGTH = 256 * 1024;

/** A couple record creates its journal, and a vault key opens the photos that follow it. */
const goesFirst = ({ kind }: LocalRecord): boolean => kind === 'couple' || kind === 'vaultKey';

function batchOf(waiting: LocalRecord[]): Change[] {
  const batch: Change[] = [];
  let length = 0;
  for (const record of [...waiting.filter(goesFirst), ...waiting.filter((r) => !goesFirst(r))]) {
    const change = toChange(record);
    batch.push(change);
    length += JSON.stringify(change).length;
    if (batch.length === BATCH_CHANGES || length >= BATCH_LENGTH) break;
  }
  return batch;
}

/** A batch that is turned down whole is halved until the change at fault stands alone. */
async function send(session: BackendSession, changes: Change[]): Promise<ChangeResult[]> {
  try {
    return await session.push(changes);
  } catch (error) {
    if (!failedWith(error, 'too_large', 'invalid_request')) throw error;
    if (changes.length === 1)
      return changes.map(({ changeId }) => refused(changeId, error.message));
    const half = Math.ceil(changes.length / 2);
    const first = await send(session, changes.slice(0, half));
    return first.concat(await send(session, changes.slice(half)));
  }
}

/** A wrong clock, or a month away, must not take a record past Recently deleted unseen. */
async function renewOverdueDeletions(
  { records }: SyncHost,
  changes: Change[],
  now: number,
): Promise<boolean> {
  const overdue = changes.filter((change) => isDueForRemoval(change, now));
  if (overdue.length === 0) return false;
  await records.update(overdue, (local) =>
    local && isDueForRemoval(local, now) ? { ...local, deletedAt: toInstant(now) } : local,
  );
  return true;
}

export async function push(
  host: SyncHost,
  contact: Contact,
  waiting: LocalRecord[],
): Promise<Next> {
  if (waiting.length === 0) return 'idle';
  if (!contact.established) return 'held';
  const { signal } = contact.pushes;
  const changes = batchOf(waiting);
  if (await renewOverdueDeletions(host, changes, contact.serverNow)) return 'again';
  const results = await unlessAbandoned(signal, async () => send(await host.session(), changes));
  if (!results) return 'again';

  const answered = changes.map((change, index) => {
    const result = results[index];
    if (result?.changeId !== change.changeId) throw unreachable();
    return { ...change, result };
  });
  await contact.inTurn(async () => {
    if (signal.aborted) return;
    // There is more to hear: the replaced version of an edit that lost, or what closed a journal.
    if (results.some(({ current, status }) => current || status === 'refused'))
      contact.fallBehind();
    // A pull that is in flight may not list the journal that this batch created.
    if (changes.some(({ kind }) => kind === 'couple')) contact.fallBehind();
    await host.records.update(answered, (local, { result }) => local && afterPush(local, result));
  });
  return 'again';
}
