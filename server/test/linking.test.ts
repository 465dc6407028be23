import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { changeTo, type RawClient } from '../../dev/stack/client';
import { outcome, times, useServer, wokenBy } from './support';

const server = useServer();

const accept = (client: RawClient, code: string) =>
  client.send('POST', '/couples/accept', { code });
const statesOf = async (client: RawClient) =>
  (await client.pull()).couples.map(({ linkState }) => linkState);

async function inviting() {
  const owner = await server.signIn();
  const coupleId = await owner.startJournal();
  return { owner, coupleId, ...(await owner.invite(coupleId)) };
}

test("a typed code links, shares the owner's plan, and closes the joiner's own journal", async () => {
  const [{ owner, coupleId, code }, joiner] = await Promise.all([inviting(), inviting()]);
  expect(JSON.stringify(await server.sql('select journals::text from journals'))).not.toContain(
    code,
  );
  expect(outcome(await accept(owner, code))).toBe('own_invite');

  const { body } = await accept(
    joiner.owner,
    ` ${code.slice(0, 5)}-${code.slice(5)}`.toLowerCase(),
  );
  expect(body).toMatchObject({
    id: coupleId,
    seat: 'partner',
    ownerId: owner.userId,
    entitlement: { active: true, product: 'lifetime' },
  });
  expect(await statesOf(joiner.owner)).toEqual(['unlinked', 'linked']);
  const third = await server.signIn();
  for (const spent of [code, joiner.code])
    expect(outcome(await accept(third, spent))).toBe('invite_invalid');
  await expect(owner.invite(coupleId)).rejects.toThrow('already_linked');
});

test('an invite ends when it is replaced, cancelled, 24 hours old or its journal closes', async () => {
  const [{ owner, coupleId }, joiner] = await Promise.all([inviting(), server.signIn()]);
  const endings = {
    invited: () => owner.invite(coupleId),
    none: () => owner.call('POST', '/couples/cancel-invite', { coupleId }),
    'none, by age': () =>
      server.sql(`update journals set invite_expires_at = invite_expires_at - interval '24 hours'`),
    unlinked: () => owner.call('POST', '/couples/unlink', { coupleId }),
  };
  for (const [state, end] of Object.entries(endings)) {
    const { code } = await owner.invite(coupleId);
    await end();
    expect(outcome(await accept(joiner, code)), state).toBe('invite_invalid');
    expect(await statesOf(owner)).toEqual([state.split(',')[0]]);
  }
});

test('across instances, one of many joins, and guesses are limited', async () => {
  const urls = [server.stack.api.url, (await server.addInstance()).url];
  const { code } = await inviting();
  const [guesser, ...rivals] = await times(7, () => server.signIn());

  const guesses = await times(30, (index) => accept(guesser!.at(urls[index % 2]!), 'ABCDEFGHJK'));
  expect(guesses.filter((guess) => outcome(guess) === 'invite_invalid')).toHaveLength(20);
  expect(outcome(await accept(guesser!, code))).toBe('too_many_requests');

  const replies = await times(6, (index) => accept(rivals[index]!.at(urls[index % 2]!), code));
  expect(replies.map(outcome).sort()).toEqual([...Array(5).fill('invite_invalid'), 'ok']);
});

test("two who accept each other's invite at once end up in one journal", async () => {
  const [a, b] = await Promise.all([inviting(), inviting()]);
  const replies = await Promise.all([accept(a.owner, b.code), accept(b.owner, a.code)]);
  expect(replies.map(outcome).sort()).toEqual(['already_linked', 'ok']);
  const states = [...(await statesOf(a.owner)), ...(await statesOf(b.owner))];
  expect(states.sort()).toEqual(['linked', 'linked', 'unlinked']);
});

test('of several journals started at once, one opens', async () => {
  const owner = await server.signIn();
  const results = await times(5, () => {
    const id = randomUUID();
    return owner.push([changeTo(id, 'couple', id, { startDate: '2020-01-01', names: ['A', 'B'] })]);
  });
  const reasons = results.flat().flatMap(({ reason }) => reason ?? []);
  expect(reasons).toEqual(Array(4).fill(expect.stringContaining('open couple journal')));
  expect(await statesOf(owner)).toEqual(['none']);
});

test('each change to a couple ends a waiting pull', async () => {
  const [owner, partner] = await Promise.all([server.signIn(), server.signIn()]);
  let coupleId = '';
  let code = '';
  const post = (client: RawClient, step: string) => () =>
    client.call('POST', `/couples/${step}`, { coupleId, entitlement: { active: false } });
  const steps: [RawClient, () => Promise<unknown>, object[]][] = [
    [owner, async () => (coupleId = await owner.startJournal()), [{ linkState: 'none' }]],
    [owner, async () => ({ code } = await owner.invite(coupleId)), [{ linkState: 'invited' }]],
    [owner, () => accept(partner, code), [{ linkState: 'linked', partnerId: partner.userId }]],
    [partner, post(owner, 'entitlement'), [{ entitlement: { active: false } }]],
    [owner, post(partner, 'unlink'), [{ linkState: 'unlinked' }]],
    [partner, post(partner, 'leave'), []],
  ];
  for (const [listener, event, couples] of steps) {
    expect((await wokenBy(listener, event)).body).toMatchObject({ couples });
  }
});

test('the invite page opens the app, and is the same for a real code and a guess', async () => {
  const { code, url } = await inviting();
  expect(url).toBe(`${server.stack.api.url}/invite/${code}`);
  const [real, guess] = await Promise.all([fetch(url), fetch(url.replace(code, 'ABCDEFGHJK'))]);
  const page = await real.text();
  expect(page).toContain(`href="fondays://invite/${code}"`);
  expect(real.headers.get('referrer-policy')).toBe('no-referrer');
  expect([guess.status, await guess.text()]).toEqual([200, page.replaceAll(code, 'ABCDEFGHJK')]);

  const markup = await fetch(url.replace(code, encodeURIComponent('<b>bold</b>')));
  expect([markup.status, await markup.text()]).toEqual([404, expect.not.stringMatching(/bold/i)]);
});
