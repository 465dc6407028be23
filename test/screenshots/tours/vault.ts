import { secondDevice, signIn, synced } from '../../browser/support/linking';
import { COUPLE } from '../../browser/support/phone';
import { choosePin, enterPin } from '../../browser/support/pin';
import { LONGEST } from '../longest';

const SCENES = ['sunset', 'peaks', 'city', 'meadow', 'beach', 'snow', 'dinner'];
const memory = (title, scenes) => ({
  kind: 'memory',
  data: { title, date: '2026-09-30', authorId: 'owner' },
  scenes,
});

export default async function ({ open, stop, cloud }) {
  const records = [memory('A weekend away', SCENES), memory(LONGEST.title)];
  const phone = await open({ cloud, seed: { couple: COUPLE, records }, path: '/vault' });
  await stop(phone, 'first-use');
  await choosePin(phone);
  await phone.sees('Your vault is empty');
  await stop(phone, 'empty');
  await phone.tap('Add photos');
  await stop(phone, 'add');
  await phone.tap('Back', 'How the vault is protected');
  await stop(phone, 'protection');

  await phone.launch('/memories');
  await phone.tap('A weekend away', 'Open photo 1');
  await phone.page.getByRole('img', { name: /^Photo \d/ }).waitFor();
  for (const scene of SCENES) {
    await phone.tap('Move to vault');
    if (scene === SCENES[0]) await stop(phone, 'move-in');
    await phone.tap('Move photo');
  }
  await phone.tap('Back');
  const email = await signIn(phone, cloud);
  await phone.launch();
  await phone.tap('Settings', 'Vault');
  await stop(phone, 'locked');
  await enterPin(phone);
  await phone.sees(`${SCENES.length} photos`);
  await stop(phone, 'grid');
  await phone.control('Open photo').first().click();
  await phone.page.getByRole('img', { name: /^Photo \d/ }).waitFor();
  await stop(phone, 'viewer');
  await phone.tap('Delete photo');
  await stop(phone, 'delete');
  await phone.tap('Cancel', 'Move out');
  await stop(phone, 'move-out');
  await phone.tap('Back', 'Close', 'Get code', "I've saved this code");
  await stop(phone, 'recovery-code');
  await phone.tap('Sync my vault');
  await phone.sees('Your vault now syncs');
  await phone.tap('Back', 'Back');
  await synced(phone);

  const second = await secondDevice(open, cloud, email);
  await second.tap('Settings', 'Vault');
  await choosePin(second);
  await second.sees('Open your vault');
  await stop(second, 'enter-code');
  await second.tap('Lost your code?');
  await stop(second, 'lost-code');
  await second.tap('Close', 'Not now');
  await stop(second, 'sealed');
}
