// Fetches one page, waiting at the server for news once caught up. The cursor is saved after the
// records that it covers, so a page that was cut short comes again.
import { afterPull } from '@/domain/sync/local';
import { LIMITS, type PullReply } from '@/domain/sync/protocol';
import { failedWith, type BackendSession } from '../backend/backend';
import { unlessAbandoned, type Contact } from './contact';
import type { SyncHost } from './host';
import type { Next } from './loop';
import { queueEverything } from './resend';

const SHORTEST_HONEST_WAIT_MS = 1000;

/** A rejected `since` would fail on every retry, so it is handled like a server restore. */
async function requestPage(
  session: BackendSession,
  since: string | null,
  waitSeconds: number,
  signal: AbortSignal,
): Promise<PullReply> {
  try {
    return await session.pull(since, waitSeconds, signal);
  } catch (error) {
    if (since === null || !failedWith(error, 'invalid_request')) throw error;
    const firstPage = await session.pull(null, 0, signal);
    return { ...firstPage, restarted: true };
  }
}

async function pullPage(
  host: SyncHost,
  contact: Contact,
  waitSeconds: number,
  onRestored: () => void,
): Promise<Next> {
  const { records, system } = host;
  const { signal } = contact.pulls;
  const since = host.cursor();
  const sentAt = system.now();
  const page = await unlessAbandoned(signal, async () =>
    requestPage(await host.session(), since, waitSeconds, signal),
  );
  if (!page) return 'again';
  const receivedAt = system.now();

  await contact.inTurn(async () => {
    if (signal.aborted) return;
    contact.serverNow = Date.parse(page.serverTime);
    if (page.hasMore || page.restarted) contact.behind = true;
    if (page.restarted) {
      contact.established = false;
      contact.pushes.abandon();
      onRestored();
    }
    await host.beforePage(page, { serverTime: page.serverTime, sentAt, receivedAt });
    if (page.restarted) await queueEverything(records, host.journals());
    await records.update(page.records, afterPull);
    await host.afterPage(page);
    if (page.hasMore || signal.aborted) return;
    contact.behind = false;
    contact.established = true;
  });

  // A server that is shutting down answers at once with nothing, and must not be asked in a spin.
  const wasCutShort = waitSeconds > 0 && receivedAt - sentAt < SHORTEST_HONEST_WAIT_MS;
  return wasCutShort && page.cursor === since ? 'pause' : 'again';
}

export async function pull(
  host: SyncHost,
  contact: Contact,
  onRestored: () => void,
): Promise<Next> {
  const { online, presence } = host.system;
  const waits = !contact.behind;
  if (!online.getState() || (waits && presence.getState() === 'background')) return 'idle';
  try {
    return await pullPage(host, contact, waits ? LIMITS.waitSeconds : 0, onRestored);
  } catch (error) {
    contact.lose();
    // Networks drop quiet connections. The next pull, which doesn't wait, shows if it is more.
    if (waits && failedWith(error, 'unreachable') && error.retryAfterMs === 0) return 'pause';
    throw error;
  }
}
