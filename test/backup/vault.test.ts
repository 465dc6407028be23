import { expect, test } from 'vitest';
import { isEmptyPlan } from '@/state/backup/restorePlan';
import { removeForGood } from '@/state/recentlyDeleted';
import { fakeJpeg } from '../support/memoryDevice';
import { createEmptyPhone, createPhoneWithJournal, exportZip, restoreZip } from './support';

const containsText = (bytes, text) => Buffer.from(bytes).includes(text);
const hasPlainPhoto = ({ disk }) =>
  [...disk.files.values()].some((file) => containsText(file, 'beach'));

async function readVaultPhotos({ app: { privacy } }, size = 'full') {
  return Promise.all((await privacy.vault.list()).map(({ id }) => privacy.vault.read(id, size)));
}

/** `zipBeforeMove` has the photo in its memory. `zipWithVault` has it in the vault. */
async function movePhotoToVault({ deletesMemory = false } = {}) {
  const { phone, photoId, beach } = await createPhoneWithJournal();
  const zipBeforeMove = await exportZip(phone);
  await phone.app.privacy.vault.moveIn(photoId, beach.journalId);
  await phone.app.privacy.vault.keys.confirmCodeSaved();
  if (deletesMemory) {
    await phone.app.edits.remove([beach]);
    await removeForGood(phone.app, [beach]);
  }
  return { phone, beach, zipBeforeMove, zipWithVault: await exportZip(phone, { withVault: true }) };
}

test('vault photos are exported only when asked for', async () => {
  const { phone, zipWithVault } = await movePhotoToVault();
  expect(containsText(await exportZip(phone), 'full beach')).toBe(false);
  expect(containsText(zipWithVault, 'full beach')).toBe(true);
});

test('an export has no vault key or recovery code', async () => {
  const { phone, zipWithVault } = await movePhotoToVault();
  const [{ key, code }] = Object.values(JSON.parse(phone.disk.secrets.get('vaultKeys')));
  expect([key, code, 'sealedKey'].filter((secret) => containsText(zipWithVault, secret))).toEqual(
    [],
  );
});

test('vault photos are restored sealed, with their origin', async () => {
  const { beach, zipWithVault } = await movePhotoToVault();
  const phone = await createEmptyPhone();
  await restoreZip(phone, zipWithVault);
  expect(await readVaultPhotos(phone)).toEqual([fakeJpeg('full beach')]);
  expect(await phone.app.privacy.vault.list()).toMatchObject([{ data: { origin: beach } }]);
  expect(hasPlainPhoto(phone)).toBe(false);
});

test('vault photos are not restored without the vault check', async () => {
  const { zipWithVault } = await movePhotoToVault();
  const phone = await createEmptyPhone();
  await restoreZip(phone, zipWithVault, { withVault: false });
  expect(phone.disk.files.size).toBe(0);
});

test('a second restore of the vault changes nothing', async () => {
  const { zipWithVault } = await movePhotoToVault();
  const phone = await createEmptyPhone();
  await restoreZip(phone, zipWithVault);
  expect(isEmptyPlan(await restoreZip(phone, zipWithVault))).toBe(true);
});

test('a vault photo that was exported without its thumbnail is restored', async () => {
  const { phone: original } = await movePhotoToVault();
  const [{ data }] = await original.app.privacy.vault.list();
  original.disk.files.delete(`${data.photoIds[0]}.thumb.jpg`);
  const phone = await createEmptyPhone();
  await restoreZip(phone, await exportZip(original, { withVault: true }));
  expect(await readVaultPhotos(phone, 'thumb')).toEqual([fakeJpeg('full beach')]);
});

test('a backup from before the move restores the memory without the photo', async () => {
  const { phone, beach, zipBeforeMove } = await movePhotoToVault({ deletesMemory: true });
  await restoreZip(phone, zipBeforeMove);
  expect(await phone.dataOf(beach)).toMatchObject({ title: 'Beach', photoIds: [] });
  expect(hasPlainPhoto(phone)).toBe(false);
});

test.each([
  ['zipBeforeMove', 'zipWithVault'],
  ['zipWithVault', 'zipBeforeMove'],
])('restoring %s and then %s leaves no plain copy', async (firstZip, secondZip) => {
  const backups = await movePhotoToVault({ deletesMemory: true });
  const phone = await createEmptyPhone();
  await restoreZip(phone, backups[firstZip]);
  await restoreZip(phone, backups[secondZip]);
  expect(await readVaultPhotos(phone)).toEqual([fakeJpeg('full beach')]);
  expect(hasPlainPhoto(phone)).toBe(false);
});
