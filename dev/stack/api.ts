import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import getPort from 'get-port';
import { createThrowawayDatabase } from './database';
import { startInbox, type Inbox } from './inbox';

export const ROOT = path.resolve(__dirname, '../..');

// Here every account signs in from one address, and several servers may share one PostgreSQL.
const LOCAL_LIMITS = {
  DATABASE_CONNECTIONS: '4',
  REQUESTS_PER_MINUTE: '1000000',
  CODES_PER_EMAIL_PER_HOUR: '1000000',
  SIGN_INS_PER_IP_PER_HOUR: '1000000',
};

export interface RunningApi {
  url: string;
  pid: number | undefined;
  /** All that it has logged so far. */
  log(): string;
  /** Resolves to its exit code, or to null if the signal killed it. */
  stop(signal?: NodeJS.Signals): Promise<number | null>;
}

export interface ThrowawayStack {
  api: RunningApi;
  inbox: Inbox;
  settings: { DATABASE_URL: string; SMTP_URL: string; MEDIA_DIR: string };
  stop(): Promise<void>;
}

/** Runs the real server in a process of its own, from source unless `nodeArguments` name a build. */
export async function startApi(
  settings: Record<string, string>,
  nodeArguments = ['--import', 'tsx', 'server/src/main.ts'],
  cwd = ROOT,
): Promise<RunningApi> {
  const PORT = settings.PORT ?? String(await getPort());
  const url = `http://127.0.0.1:${PORT}`;
  const defaults = {
    HOST: '127.0.0.1',
    MAIL_FROM: 'Fondays <hello@fondays.test>',
    PUBLIC_URL: url,
  };
  const child = spawn(process.execPath, nodeArguments, {
    cwd,
    env: { ...process.env, ...defaults, ...LOCAL_LIMITS, PORT, ...settings },
    stdio: ['ignore', 'pipe', 'pipe'],
  });
  let log = '';
  for (const stream of [child.stdout, child.stderr]) stream.on('data', (text) => (log += text));
  const closed = once(child, 'close');

  const isHealthy = () =>
    fetch(`${url}/health`, { signal: AbortSignal.timeout(5000) }).then(
      ({ ok }) => ok,
      () => false,
    );
  while (!(await isHealthy())) {
    if (await Promise.race([closed, sleep(50)])) throw new Error(`The server stopped:\n${log}`);
  }
  return {
    url,
    pid: child.pid,
    log: () => log,
    async stop(signal = 'SIGTERM') {
      child.kill(signal);
      await closed;
      return child.exitCode;
    },
  };
}

/** The server with a database, inbox and media folder that are gone once it stops. */
export async function startThrowawayStack(
  extraSettings: Record<string, string> = {},
  nodeArguments?: string[],
): Promise<ThrowawayStack> {
  const database = await createThrowawayDatabase();
  const inbox = await startInbox();
  const MEDIA_DIR = await mkdtemp(path.join(tmpdir(), 'fondays-media-'));
  const settings = { DATABASE_URL: database.url, SMTP_URL: inbox.smtpUrl, MEDIA_DIR };
  const cleanUp = () =>
    Promise.all([database.drop(), inbox.close(), rm(MEDIA_DIR, { recursive: true })]);
  const api = await startApi({ ...settings, ...extraSettings }, nodeArguments).catch(
    async (error: unknown) => {
      await cleanUp();
      throw error;
    },
  );
  return { api, inbox, settings, stop: async () => void (await api.stop().then(cleanUp)) };
}
