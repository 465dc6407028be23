import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { PERSONAL } from '@/domain/journals';
import { PHOTO_SIZES, SEALED_SIGNATURE } from '@/domain/photos';
import { apiProblem } from '@/services/backend/backend';
import { removeForGood } from '@/state/recentlyDeleted';
import { eventually, linkedPhones, newPhone, signedInPhone, syncAll } from '../backend/phones';
import { onEachBackend } from '../backend/servers';
import { fakeJpeg } from '../support/memoryDevice';

const addPhotos = (phone, count) =>
  Promise.all(Array.from({ length: count }, () => phone.app.photoLibrary.add(randomUUID())));
const holdsFiles = (phone, count) => eventually(() => expect(phone.disk.files.size).toBe(count));
const createdAt = '2026-05-01T12:00:00.000Z';

onEachBackend('syncing photos', (server) => {
  test('a new device gets records, thumbnails, then full photos, and resumes after a kill', async () => {
    const [ada, ben] = await linkedPhones(server);
    await ada.addMemory({ photoIds: await addPhotos(ada, 10) });
    await holdsFiles(ben, 20);

    const tablet = await newPhone(server);
    tablet.link.intercept('download', (send, [{ size }]) =>
      size === 'thumb' ? send() : new Promise(() => {}),
    );
    await tablet.signIn(ada.status().email);
    expect(await tablet.titles()).toHaveLength(1);
    await eventually(() => expect(tablet.link.sent('download')).toHaveLength(10 + 3));
    expect(tablet.disk.files.size).toBe(10);
    expect(tablet.status()).toMatchObject({ phase: 'syncing', photos: { toDownload: 10 } });

    tablet.link.heal();
    (await tablet.launch()).account.start();
    await holdsFiles(tablet, 20);
    expect(tablet.link.sent('download')).toHaveLength(10 + 3 + 10);
    expect(tablet.disk.files).toEqual(ada.disk.files);
  });

  test('a full account shows its reason and holds up neither records nor downloads', async () => {
    const [ada, ben] = await linkedPhones(server);
    ada.link.fail('upload', apiProblem('storage_full'));
    await ada.addMemory({ photoIds: await addPhotos(ada, 10) });
    const refused = [{ reason: "Your account's storage is full.", count: 10 }];
    await eventually(() => expect(ada.status().photos).toMatchObject({ toUpload: 0, refused }));
    expect(ada.link.sent('upload').length).toBeLessThanOrEqual(6);
    await ben.addMemory({ photoIds: await addPhotos(ben, 1) });
    await holdsFiles(ada, 22);

    ada.link.heal();
    ada.app.account.retryPhotos();
    await holdsFiles(ben, 22);
    expect(ada.status().photos.refused).toEqual([]);
  });

  test('one photo that always fails holds up no other', async () => {
    const [ada, ben] = await linkedPhones(server);
    const photoIds = await addPhotos(ada, 5);
    ada.link.intercept('upload', (send, [{ id }]) =>
      id === photoIds[0] ? Promise.reject(apiProblem('internal')) : send(),
    );
    await ada.addMemory({ photoIds });
    await holdsFiles(ben, 8);
  });

  test('a device that uploaded the full size still downloads a thumbnail from another', async () => {
    const [ada, ben] = await linkedPhones(server);
    const id = randomUUID();
    ada.app.photoLibrary.spare(id);
    await ada.app.photos.write(id, 'full', fakeJpeg('full'));
    const { journalId } = await ada.addMemory({ photoIds: [id] });
    await holdsFiles(ben, 1);
    const session = server.backend.session(ben.disk.secrets.get('session'));
    await session.upload({ journalId, id, size: 'thumb' }, fakeJpeg('thumb'));
    await holdsFiles(ada, 2);
  });

  test('a photo leaves both phones with its last record', async () => {
    const [ada, ben] = await linkedPhones(server);
    const photoIds = await addPhotos(ada, 2);
    const ref = await ada.addMemory({ photoIds });
    await ada.addMemory({ photoIds: photoIds.slice(1) });
    await holdsFiles(ben, 4);
    await ada.app.edits.remove([ref]);
    await syncAll(ada, ben);
    expect(ben.disk.files.size).toBe(4);
    await removeForGood(ada.app, [ref]);
    await Promise.all([holdsFiles(ada, 2), holdsFiles(ben, 2)]);
  });

  test('a vault photo waits for its key, and its plain original leaves the other device', async () => {
    const [ada] = await linkedPhones(server);
    const [sourceId] = await addPhotos(ada, 1);
    await ada.addMemory({ photoIds: [sourceId] });
    const tablet = await signedInPhone(server, ada.status().email);
    await holdsFiles(tablet, 2);

    const [id, keyId] = [randomUUID(), randomUUID()];
    const save = (kind, id, data) => ada.app.edits.save({ journalId: PERSONAL, kind, id }, data);
    ada.app.photoLibrary.spare(id);
    for (const size of PHOTO_SIZES)
      await ada.app.photos.write(id, size, Uint8Array.from(SEALED_SIGNATURE));
    await save('vaultPhoto', id, { photoIds: [id], keyId, sourceId, createdAt });
    await save('hiddenPhoto', sourceId, {});
    await holdsFiles(tablet, 0);
    await eventually(() => expect(ada.status()).toMatchObject({ phase: 'synced', waiting: 0 }));
    expect(JSON.stringify(ada.link.calls)).not.toContain(id);

    await save('vaultKey', keyId, { sealedKey: 'sealed', createdAt });
    await holdsFiles(tablet, 2);
    const fresh = await signedInPhone(server, ada.status().email);
    await holdsFiles(fresh, 2);
    expect(fresh.link.sent('download').map(([photo]) => photo.id)).toEqual([id, id]);
  });
});
