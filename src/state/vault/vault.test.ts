import { describe, expect, test, vi } from 'vitest';
import { PERSONAL } from '@/domain/journals';
import { hasSignature, JPEG_SIGNATURE } from '@/domain/photos';
import { photoIdsOf } from '@/domain/records/record';
import { memoryData } from '../../../test/backend/phones';
import { fakeJpeg, memoryDevice } from '../../../test/support/memoryDevice';
import { startCoupleJournal } from '../setUp';

const createdAt = '2026-05-01T12:00:00.000Z';
const listPlainFiles = ({ disk }) =>
  [...disk.files.values()].filter(
    (bytes) => hasSignature(bytes, JPEG_SIGNATURE) || Buffer.from(bytes).includes('private'),
  );
const readVaultPhotos = async ({ app: { privacy } }) =>
  Promise.all((await privacy.vault.list()).map(({ id }) => privacy.vault.read(id, 'full')));

/** A journal that shows one photo in every place that a photo can be. */
async function createJournalWithPhoto() {
  const device = memoryDevice();
  const app = await device.launch();
  const journalId = await startCoupleJournal(app, { startDate: '2020-02-14', names: ['A', 'B'] });
  const photoIds = [await app.photoLibrary.add('private')];
  const ref = (kind, id) => ({ journalId, kind, id });
  const memory = ref('memory', 'kept');
  const trip = { title: 'Trip', startDate: '2026-01-01', endDate: '2026-01-02', photoIds };

  await app.edits.save(memory, memoryData({ photoIds }));
  await app.edits.save(memory, { title: 'Mine' }, memoryData({ title: 'Stale', photoIds }));
  await app.edits.save(ref('memory', 'deleted'), memoryData({ photoIds }));
  await app.edits.remove([ref('memory', 'deleted')]);
  await app.edits.save(ref('trip', 'trip'), trip);
  await app.edits.save(ref('couple', journalId), { photoIds });
  await app.edits.save({ journalId: PERSONAL, kind: 'person', id: 'p' }, { name: 'C', photoIds });
  await app.drafts.update({ draft: { id: 'new', base: { photoIds }, values: { photoIds } } });

  const [photoId] = photoIds;
  const findReferences = async () => [
    ...(await device.app.records.all()).filter((record) => photoIdsOf(record).includes(photoId)),
    ...(device.disk.values.get('drafts').includes(photoId) ? ['draft'] : []),
  ];
  const moveIn = () => device.app.privacy.vault.moveIn(photoId, journalId);
  return { device, memory, photoId, findReferences, moveIn };
}

/** Ends the app before the first write of the work, then before the second, until it gets through. */
async function killAtEachWrite(prepare, operation, check) {
  for (let writeLimit = 0, hasCompleted = false; !hasCompleted; writeLimit++) {
    const journal = await prepare();
    const { device } = journal;
    let writeCount = 0;
    device.faults.beforeWrite = () => writeCount++ < writeLimit || expect.fail('ended');
    await operation(journal).catch(() => {});
    hasCompleted = writeCount <= writeLimit;
    device.app.close();
    device.faults.beforeWrite = () => {};
    await (await device.launch()).privacy.vault.catchUp();
    await check(journal, hasCompleted);
  }
}

describe('moving a photo in', () => {
  test('takes it out of every record and draft, and leaves no plain file', async () => {
    const { device, memory, findReferences, moveIn } = await createJournalWithPhoto();
    expect(await findReferences()).toHaveLength(7);
    await Promise.all([moveIn(), moveIn()]);
    expect(await findReferences()).toEqual([]);
    expect(listPlainFiles(device)).toEqual([]);
    expect(await readVaultPhotos(device)).toEqual([fakeJpeg('full private')]);
    expect((await device.app.records.get({ ...memory, id: 'deleted' })).deletedAt).not.toBe(null);
  });

  test('is either not begun or finished by the next launch, wherever the app is ended', async () => {
    await killAtEachWrite(
      createJournalWithPhoto,
      ({ moveIn }) => moveIn(),
      async ({ device, findReferences }, hasCompleted) => {
        const contents = await readVaultPhotos(device);
        const isMoved = hasCompleted || contents.length > 0;
        expect(contents).toEqual(isMoved ? [fakeJpeg('full private')] : []);
        expect(await findReferences()).toHaveLength(isMoved ? 0 : 7);
        expect(listPlainFiles(device)).toHaveLength(isMoved ? 0 : 2);
      },
    );
  });

  test('changes nothing if the sealed copy does not read back', async () => {
    const { device, findReferences, moveIn } = await createJournalWithPhoto();
    device.faults.beforeRead = (name) => {
      const file = device.disk.files.get(name);
      if (file && !hasSignature(file, JPEG_SIGNATURE)) file[20] ^= 1;
    };
    await expect(moveIn()).rejects.toThrow("didn't save properly");
    expect(await findReferences()).toHaveLength(7);
    expect(listPlainFiles(device)).toHaveLength(2);
  });
});

describe('moving a photo out', () => {
  async function createJournalWithVaultPhoto() {
    const journal = await createJournalWithPhoto();
    await journal.moveIn();
    const { vault } = journal.device.app.privacy;
    return { ...journal, vault, id: (await vault.list())[0].id };
  }

  test('never loses it or strands a plain copy, wherever the app is ended', async () => {
    await killAtEachWrite(
      createJournalWithVaultPhoto,
      ({ vault, id, memory }) => vault.moveOut(id, memory),
      async ({ device, memory }, hasCompleted) => {
        const [shown] = photoIdsOf(await device.app.records.get(memory));
        const copies = shown
          ? [await device.app.photos.read(shown, 'full')]
          : await readVaultPhotos(device);
        expect(copies).toEqual([fakeJpeg('full private')]);
        expect(listPlainFiles(device)).toHaveLength(shown ? 2 : 0);
        if (hasCompleted)
          expect([device.disk.files.size, await readVaultPhotos(device)]).toEqual([2, []]);
      },
    );
  });

  test('leaves it sealed if the record is full', async () => {
    const { device, vault, id, memory } = await createJournalWithVaultPhoto();
    const photoIds = Array.from({ length: 10 }, device.services.crypto.uuid);
    await device.app.edits.save(memory, { photoIds });
    await expect(vault.moveOut(id, memory)).rejects.toThrow('Keep it to 10 photos');
    expect(listPlainFiles(device)).toEqual([]);
    expect(await readVaultPhotos(device)).toEqual([fakeJpeg('full private')]);
  });
});

describe('adding', () => {
  test('an import writes nothing plain at any time', async () => {
    const device = memoryDevice();
    const write = vi.spyOn(device.services.files, 'write');
    await (await device.launch()).privacy.vault.importPicture('private');
    expect(write).toHaveBeenCalledTimes(2);
    expect(listPlainFiles({ disk: { files: new Map(write.mock.calls) } })).toEqual([]);
  });

  test('pictures picked for the vault go there, even if the system ended the app meanwhile', async () => {
    const device = memoryDevice();
    const pick = vi.fn(() => new Promise(() => {}));
    Object.assign(device.services.camera, {
      pick,
      recoverPicked: async () => [{ uri: 'private' }],
    });
    void (await device.launch()).privacy.vault.pick('photos', 5);
    await vi.waitFor(() => expect(pick).toHaveBeenCalled());
    for (let launches = 0; launches < 2; launches++) {
      await (await device.launch()).privacy.vault.start();
      expect(await readVaultPhotos(device)).toEqual([fakeJpeg('full private')]);
    }
  });
});

describe('restoring a photo', () => {
  const plain = { thumb: fakeJpeg('thumb'), full: fakeJpeg('full') };

  test('a second time writes nothing', async () => {
    const device = memoryDevice();
    const { vault } = (await device.launch()).privacy;
    await vault.restorePhoto('id', plain, { createdAt });
    const diskBefore = structuredClone(device.disk);
    await vault.restorePhoto('id', plain, { createdAt });
    expect(device.disk).toEqual(diskBefore);
  });

  test('undoes its deletion', async () => {
    const device = memoryDevice();
    const { vault } = (await device.launch()).privacy;
    await vault.restorePhoto('id', plain, { createdAt });
    await vault.remove('id');
    expect(device.disk.files.size).toBe(0);
    await vault.restorePhoto('id', plain, { createdAt });
    expect(await readVaultPhotos(device)).toEqual([plain.full]);
  });
});

describe('keys', () => {
  test('a restored phone without the key keeps its sealed files, and can add more', async () => {
    const device = memoryDevice();
    await (await device.launch()).privacy.vault.importPicture('old');
    const before = structuredClone([...device.disk.files]);
    device.disk.secrets.clear();
    const { privacy, photoLibrary } = await device.launch();
    await privacy.vault.importPicture('new');
    await privacy.vault.keys.confirmCodeSaved();
    await privacy.vault.catchUp();
    await photoLibrary.sweep();
    expect(await readVaultPhotos(device)).toEqual(
      expect.arrayContaining([null, fakeJpeg('full new')]),
    );
    expect([...device.disk.files]).toEqual(expect.arrayContaining(before));
  });

  test('a key that fails to be read is not replaced', async () => {
    const device = memoryDevice();
    await (await device.launch()).privacy.vault.importPicture('old');
    const { vault } = (await device.launch()).privacy;
    device.faults.beforeRead = (key) => key !== 'vaultKeys' || expect.fail('keychain');
    await expect(vault.importPicture('new')).rejects.toThrow('keychain');
    device.faults.beforeRead = () => {};
    expect(await readVaultPhotos(device)).toEqual([fakeJpeg('full old')]);
  });

  test.each([
    ['in lower case with spaces', (code) => ` ${code.toLowerCase().replace(/.{4}/g, '$& ')}\n`],
    ['with long dashes', (code) => code.replace(/.{4}/g, '$&–')],
    ['with O for 0 and l for 1', (code) => code.replaceAll('0', 'O').replaceAll('1', 'l')],
  ])('the recovery code brings the key back, typed %s', async (_, formatCode) => {
    const device = memoryDevice();
    device.services.crypto = {
      ...device.services.crypto,
      randomBytes: (count) => Uint8Array.from({ length: count }, (_, index) => index),
    };
    const first = (await device.launch()).privacy.vault;
    await first.importPicture('old');
    await first.keys.confirmCodeSaved();
    const { code } = await first.keys.current();
    expect([...device.disk.values.values()].join()).not.toContain(code);

    device.disk.secrets.clear();
    const { vault } = (await device.launch()).privacy;
    await expect(vault.enterCode(code.slice(1))).rejects.toThrow('has 24 letters and digits');
    await expect(vault.enterCode(`Z${code.slice(1)}`)).rejects.toThrow("doesn't open this vault");
    await vault.enterCode(formatCode(code));
    expect(await readVaultPhotos(device)).toEqual([fakeJpeg('full old')]);
  });
});
