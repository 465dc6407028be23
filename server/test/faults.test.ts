import { randomUUID } from 'node:crypto';
import { mkdir, writeFile } from 'node:fs/promises';
import { describe, expect, onTestFinished, test } from 'vitest';
import type { Change } from '@/domain/sync/protocol';
import type { RawClient } from '../../dev/stack/client';
import { administer } from '../../dev/stack/database';
import {
  edited,
  memories,
  memory,
  outcome,
  PATIENTLY,
  times,
  upload,
  useServer,
  wokenBy,
} from './support';

const server = useServer();

const databaseName = () => new URL(server.stack.settings.DATABASE_URL).pathname.slice(1);

/** Those to this file's own database, and no others. */
const cutConnections = () =>
  administer('select pg_terminate_backend(pid, 10000) from pg_stat_activity where datname = $1', [
    databaseName(),
  ]);

async function untilHealthy() {
  const statuses = async () =>
    (await times(8, () => server.visitor().send('GET', '/health'))).map(outcome);
  await expect.poll(statuses, PATIENTLY).toEqual(Array(8).fill('ok'));
}

/** Copies the database. The returned function puts the copy in its place, under the running server. */
async function backUp() {
  const name = databaseName();
  await administer(`alter database ${name} allow_connections false`);
  await cutConnections();
  await administer(`create database ${name}_backup template ${name}`);
  onTestFinished(async () => void (await administer(`drop database ${name}_backup`)));
  await administer(`alter database ${name} allow_connections true`);
  await untilHealthy();
  return async () => {
    await administer(`drop database ${name} with (force)`);
    await administer(`create database ${name} template ${name}_backup`);
    await untilHealthy();
  };
}

/** Pushes from four queues without a pause while `fault` strikes, then sends again what got no answer. */
async function expectNoLossThrough(
  client: RawClient,
  coupleId: string,
  fault: () => Promise<unknown>,
) {
  const { cursor } = await client.pullAll();
  const acknowledged: Change[] = [];
  const unanswered: Change[][] = [];
  let isOver = false;
  const writing = times(4, async () => {
    while (!isOver && unanswered.length < 20) {
      const changes = memories(coupleId, 20);
      const result = await client
        .send('POST', '/sync/push', { changes })
        .then(outcome, () => 'unavailable');
      expect(['ok', 'unavailable']).toContain(result);
      if (result === 'ok') acknowledged.push(...changes);
      else unanswered.push(changes);
    }
  });
  await expect.poll(() => acknowledged.length, PATIENTLY).toBeGreaterThan(200);
  await fault();
  isOver = true;
  await Promise.all([writing, untilHealthy()]);

  const survivor = client.at(server.stack.api.url);
  const storedIds = async () => (await survivor.pullAll(cursor)).records.map(({ id }) => id);
  const stored = new Set(await storedIds());
  expect(acknowledged.filter(({ id }) => !stored.has(id))).toEqual([]);
  for (const changes of unanswered) await survivor.push(changes);
  const sentIds = [...acknowledged, ...unanswered.flat()].map(({ id }) => id);
  expect((await storedIds()).sort()).toEqual(sentIds.sort());
  return unanswered;
}

test('a push to one instance wakes a pull on another, and killing it mid-push loses nothing', async () => {
  const { owner, partner, coupleId } = await server.couple();
  const other = await server.addInstance();
  const news = memory(coupleId);
  const { body } = await wokenBy(partner, () => owner.at(other.url).push([news]));
  expect(body).toMatchObject({ records: [{ id: news.id }] });

  const unanswered = await expectNoLossThrough(owner.at(other.url), coupleId, () =>
    other.stop('SIGKILL'),
  );
  expect(unanswered).not.toEqual([]);
});

test('cut database connections lose nothing, and instances hear each other again', async () => {
  const { owner, partner, coupleId } = await server.couple();
  const other = await server.addInstance();
  await expectNoLossThrough(owner, coupleId, async () => {
    for (let cut = 0; cut < 3; cut++) await cutConnections();
  });
  const news = memory(coupleId);
  const { body } = await wokenBy(partner, async () => {
    const send = () =>
      owner
        .at(other.url)
        .send('POST', '/sync/push', { changes: [news] })
        .then(outcome);
    await expect.poll(send, PATIENTLY).toBe('ok');
  });
  expect(body).toMatchObject({ records: [{ id: news.id }], restarted: false });
});

test('after a restore from an older backup, pulls start again and the gap can be filled', async () => {
  const { owner, partner, coupleId } = await server.couple();
  const photoId = randomUUID();
  const saved = memory(coupleId, { photoIds: [photoId] });
  await owner.push([saved]);
  await upload(owner, coupleId, photoId);
  const beforeBackup = (await owner.pullAll()).cursor;
  const restore = await backUp();
  const lost = [memory(coupleId), edited(saved, { data: { ...saved.data, photoIds: [] } })];
  const [, lastLost] = await owner.push(lost);
  const afterBackup = await partner.pull((await partner.pull()).cursor);
  expect(afterBackup.restarted).toBe(false);
  await restore();

  // The restored journal first moves on past every version that the cursors name.
  const [firstSince] = await partner.push(memories(coupleId, 10));
  expect(firstSince!.version).toBeGreaterThan(lastLost!.version!);
  // The owner pushed, but has not pulled since the backup.
  for (const [device, cursor] of [
    [owner, beforeBackup],
    [partner, afterBackup.cursor],
  ] as const) {
    const page = await device.pull(cursor, 25);
    expect(page).toMatchObject({ restarted: true, records: { length: 13 } });
    expect(await device.pull(page.cursor)).toMatchObject({ restarted: false, records: [] });
  }

  expect(outcome(await partner.send('GET', `/media/${photoId}`))).toBe('not_found');
  await upload(owner, coupleId, photoId);
  expect(outcome(await partner.send('GET', `/media/${photoId}`))).toBe('ok');
  expect(await owner.push(lost)).toMatchObject([{ status: 'applied' }, { status: 'applied' }]);
});

describe('after a restore, a starting instance reapplies', () => {
  test('a sign-out', async () => {
    const phone = await server.signIn();
    const tablet = await server.signIn(phone.email);
    const restore = await backUp();
    await tablet.call('DELETE', '/devices/current');
    await restore();
    await server.addInstance();
    expect(outcome(await tablet.send('GET', '/sync/pull'))).toBe('signed_out');
    expect(outcome(await phone.send('GET', '/sync/pull'))).toBe('ok');
  });

  test('an account deletion', async () => {
    const { owner, partner } = await server.couple();
    const restore = await backUp();
    await owner.call('DELETE', '/account');
    await restore();
    await times(2, () => server.addInstance());
    expect(outcome(await owner.send('GET', '/sync/pull'))).toBe('account_deleted');
    expect((await partner.pull()).couples).toMatchObject([
      { linkState: 'unlinked', ownerId: null },
    ]);
  });

  test('the removal of a past journal', async () => {
    const { owner, partner, coupleId } = await server.couple();
    const restore = await backUp();
    await partner.call('POST', '/couples/unlink', { coupleId });
    await partner.call('POST', '/couples/leave', { coupleId });
    await restore();
    await server.addInstance();
    expect(await partner.pull()).toMatchObject({ records: [], couples: [] });
    expect((await owner.pull()).couples).toMatchObject([{ id: coupleId, linkState: 'unlinked' }]);
  });
});

test('an instance starts despite an unrelated file among the revocation markers', async () => {
  const directory = `${server.stack.settings.MEDIA_DIR}/revocations/devices`;
  await mkdir(directory, { recursive: true });
  await writeFile(`${directory}/Thumbs.db`, '');
  await expect(server.addInstance()).resolves.toBeDefined();
});

test("a cursor from before PostgreSQL's clean restart holds, and one from before a crash does not", async () => {
  const { owner } = await server.couple();
  const current = JSON.parse(Buffer.from((await owner.pullAll()).cursor, 'base64url').toString());
  const earlier = Buffer.from(JSON.stringify({ ...current, run: 'earlier' })).toString('base64url');
  await server.sql(
    `insert into database_runs select 'earlier', home from database_runs where run = $1`,
    [current.run],
  );
  expect(await owner.pull(earlier)).toMatchObject({ restarted: false, records: [] });
  // What recovery does to an unlogged table.
  await server.sql('truncate database_runs');
  expect(await owner.pull(earlier)).toMatchObject({
    restarted: true,
    records: [{ kind: 'couple' }],
  });
});
