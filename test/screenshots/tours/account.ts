import { elsewhere, enterEmailAndCode, newEmail, OFFLINE } from '../../browser/support/linking';
import { addMemory } from '../../browser/support/memories';
import { COUPLE } from '../../browser/support/phone';
import { jpeg } from '../../browser/support/pictures';

export default async function ({ open, stop, cloud }) {
  const phone = await open({ cloud, seed: { couple: COUPLE } });
  const email = newEmail('maximiliana.wolfeschlegelsteinhausen');
  await phone.tap('Settings', 'Cloud sync');
  await stop(phone, 'sync-off');
  await phone.tap('Sign in');
  await stop(phone, 'email');
  await phone.fill({ Email: email });
  await phone.tap('Send code', 'Sign in');
  await stop(phone, 'code-error');
  await phone.tap('Use another email');
  await enterEmailAndCode(phone, cloud, email);
  await phone.sees('Up to date');
  await stop(phone, 'sync-on');

  const other = await elsewhere(cloud, email);
  await phone.tap('Devices');
  await phone.sees('Other devices');
  await stop(phone, 'devices');

  await phone.tap('Back', 'Back', 'Back');
  await phone.set({ offline: true });
  await addMemory(phone, 'Written on the ferry', await jpeg());
  await phone.sees(OFFLINE);
  await stop(phone, 'offline');
  await phone.tap('Settings', 'Cloud sync');
  await stop(phone, 'sync-waiting');
  await phone.tap('Sign out');
  await phone.sees('will wait');
  await stop(phone, 'sign-out');
  await phone.tap('Cancel');

  const { devices } = await other.call('GET', '/devices');
  await other.call('DELETE', `/devices/${devices.find(({ isCurrent }) => !isCurrent).id}`);
  await phone.set({ offline: false });
  await phone.sees('This phone was signed out');
  await stop(phone, 'signed-out');
  await enterEmailAndCode(phone, cloud);
  await stop(phone, 'switch');

  await phone.tap('Back', 'Back', 'Back');
  await stop(phone, 'signed-out-banner');
  await phone.tap('Sign in');
  await enterEmailAndCode(phone, cloud, email);
  await other.call('DELETE', '/account');
  await phone.tap('Options');
  await stop(phone, 'deleted');

  const fresh = await open({ cloud, path: '/sign-in' });
  await fresh.page.route(/sync\/pull/, (route) => route.abort());
  await enterEmailAndCode(fresh, cloud);
  await fresh.sees('Fetching your journal');
  await stop(fresh, 'fetching');
}
