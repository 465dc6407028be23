import { once } from 'node:events';
import { createServer } from 'node:net';
import { startApi } from '../../dev/stack/api';
import { expect, test } from './support/fixtures';
import {
  elsewhere,
  enterEmailAndCode,
  newEmail,
  OFFLINE,
  secondDevice,
  signIn,
} from './support/linking';
import { addMemory, memory } from './support/memories';
import { COUPLE } from './support/phone';

const SIGN_IN = "Sign in to your device's cloud account";
const seed = { couple: COUPLE, records: [memory('Picnic', {}, ['sunset'])] };

test.describe('sign-in', () => {
  async function requestCode(phone, email) {
    await phone.tap('Sign in');
    await phone.fill({ Email: email });
    await phone.tap('Send code');
  }

  test('validates the address only on submit', async ({ openPhone }) => {
    const phone = await openPhone({ path: '/sign-in' });
    await phone.fill({ Email: 'alex@example' });
    await phone.seesNo('Enter an email address');
    await phone.tap('Send code');
    await phone.sees('Enter an email address like');
  });

  test('can be retried after an offline request', async ({ openPhone, cloud }) => {
    const phone = await openPhone({ cloud });
    await phone.set({ offline: true });
    await requestCode(phone, newEmail());
    await phone.sees("Can't reach the server");
    await phone.set({ offline: false });
    await phone.tap('Send code');
    await phone.sees('Check your email');
  });

  test('accepts a resent code after a wrong one', async ({ openPhone, cloud }) => {
    const phone = await openPhone({ cloud });
    const email = newEmail();
    await requestCode(phone, email);
    await phone.tap('Send a new code');
    await phone.sees('A new code is on its way');
    expect(cloud.inbox.mails.filter(({ to }) => to === email)).toHaveLength(2);
    const code = cloud.inbox.latestCodeFor(email);
    await phone.fill({ Code: code === '000000' ? '111111' : '000000' });
    await phone.tap('Sign in');
    await phone.sees('That code is wrong or has expired');
    await phone.fill({ Code: code });
    await phone.tap('Sign in');
    await phone.sees("You're signed in");
  });

  test('normalises the address and the code', async ({ openPhone, cloud }) => {
    const phone = await openPhone({ cloud });
    const email = newEmail();
    await requestCode(phone, ` ${email.toUpperCase()} `);
    await phone.sees(`digits to ${email}.`);
    const code = cloud.inbox.latestCodeFor(email);
    await phone.fill({ Code: ` ${code.slice(0, 3)} - ${code.slice(3)} ` });
    await phone.tap('Sign in');
    await phone.sees("You're signed in");
  });

  test('to an empty account returns to set-up', async ({ openPhone, cloud }) => {
    const phone = await openPhone({ cloud });
    await phone.tap('Sign in');
    await enterEmailAndCode(phone, cloud);
    await phone.sees("There's no journal here yet");
    await expect(phone.control('Couple')).toBeVisible();
  });
});

test('an SMTP failure is reported without clearing the address', async ({ openPhone, cloud }) => {
  const smtp = createServer((socket) => socket.on('error', () => {}).end('554 No service\r\n'));
  await once(smtp.listen(0, '127.0.0.1'), 'listening');
  const SMTP_URL = `smtp://127.0.0.1:${smtp.address().port}`;
  const api = await startApi({ ...cloud.settings, SMTP_URL });
  try {
    const phone = await openPhone({ cloud: { api }, path: '/sign-in' });
    await phone.fill({ Email: 'alex@example.com' });
    await phone.tap('Send code');
    await phone.sees("We couldn't send the email");
    await expect(phone.field('Email')).toHaveValue('alex@example.com');
  } finally {
    smtp.close();
    await api.stop();
  }
});

test('a fresh install offers no set-up until its pull has finished', async ({
  openPhone,
  cloud,
}) => {
  const email = await signIn(await openPhone({ cloud, seed }), cloud);
  const fresh = await openPhone({ cloud });
  await fresh.tap('Sign in');
  await enterEmailAndCode(fresh, cloud, newEmail('mistyped'));
  await fresh.page.route(/sync\/pull/, (route) => route.abort());
  await fresh.tap('Sign in');
  await enterEmailAndCode(fresh, cloud, email);
  await fresh.sees('Fetching your journal', "Can't reach the server");
  await expect(fresh.control('Couple')).toHaveCount(0);
  await fresh.page.unrouteAll();
  await fresh.launch();
  await fresh.tap('Memories');
  await expect.poll(() => fresh.photosShown()).toHaveLength(1);
});

test("a second device's own journal is brought in without overwriting the account's", async ({
  openPhone,
  cloud,
}) => {
  const first = await openPhone({ cloud, seed });
  const email = await signIn(first, cloud);
  const couple = { startDate: '2023-05-05', names: ['Al', 'Sammy'] };
  const second = await openPhone({ cloud, seed: { couple, records: [memory('Tablet note')] } });
  await second.tap('Settings', 'Cloud sync', 'Sync this phone');
  await enterEmailAndCode(second, cloud, email);
  await second.sees('Bring in 1 entry?');
  await second.page.goto('/');
  await second.sees('a partner who joins will see');
  await second.tap('Bring in');
  await second.sees('Alex & Sam', 'Together since 14 February 2020');
  await first.tap('Memories');
  await first.sees('Tablet note', 'Picnic');
  await first.tap('Home');
  await first.sees('Together since 14 February 2020');
});

test('a device that was signed out keeps its journal and its queue', async ({
  openPhone,
  cloud,
}) => {
  const first = await openPhone({ cloud, seed });
  const email = await signIn(first, cloud);
  const second = await secondDevice(openPhone, cloud, email, { paid: true });
  await second.set({ offline: true });
  await addMemory(second, 'In the tunnel');
  await second.sees(OFFLINE);

  await first.tap('Settings', 'Cloud sync', 'Devices', 'Sign out Browser A');
  await first.sees('It stops syncing');
  await first.tap('Sign out');
  await first.seesNo('Other devices');
  await first.tap('Back', 'Back', 'Back');
  await second.set({ offline: false });
  await expect(second.field('Email')).toHaveValue(email);
  await second.sees(SIGN_IN);
  await second.launch('/memories');
  await second.sees(SIGN_IN, 'Picnic', 'In the tunnel');

  await second.tap('Sign in');
  await enterEmailAndCode(second, cloud, email);
  await second.seesNo(SIGN_IN);
  await first.tap('Memories');
  await first.sees('In the tunnel');
});

test('another account signs in only after a confirmed erase', async ({ openPhone, cloud }) => {
  const phone = await openPhone({ cloud, seed });
  const email = await signIn(phone, cloud);
  await phone.tap('Settings', 'Cloud sync', 'Sign out');
  await phone.sees('Your journal stays here');
  await phone.tap('Sign out');
  await phone.sees('Sync is off', SIGN_IN);
  await phone.tap('Back', 'Back');
  await addMemory(phone, 'Never sent');

  await phone.tap('Settings', 'Cloud sync', 'Sign in');
  await enterEmailAndCode(phone, cloud, newEmail('robin'));
  await phone.sees(`belong to ${email}`, '1 change');
  await phone.tap('Erase this phone', 'Cancel');
  await phone.launch('/memories');
  await phone.sees('Never sent', 'Picnic');

  await phone.tap('Settings', 'Cloud sync', 'Sign in');
  const other = await enterEmailAndCode(phone, cloud, newEmail('robin'));
  await phone.tap('Export first');
  await expect(phone.page).toHaveURL(/settings\/backup/);
  await phone.tap('Back', 'Erase this phone', 'Erase and sign in', 'Couple');
  await phone.fill({ 'Start date': '2024-03-01', 'Your name': 'Robin', "Partner's name": 'Kit' });
  await phone.tap('Continue', 'Memories');
  await phone.sees('Add your first memory');
  expect((await phone.files()).size).toBe(0);
  await phone.tap('Settings', 'Cloud sync');
  await phone.sees(other, 'Up to date');
});

test('an account deleted elsewhere leaves the journal, to export or erase', async ({
  openPhone,
  cloud,
}) => {
  const phone = await openPhone({ cloud, seed, path: '/memories' });
  const other = await elsewhere(cloud, await signIn(phone, cloud));
  await other.call('DELETE', '/account');
  await phone.sees('This account was deleted from another device.', 'Picnic');
  await phone.tap('Options', 'Export');
  await expect(phone.page).toHaveURL(/settings\/backup/);
  await phone.tap('Options', 'Erase this phone');
  await expect(phone.page).toHaveURL(/settings\/delete/);
});

test('an offline launch shows the offline banner on Home', async ({ openPhone, cloud }) => {
  const phone = await openPhone({ cloud, seed });
  await signIn(phone, cloud);
  await phone.set({ offline: true });
  await phone.launch();
  await phone.sees(OFFLINE, 'Together since');
});
