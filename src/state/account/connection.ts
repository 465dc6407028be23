// The account's live side: its token, the sync engine while there is reason to run one, and the
// status that screens watch.
import { dequal } from 'dequal/lite';
import { createStore } from 'zustand/vanilla';
import type { Instant } from '@/domain/days';
import { correctedOffset } from '@/domain/sync/stamps';
import { apiProblem, failedWith, type BackendSession } from '@/services/backend/backend';
import { startSyncEngine, type SyncEngine } from '@/services/sync/engine';
import type { SyncHost } from '@/services/sync/host';
import type { Core } from '../core';
import { removeExpired } from '../recentlyDeleted';
import type { Stored, Watched } from '../stored';
import { enterHeldMode, followEveryCouple } from './following';
import type { SavedAccount } from './saved';
import { linkBlockerOf, statusOf, type AccountStatus } from './status';

export interface Connection {
  saved: Stored<SavedAccount>;
  status: Watched<AccountStatus>;
  /** Makes a request as the signed-in user. A 401 ends the session. */
  call<Reply>(request: (session: BackendSession) => Promise<Reply>): Promise<Reply>;
  saveToken(token: string | null): Promise<void>;
  /** The engine, started if need be. There is none unless signed in with sync on. */
  engine(): SyncEngine | undefined;
  /** Does the work with the engine stopped, then starts a new one if there should be one. */
  whileStopped(work: () => Promise<void>): Promise<void>;
}

export function createConnection(core: Core, saved: Stored<SavedAccount>): Connection {
  const { services, settings, records, photos } = core;
  const status = createStore(() => statusOf(saved.getState(), settings.getState().journals));
  let token: string | null = null;
  let running: SyncEngine | undefined;
  let holds = 0;
  /** Later than the saved time while idle, since that is only written when there is other news. */
  let syncedAt: Instant | undefined;

  function publish(): void {
    const progress = running?.progress();
    const account = { ...saved.getState(), ...(syncedAt && { lastSyncedAt: syncedAt }) };
    const changed = Object.entries(
      statusOf(account, settings.getState().journals, progress),
    ).filter(([field, value]) => !dequal(value, status.getState()[field as keyof AccountStatus]));
    if (!endSessionOn(progress?.failure) && changed.length > 0) {
      status.setState(Object.fromEntries(changed));
    }
  }

  function endSessionOn(error: unknown): Promise<void> | undefined {
    if (!failedWith(error, 'signed_out', 'account_deleted')) return undefined;
    const ending = error.code === 'signed_out' ? 'ended' : 'deleted';
    void stop();
    return saved
      .update(({ session }) => ({ session: session === 'active' ? ending : session }))
      .catch(() => undefined);
  }

  async function session(): Promise<BackendSession> {
    if (saved.getState().session === 'deleted') throw apiProblem('account_deleted');
    token ??= await services.secrets.read('session');
    if (!token || saved.getState().session !== 'active') throw apiProblem('signed_out');
    return services.backend.session(token);
  }

  const host: SyncHost = {
    records,
    photos,
    system: services.system,
    session,
    journals: () => settings.getState().journals,
    cursor: () => saved.getState().cursor,
    async beforePage(page, clock) {
      await settings.update(({ clockOffsetMs }) => ({
        clockOffsetMs: correctedOffset(clockOffsetMs, clock),
      }));
      await followEveryCouple(core, saved, page, await session());
    },
    async afterPage({ cursor, hasMore, serverTime }) {
      await enterHeldMode(core, hasMore);
      if (hasMore) return saved.update({ cursor });
      const isNews = !syncedAt || cursor !== saved.getState().cursor;
      syncedAt = serverTime;
      await saved.update({ cursor, isFetching: false, ...(isNews && { lastSyncedAt: syncedAt }) });
    },
    tidy: (now) => removeExpired(core, now).then(core.photoLibrary.sweep),
    onProgress: publish,
  };

  function engine(): SyncEngine | undefined {
    if (holds === 0 && !linkBlockerOf(saved.getState())) running ??= startSyncEngine(host);
    return running;
  }

  let stopping = Promise.resolve();
  function stop(): Promise<void> {
    stopping = running?.stop() ?? stopping;
    running = undefined;
    return stopping;
  }

  saved.subscribe(publish);
  settings.subscribe(publish);
  core.onClose(() => {
    holds++;
    void stop();
  });

  return {
    saved,
    status,
    engine,
    call: (request) =>
      session()
        .then(request)
        .catch(async (error: unknown) => {
          await endSessionOn(error);
          throw error;
        }),
    async saveToken(next) {
      await (next ? services.secrets.write('session', next) : services.secrets.remove('session'));
      token = next;
    },
    async whileStopped(work) {
      holds++;
      try {
        await stop();
        await work();
      } finally {
        holds--;
        engine();
        publish();
      }
    },
  };
}
