import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { answer, memory, outcome, person, upload, useServer, wokenBy } from './support';

const server = useServer();

async function wholeDatabase() {
  let text = '';
  for (const { tablename } of await server.sql(
    `select * from pg_tables where schemaname = 'public'`,
  )) {
    text += JSON.stringify(await server.sql(`select whole::text from ${tablename} whole`));
  }
  return text;
}

test("deleting an account leaves only the partner's read-only copy", async () => {
  const [owner, partner] = await Promise.all([server.signIn(), server.signIn()]);
  const pastId = await owner.startJournal();
  await owner.push([memory(pastId, { note: 'past words' })]);
  await upload(owner, pastId, randomUUID());
  await owner.call('POST', '/couples/unlink', { coupleId: pastId });
  const coupleId = await owner.startJournal(partner);
  const sharedPhoto = randomUUID();
  await owner.push([
    memory(coupleId, { note: 'shared words', photoIds: [sharedPhoto] }),
    person({ notes: 'private words' }),
    answer(coupleId, 'owner', 'revealed words', '2026-03-01'),
    answer(coupleId, 'owner', 'hidden words', '2026-03-02'),
  ]);
  await partner.push([
    answer(coupleId, 'partner', 'reply', '2026-03-01'),
    answer(coupleId, 'partner', 'waiting words', '2026-03-03'),
  ]);
  await upload(owner, coupleId, sharedPhoto);
  await upload(owner, 'personal', randomUUID());
  const tablet = await server.signIn(owner.email);
  await owner.call('POST', '/auth/code', { email: owner.email });
  expect(outcome(await partner.send('POST', '/couples/leave', { coupleId }))).toBe(
    'invalid_request',
  );

  const traces = [
    owner.email,
    owner.userId,
    pastId,
    'past words',
    'private words',
    'hidden words',
    'lifetime',
  ];
  const tracesLeft = async () =>
    wholeDatabase().then((text) => traces.filter((trace) => text.includes(trace)));
  expect(await tracesLeft()).toEqual(traces);
  expect(outcome(await wokenBy(tablet, () => owner.call('DELETE', '/account')))).toBe(
    'account_deleted',
  );
  expect(await tracesLeft()).toEqual([]);
  expect(await server.files()).toEqual([`${sharedPhoto}.full`]);

  const copy = await partner.pullAll();
  expect(copy.couples).toMatchObject([
    { linkState: 'unlinked', ownerId: null, entitlement: { active: false } },
  ]);
  expect(JSON.stringify(copy.records)).toMatch(/shared words.*revealed words.*waiting words/);
  expect(outcome(await partner.send('GET', `/media/${sharedPhoto}`))).toBe('ok');
  expect(await partner.push([memory(coupleId)])).toMatchObject([{ status: 'refused' }]);

  const returning = await server.signIn(owner.email);
  expect(await returning.pull()).toMatchObject({ records: [], couples: [] });
  expect(outcome(await owner.send('GET', '/sync/pull'))).toBe('account_deleted');

  await partner.call('POST', '/couples/leave', { coupleId });
  expect(await wholeDatabase()).not.toMatch(new RegExp(`words|${coupleId}`));
  expect(await server.files()).toEqual([]);
});
