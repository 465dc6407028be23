import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { createServer, type AddressInfo } from 'node:net';
import { expect, onTestFinished, test } from 'vitest';
import type { Device } from '@/domain/sync/protocol';
import { RawClient } from '../../dev/stack/client';
import { failure, memory, outcome, times, useServer, wokenBy } from './support';

const server = useServer();

const newEmail = () => `${randomUUID()}@example.com`;
const askCode = (client: RawClient, email = newEmail(), headers = {}) =>
  client.send('POST', '/auth/code', { email }, headers);
const tryCode = (email: string, code: string, client = server.visitor()) =>
  client.send('POST', '/auth/token', { email, code, deviceName: 'Phone' });

async function mailedCode(email = newEmail()) {
  await askCode(server.visitor(), email);
  const code = server.stack.inbox.latestCodeFor(email)!;
  return { email, code, wrong: code === '000000' ? '000001' : '000000' };
}

test('an address and a code work as people type them', async () => {
  const { userId } = await server.signIn('sam@example.com');
  expect((await askCode(server.visitor(), ' Sam@Example.com ')).status).toBe(204);
  const code = server.stack.inbox.latestCodeFor('sam@example.com')!;
  const { body } = await tryCode('SAM@example.com ', ` ${code.slice(0, 3)}-${code.slice(3)} `);
  expect(body).toMatchObject({ userId });
});

test('a code works once, even when sent many times at once', async () => {
  const { email, code } = await mailedCode();
  const outcomes = (await times(8, () => tryCode(email, code))).map(outcome);
  expect(outcomes.sort()).toEqual(['ok', ...Array(7).fill('wrong_code')]);
});

test('a code lasts ten minutes, and only for its address', async () => {
  const { email, code } = await mailedCode();
  expect(outcome(await tryCode(newEmail(), code))).toBe('wrong_code');
  await server.sql(`update sign_in_codes set expires_at = expires_at - interval '10 minutes'`);
  expect(outcome(await tryCode(email, code))).toBe('wrong_code');
});

test('tries and mails are limited across instances and under parallel requests', async () => {
  const limits = { CODES_PER_EMAIL_PER_HOUR: '3' };
  const instances = await times(2, () => server.addInstance(limits));
  const either = (index: number) => new RawClient(instances[index % 2]!.url);

  for (const [wrongTries, expected] of [
    [4, 'ok'],
    [5, 'wrong_code'],
  ] as const) {
    const { email, code, wrong } = await mailedCode();
    await times(wrongTries, (index) => tryCode(email, wrong, either(index)));
    expect(outcome(await tryCode(email, code))).toBe(expected);
  }

  const email = newEmail();
  const replies = await times(12, (index) => askCode(either(index), email));
  expect(server.stack.inbox.mails.filter(({ to }) => to === email)).toHaveLength(3);
  const refused = replies.filter(({ status }) => status === 429);
  expect(refused).toHaveLength(9);
  expect(failure(refused[0]!).message).toContain('3 codes an hour');
  expect(Number(refused[0]!.headers['retry-after'])).toBeGreaterThan(0);

  await server.sql(`update attempts set resets_at = resets_at - interval '1 hour'`);
  expect(outcome(await askCode(either(0), email))).toBe('ok');
});

test.each([
  ['are ignored unless a proxy is trusted', '', ['ok', 'too_many_requests', 'too_many_requests']],
  ['count from a trusted proxy', '127.0.0.1', ['ok', 'ok', 'too_many_requests']],
])('forwarding headers %s', async (_, TRUSTED_PROXIES, expected) => {
  const { url } = await server.addInstance({ SIGN_INS_PER_IP_PER_HOUR: '1', TRUSTED_PROXIES });
  await server.sql('delete from attempts');
  const outcomes = [];
  for (const chain of ['203.0.113.1', '203.0.113.2', '203.0.113.3, 203.0.113.2']) {
    outcomes.push(
      outcome(await askCode(new RawClient(url), newEmail(), { 'x-forwarded-for': chain })),
    );
  }
  expect(outcomes).toEqual(expected);
});

test('a mail failure is reported to the user', async () => {
  const smtp = createServer((socket) =>
    socket.on('error', () => undefined).end('554 No service\r\n'),
  );
  await once(smtp.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => void smtp.close());
  const { url } = await server.addInstance({
    SMTP_URL: `smtp://127.0.0.1:${(smtp.address() as AddressInfo).port}`,
  });
  expect(failure(await askCode(new RawClient(url)))).toMatchObject({
    status: 502,
    code: 'mail_failed',
  });
});

test('signing a device out ends its waiting pull', async () => {
  const phone = await server.signIn();
  const tablet = await server.signIn(phone.email);
  const { devices } = await phone.call<{ devices: Device[] }>('GET', '/devices');
  expect(devices.map(({ isCurrent }) => isCurrent)).toEqual([true, false]);
  const ended = await wokenBy(tablet, () => phone.call('DELETE', `/devices/${devices[1]!.id}`));
  expect(outcome(ended)).toBe('signed_out');
  expect(await phone.call('GET', '/devices')).toEqual({ devices: [devices[0]] });
});

test('logs hold no code, token, address or journal text', async () => {
  const api = await server.addInstance({ LOG_LEVEL: 'debug' });
  const owner = await RawClient.signIn(api.url, server.stack.inbox);
  const coupleId = await owner.startJournal();
  const { code } = await owner.invite(coupleId);
  for (const tail of ['', '/more', '%ZZ', '!']) await owner.send('GET', `/invite/${code}${tail}`);
  await owner.send('POST', '/couples/accept', { code });
  await owner.send('POST', '/sync/push', Buffer.from('dear diary'), {
    'content-type': 'application/json',
  });
  // PostgreSQL quotes the row that breaks a constraint.
  await server.sql(`alter table records add constraint fault check (data not like '%diary%')`);
  const changes = [memory(coupleId, { title: 'dear diary' })];
  expect(outcome(await owner.send('POST', '/sync/push', { changes }))).toBe('internal');
  await api.stop();

  expect(api.log()).toContain('Request failed');
  expect(api.log()).not.toMatch(
    new RegExp(`\\b${server.stack.inbox.latestCodeFor(owner.email)}\\b`),
  );
  for (const secret of [code, owner.token, owner.email, 'diary'])
    expect(api.log()).not.toContain(secret);
});
