// Calls the API as docs/api.md describes it, with `fetch` and none of the app's schemas or clients.
import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { expect, test } from 'vitest';
import { ROOT } from '../../dev/stack/api';
import { fileOf, useServer } from './support';

const server = useServer();

const MONTHLY = { active: true, product: 'monthly', expiresAt: '2099-01-01T00:00:00.000Z' };

/** Sets `content-type` on every request, with or without a body, as many HTTP wrappers do. */
function sendRequest(token: string, method: string, path: string, body?: object) {
  return fetch(server.stack.api.url + path, {
    method,
    headers: { 'content-type': 'application/json', authorization: `Bearer ${token}` },
    body: body ? JSON.stringify(body) : null,
  });
}

const postJson = async (token: string, path: string, body: object) =>
  (await sendRequest(token, 'POST', path, body)).json();

const pullPage = async (token: string, query = '') =>
  (await sendRequest(token, 'GET', `/sync/pull${query}`)).json();

async function signIn() {
  const email = `${randomUUID()}@example.com`;
  expect((await sendRequest('', 'POST', '/auth/code', { email })).status).toBe(204);
  const code = server.stack.inbox.latestCodeFor(email);
  return (await postJson('', '/auth/token', { email, code, deviceName: 'Laptop' })).token;
}

async function pushChange(token: string, fields: object) {
  const defaults = { updatedAt: new Date().toISOString(), deletedAt: null, baseVersion: null };
  const changes = [{ changeId: randomUUID(), ...defaults, ...fields }];
  return (await postJson(token, '/sync/push', { changes })).results[0];
}

function pushCouple(token: string, coupleId: string) {
  const data = { startDate: '2020-02-14', names: ['Alex', 'Sam'] };
  return pushChange(token, { journalId: coupleId, kind: 'couple', id: coupleId, data });
}

async function linkCouple() {
  const [owner, partner, coupleId] = [await signIn(), await signIn(), randomUUID()];
  await pushCouple(owner, coupleId);
  const { code } = await postJson(owner, '/couples/invite', { coupleId, entitlement: MONTHLY });
  const couple = await postJson(partner, '/couples/accept', { code });
  return { owner, partner, coupleId, couple };
}

test('the push example in docs/api.md starts a journal', async () => {
  const page = await readFile(`${ROOT}/docs/api.md`, 'utf8');
  const example = JSON.parse(/```json(.*?)```/s.exec(page)![1]!);
  const { baseVersion, ...record } = example.changes[0];
  const token = await signIn();
  expect((await postJson(token, '/sync/push', example)).results).toMatchObject([
    { changeId: record.changeId, status: 'applied' },
  ]);
  expect(await pullPage(token)).toMatchObject({
    records: [{ ...record, version: expect.any(Number) }],
    couples: [{ id: record.id, seat: 'owner', linkState: 'none' }],
    hasMore: false,
  });
});

test("accept returns the couple with the owner's entitlement", async () => {
  const { coupleId, couple } = await linkCouple();
  expect(couple).toMatchObject({ id: coupleId, linkState: 'linked', entitlement: MONTHLY });
});

test('unlink returns the couple with an inactive entitlement', async () => {
  const { partner, coupleId } = await linkCouple();
  expect(await postJson(partner, '/couples/unlink', { coupleId })).toMatchObject({
    linkState: 'unlinked',
    entitlement: { active: false },
  });
});

test("a pushed memory resolves the partner's long poll", async () => {
  const { owner, partner, coupleId } = await linkCouple();
  const longPoll = pullPage(partner, `?since=${(await pullPage(partner)).cursor}&wait=25`);
  const data = {
    title: 'Picnic',
    date: '2024-06-01',
    note: 'It rained',
    photoIds: [randomUUID()],
    authorId: 'owner',
  };
  await pushChange(owner, { journalId: coupleId, kind: 'memory', id: randomUUID(), data });
  expect((await longPoll).records).toMatchObject([{ data }]);
});

test("the partner downloads a memory's uploaded photo", async () => {
  const { owner, partner, coupleId } = await linkCouple();
  const [photoId, bytes] = [randomUUID(), fileOf()];
  const data = { title: 'Picnic', date: '2024-06-01', photoIds: [photoId], authorId: 'owner' };
  await pushChange(owner, { journalId: coupleId, kind: 'memory', id: randomUUID(), data });
  await fetch(`${server.stack.api.url}/media?id=${photoId}&journalId=${coupleId}`, {
    method: 'POST',
    headers: { authorization: `Bearer ${owner}` },
    body: bytes,
  });
  const download = await sendRequest(partner, 'GET', `/media/${photoId}`);
  expect(Buffer.from(await download.arrayBuffer())).toEqual(bytes);
});

test('an upper-case couple id starts a journal under its lower-case form', async () => {
  const [token, coupleId] = [await signIn(), randomUUID()];
  expect(await pushCouple(token, coupleId.toUpperCase())).toMatchObject({ status: 'applied' });
  expect((await pullPage(token)).records).toMatchObject([{ journalId: coupleId, id: coupleId }]);
});

test.each(['/devices/current', '/account'])('DELETE %s needs no body', async (path) => {
  expect((await sendRequest(await signIn(), 'DELETE', path)).status).toBe(204);
});

test('a time whose UTC year has five digits is refused, since no pull could parse it', async () => {
  const { owner, coupleId } = await linkCouple();
  const entitlement = { ...MONTHLY, expiresAt: '9999-12-31T23:59:59-08:00' };
  expect(await postJson(owner, '/couples/entitlement', { coupleId, entitlement })).toEqual({
    error: { code: 'invalid_request', message: 'entitlement.expiresAt: That year is out of range' },
  });
});
