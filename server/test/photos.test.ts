import { randomUUID } from 'node:crypto';
import { utimes, writeFile } from 'node:fs/promises';
import { request } from 'node:http';
import { expect, test } from 'vitest';
import { DAY_MS, toInstant } from '@/domain/days';
import { SEALED_SIGNATURE } from '@/domain/photos';
import type { RawClient } from '../../dev/stack/client';
import {
  edited,
  fileOf,
  memory,
  outcome,
  PATIENTLY,
  person,
  times,
  upload,
  useServer,
  wokenBy,
} from './support';

const server = useServer();

const copiesOf = async (id: string) =>
  (await server.files()).filter((name) => name.startsWith(id)).length;
const recordOf = async (client: RawClient, id: string) =>
  (await client.pullAll()).records.find((record) => record.id === id);

test('an upload is announced to the partner, and its bytes are never replaced', async () => {
  const { owner, partner, coupleId } = await server.couple();
  const [id, thumb, full] = [randomUUID(), fileOf(500), fileOf(3_000_000)];
  const { body } = await wokenBy(partner, () => upload(owner, coupleId, id, thumb, 'thumb'));
  expect(body).toMatchObject({
    records: [{ kind: 'photo', id, data: { thumb: true, full: false } }],
  });
  expect(outcome(await partner.send('GET', `/media/${id}`))).toBe('not_found');

  expect((await times(3, () => upload(owner, coupleId, id, full))).map(outcome)).toEqual([
    'ok',
    'ok',
    'ok',
  ]);
  const announced = await recordOf(partner, id);
  expect(announced?.data).toEqual({ thumb: true, full: true });
  expect(outcome(await upload(partner, coupleId, id, fileOf()))).toBe('ok');
  expect(await recordOf(partner, id)).toEqual(announced);
  expect(full.equals(await partner.call('GET', `/media/${id}`))).toBe(true);
  expect(thumb.equals(await partner.call('GET', `/media/${id}?size=thumb`))).toBe(true);
});

test('an upload is judged by its bytes', async () => {
  const { owner, coupleId } = await server.couple();
  const sealed = fileOf(900, SEALED_SIGNATURE);
  const cases: [string, Buffer, string, string][] = [
    [coupleId, fileOf(), 'application/json', 'ok'],
    [coupleId, fileOf(), 'text/plain', 'ok'],
    ['personal', sealed, 'image/jpeg', 'ok'],
    [coupleId, sealed, 'image/jpeg', 'not_a_photo'],
    [coupleId, Buffer.from('<html>'.repeat(500_000)), 'image/jpeg', 'not_a_photo'],
    [coupleId, Buffer.alloc(0), 'image/jpeg', 'not_a_photo'],
  ];
  for (const [journalId, bytes, type, expected] of cases) {
    const id = randomUUID();
    const reply = await owner.send('POST', `/media?id=${id}&journalId=${journalId}`, bytes, {
      'content-type': type,
    });
    expect([outcome(reply), await copiesOf(id)]).toEqual([expected, expected === 'ok' ? 1 : 0]);
  }
  expect(outcome(await upload(owner, coupleId, '..%2Felsewhere'))).toBe('invalid_request');
});

test('an upload that breaks off leaves nothing', async () => {
  const user = await server.signIn();
  const before = await server.files();
  const sending = request(`${user.url}/media?id=${randomUUID()}&journalId=personal`, {
    method: 'POST',
    headers: { authorization: `Bearer ${user.token}`, 'content-length': 100_000 },
  });
  sending.on('error', () => undefined).write(fileOf());
  await expect.poll(server.files, PATIENTLY).toHaveLength(before.length + 1);
  sending.destroy();
  await expect.poll(server.files, PATIENTLY).toEqual(before);
  expect(server.stack.api.log()).not.toContain('Request failed');
});

test("a photo goes with its journal's last use of it, and an upload revives it", async () => {
  const { owner, partner, coupleId } = await server.couple();
  const id = randomUUID();
  const [first, second] = [
    memory(coupleId, { photoIds: [id] }),
    memory(coupleId, { photoIds: [id] }),
  ];
  await owner.push([first, second, person({ photoIds: [id] })]);
  for (const journalId of [coupleId, 'personal']) await upload(owner, journalId, id);

  const deleted = edited(second, { deletedAt: second.updatedAt });
  await owner.push([deleted]);
  await owner.push([edited(first, { data: { ...first.data, photoIds: [] } })]);
  expect(await copiesOf(id)).toBe(2);

  await owner.push([edited(deleted, { data: null })]);
  expect(await copiesOf(id)).toBe(1);
  expect(await recordOf(partner, id)).toMatchObject({ deletedAt: expect.any(String), data: null });
  expect(outcome(await partner.send('GET', `/media/${id}`))).toBe('not_found');
  expect(outcome(await owner.send('GET', `/media/${id}`))).toBe('ok');

  await upload(owner, coupleId, id);
  expect(await recordOf(partner, id)).toMatchObject({ deletedAt: null, data: { full: true } });
});

test('a replaced version keeps its photo', async () => {
  const { owner, partner, coupleId } = await server.couple();
  const id = randomUUID();
  const withPhoto = memory(coupleId, { photoIds: [id] });
  await owner.push([withPhoto]);
  await upload(owner, coupleId, id);
  await partner.push([edited(withPhoto, { data: { ...withPhoto.data, photoIds: [] } })]);
  expect(await copiesOf(id)).toBe(1);
});

test('housekeeping on two instances at once removes what is due, and only that', async () => {
  const user = await server.signIn();
  const [expired, recent, inUse, neverUsed, justSent] = await times(5, async () => randomUUID());
  const deletedAgo = (days: number, photoId?: string) => ({
    ...person({ photoIds: [photoId] }),
    deletedAt: toInstant(Date.now() - days * DAY_MS),
  });
  const [gone, kept] = [deletedAgo(31, expired), deletedAgo(29, recent)];
  await user.push([gone, kept, person({ photoIds: [inUse] })]);
  for (const id of [recent, inUse, neverUsed]) await upload(user, 'personal', id!);
  await server.sql(`update photo_files set stored_at = now() - interval '31 days'`);
  for (const id of [expired, justSent]) await upload(user, 'personal', id!);

  const { MEDIA_DIR } = server.stack.settings;
  for (const name of ['incoming/crashed', 'discarded']) await writeFile(`${MEDIA_DIR}/${name}`, '');
  await utimes(`${MEDIA_DIR}/incoming/crashed`, 0, 0);
  await server.sql(`insert into discarded_paths values ('discarded')`);

  for (const { log } of await times(2, () => server.addInstance())) {
    await expect.poll(log, PATIENTLY).toContain('Housekeeping done');
  }
  const names = [expired, neverUsed, 'crashed', 'discarded', recent, inUse, justSent];
  expect(await Promise.all(names.map((name) => copiesOf(name!)))).toEqual([0, 0, 0, 0, 1, 1, 1]);
  expect(await recordOf(user, gone.id)).toMatchObject({ deletedAt: gone.deletedAt, data: null });
  expect(await recordOf(user, kept.id)).toMatchObject({ data: kept.data });
  expect(await recordOf(user, expired!)).toMatchObject({ data: null });
});
