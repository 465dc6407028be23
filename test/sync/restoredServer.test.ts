import { expect, test } from 'vitest';
import { listRecentlyDeleted, removeForGood } from '@/state/recentlyDeleted';
import { eventually, link, linkedPhones, signedInPhone, syncAll } from '../backend/phones';
import { onEachBackend } from '../backend/servers';

onEachBackend('a server restored from an older backup', (server) => {
  test('gets again what it lacks, and only that', async () => {
    const [ada, ben] = await linkedPhones(server);
    const kept = await ada.addMemory({ title: 'Kept' });
    const [edited, removed] = [await ada.addMemory(), await ada.addMemory()];
    await syncAll(ada, ben);
    const restore = await server.backUp();
    await ben.app.edits.save(edited, { title: 'Edited' });
    await ada.app.edits.remove([removed]);
    await removeForGood(ada.app, [removed]);
    await ada.addMemory({ title: 'New', photoIds: [await ada.app.photoLibrary.add('sea')] });
    await ada.answer('2026-05-01', 'Lisbon');
    const answer = await ben.answer('2026-05-01', 'Oslo');
    await eventually(() => expect(ben.disk.files.size).toBe(2));
    await syncAll(ada, ben);

    ada.link.calls.length = 0;
    await restore();
    await eventually(() => syncAll(ada, ben));
    const fresh = await signedInPhone(server, ada.status().email);
    expect(await fresh.titles()).toEqual(['Edited', 'Kept', 'New']);
    expect((await fresh.dataOf(answer)).answer).toBe('Oslo');
    expect(await listRecentlyDeleted(fresh.app, kept.journalId)).toEqual([]);
    await eventually(() => expect(fresh.disk.files).toEqual(ada.disk.files));
    expect(JSON.stringify(ada.link.sent('push'))).not.toContain(kept.id);
    expect([ada.status().refused, ben.status().refused]).toEqual([[], []]);
  });

  test('is told again of an unlink', async () => {
    const [ada, ben] = await linkedPhones(server);
    const restore = await server.backUp();
    await ada.app.account.unlink();
    await restore();
    await eventually(ada.sync);
    const fresh = await signedInPhone(server, ben.status().email);
    expect([ada.journal(), fresh.journal()]).toEqual([undefined, undefined]);
  });

  test('from before the accounts loses nothing once both sign in and link again', async () => {
    const restore = await server.backUp();
    const [ada, ben] = await linkedPhones(server);
    const { journalId } = await ada.addMemory({ title: 'Shared' });
    await syncAll(ada, ben);
    ada.setOnline(false);
    await ben.addMemory({ title: 'Only Ben has it' }).then(ben.sync);
    await restore();
    ada.setOnline(true);
    for (const phone of [ben, ada]) {
      await eventually(() =>
        phone.sync().finally(() => expect(phone.status().phase).toBe('signedOut')),
      );
      expect(await phone.signIn(phone.status().email)).toBeNull();
      await phone.sync();
    }
    expect(ben.journal()).toBeUndefined();
    await link(ada, ben);
    await syncAll(ben, ada);
    expect(ada.journal()).toMatchObject({ id: journalId, seat: 'owner', linkState: 'linked' });
    expect(await ada.titles()).toEqual(['Only Ben has it', 'Shared']);
  });
});
