import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import { changeTo, RawClient } from '../../dev/stack/client';
import openapi from '../../docs/openapi.json';
import { answer, edited, fileOf, memory, outcome, person, upload, useServer } from './support';

const server = useServer();

/** An owner with something in each journal, linked to a partner. */
async function household() {
  const { owner, partner, coupleId } = await server.couple();
  const [sharedPhoto, privatePhoto] = [randomUUID(), randomUUID()];
  const shared = memory(coupleId, { note: 'shared words', photoIds: [sharedPhoto] });
  const personal = person({ notes: 'private words', photoIds: [privatePhoto] });
  await owner.push([shared, personal, answer(coupleId, 'owner', 'hidden words')]);
  await upload(owner, coupleId, sharedPhoto);
  await upload(owner, 'personal', privatePhoto);
  const { devices } = await owner.call<{ devices: [{ id: string }] }>('GET', '/devices');
  return {
    owner,
    partner,
    coupleId,
    sharedPhoto,
    privatePhoto,
    shared,
    personal,
    deviceId: devices[0].id,
  };
}
type Household = Awaited<ReturnType<typeof household>>;

const CALLERS: Record<string, (home: Household) => Promise<RawClient>> = {
  'no token': async () => server.visitor(),
  'a made-up token': async ({ owner }) => new RawClient(owner.url, 'x'.repeat(43)),
  async 'a revoked token'({ owner }) {
    const lostPhone = await server.signIn(owner.email);
    await lostPhone.call('DELETE', '/devices/current');
    return lostPhone;
  },
  'a stranger': () => server.signIn(),
  'a partner': async ({ partner }) => partner,
  async 'an ex-partner'({ owner, partner, coupleId }) {
    await owner.call('POST', '/couples/unlink', { coupleId });
    return partner;
  },
};
const SIGNED_IN = ['a stranger', 'a partner', 'an ex-partner'];

type Aim = (home: Household) => { path?: string; body?: unknown };
const atCouple: Aim = ({ coupleId }) => ({ body: { coupleId, entitlement: { active: false } } });
const atNothing: Aim = () => ({});
const atUpload = (id: string, coupleId: string) => ({
  path: `/media?id=${id}&journalId=${coupleId}&size=thumb`,
  body: fileOf(),
});

// The route, what it is aimed at, and what a stranger, a partner and an ex-partner get. They run in
// this order, so those that end something come last.
const ROUTES: [string, Aim, ...outcomes: string[]][] = [
  ['GET /sync/pull', atNothing, 'ok', 'ok', 'ok'],
  ['POST /sync/push', () => ({ body: { changes: [] } }), 'ok', 'ok', 'ok'],
  ['GET /media/{id}', (home) => ({ path: `/media/${home.sharedPhoto}` }), 'not_found', 'ok', 'ok'],
  [
    'GET /media/{id}',
    (home) => ({ path: `/media/${home.privatePhoto}` }),
    'not_found',
    'not_found',
    'not_found',
  ],
  ['POST /media', (home) => atUpload(home.sharedPhoto, home.coupleId), 'not_found', 'ok', 'ok'],
  [
    'POST /media',
    (home) => atUpload(randomUUID(), home.coupleId),
    'not_found',
    'ok',
    'journal_closed',
  ],
  ['GET /devices', atNothing, 'ok', 'ok', 'ok'],
  [
    'DELETE /devices/{id}',
    (home) => ({ path: `/devices/${home.deviceId}` }),
    'not_found',
    'not_found',
    'not_found',
  ],
  ['POST /couples/invite', atCouple, 'not_found', 'owner_only', 'owner_only'],
  ['POST /couples/cancel-invite', atCouple, 'not_found', 'owner_only', 'owner_only'],
  ['POST /couples/entitlement', atCouple, 'not_found', 'owner_only', 'owner_only'],
  [
    'POST /couples/accept',
    () => ({ body: { code: 'ABCDEFGHJK' } }),
    'invite_invalid',
    'already_linked',
    'invite_invalid',
  ],
  ['POST /couples/unlink', atCouple, 'not_found', 'ok', 'ok'],
  ['POST /couples/leave', atCouple, 'not_found', 'ok', 'ok'],
  ['DELETE /account', atNothing, 'ok', 'ok', 'ok'],
];
const PUBLIC_ROUTES = ['POST /auth/code', 'POST /auth/token', 'GET /invite/{code}', 'GET /health'];

test('the table covers every route', () => {
  const documented = Object.entries(openapi.paths).flatMap(([path, methods]) =>
    Object.keys(methods).map((method) => `${method.toUpperCase()} ${path}`),
  );
  expect(new Set([...ROUTES.map(([route]) => route), ...PUBLIC_ROUTES])).toEqual(
    new Set(documented),
  );
});

test.each(Object.entries(CALLERS))('every route against %s', async (name, become) => {
  const home = await household();
  const caller = await become(home);
  for (const [route, aim, ...outcomes] of ROUTES) {
    const [method, pattern] = route.split(' ') as [string, string];
    const { path = pattern, body } = aim(home);
    const reply = await caller.send(method, path, body);
    expect(outcome(reply), route).toBe(outcomes[SIGNED_IN.indexOf(name)] ?? 'signed_out');
    const text = JSON.stringify(reply.body);
    for (const secret of ['private words', 'hidden words', home.owner.email, home.deviceId]) {
      expect(text, route).not.toContain(secret);
    }
    expect(text.includes('shared words'), route).toBe(
      route === 'GET /sync/pull' && name.includes('partner'),
    );
  }
  const stillThere = JSON.stringify((await home.owner.pullAll()).records);
  for (const kept of ['shared', 'hidden', 'private']) expect(stillThere).toContain(`${kept} words`);
});

describe('a push', () => {
  test.each(['a stranger', 'an ex-partner'])('by %s changes nothing', async (name) => {
    const home = await household();
    const { coupleId, shared } = home;
    const caller = await CALLERS[name]!(home);
    const { cursor } = await home.owner.pullAll();
    const results = await caller.push([
      changeTo(coupleId, 'couple', coupleId, { startDate: '2001-01-01', names: ['X', 'Y'] }),
      memory(coupleId),
      edited(shared, { deletedAt: shared.updatedAt, data: null }),
      answer(coupleId, 'partner', 'to force the reveal'),
    ]);
    expect(results.map(({ status }) => status)).toEqual(Array(4).fill('refused'));
    expect(JSON.stringify(results)).not.toContain('hidden words');
    expect((await home.owner.pull(cursor)).records).toEqual([]);
  });

  test("by a partner reaches neither the personal journal nor the owner's answer", async () => {
    const { owner, partner, coupleId, personal } = await household();
    const { cursor } = await owner.pullAll();
    const forged = answer(coupleId, 'owner', 'forged');
    const results = await partner.push([
      edited(personal, { data: { name: 'Their own copy' } }),
      forged,
      edited(forged, { deletedAt: forged.updatedAt, data: null }),
      edited(forged, { id: '2026-03-01:partner' }),
    ]);
    expect(results.map(({ status }) => status)).toEqual([
      'applied',
      'refused',
      'refused',
      'refused',
    ]);
    expect(JSON.stringify(results)).not.toMatch(/hidden words|private words/);
    expect((await owner.pull(cursor)).records).toEqual([]);
  });
});

test('an answer arrives once the other is given', async () => {
  const { partner, coupleId } = await household();
  const { cursor } = await partner.pullAll();
  await partner.push([answer(coupleId, 'partner', 'mine')]);
  expect(JSON.stringify(await partner.pull(cursor))).toContain('hidden words');
});

test('a new partner sees nothing of the earlier journal, even with a borrowed cursor', async () => {
  const { owner, coupleId, sharedPhoto } = await household();
  const { cursor } = await owner.pullAll();
  await owner.push([memory(coupleId)]);
  await owner.call('POST', '/couples/unlink', { coupleId });
  const newcomer = await server.signIn();
  const nextId = await owner.startJournal(newcomer);
  for (const since of ['', cursor]) {
    const page = await newcomer.pullAll(since);
    expect(page.records.map(({ journalId }) => journalId)).toEqual([nextId]);
    expect(page.couples.map(({ id }) => id)).toEqual([nextId]);
  }
  expect(outcome(await newcomer.send('GET', `/media/${sharedPhoto}`))).toBe('not_found');
});

test('a browser on another origin may call the API, and caches its preflight', async () => {
  const origin = { origin: 'http://localhost:8081' };
  const preflight = await server.visitor().send('OPTIONS', '/account', undefined, {
    ...origin,
    'access-control-request-method': 'DELETE',
    'access-control-request-headers': 'authorization',
  });
  expect(preflight.status).toBe(204);
  expect(preflight.headers).toMatchObject({
    'access-control-allow-methods': expect.stringContaining('DELETE'),
    'access-control-allow-headers': 'authorization',
    'access-control-max-age': '86400',
  });
  const refused = await server.visitor().send('GET', '/devices', undefined, origin);
  expect(refused.headers).toMatchObject({
    'access-control-allow-origin': '*',
    'access-control-expose-headers': 'retry-after',
  });
});
