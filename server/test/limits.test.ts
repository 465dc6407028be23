import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { LIMITS } from '@/domain/sync/protocol';
import { edited, failure, fileOf, outcome, person, times, upload, useServer } from './support';

const server = useServer({ PHOTO_MB_PER_ACCOUNT: '11', TEXT_MB_PER_JOURNAL: '1' });

const refusal = (status: number, words: string) => ({
  status,
  message: expect.stringContaining(words),
});
const JSON_TYPE = { 'content-type': 'application/json' };

test('a body past a limit, or unreadable, gets a refusal that says why', async () => {
  const user = await server.signIn();
  const push = async (body: unknown, headers = JSON_TYPE) =>
    failure(await user.send('POST', '/sync/push', body, headers));
  expect(await push({ changes: Array(1001).fill(person()) })).toMatchObject(
    refusal(413, '1000 changes'),
  );
  expect(await push({ changes: ['x'.repeat(LIMITS.pushBytes)] })).toMatchObject(
    refusal(413, '8 MB'),
  );
  expect(await push({ changes: 'all' })).toMatchObject(refusal(400, 'changes'));
  expect(await push(Buffer.from('{"changes": ['))).toMatchObject(refusal(400, 'JSON'));
  expect(await push(Buffer.from('<a/>'), { 'content-type': 'text/xml' })).toMatchObject(
    refusal(400, 'JSON'),
  );
  const email = `${'x'.repeat(20_000)}@example.com`;
  expect(failure(await user.send('POST', '/auth/code', { email }))).toMatchObject(
    refusal(413, '16 KB'),
  );
  expect(outcome(await user.send('GET', '/media/%ZZ'))).toBe('invalid_request');
  expect(outcome(await user.send('GET', '/nowhere'))).toBe('not_found');

  const abyss = '['.repeat(200_000) + ']'.repeat(200_000);
  const deep = JSON.stringify({ changes: [person({ deep: 0 })] }).replace(
    '"deep":0',
    `"deep":${abyss}`,
  );
  const { body } = await user.send('POST', '/sync/push', Buffer.from(deep), JSON_TYPE);
  expect(body).toMatchObject({ results: [{ status: 'refused' }] });
});

test('a photo is at most 10 MB, whether or not its length is announced', async () => {
  const user = await server.signIn();
  for (const headers of [{}, { 'transfer-encoding': 'chunked' }]) {
    const path = `/media?id=${randomUUID()}&journalId=personal`;
    const reply = await user.send('POST', path, fileOf(LIMITS.photoBytes + 1), headers);
    expect(failure(reply)).toMatchObject(refusal(413, '10 MB'));
  }
  expect(await server.files()).toEqual([]);
});

test('full photo storage holds under parallel uploads, spares text, and frees up', async () => {
  const user = await server.signIn();
  const large = randomUUID();
  const holder = person({ photoIds: [large] });
  expect(outcome(await upload(user, 'personal', large, fileOf(LIMITS.photoBytes)))).toBe('ok');
  const uploadMore = () => upload(user, 'personal', randomUUID(), fileOf(500_000));
  const refused = (await times(6, uploadMore)).filter(({ status }) => status !== 204);
  expect(refused.map(failure)).toMatchObject(Array(4).fill(refusal(413, '11 MB')));

  expect(outcome(await upload(user, 'personal', large, fileOf(500_000)))).toBe('ok');
  expect(await user.push([holder])).toMatchObject([{ status: 'applied' }]);
  await user.push([edited(holder, { data: { name: 'Robin' } })]);
  expect(outcome(await uploadMore())).toBe('ok');
});

test('a journal full of text takes no new record until some are removed', async () => {
  const user = await server.signIn();
  const bulk = Array.from({ length: 60 }, () => person({ later: 'x'.repeat(19_000) }));
  await user.push(bulk);
  expect(await user.push([person(), edited(bulk[0]!, {})])).toMatchObject([
    { status: 'refused', reason: expect.stringContaining('1 MB') },
    { status: 'applied' },
  ]);
  await user.push(
    bulk.slice(1).map((change) => edited(change, { deletedAt: change.updatedAt, data: null })),
  );
  expect(await user.push([person()])).toMatchObject([{ status: 'applied' }]);
});

test('an account holds a bounded number of journals, and its cursor still fits', async () => {
  const user = await server.signIn();
  for (let held = 1; held < LIMITS.journalsPerAccount; held++) {
    await user.call('POST', '/couples/unlink', { coupleId: await user.startJournal() });
  }
  await user.startJournal();
  await expect((await server.signIn()).startJournal(user)).rejects.toThrow('at most 50 journals');
  const { couples } = await user.pull((await user.pull()).cursor);
  expect(couples).toHaveLength(LIMITS.journalsPerAccount - 1);
});

test("the rate is counted for each account, so one can't use up a shared address", async () => {
  const { url } = await server.addInstance({ REQUESTS_PER_MINUTE: '20' });
  const [busy, calm] = await times(2, async () => (await server.signIn()).at(url));
  const refused = (await times(25, () => busy!.send('GET', '/devices'))).filter(
    ({ status }) => status !== 200,
  );
  expect(refused.map(failure)).toMatchObject(Array(5).fill(refusal(429, '20 requests a minute')));
  expect(Number(refused[0]!.headers['retry-after'])).toBeGreaterThan(0);
  expect(outcome(await calm!.send('GET', '/devices'))).toBe('ok');
});
