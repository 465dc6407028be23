import { readFileSync } from 'node:fs';
import { describe, expect, test } from 'vitest';
import { DAY_MS } from '@/domain/days';
import { PERSONAL } from '@/domain/journals';
import { summariseExport } from '@/state/backup/export';
import { isEmptyPlan } from '@/state/backup/restorePlan';
import { listRecentlyDeleted, removeForGood } from '@/state/recentlyDeleted';
import { startCoupleJournal, startSingleJournal } from '@/state/setUp';
import { fakeJpeg } from '../support/memoryDevice';
import {
  createEmptyPhone,
  createPhoneWithJournal,
  readContents,
  snapshotDisk,
  exportZip,
  runExport,
  restoreZip,
  readRevisions,
} from './support';

async function createPhoneWithEveryKind() {
  const { phone } = await createPhoneWithJournal();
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
  const deleted = { title: 'Binned', photoIds: [await photoLibrary.add('binned')] };
  await edits.remove([await phone.addMemory(deleted)]);
  await phone.answer('2026-05-01', 'Tea', 'owner');
  await phone.answer('2026-05-01', 'Coffee', 'partner');
  return phone;
}

test('export, wipe and restore give the same records and photo bytes, and a second restore changes nothing', async () => {
  const phone = await createPhoneWithEveryKind();
  const readState = async () => [
    await readRevisions(phone),
    snapshotDisk(phone).files,
    phone.settings(),
  ];
  const before = await readState();
  const zip = await exportZip(phone);
  await phone.app.eraseDevice();
  expect(await readRevisions(phone)).toEqual({});

  expect(await restoreZip(phone, zip)).toMatchObject({ entryCount: 3, photoCount: 3 });
  await phone.launch();
  expect(await readState()).toEqual(before);

  phone.faults.beforeWrite = (key) => expect.unreachable(`Wrote ${key}`);
  expect(isEmptyPlan(await restoreZip(phone, zip))).toBe(true);
});

test('a restore that is killed at any write is finished by the next', async () => {
  const original = await createPhoneWithEveryKind();
  const zip = await exportZip(original);
  let killCount = 0;
  for (let wasKilled = true; wasKilled; killCount++) {
    const phone = await createEmptyPhone();
    let writesLeft = killCount;
    phone.faults.beforeWrite = () => {
      if (writesLeft-- <= 0) throw new Error('Killed');
    };
    wasKilled = await restoreZip(phone, zip).then(
      () => false,
      () => true,
    );
    phone.faults.beforeWrite = () => {};
    await (await phone.launch()).photoLibrary.sweep();
    expect(phone.settings().mode).toBe(wasKilled ? null : 'couple');

    await restoreZip(phone, zip);
    expect(await readRevisions(phone)).toEqual(await readRevisions(original));
    expect(phone.disk.files).toEqual(original.disk.files);
    expect(phone.settings()).toEqual(original.settings());
  }
  expect(killCount).toBeGreaterThan(10);
});

test('beside existing records, deleted ones come back and newer edits stand', async () => {
  const { phone, photoId, beach } = await createPhoneWithJournal();
  const { edits, photos } = phone.app;
  const edited = await phone.addMemory({ title: 'Old' });
  const deleted = await phone.addMemory({ title: 'Old too' });
  const zip = await exportZip(phone);
  await edits.save(edited, { title: 'Edited' });
  await edits.save(deleted, { title: 'Edited, then deleted' });
  await edits.remove([beach, deleted]);
  await removeForGood(phone.app, [beach]);
  await phone.addMemory({ title: 'New' });

  await restoreZip(phone, zip);
  expect(await phone.titles()).toEqual(['Beach', 'Edited', 'Edited, then deleted', 'New']);
  expect(await photos.read(photoId, 'full')).toEqual(fakeJpeg('full beach'));
  expect(isEmptyPlan(await restoreZip(phone, zip))).toBe(true);
});

test("another phone's later edit wins and the displaced text is kept, unless its clock ran ahead", async () => {
  const { phone, beach } = await createPhoneWithJournal();
  const other = await createEmptyPhone();
  await restoreZip(other, await exportZip(phone));
  other.clockErrorMs = DAY_MS;
  await other.app.edits.save(beach, { title: 'Later' });
  const zip = await exportZip(other);
  expect(isEmptyPlan(await restoreZip(phone, zip))).toBe(true);

  phone.clockErrorMs = 2 * DAY_MS;
  await restoreZip(phone, zip);
  expect(await phone.titles()).toEqual(['Later']);
  expect(await listRecentlyDeleted(phone.app, beach.journalId)).toMatchObject([
    { cause: 'replaced', data: { title: 'Beach' } },
  ]);
});

test("beside another couple's journal, the backup's becomes a past one", async () => {
  const { phone: original, beach } = await createPhoneWithJournal();
  const phone = await createEmptyPhone();
  await startCoupleJournal(phone.app, { startDate: '2024-02-14', names: ['Ada', 'Cy'] });
  await restoreZip(phone, await exportZip(original));
  expect(await phone.titles()).toEqual([]);
  expect(await phone.titles(beach.journalId)).toEqual(['Beach']);
});

test("the backup's journal replaces an empty one of the same couple", async () => {
  const { phone: original } = await createPhoneWithJournal();
  const phone = await createEmptyPhone();
  await startCoupleJournal(phone.app, { startDate: '2024-02-14', names: ['ben', 'Ada'] });
  await restoreZip(phone, await exportZip(original));
  expect(phone.settings().journals).toEqual(original.settings().journals);
  expect(await readRevisions(phone)).toEqual(await readRevisions(original));
});

describe('a journal whose couple was edited after the export', () => {
  async function restoreAfterEditingCouple(changes) {
    const { phone, beach } = await createPhoneWithJournal();
    const { journalId } = beach;
    const zip = await exportZip(phone);
    await phone.app.edits.remove([beach]);
    await phone.app.edits.save({ journalId, kind: 'couple', id: journalId }, changes);
    return { phone, zip, plan: await restoreZip(phone, zip) };
  }
  const NEW_RELATIONSHIP = { names: ['Ada', 'Cy'], startDate: '2026-06-01' };

  test("gets none of an earlier relationship's records", async () => {
    const { phone, plan } = await restoreAfterEditingCouple(NEW_RELATIONSHIP);
    expect(await phone.titles()).toEqual([]);
    expect(await phone.titles(plan.coupleJournals[0].journal.id)).toEqual(['Beach']);
  });

  test('is unchanged by a second restore', async () => {
    const { phone, zip } = await restoreAfterEditingCouple(NEW_RELATIONSHIP);
    expect(isEmptyPlan(await restoreZip(phone, zip))).toBe(true);
  });

  test('is restored under its current names, if only they changed', async () => {
    const { phone, plan } = await restoreAfterEditingCouple({ names: ['Ada', 'Benny'] });
    expect(plan.coupleJournals).toMatchObject([{ couple: { names: ['Ada', 'Benny'] } }]);
    expect(await phone.titles()).toEqual(['Beach']);
  });
});

test("a shared phone exports no unrevealed answer of the partner's", async () => {
  const { phone } = await createPhoneWithJournal();
  await phone.answer('2026-05-01', 'Their secret', 'partner');
  await phone.answer('2026-05-02', 'My secret', 'owner');
  const zipText = Buffer.from(await exportZip(phone)).toString();
  expect(zipText).not.toContain('Their secret');
  expect(zipText).toContain('My secret');
});

test('a corrupt photo file is omitted, so that the rest of the backup restores', async () => {
  const { phone, photoId } = await createPhoneWithJournal();
  phone.disk.files.set(`${photoId}.full.jpg`, new Uint8Array());
  const { zip, omittedCount } = await runExport(phone);
  expect(omittedCount).toBe(1);
  expect(await restoreZip(await createEmptyPhone(), zip)).toMatchObject({ entryCount: 1 });
});

test('a photo that has not reached the phone is counted, and the rest still restores', async () => {
  const { phone } = await createPhoneWithJournal();
  await phone.addMemory({ title: 'On its way', photoIds: [phone.services.crypto.uuid()] });
  expect(await summariseExport(phone.app)).toMatchObject({
    entryCount: 2,
    photoCount: 1,
    missingPhotoCount: 1,
  });
  const { zip, omittedCount } = await runExport(phone);
  expect(omittedCount).toBe(1);
  expect(Object.keys(readContents(zip).checksums)).toHaveLength(2);
  expect(await restoreZip(await createEmptyPhone(), zip)).toMatchObject({
    entryCount: 2,
    photoCount: 1,
  });
});

test('an export that runs out of room says so', async () => {
  const { phone } = await createPhoneWithJournal();
  const { length } = await exportZip(phone);
  for (const freeBytes of [0, 100, length / 2, length - 1]) {
    await expect(exportZip(phone, { freeBytes })).rejects.toThrow('Free up some space');
  }
});

test('a backup in format 1 opens', async () => {
  const phone = await createEmptyPhone();
  const zip = readFileSync(new URL('../fixtures/backup/format-1.zip', import.meta.url));
  const { entryCount, photoCount, vault } = await restoreZip(phone, new Uint8Array(zip));
  expect([entryCount, photoCount, vault.length]).toEqual([7, 1, 1]);
  expect(await phone.titles()).toEqual(['The last ferry']);
  const [date] = await phone.app.records.entries(PERSONAL, 'dateLog');
  expect(date.data).toMatchObject({ place: 'Café Luna', spent: '86.40', currency: 'EUR' });
});
