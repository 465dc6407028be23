import { readdir, readFile } from 'node:fs/promises';
import path from 'node:path';
import { hasSignature, SEALED_SIGNATURE } from '@/domain/photos';
import { expect, test } from './support/fixtures';
import { linkCouple, secondDevice, signIn, synced } from './support/linking';
import { COUPLE, daysFromToday, PROFILE } from './support/phone';
import { jpeg } from './support/pictures';
import { choosePin, enterPin } from './support/pin';

const memory = {
  kind: 'memory',
  data: { title: 'The lake', date: daysFromToday(0), authorId: 'owner' },
  scenes: ['sunset'],
};
const seed = { couple: COUPLE, records: [memory] };

// Every JPEG that the app makes names this in its header.
const sortOf = (bytes) =>
  hasSignature(bytes, SEALED_SIGNATURE) && !bytes.includes('JFIF\0') ? 'sealed' : 'readable';
const sealed = (photos) => Array(2 * photos).fill('sealed');
const onPhone = async (phone) => [...(await phone.files()).values()].map(sortOf);
const photoIdsOn = async (phone) => [...(await phone.files()).keys()].map((n) => n.split('.')[0]);
const showsPhotos = (phone, count) => expect.poll(() => phone.photosShown()).toHaveLength(count);

/** The server is shared with other tests, so only the files of these photos count. */
async function onServer({ settings: { MEDIA_DIR } }, photoIds) {
  const names = await readdir(MEDIA_DIR, { recursive: true });
  const ours = names.filter((name) => photoIds.includes(path.parse(name).name));
  return Promise.all(ours.map((name) => readFile(path.join(MEDIA_DIR, name)).then(sortOf, String)));
}

async function importPhotos(phone, ...colors) {
  await phone.tap('Add photos');
  await phone.pick('Choose photos', await Promise.all(colors.map((color) => jpeg({ color }))));
  await expect(phone.control('Add photos')).toBeVisible();
}

test('Acceptance 10: a photo moved to the vault is gone from Memories and from a new recap', async ({
  openPhone,
}) => {
  const phone = await openPhone({ seed, path: '/memories' });
  await showsPhotos(phone, 1);
  await phone.tap('The lake', 'Open photo 1', 'Move to vault', 'Move to vault');
  await choosePin(phone);
  await phone.sees('Moved to your vault');
  await phone.tap('Back');
  await phone.sees('1 moment');
  await showsPhotos(phone, 0);
  expect(await onPhone(phone)).toEqual(sealed(1));

  await phone.tap('Settings', 'Vault');
  await showsPhotos(phone, 0);
  await enterPin(phone);
  await showsPhotos(phone, 1);
  await phone.tap('Open photo', 'Move out');
  await phone.sees('Where it came from');
  await phone.tap('The lake', 'Move out');
  await phone.sees('Your vault is empty');
  await phone.tap('Back', 'Back');
  await showsPhotos(phone, 1);
  expect(await onPhone(phone)).toEqual(['readable', 'readable']);
});

test('the vault outlasts the picker, closes on leaving it or the app, and deletes for good', async ({
  openPhone,
}) => {
  const now = '2027-03-01T09:00:00Z';
  const phone = await openPhone({ seed: { couple: COUPLE }, paid: false, now });
  await phone.tap('Settings', 'Vault');
  await choosePin(phone);
  await phone.tap('Add photos', 'Lifetime');
  const choosing = phone.page.waitForEvent('filechooser');
  await phone.tap('Choose photos');
  const chooser = await choosing;
  await phone.set({ presence: 'background' });
  await phone.page.clock.fastForward('01:30');
  await phone.set({ presence: 'active' });
  await chooser.setFiles([await jpeg(), await jpeg()]);
  await showsPhotos(phone, 2);
  expect(await onPhone(phone)).toEqual(sealed(2));
  expect(await phone.recorded('switcher')).toEqual({ covered: true });

  await phone.control('Open photo').first().click();
  await phone.tap('Delete photo');
  await phone.set({ presence: 'inactive' });
  await showsPhotos(phone, 0);
  await phone.set({ presence: 'background' });
  await phone.set({ presence: 'active' });
  await phone.sees('Your vault is locked');
  await phone.seesNo('Delete for good');
  await expect(phone.page.locator('img')).toHaveCount(0);
  await enterPin(phone);
  await phone.tap('Delete for good', 'Close');
  await showsPhotos(phone, 1);
  await expect.poll(() => onPhone(phone)).toEqual(sealed(1));

  await phone.tap('Back');
  await expect.poll(() => phone.recorded('switcher')).toEqual({ covered: false });
  await phone.tap('Vault');
  await phone.sees('Your vault is locked');
  for (const link of ['/vault/recovery-code', '/vault-pin']) {
    await phone.launch(link);
    await phone.sees('Your vault is locked');
  }
});

test("a shared photo leaves the partner's phone and the server", async ({ openPhone, cloud }) => {
  const { owner, partner } = await linkCouple(openPhone, cloud, { owner: { seed } });
  const plainIds = await photoIdsOn(owner);
  await expect.poll(() => onPhone(partner)).toEqual(['readable', 'readable']);
  expect(await onServer(cloud, plainIds)).toEqual(['readable', 'readable']);

  await partner.tap('Memories', 'The lake', 'Open photo 1', 'Move to vault');
  await partner.sees("It leaves Alex's journal too.");
  await partner.tap('Move to vault');
  await choosePin(partner);
  await expect.poll(() => onServer(cloud, plainIds)).toEqual([]);
  await expect(async () => expect(await onPhone(owner)).toEqual([])).toPass();
  await expect(async () => expect(await onPhone(partner)).toEqual(sealed(1))).toPass();
});

test('two devices share a vault through the recovery code, and the server holds only ciphertext', async ({
  openPhone,
  cloud,
}) => {
  const first = await openPhone({ cloud, seed: { couple: COUPLE } });
  const second = await secondDevice(openPhone, cloud, await signIn(first, cloud), { paid: true });
  for (const phone of [first, second]) {
    await phone.tap('Settings', 'Vault');
    await choosePin(phone);
    await importPhotos(phone, phone === first ? '#336699' : '#996633');
    await phone.sees('These stay on this phone');
    await phone.tap('Back', 'Back');
    await synced(phone);
  }
  const [firstIds, secondIds] = [await photoIdsOn(first), await photoIdsOn(second)];
  expect(await onServer(cloud, [...firstIds, ...secondIds])).toEqual([]);

  await first.tap('Settings', 'Vault');
  await enterPin(first);
  await first.tap('Get code');
  const code = await first.text(/\w{4}-\w{4}-\w{4}/).innerText();
  await expect(first.control('Sync my vault')).toBeDisabled();
  await first.tap("I've saved this code", 'Sync my vault');
  await expect.poll(() => onPhone(second)).toEqual(sealed(2));

  await second.tap('Settings', 'Vault');
  await enterPin(second);
  await second.fill({ 'Recovery code': 'A'.repeat(24) });
  await second.tap('Open vault');
  await second.sees("That code doesn't open this vault");
  await second.fill({ 'Recovery code': ` ${code.toLowerCase().replace(/\s|-/, ' ')} ` });
  await second.tap('Open vault');
  await showsPhotos(second, 2);
  await showsPhotos(first, 2);

  await expect.poll(() => onPhone(first)).toEqual(sealed(2));
  expect(await second.files()).toEqual(await first.files());
  expect(await onServer(cloud, [...(await photoIdsOn(first)), ...secondIds])).toEqual(sealed(2));
});
