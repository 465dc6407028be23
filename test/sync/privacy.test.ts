import { expect, test } from 'vitest';
import { DAY_MS } from '@/domain/days';
import { photoIdsOf } from '@/domain/records/record';
import { eventually, linkedPhones, newEmail, signedInPhone, syncAll } from '../backend/phones';
import { onEachBackend } from '../backend/servers';

const vaultOf = (phone) => phone.app.privacy.vault;

async function sharedPhoto(server) {
  const [ada, ben] = await linkedPhones(server);
  await vaultOf(ada).start();
  const photoId = await ada.app.photoLibrary.add('private');
  const memory = await ada.addMemory({ photoIds: [photoId] });
  await eventually(() => expect(ben.disk.files.size).toBe(2));
  return { ada, ben, photoId, memory };
}

onEachBackend('the lock and the vault with sync on', (server) => {
  test("a partner's crossing edit keeps its text and does not bring the photo back", async () => {
    const { ada, ben, photoId, memory } = await sharedPhoto(server);
    ben.setOnline(false);
    await vaultOf(ada).moveIn(photoId, memory.journalId);
    await ada.sync();
    ben.clockErrorMs = 500;
    await ben.app.edits.save(memory, { title: 'Edited offline' });
    ben.setOnline(true);

    await eventually(async () => {
      await syncAll(ben, ada);
      expect(await ben.dataOf(memory)).toMatchObject({ title: 'Edited offline', photoIds: [] });
      expect((await ben.onServer()).flatMap(photoIdsOf)).toEqual([]);
      expect(ben.disk.files.size).toBe(0);
    });
  });

  test('a past journal never shows the photo again, on any device, once the vault copy is deleted', async () => {
    const { ada, ben, photoId, memory } = await sharedPhoto(server);
    await ada.app.account.unlink();
    await vaultOf(ada).moveIn(photoId, memory.journalId);
    await vaultOf(ada).remove((await vaultOf(ada).list())[0].id);
    await ada.sync();

    const tablet = await signedInPhone(server, ada.status().email);
    for (const phone of [ada, tablet]) {
      await (await phone.launch()).privacy.vault.catchUp();
      await phone.sync();
      await eventually(() => expect(phone.status().phase).toBe('synced'));
      expect(await phone.dataOf(memory)).toMatchObject({ photoIds: [] });
      expect([phone.disk.files.size, phone.link.sent('download')]).toEqual([0, []]);
    }
    await ben.sync();
    expect(await ben.dataOf(memory)).toMatchObject({ photoIds: [photoId] });
  });

  test('two devices that each saved a code end up under one key', async () => {
    const first = await signedInPhone(server);
    const second = await signedInPhone(server, first.status().email);
    second.clockErrorMs = 500;
    for (const phone of [first, second]) {
      await vaultOf(phone).importPicture('private');
      await vaultOf(phone).keys.confirmCodeSaved();
    }
    const newest = await vaultOf(second).keys.current();
    await syncAll(first, second);
    await vaultOf(first).enterCode(newest.code);

    for (const vault of [first, second].map(vaultOf)) {
      await eventually(async () => {
        const photos = await vault.list();
        expect(photos.map(({ data }) => data.keyId)).toEqual([newest.id, newest.id]);
        for (const { id } of photos) expect(await vault.read(id, 'full')).not.toBe(null);
      });
    }
  });

  test("the wait for a new PIN goes by the server's clock", async () => {
    const ownerCheck = { byPhoneLock: async () => true };
    const phone = await signedInPhone(server, newEmail(), { ownerCheck });
    const { lock } = phone.app.privacy;
    await lock.setPin('2468');
    for (const daysOff of [-2, 0, 2]) {
      phone.clockErrorMs = daysOff * DAY_MS;
      expect(await lock.askForNewPin(phone.sync)).toBe('waiting');
    }
    phone.setOnline(false);
    phone.clockErrorMs = 4 * DAY_MS;
    await expect(lock.askForNewPin(phone.sync)).rejects.toThrow();
  });
});
