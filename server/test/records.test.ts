import { expect, test } from 'vitest';
import { changeTo, type RawClient } from '../../dev/stack/client';
import { edited, memories, memory, outcome, person, times, useServer } from './support';

const server = useServer();

const idsOf = (list: { id: string }[]) => list.map(({ id }) => id).sort();

test('a new device gets the headers first, and every record once', async () => {
  const { owner, coupleId } = await server.couple();
  const batches = [
    memories(coupleId, 1000),
    memories(coupleId, 1000),
    Array.from({ length: 300 }, () => person()),
  ];
  const headers = [
    changeTo('personal', 'profile', 'profile', { displayName: 'Alex', currency: 'EUR' }),
    changeTo(coupleId, 'couple', coupleId, { startDate: '2019-05-05', names: ['Alex', 'Sam'] }),
  ];
  for (const batch of [...batches, headers]) await owner.push(batch);

  const first = await owner.send('GET', '/sync/pull');
  expect(first.headers['content-encoding']).toMatch(/br|gzip/);
  expect(first.body).toMatchObject({ hasMore: true, records: { length: 1000 } });
  const { records, cursor } = await owner.pullAll();
  expect(idsOf(records.slice(0, 2))).toEqual(idsOf(headers));
  expect(idsOf(records)).toEqual(idsOf([...batches.flat(), ...headers]));
  expect(await owner.pull(cursor, 0.2)).toMatchObject({ records: [], hasMore: false, cursor });
});

test('very long records come in shorter pages', async () => {
  const owner = await server.signIn();
  const long = Array.from({ length: 300 }, () => person({ later: 'x'.repeat(19_000) }));
  await owner.push(long);
  expect((await owner.pull()).records.length).toBeLessThan(300);
  expect(idsOf((await owner.pullAll()).records)).toEqual(idsOf(long));
});

test('a device that follows a burst of writes through two instances misses none', async () => {
  const { owner, partner, coupleId } = await server.couple();
  const writers: RawClient[] = [owner, partner.at((await server.addInstance()).url)];
  const sent = memories(coupleId, 600);
  let { cursor } = await partner.pullAll();
  let isWriting = true;
  const writing = times(10, async (index) => {
    for (const change of sent.slice(index * 60, index * 60 + 60))
      await writers[index % 2]!.push([change]);
  }).finally(() => (isWriting = false));

  const seen = [];
  for (let isLast = false; !isLast;) {
    isLast = !isWriting;
    const page = await partner.pullAll(cursor);
    seen.push(...page.records);
    cursor = page.cursor;
  }
  await writing;
  expect(idsOf(seen)).toEqual(idsOf(sent));
  expect(new Set(seen.map(({ version }) => version)).size).toBe(600);
});

test('requests that share a statement each get their own answer', async () => {
  const users = await times(12, () => server.signIn());
  await times(12, async (index) => {
    const user = users[index]!;
    const own = Array.from({ length: 10 }, () => person({ notes: user.email }));
    for (const change of own) await user.push([change]);
    expect(idsOf((await user.pullAll()).records)).toEqual(idsOf(own));
  });
});

test('a repeated push changes nothing, and a crossed edit is kept', async () => {
  const { owner, partner, coupleId } = await server.couple();
  const first = memory(coupleId, { note: 'first' });
  const repeats = await times(4, () => owner.push([first]));
  expect(repeats).toEqual(Array(4).fill(repeats[0]));

  await partner.push([edited(first, { data: { ...first.data, note: 'second' } })]);
  expect((await owner.pullAll()).records).toMatchObject([
    { kind: 'couple' },
    { kind: 'replaced', data: { data: { note: 'first' } } },
    { kind: 'memory', data: { note: 'second' } },
  ]);
});

test('any text comes back as it was sent', async () => {
  const owner = await server.signIn();
  const notes = 'a\u0000b \ud83d "quoted" \\u0000 \\ {1,2} \'); drop table records; -- 👩‍❤️‍👩\u2028$1';
  const change = person({ notes });
  await owner.push([change]);
  await owner.push([edited(change, {})]);
  expect((await owner.pull()).records).toMatchObject([{ data: { notes } }]);
});

test('bad changes are refused one by one, each in its place', async () => {
  const { owner, coupleId } = await server.couple();
  const bad = [
    null,
    memory(coupleId, { title: ' ' }),
    memory(crypto.randomUUID()),
    memory('personal'),
    { ...memory(coupleId), id: 'a"b' },
    { ...memory(coupleId), kind: 'nul\u0000' },
    changeTo(coupleId, 'photo', crypto.randomUUID(), { thumb: true, full: true }),
    changeTo(coupleId, 'bucketItem', 'b', { title: 'Sail', kind: 'activity', photoIds: ['x'] }),
    memory(coupleId, { deep: JSON.parse('['.repeat(50) + ']'.repeat(50)) }),
    memory(coupleId, { long: 'x'.repeat(20_000) }),
  ];
  const odd = memory(coupleId, JSON.parse('{"__proto__": {"title": 1}}'));
  const results = await owner.push([person(), ...bad, odd]);
  expect(results.map(({ status }) => status)).toEqual([
    'applied',
    ...bad.map(() => 'refused'),
    'applied',
  ]);
  expect(results.slice(-3, -1).map(({ reason }) => reason)).toEqual([
    expect.stringContaining('8 levels'),
    expect.stringContaining('20000 characters'),
  ]);
});

test.each(['since=yesterday', 'wait=26', 'wait=soon'])(
  'a pull with %s is refused',
  async (query) => {
    const owner = await server.signIn();
    expect(outcome(await owner.send('GET', `/sync/pull?${query}`))).toBe('invalid_request');
  },
);
