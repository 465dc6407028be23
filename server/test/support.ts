import { randomBytes, randomUUID } from 'node:crypto';
import { readdir } from 'node:fs/promises';
import { setTimeout as sleep } from 'node:timers/promises';
import { Client } from 'pg';
import { afterAll, beforeAll, expect, onTestFinished } from 'vitest';
import { JPEG_SIGNATURE } from '@/domain/photos';
import type { Change } from '@/domain/sync/protocol';
import { startApi, startThrowawayStack, type ThrowawayStack } from '../../dev/stack/api';
import { changeTo, RawClient, type Answer } from '../../dev/stack/client';

/** For `expect.poll`, on a busy machine. */
export const PATIENTLY = { timeout: 30_000 };

export async function query(databaseUrl: string, text: string, values?: unknown[]) {
  const client = new Client(databaseUrl);
  await client.connect();
  return (await client.query(text, values).finally(() => client.end())).rows;
}

/** A real server for the tests of one file. */
export function useServer(settings: Record<string, string> = {}) {
  let stack: ThrowawayStack;
  beforeAll(async () => void (stack = await startThrowawayStack(settings)));
  afterAll(() => stack.stop());

  const signIn = (email?: string) => RawClient.signIn(stack.api.url, stack.inbox, email);

  /** Another instance on the same database and folder, until the test ends. */
  async function addInstance(extra: Record<string, string> = {}) {
    const api = await startApi({ ...stack.settings, ...settings, ...extra });
    onTestFinished(async () => void (await api.stop()));
    return api;
  }

  return {
    get stack() {
      return stack;
    },
    signIn,
    addInstance,
    visitor: () => new RawClient(stack.api.url),
    sql: (text: string, values?: unknown[]) => query(stack.settings.DATABASE_URL, text, values),
    async couple() {
      const [owner, partner] = await Promise.all([signIn(), signIn()]);
      return { owner, partner, coupleId: await owner.startJournal(partner) };
    },
    /** The names of all files in MEDIA_DIR, except the revocation markers. */
    async files() {
      const entries = await readdir(stack.settings.MEDIA_DIR, {
        recursive: true,
        withFileTypes: true,
      });
      return entries
        .filter((entry) => entry.isFile() && !entry.parentPath.includes('revocations'))
        .map(({ name }) => name);
    },
  };
}

export const failure = ({ status, body }: Answer) => ({
  status,
  ...(body as { error?: { code: string; message: string } }).error,
});

/** The error's code, or "ok". */
export const outcome = (answer: Answer) => (answer.status < 300 ? 'ok' : failure(answer).code);

export const times = <Result>(count: number, work: (index: number) => Promise<Result>) =>
  Promise.all(Array.from({ length: count }, (_, index) => work(index)));

export function memory(journalId: string, fields: object = {}) {
  const data = { title: 'Picnic', date: '2024-06-01', authorId: 'owner', ...fields };
  return changeTo(journalId, 'memory', randomUUID(), data);
}

export const memories = (journalId: string, length: number) =>
  Array.from({ length }, () => memory(journalId));

export const person = (fields: object = {}) =>
  changeTo('personal', 'person', randomUUID(), { name: 'Robin', ...fields });

export function answer(journalId: string, seat: string, text: string, date = '2026-03-01') {
  const submittedAt = new Date().toISOString();
  const data = { date, seat, questionId: 'q001', answer: text, guess: `${text}?`, submittedAt };
  return changeTo(journalId, 'gameAnswer', `${date}:${seat}`, data);
}

export function edited(change: Change, fields: Partial<Change>): Change {
  const updatedAt = new Date(Date.parse(change.updatedAt) + 1000).toISOString();
  return { ...change, changeId: randomUUID(), updatedAt, ...fields };
}

export const fileOf = (size = 2000, signature = JPEG_SIGNATURE) =>
  Buffer.concat([Buffer.from(signature), randomBytes(size - signature.length)]);

export const upload = (
  client: RawClient,
  journalId: string,
  id: string,
  bytes = fileOf(),
  size = 'full',
) => client.send('POST', `/media?id=${id}&journalId=${journalId}&size=${size}`, bytes);

/** What a waiting pull answers once `event` happens. It fails if only the end of the wait brings it. */
export async function wokenBy(client: RawClient, event: () => Promise<unknown>) {
  const { cursor } = await client.pullAll();
  const waiting = client.send('GET', `/sync/pull?since=${cursor}&wait=25`);
  const timedOut = sleep(24_000, 'never woken', { ref: false });
  expect(await Promise.race([waiting, sleep(100, 'waiting')])).toBe('waiting');
  await event();
  expect(await Promise.race([waiting, timedOut])).not.toBe('never woken');
  return waiting;
}
