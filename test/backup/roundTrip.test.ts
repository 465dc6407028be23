import { readFileSync } from 'node:fs';
import { strFromU8, unzipSync } from 'fflate';
import { expect, test } from 'vitest';
import { DAY_MS } from '@/domain/days';
import { PERSONAL } from '@/domain/journals';
import { surveyExport } from '@/state/backup/export';
import { listRecentlyDeleted, removeForGood } from '@/state/recentlyDeleted';
import { startCoupleJournal, startSingleJournal } from '@/state/setUp';
import { memoryServer } from '../backend/memoryBackend';
import { newPhone } from '../backend/phones';
import { fakeJpeg } from '../support/memoryDevice';
import { contentsOf, diskOf, exported, exportWithCount, restore, revisionsOn } from './support';

const freshPhone = () => newPhone(memoryServer());
const textOf = (zip) => Buffer.from(zip).toString();

async function phoneWithJournal() {
  const phone = await freshPhone();
  await phone.startJournal();
  const photoId = await phone.app.photoLibrary.add('beach');
  const beach = await phone.addMemory({ title: 'Beach', photoIds: [photoId] });
  return { phone, photoId, beach };
}

async function fullPhone() {
  const { phone } = await phoneWithJournal();
  const { settings, edits, photoLibrary } = phone.app;
  await settings.update(({ journals: [first] }) => ({
    journals: [{ ...first, closedAt: '2025-01-01T00:00:00.000Z' }],
  }));
  await startSingleJournal(phone.app, { displayName: 'Ada', currency: 'EUR' });
  await edits.save({ journalId: PERSONAL, kind: 'person', id: 'jo' }, { name: 'Jo' });
  await phone.startJournal('2025-06-01');
  // These bytes end an entry in a ZIP that is read as a stream.
  const photoIds = [await photoLibrary.add('PK\x07\x08 and PK\x05\x06')];
  await phone.addMemory({ title: 'Café 🥐', photoIds, fromALaterRelease: { kept: true } });
  const binned = { title: 'Binned', photoIds: [await photoLibrary.add('binned')] };
  await edits.remove([await phone.addMemory(binned)]);
  await phone.answer('2026-05-01', 'Tea', 'owner');
  await phone.answer('2026-05-01', 'Coffee', 'partner');
  return phone;
}

test('export, wipe and restore give the same records and photo bytes, and a second restore changes nothing', async () => {
  const phone = await fullPhone();
  const stateOf = async () => [await revisionsOn(phone), diskOf(phone).files, phone.settings()];
  const before = await stateOf();
  const zip = await exported(phone);
  await phone.app.eraseDevice();
  expect(await revisionsOn(phone)).toEqual({});

  expect((await restore(phone, zip)).counts).toEqual({ records: 3, photos: 3 });
  await phone.launch();
  expect(await stateOf()).toEqual(before);

  phone.faults.beforeWrite = (key) => expect.unreachable(`Wrote ${key}`);
  expect((await restore(phone, zip)).changesNothing).toBe(true);
});

test('a restore that is killed at any write is finished by the next', async () => {
  const original = await fullPhone();
  const zip = await exported(original);
  let kills = 0;
  for (let wasKilled = true; wasKilled; kills++) {
    const phone = await freshPhone();
    let writesLeft = kills;
    phone.faults.beforeWrite = () => {
      if (writesLeft-- <= 0) throw new Error('Killed');
    };
    wasKilled = await restore(phone, zip).then(
      () => false,
      () => true,
    );
    phone.faults.beforeWrite = () => {};
    await (await phone.launch()).photoLibrary.sweep();
    expect(phone.settings().mode).toBe(wasKilled ? null : 'couple');

    await restore(phone, zip);
    expect(await revisionsOn(phone)).toEqual(await revisionsOn(original));
    expect(phone.disk.files).toEqual(original.disk.files);
    expect(phone.settings()).toEqual(original.settings());
  }
  expect(kills).toBeGreaterThan(10);
});

test('beside existing records, deleted ones come back and newer edits stand', async () => {
  const { phone, photoId, beach } = await phoneWithJournal();
  const { edits, photos } = phone.app;
  const edited = await phone.addMemory({ title: 'Old' });
  const binned = await phone.addMemory({ title: 'Old too' });
  const zip = await exported(phone);
  await edits.save(edited, { title: 'Edited' });
  await edits.save(binned, { title: 'Edited, then deleted' });
  await edits.remove([beach, binned]);
  await removeForGood(phone.app, [beach]);
  await phone.addMemory({ title: 'New' });

  await restore(phone, zip);
  expect(await phone.titles()).toEqual(['Beach', 'Edited', 'Edited, then deleted', 'New']);
  expect(await photos.read(photoId, 'full')).toEqual(fakeJpeg('full beach'));
  expect((await restore(phone, zip)).changesNothing).toBe(true);
});

test("another phone's later edit wins and the displaced text is kept, unless its clock ran ahead", async () => {
  const { phone, beach } = await phoneWithJournal();
  const other = await freshPhone();
  await restore(other, await exported(phone));
  other.clockErrorMs = DAY_MS;
  await other.app.edits.save(beach, { title: 'Later' });
  const zip = await exported(other);
  expect((await restore(phone, zip)).changesNothing).toBe(true);

  phone.clockErrorMs = 2 * DAY_MS;
  await restore(phone, zip);
  expect(await phone.titles()).toEqual(['Later']);
  expect(await listRecentlyDeleted(phone.app, beach.journalId)).toMatchObject([
    { cause: 'replaced', data: { title: 'Beach' } },
  ]);
});

test("another couple's journal becomes a past one, while an empty one of the same couple gives way", async () => {
  const { phone, beach } = await phoneWithJournal();
  const zip = await exported(phone);

  const movedOn = await freshPhone();
  await startCoupleJournal(movedOn.app, { startDate: '2024-02-14', names: ['Ada', 'Cy'] });
  await restore(movedOn, zip);
  expect(await movedOn.titles()).toEqual([]);
  expect(await movedOn.titles(beach.journalId)).toEqual(['Beach']);

  const setUpAgain = await freshPhone();
  await startCoupleJournal(setUpAgain.app, { startDate: '2024-02-14', names: ['ben', 'Ada'] });
  await restore(setUpAgain, zip);
  expect(setUpAgain.settings().journals).toEqual(phone.settings().journals);
  expect(await revisionsOn(setUpAgain)).toEqual(await revisionsOn(phone));
});

test("a shared phone exports no unrevealed answer of the partner's, and its page shows nobody's", async () => {
  const { phone } = await phoneWithJournal();
  await phone.answer('2026-05-01', 'Their secret', 'partner');
  await phone.answer('2026-05-02', 'My secret', 'owner');
  const zip = await exported(phone);
  expect(textOf(zip)).not.toContain('Their secret');
  expect(textOf(zip)).toContain('My secret');
  expect(strFromU8(unzipSync(zip)['index.html'])).not.toContain('secret');
});

test('vault photos go in only when asked for, and come back sealed', async () => {
  const { phone, photoId, beach } = await phoneWithJournal();
  const beforeTheMove = await exported(phone);
  await phone.app.privacy.vault.moveIn(photoId, beach.journalId);
  await phone.app.privacy.vault.keys.confirmCodeSaved();
  expect(textOf(await exported(phone))).not.toContain('full beach');

  await phone.app.edits.remove([beach]);
  await removeForGood(phone.app, [beach]);
  await restore(phone, beforeTheMove);
  expect(await phone.dataOf(beach)).toMatchObject({ title: 'Beach', photoIds: [] });
  expect([...phone.disk.files.keys()].join()).not.toContain(photoId);

  const zip = await exported(phone, { withVault: true });
  const [{ key, code }] = Object.values(JSON.parse(phone.disk.secrets.get('vaultKeys')));
  for (const secret of [key, code, 'sealedKey']) expect(textOf(zip)).not.toContain(secret);
  await phone.app.eraseDevice();
  const { vault } = phone.app.privacy;
  await restore(phone, zip, { withVault: false });
  expect(await vault.list()).toEqual([]);
  await restore(phone, zip);
  expect(await vault.read((await vault.list())[0].id, 'full')).toEqual(fakeJpeg('full beach'));
  expect(textOf(Buffer.concat([...phone.disk.files.values()]))).not.toContain('beach');
  expect((await restore(phone, zip)).changesNothing).toBe(true);
});

test('a photo that has not reached the phone is counted, and the rest still restores', async () => {
  const { phone } = await phoneWithJournal();
  await phone.addMemory({ title: 'On its way', photoIds: [phone.services.crypto.uuid()] });
  expect(await surveyExport(phone.app)).toMatchObject({ records: 2, photos: 1, absentPhotos: 1 });
  const { zip, leftOut } = await exportWithCount(phone);
  expect(leftOut).toBe(1);
  expect(Object.keys(contentsOf(zip).checksums)).toHaveLength(2);
  expect((await restore(await freshPhone(), zip)).counts).toEqual({ records: 2, photos: 1 });
});

test('an export that runs out of room says so', async () => {
  const { phone } = await phoneWithJournal();
  const { length } = await exported(phone);
  for (const room of [0, 100, length / 2, length - 1]) {
    await expect(exported(phone, { room })).rejects.toThrow('Free up some space');
  }
});

test('a backup in format 1 opens', async () => {
  const phone = await freshPhone();
  const zip = readFileSync(new URL('../fixtures/backup/format-1.zip', import.meta.url));
  const { counts, vault } = await restore(phone, new Uint8Array(zip));
  expect([counts, vault.length]).toEqual([{ records: 7, photos: 1 }, 1]);
  expect(await phone.titles()).toEqual(['The last ferry']);
  const [date] = await phone.app.records.entries(PERSONAL, 'dateLog');
  expect(date.data).toMatchObject({ place: 'Café Luna', spent: '86.40', currency: 'EUR' });
});
