import path from 'node:path';
import type { FastifyInstance } from 'fastify';
import { addRoutes, createApi } from './api';
import { keepHouse } from './lib/housekeeping';
import { migrate } from './lib/migrate';
import { reapplyRevocations } from './lib/reapplyRevocations';
import { gatherResources } from './lib/resources';
import { blame, readSettings, SettingProblem } from './settings';

const SHUTDOWN_GRACE_MS = 10_000;

/** Lets running requests finish, and closes each connection as it falls idle. */
async function drain(api: FastifyInstance): Promise<void> {
  setInterval(() => api.server.closeIdleConnections(), 50).unref();
  setTimeout(() => api.server.closeAllConnections(), SHUTDOWN_GRACE_MS).unref();
  await api.close();
}

async function serve(): Promise<void> {
  const settings = readSettings(process.env);
  const api = createApi(settings);
  const resources = gatherResources(settings, api.log);
  await resources.media.prepare().catch(blame('MEDIA_DIR'));
  await migrate(settings, path.join(__dirname, '../migrations')).catch(blame('DATABASE_URL'));
  await reapplyRevocations(resources);
  await addRoutes(api, resources);
  await api
    .listen({ host: settings.HOST, port: settings.PORT, backlog: 4096 })
    .catch(blame('PORT or HOST'));

  const stopping = new AbortController();
  resources.wakeups.start();
  const housekeeping = keepHouse(resources, stopping.signal);
  await new Promise((resolve) => process.on('SIGTERM', resolve).on('SIGINT', resolve));

  stopping.abort();
  resources.wakeups.endWaiting();
  await Promise.all([drain(api), housekeeping]);
  await Promise.all([resources.wakeups.stop(), resources.db.close()]);
  api.log.info('Stopped');
}

serve().catch((error: unknown) => {
  console.error(error instanceof SettingProblem ? error.message : error);
  process.exit(1);
});
