// `npm run dev`: the app, the API and a local inbox.
import { once } from 'node:events';
import { mkdir } from 'node:fs/promises';
import path from 'node:path';
import getPort from 'get-port';
import { startApi, type RunningApi } from './stack/api';
import { DATABASE_URL, ensureDevDatabase } from './stack/database';
import { runExpo } from './stack/expo';
import { startInbox } from './stack/inbox';
import { serveInboxPage } from './stack/inboxPage';

async function startDevApi(port: number, SMTP_URL: string): Promise<RunningApi | undefined> {
  try {
    await ensureDevDatabase();
  } catch (error) {
    const { message, code } = error as NodeJS.ErrnoException;
    console.warn(
      `\nPostgreSQL at ${new URL(DATABASE_URL).host} can't be used (${message || code}).`,
    );
    console.warn('The app runs without sync. Start PostgreSQL or set DATABASE_URL to have it.');
    return undefined;
  }
  const MEDIA_DIR = path.join(__dirname, '.media');
  await mkdir(MEDIA_DIR, { recursive: true });
  const HOST = process.env.HOST ?? '127.0.0.1';
  return startApi({ DATABASE_URL, SMTP_URL, MEDIA_DIR, HOST, PORT: String(port) });
}

async function main(): Promise<void> {
  const appPort = await getPort({ port: 8081 });
  const apiPort = await getPort({ port: 8787 });
  const inbox = await startInbox(({ to, code }) => console.log(`Sign-in code for ${to}: ${code}`));
  const inboxUrl = await serveInboxPage(inbox, await getPort({ port: 8025 }));
  const api = await startDevApi(apiPort, inbox.smtpUrl);

  console.log(`
  Two phones   http://localhost:${appPort}/studio   (start here; the first load builds the app)
  One phone    http://localhost:${appPort}
  API          ${api?.url ?? 'not running'}
  Mail inbox   ${inboxUrl}
`);
  const expo = runExpo(['start', '--port', String(appPort)], __dirname, {
    EXPO_PUBLIC_API_URL: process.env.EXPO_PUBLIC_API_URL ?? `http://127.0.0.1:${apiPort}`,
    // Without it, the studio says that there is no sync server.
    EXPO_PUBLIC_INBOX_URL: api ? inboxUrl : '',
  });
  for (const signal of ['SIGINT', 'SIGTERM'] as const) process.on(signal, () => expo.kill(signal));
  const [code] = await once(expo, 'exit');
  await api?.stop();
  process.exit(code ?? 0);
}

void main();
