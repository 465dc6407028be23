import { expect, test } from 'vitest';
import { isEmptyPlan } from '@/state/backup/restorePlan';
import { removeForGood } from '@/state/recentlyDeleted';
import {
  eventually,
  link,
  linkedPhones,
  newPhone,
  signedInPhone,
  syncAll,
} from '../backend/phones';
import { onEachBackend } from '../backend/servers';
import { fakeJpeg } from '../support/memoryDevice';
import { exportZip, restoreZip, readRevisions } from './support';

onEachBackend('a restore and sync', (server) => {
  async function createCoupleWithBackup() {
    const [owner, partner] = await linkedPhones(server);
    const photoId = await owner.app.photoLibrary.add('beach');
    const beach = await owner.addMemory({ title: 'Beach', photoIds: [photoId] });
    const walk = await owner.addMemory({ title: 'Walk' });
    await owner.answer('2026-05-01', 'Tea');
    await partner.answer('2026-05-01', 'Coffee');
    await syncAll(owner, partner);
    await eventually(() => partner.app.photos.read(photoId, 'full'));
    return { owner, partner, photoId, beach, walk, zip: await exportZip(owner) };
  }

  async function restoreAndSignIn(zip, email) {
    const phone = await newPhone(server);
    await restoreZip(phone, zip);
    await phone.signIn(email);
    await syncAll(phone);
    return phone;
  }

  test('export, delete records, restore, sync: the restored records stay', async () => {
    const { owner, partner, photoId, beach, walk, zip } = await createCoupleWithBackup();
    expect(Buffer.from(zip).includes(owner.disk.secrets.get('session'))).toBe(false);
    await owner.app.edits.remove([beach, walk]);
    await removeForGood(owner.app, [beach]);
    await syncAll(owner, partner);
    await eventually(() => expect(partner.disk.files.size).toBe(0));

    await restoreZip(owner, zip);
    await syncAll(owner, partner);
    for (const phone of [owner, partner]) expect(await phone.titles()).toEqual(['Beach', 'Walk']);
    const arrived = await eventually(() => partner.app.photos.read(photoId, 'full'));
    expect(new Uint8Array(arrived)).toEqual(fakeJpeg('full beach'));
    expect(isEmptyPlan(await restoreZip(owner, zip))).toBe(true);
  });

  test.each(['owner', 'partner'])(
    "the %s's fresh install meets its own account: newer edits win, and deleted records stay restored",
    async (seat) => {
      const { beach, walk, ...phones } = await createCoupleWithBackup();
      const { owner, partner } = phones;
      const zip = await exportZip(phones[seat]);
      await partner.app.edits.save(beach, { title: 'Beach, retold' });
      await partner.app.edits.remove([walk]);
      await syncAll(partner, owner);

      const phone = await restoreAndSignIn(zip, phones[seat].status().email);
      await syncAll(owner);
      expect(phone.settings().journals).toMatchObject([{ seat, linkState: 'linked' }]);
      expect(await phone.titles()).toEqual(['Beach, retold', 'Walk']);
      expect(await readRevisions(phone)).toEqual(await readRevisions(owner));
      expect(phone.status()).toMatchObject({ waiting: 0, refused: [], question: null });
    },
  );

  test('it meets its journal closed: the last text shows, and the new partner sees none of it', async () => {
    const { owner, partner, beach, zip } = await createCoupleWithBackup();
    await partner.app.edits.save(beach, { title: 'Beach, retold' });
    await partner.app.account.unlink();
    await owner.sync();
    await owner.startJournal('2026-09-01');
    const next = await signedInPhone(server);
    await link(owner, next);

    const phone = await restoreAndSignIn(zip, owner.status().email);
    await restoreZip(owner, zip);
    await syncAll(phone, owner);
    expect(phone.journal().id).toBe(next.journal().id);
    expect(await phone.titles(beach.journalId)).toEqual(['Beach, retold', 'Walk']);
    expect(phone.status()).toMatchObject({ waiting: 0, refused: [] });
    expect((await next.onServer()).map(({ kind }) => kind)).toEqual(['couple']);
  });

  test('it meets an account that may not hold its journal: that becomes a past one, to bring in', async () => {
    const { owner, partner, beach, zip } = await createCoupleWithBackup();
    await owner.app.account.deleteAccount();
    const kept = await partner.onServer();

    const phone = await restoreAndSignIn(zip, owner.status().email);
    await eventually(() => expect(phone.journal()).toBeUndefined());
    await phone.startJournal();
    expect(await phone.app.account.bringInJournal(beach.journalId)).toBe(2);
    await phone.sync();
    expect(phone.status()).toMatchObject({ waiting: 0, refused: [] });
    expect((await phone.onServer()).filter(({ kind }) => kind === 'memory')).toHaveLength(2);
    expect(await partner.onServer()).toEqual(kept);
  });

  test('a journal that no account holds goes to the one that signs in', async () => {
    const first = await newPhone(server);
    await first.startJournal();
    await first.addMemory({ title: 'Beach' });
    const phone = await restoreAndSignIn(await exportZip(first));
    await first.signIn(phone.status().email);
    await syncAll(first, phone);
    expect((await phone.onServer()).map(({ kind }) => kind)).toEqual(['couple', 'memory']);
    expect(first.settings().journals).toHaveLength(1);
  });
});
