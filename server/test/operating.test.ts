import { execFile } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { cp, mkdtemp, readFile, rm } from 'node:fs/promises';
import { request } from 'node:http';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';
import { afterAll, beforeAll, expect, onTestFinished, test } from 'vitest';
import { ROOT, startApi } from '../../dev/stack/api';
import { RawClient } from '../../dev/stack/client';
import { createThrowawayDatabase } from '../../dev/stack/database';
import { describeApi, OPENAPI_FILE } from '../openapi';
import { readSettings } from '../src/settings';
import { fileOf, memory, PATIENTLY, query, times, useServer, wokenBy } from './support';

const server = useServer();

let folder: string;
beforeAll(async () => {
  folder = await mkdtemp(path.join(tmpdir(), 'fondays built '));
  await promisify(execFile)(process.execPath, ['--import', 'tsx', 'server/build.ts', folder], {
    cwd: ROOT,
  });
});
afterAll(() => rm(folder, { recursive: true }));

/** The built server, from a folder with no node_modules above it. */
async function startBuilt(settings: Record<string, string> = {}) {
  const api = await startApi({ ...server.stack.settings, ...settings }, ['server.mjs'], folder);
  onTestFinished(async () => void (await api.stop()));
  return api;
}

async function emptyDatabase() {
  const database = await createThrowawayDatabase();
  onTestFinished(database.drop);
  return database.url;
}

test('built servers that start together migrate an empty database once', async () => {
  const DATABASE_URL = await emptyDatabase();
  const [first, second] = await times(3, () => startBuilt({ DATABASE_URL }));
  const owner = await RawClient.signIn(first!.url, server.stack.inbox);
  const coupleId = await owner.startJournal();
  expect((await owner.at(second!.url).pull()).couples).toMatchObject([{ id: coupleId }]);

  await query(DATABASE_URL, 'insert into schemaversion (version) values (999)');
  await expect(startBuilt({ DATABASE_URL })).rejects.toThrow(/DATABASE_URL .* newer/);
});

test('every missing or malformed setting is named, and no value is shown', () => {
  expect(() => readSettings({})).toThrow(
    /^DATABASE_URL is not set.*\nSMTP_URL.*\nMAIL_FROM.*\nMEDIA_DIR.*\nPUBLIC_URL.*\nPORT is not set.*$/,
  );
  const names = [
    'DATABASE_URL',
    'SMTP_URL',
    'MAIL_FROM',
    'PUBLIC_URL',
    'PORT',
    'TRUSTED_PROXIES',
    'LOG_LEVEL',
    'REQUESTS_PER_MINUTE',
  ];
  for (const name of names) {
    const read = () => readSettings({ [name]: 'ftp://hunter2' });
    expect(read).toThrow(`${name} must`);
    expect(read).not.toThrow('hunter2');
  }
});

test('a setting that does not work stops the server with its name', async () => {
  const unusable = {
    SMTP_URL: '',
    DATABASE_URL: `${server.stack.settings.DATABASE_URL}_missing`,
    MEDIA_DIR: path.join(folder, 'server.mjs'),
    PORT: new URL(server.stack.inbox.smtpUrl).port,
  };
  for (const [name, value] of Object.entries(unusable)) {
    await expect(startBuilt({ [name]: value })).rejects.toThrow(`The server stopped:\n${name}`);
  }
});

test('on SIGTERM it answers waiting pulls, finishes an upload and exits cleanly', async () => {
  const api = await startBuilt();
  const user = (await server.signIn()).at(api.url);
  const id = randomUUID();
  const sending = request(`${api.url}/media?id=${id}&journalId=personal`, {
    method: 'POST',
    headers: { authorization: `Bearer ${user.token}` },
  });
  sending.write(fileOf());
  await expect.poll(server.files, PATIENTLY).toHaveLength(1);

  let exited;
  const pulled = await wokenBy(user, async () => void (exited = api.stop()));
  expect(pulled).toMatchObject({ status: 200, body: { records: [] } });
  const [response] = await once(sending.end(fileOf()), 'response');
  expect(response.resume().statusCode).toBe(204);
  expect(await exited).toBe(0);
  expect(await server.files()).toEqual([`${id}.full`]);
});

test('a database and media folder of format 1 still open', async () => {
  const fixture = path.join(ROOT, 'test/fixtures/database/format-1');
  const [DATABASE_URL, MEDIA_DIR] = [await emptyDatabase(), path.join(folder, 'media')];
  await query(DATABASE_URL, await readFile(path.join(fixture, 'dump.sql'), 'utf8'));
  await cp(path.join(fixture, 'media'), MEDIA_DIR, { recursive: true });
  const { url } = await startBuilt({ DATABASE_URL, MEDIA_DIR });

  const sam = await RawClient.signIn(url, server.stack.inbox, 'sam@example.com');
  const { records, couples } = await sam.pullAll();
  expect(couples).toMatchObject([
    { seat: 'partner', linkState: 'linked', entitlement: { active: true } },
  ]);
  expect(records).toMatchObject([
    { kind: 'couple', data: { startDate: '2020-02-14' } },
    { kind: 'memory', data: { title: 'Picnic' } },
    { kind: 'memory', data: null },
    { kind: 'gameAnswer', data: expect.not.objectContaining({ answer: 'Pancakes' }) },
    { kind: 'photo', data: { full: true } },
  ]);
  expect((await sam.send('GET', `/media/${records[4]!.id}`)).headers['content-type']).toBe(
    'image/jpeg',
  );

  await sam.push([memory(couples[0]!.id, { title: 'Years later' })]);
  const alex = await RawClient.signIn(url, server.stack.inbox, 'alex@example.com');
  expect(JSON.stringify((await alex.pullAll()).records)).toMatch(/Pancakes.*Years later.*Robin/);
});

test('docs/openapi.json is current (npx tsx server/openapi.ts rewrites it)', async () => {
  expect(JSON.parse(await readFile(OPENAPI_FILE, 'utf8'))).toEqual(JSON.parse(await describeApi()));
});
