import axios from 'axios';
import { Client } from 'pg';
import { afterAll, beforeAll, describe } from 'vitest';
import { createHttpBackend } from '@/services/backend/httpBackend';
import { startApi, startThrowawayStack } from '../../dev/stack/api';
import { memoryServer } from './memoryBackend';

const TABLES_IN_ORDER = `select relname from pg_class
  where relkind = 'r' and relnamespace = 'public'::regnamespace order by oid`;

async function realServer(extraSettings) {
  const stack = await startThrowawayStack(extraSettings);
  let { api } = stack;
  const settings = { ...stack.settings, ...extraSettings, PORT: new URL(api.url).port };

  async function withTables(statementsFor) {
    const client = new Client(settings.DATABASE_URL);
    await client.connect();
    const tables = (await client.query(TABLES_IN_ORDER)).rows.map(({ relname }) => relname);
    const script = ['begin isolation level repeatable read', ...statementsFor(tables), 'commit'];
    await client.query(script.join(';')).finally(() => client.end());
  }

  async function restart(runWhileStopped) {
    await api.stop();
    await runWhileStopped?.();
    api = await startApi(settings);
  }

  return {
    restart,
    backend: createHttpBackend(axios.create({ baseURL: api.url, proxy: false })),
    codeFor: stack.inbox.latestCodeFor,
    async backUp() {
      await withTables((tables) => [
        'drop schema if exists backup cascade; create schema backup',
        ...tables.map((table) => `create table backup.${table} as table ${table}`),
      ]);
      const loadBackup = () =>
        withTables((tables) => [
          `truncate ${tables.join(', ')}`,
          ...tables.map(
            (table) => `insert into ${table} overriding system value table backup.${table}`,
          ),
        ]);
      return () => restart(loadBackup);
    },
    stop: () => api.stop().then(stack.stop),
  };
}

const SERVERS = { memory: () => memoryServer(), real: realServer };
const chosen = process.env.TEST_BACKEND?.split(',') ?? Object.keys(SERVERS);

/** Runs a suite once for each backend that `TEST_BACKEND` names: `memory`, `real` or, unset, both. */
export function onEachBackend(title, suite, { only = chosen, settings = {} } = {}) {
  for (const name of only) {
    describe.runIf(chosen.includes(name))(`${title} (${name} backend)`, () => {
      const server = { name };
      beforeAll(async () => void Object.assign(server, await SERVERS[name](settings)));
      afterAll(() => server.stop?.());
      suite(server);
    });
  }
}
