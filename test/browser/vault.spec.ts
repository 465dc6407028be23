import { readdir, readFile } from 'node:fs/promises';
import path from 'node:path';
import { hasSignature, SEALED_SIGNATURE } from '@/domain/photos';
import { dateWith, drawn, person, singleWith } from './support/dating';
import { expect, test } from './support/fixtures';
import { linkCouple, secondDevice, signIn, synced } from './support/linking';
import { COUPLE, daysFromToday } from './support/phone';
import { jpeg } from './support/pictures';
import { choosePin, enterPin } from './support/pin';

const memory = {
  kind: 'memory',
  data: { title: 'The lake', date: daysFromToday(0), authorId: 'owner' },
  scenes: ['sunset'],
};
const seed = { couple: COUPLE, records: [memory] };

// Every JPEG that the app makes names this in its header.
const classifyFile = (bytes) =>
  hasSignature(bytes, SEALED_SIGNATURE) && !bytes.includes('JFIF\0') ? 'sealed' : 'readable';
const sealedFiles = (photos) => Array(2 * photos).fill('sealed');
const readableFiles = (photos) => Array(2 * photos).fill('readable');
const classifyPhoneFiles = async (phone) => [...(await phone.files()).values()].map(classifyFile);
const listPhotoIds = async (phone) => [...(await phone.files()).keys()].map((n) => n.split('.')[0]);
const expectPhoneFiles = (phone, expected) =>
  expect.poll(() => classifyPhoneFiles(phone)).toEqual(expected);
const expectPhotoCount = (phone, count) =>
  expect.poll(() => phone.photosShown()).toHaveLength(count);

/** The server is shared with other tests, so only the files of these photos count. */
async function classifyServerFiles({ settings: { MEDIA_DIR } }, photoIds) {
  const names = await readdir(MEDIA_DIR, { recursive: true });
  const matching = names.filter((name) => photoIds.includes(path.parse(name).name));
  return Promise.all(
    matching.map((name) => readFile(path.join(MEDIA_DIR, name)).then(classifyFile, String)),
  );
}

async function downloadRecap(phone) {
  await phone.launch('/recap?range=2025-05');
  await drawn(phone, /1 date/);
  const [file] = await Promise.all([phone.page.waitForEvent('download'), phone.tap('Share')]);
  return readFile(await file.path());
}

async function importPhoto(phone, color) {
  await phone.tap('Add photos');
  await phone.pick('Choose photos', [await jpeg({ color })]);
  await expect(phone.control('Add photos')).toBeVisible();
}

test('Acceptance 10: a photo moved to the vault is gone from Memories and from a new recap', async ({
  openPhone,
}) => {
  const date = dateWith('Noor', { date: '2025-05-31', place: 'The pier' });
  const withoutPhotos = singleWith(person('Noor'), date);
  const records = [memory, person('Noor'), { ...date, id: 'pier', scenes: ['city'] }];
  const phone = await openPhone({
    seed: { ...withoutPhotos, couple: COUPLE, mode: 'couple', records },
    path: '/memories',
  });
  await expectPhotoCount(phone, 1);
  await phone.tap('The lake', 'Open photo 1', 'Move to vault', 'Move photo');
  await choosePin(phone);
  await phone.sees('Moved to your vault');
  await phone.tap('Back');
  await phone.sees('1 moment');
  await expectPhotoCount(phone, 0);

  await phone.tap('Settings', 'Single');
  await expect(phone.control('People')).toBeVisible();
  await phone.launch('/date/pier');
  await phone.tap('Open photo 1', 'Move to vault', 'Move photo');
  await phone.sees('Moved to your vault');
  expect(await classifyPhoneFiles(phone)).toEqual(sealedFiles(2));
  const recap = await downloadRecap(phone);
  expect(recap.equals(await downloadRecap(await openPhone({ seed: withoutPhotos })))).toBe(true);

  await phone.launch('/vault');
  await expectPhotoCount(phone, 0);
  await enterPin(phone);
  await expectPhotoCount(phone, 2);
});

test('a photo moves out to where it came from, or to a new memory, with no plan', async ({
  openPhone,
}) => {
  const records = [{ ...memory, scenes: ['sunset', 'city'] }];
  const phone = await openPhone({ seed: { ...seed, records }, paid: false, path: '/memories' });
  await phone.tap('The lake', 'Open photo 1', 'Move to vault', 'Move photo');
  await choosePin(phone);
  await phone.sees('Moved to your vault');
  await phone.tap('Move to vault', 'Move photo', 'Back', 'Settings', 'Vault');
  await enterPin(phone);
  for (const destination of ['The lake', 'New memory']) {
    await phone.control('Open photo').first().click();
    await phone.tap('Move out');
    await phone.sees('Where it came from');
    await phone.tap(destination, 'Move out');
  }
  await phone.sees('Your vault is empty');
  await phone.tap('Back', 'Back');
  await phone.sees('2 moments');
  await expectPhotoCount(phone, 2);
  expect(await classifyPhoneFiles(phone)).toEqual(readableFiles(2));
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
  await expectPhotoCount(phone, 2);
  expect(await classifyPhoneFiles(phone)).toEqual(sealedFiles(2));
  expect(await phone.recorded('switcher')).toEqual({ covered: true });

  await phone.control('Open photo').first().click();
  await phone.tap('Delete photo');
  await phone.set({ presence: 'inactive' });
  await expectPhotoCount(phone, 0);
  await phone.set({ presence: 'background' });
  await phone.set({ presence: 'active' });
  await phone.sees('Your vault is locked');
  await phone.seesNo('Delete for good');
  await expect(phone.page.locator('img')).toHaveCount(0);
  await enterPin(phone);
  await phone.tap('Delete for good', 'Close');
  await expectPhotoCount(phone, 1);
  await expectPhoneFiles(phone, sealedFiles(1));

  await phone.tap('Back');
  await expect.poll(() => phone.recorded('switcher')).toEqual({ covered: false });
  await phone.tap('Vault');
  await phone.sees('Your vault is locked');
  for (const link of ['/vault/recovery-code', '/vault-pin']) {
    await phone.launch(link);
    await phone.sees('Your vault is locked');
  }
});

test('Back on the PIN check leaves the vault from any of its screens', async ({ openPhone }) => {
  const phone = await openPhone({ seed: { couple: COUPLE }, path: '/settings' });
  await phone.tap('Vault');
  await choosePin(phone);
  await phone.tap('How the vault is protected');
  await phone.set({ presence: 'background' });
  await phone.set({ presence: 'active' });
  await phone.sees('Your vault is locked');
  await phone.tap('Back');
  await expect(phone.control('Delete all data')).toBeVisible();
});

test("a shared photo leaves the partner's phone and the server", async ({ openPhone, cloud }) => {
  const { owner, partner } = await linkCouple(openPhone, cloud, { owner: { seed } });
  const plainIds = await listPhotoIds(owner);
  await expectPhoneFiles(partner, readableFiles(1));
  expect(await classifyServerFiles(cloud, plainIds)).toEqual(readableFiles(1));

  await partner.tap('Memories', 'The lake', 'Open photo 1', 'Move to vault');
  await partner.sees("It leaves Alex's journal too.");
  await partner.tap('Move photo');
  await choosePin(partner);
  await expect.poll(() => classifyServerFiles(cloud, plainIds)).toEqual([]);
  await expectPhoneFiles(owner, []);
  await expectPhoneFiles(partner, sealedFiles(1));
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
    await importPhoto(phone, phone === first ? '#336699' : '#996633');
    await phone.sees('These stay on this phone');
    await phone.tap('Back', 'Back');
    await synced(phone);
  }
  const [firstIds, secondIds] = [await listPhotoIds(first), await listPhotoIds(second)];
  expect(await classifyServerFiles(cloud, [...firstIds, ...secondIds])).toEqual([]);

  await first.tap('Settings', 'Cloud sync');
  await first.sees("Your vault doesn't sync until it has a recovery code");
  await first.tap('Set up');
  await enterPin(first);
  await first.tap('Get code');
  const code = await first.text(/\w{4}-\w{4}-\w{4}/).innerText();
  await expect(first.control('Sync my vault')).toBeDisabled();
  await first.tap("I've saved this code", 'Sync my vault');
  await expectPhoneFiles(second, sealedFiles(2));

  await second.tap('Settings', 'Vault');
  await enterPin(second);
  await second.fill({ 'Recovery code': 'A'.repeat(24) });
  await second.tap('Open vault');
  await second.sees("That code doesn't open this vault");
  await second.fill({ 'Recovery code': ` ${code.toLowerCase().replace(/\s|-/, ' ')} ` });
  await second.tap('Open vault');
  await expectPhotoCount(second, 2);
  await expectPhotoCount(first, 2);

  await expectPhoneFiles(first, sealedFiles(2));
  await expectPhoneFiles(second, sealedFiles(2));
  expect(await second.files()).toEqual(await first.files());
  expect(await classifyServerFiles(cloud, [...(await listPhotoIds(first)), ...secondIds])).toEqual(
    sealedFiles(2),
  );
});
