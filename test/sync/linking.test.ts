import { expect, test, vi } from 'vitest';
import { NO_ENTITLEMENT } from '@/domain/entitlement';
import { eventually, link, linkedPhones, signedInPhone, syncAll } from '../backend/phones';
import { onEachBackend } from '../backend/servers';

const MONTHLY = { active: true, product: 'monthly', expiresAt: '2099-01-01T00:00:00.000Z' };

onEachBackend('linking', (server) => {
  async function ownerPhone() {
    const phone = await signedInPhone(server);
    await phone.startJournal();
    return phone;
  }

  test('a failed invite returns to set-up, and a good one opens Couple mode', async () => {
    const [ada, ben] = [await ownerPhone(), await signedInPhone(server)];
    const cancelled = await ada.app.account.invite();
    expect(ada.status().sentInvite).toEqual(cancelled);
    await ada.app.account.cancelInvite();
    await ben.app.account.holdInvite(cancelled.code);
    await expect(ben.app.account.join(cancelled.code)).rejects.toMatchObject({
      code: 'invite_invalid',
    });
    expect([ben.settings().mode, ben.status().heldInvite, ada.status().sentInvite]).toEqual([
      null,
      null,
      null,
    ]);

    const { code } = await ada.app.account.invite();
    await ben.app.account.join(code.toLowerCase().replace(/^.{5}/, ' $&-'));
    expect(ben.settings()).toMatchObject({ mode: 'couple', offerPending: false });
    expect(ben.journal()).toMatchObject({ id: ada.journal().id, seat: 'partner' });
    await eventually(() => expect(ada.journal().linkState).toBe('linked'));
  });

  test('a joiner’s own journal is shared only after a yes, even if the join’s reply is lost', async () => {
    const [ada, ben] = [await ownerPhone(), await ownerPhone()];
    const own = await ben.addMemory({
      title: 'Mine',
      photoIds: [await ben.app.photoLibrary.add('sea')],
    });
    await ben.answer('2026-05-01', 'Oslo');
    ben.link.loseReply('accept');
    await link(ada, ben);
    await ben.launch();
    await syncAll(ben, ada);
    expect(ben.status().question).toEqual({ journalId: own.journalId, records: 1 });
    expect(await ada.onServer()).toMatchObject([{ kind: 'couple' }]);
    await ben.app.account.keepAsPastJournal();
    expect([ben.status().question, await ben.titles(own.journalId)]).toEqual([null, ['Mine']]);

    expect(await ben.app.account.bringInJournal(own.journalId)).toBe(1);
    expect(await ben.app.account.bringInJournal(own.journalId)).toBe(0);
    await eventually(() => expect(ada.disk.files).toEqual(ben.disk.files));
    const shared = (await ada.app.records.all()).filter(
      ({ kind }) => kind !== 'couple' && kind !== 'photo',
    );
    expect(shared).toMatchObject([{ data: { title: 'Mine', authorId: 'partner' } }]);
  });

  test('after an unlink both keep the journal, queued edits stay home, and a new partner sees none of it', async () => {
    const [ada, ben] = await linkedPhones(server);
    ben.setOnline(false);
    const queued = await ben.addMemory({ title: 'Queued' });
    const { journalId } = await ada.addMemory({
      title: 'Last',
      photoIds: [await ada.app.photoLibrary.add('sea')],
    });
    await ada.app.account.unlink();
    await expect(
      ada.app.edits.save(queued, { title: 'No' }, await ben.dataOf(queued)),
    ).rejects.toThrow('read-only');
    ben.setOnline(true);
    await syncAll(ben, ada);
    expect([await ada.titles(journalId), await ben.titles(journalId)]).toEqual([
      ['Last'],
      ['Last', 'Queued'],
    ]);
    expect(ben.status().refused).toMatchObject([{ ref: queued, canRetry: false }]);
    await ben.app.account.dismissRefused([queued]);
    expect(await ben.app.account.countUnsynced(journalId)).toEqual({ edits: 1, photos: 0 });
    await eventually(() => expect(ben.disk.files.size).toBe(2));

    const cleo = await signedInPhone(server);
    await ada.startJournal();
    await link(ada, cleo);
    expect(await cleo.onServer()).toMatchObject([{ kind: 'couple', id: ada.journal().id }]);
  });

  test('a removed past journal leaves its user’s devices, and the partner’s copy stays', async () => {
    const [ada, ben] = await linkedPhones(server);
    const { journalId } = await ada.addMemory({
      photoIds: [await ada.app.photoLibrary.add('sea')],
    });
    const tablet = await signedInPhone(server, ada.status().email);
    await eventually(() => expect(tablet.disk.files.size).toBe(2));
    await ada.app.account.unlink();
    await tablet.sync();
    ada.link.loseReply('leave', 1);
    await expect(ada.app.account.removePastJournal(journalId)).rejects.toThrow("Can't reach");
    await syncAll(ada, tablet, ben);
    for (const phone of [ada, tablet]) {
      expect([
        phone.settings().journals,
        await phone.app.records.all(),
        phone.disk.files.size,
      ]).toEqual([[], [], 0]);
    }
    expect(await ben.titles(journalId)).toHaveLength(1);
    await ben.app.account.removePastJournal(journalId);
    expect([await ben.onServer(), await ben.app.records.all()]).toEqual([[], []]);
  });

  test('a device that slept through an unlink and a removal does not open the journal again', async () => {
    const [ada, ben] = await linkedPhones(server);
    const { id } = ada.journal();
    const tablet = await signedInPhone(server, ada.status().email);
    tablet.setOnline(false);
    await tablet.addMemory({ title: 'Only here' });
    await ada.app.account.unlink();
    await ada.app.account.removePastJournal(id);
    tablet.setOnline(true);
    await syncAll(tablet, ben);
    expect([tablet.journal(), await tablet.titles(id), await ben.titles(id)]).toEqual([
      undefined,
      ['Only here'],
      [],
    ]);
  });

  test('a journal with no partner that another device closed and removed becomes a past one', async () => {
    const ada = await ownerPhone();
    const { journalId } = await ada.addMemory();
    await ada.sync();
    const tablet = await signedInPhone(server, ada.status().email);
    tablet.setOnline(false);
    await ada.app.account.unlink();
    await ada.app.account.removePastJournal(journalId);
    tablet.setOnline(true);
    await tablet.sync();
    expect(tablet.journal()).toBeUndefined();
    expect(await tablet.titles(journalId)).toHaveLength(1);
  });

  test('a late pull reply from before a journal was pushed does not close it', async () => {
    const ada = await signedInPhone(server);
    const lastCursor = JSON.parse(ada.disk.values.get('account')).cursor;
    const session = server.backend.session(ada.disk.secrets.get('session'));
    const stalePage = await session.pull(lastCursor, 0);
    const longPollResolvers = [];
    ada.link.intercept('pull', (send, [, waitSeconds]) =>
      waitSeconds === 0 ? send() : new Promise((resolve) => longPollResolvers.push(resolve)),
    );
    await ada.sync();
    await eventually(() => expect(longPollResolvers).toHaveLength(1));
    const journalId = await ada.startJournal();
    await eventually(() => expect(ada.status()).toMatchObject({ phase: 'synced', waiting: 0 }));

    longPollResolvers[0](stalePage);
    await new Promise(setImmediate);
    expect(ada.journal()?.id).toBe(journalId);
  });

  test('a journal that is someone else’s on the server becomes a past one', async () => {
    const [ada, ben] = [await ownerPhone(), await signedInPhone(server)];
    await ada.sync();
    await ben.app.account.setSyncEnabled(false);
    await ben.app.settings.update({ journals: [ada.journal()] });
    await ben.startJournal().then(() => ben.addMemory());
    await ben.app.account.setSyncEnabled(true);
    await ben.sync();
    expect([ben.journal(), ben.status().refused]).toEqual([undefined, []]);
    expect(await ben.titles(ada.journal().id)).toHaveLength(1);
  });

  test('only the owner reports the purchase, and only what a store that knows of it said', async () => {
    const getEntitlement = vi.fn().mockResolvedValue(MONTHLY);
    const [ada, ben] = await linkedPhones(server, { billing: { getEntitlement } });
    expect(ben.journal().entitlement).toEqual(MONTHLY);

    ben.app.account.start();
    for (const ask of [
      vi.fn().mockRejectedValue(new Error()),
      vi.fn().mockResolvedValue(NO_ENTITLEMENT),
    ]) {
      const second = await signedInPhone(server, ada.status().email, {
        billing: { getEntitlement: ask },
      });
      second.app.account.start();
      await eventually(() => expect(ask).toHaveBeenCalled());
      await second.sync();
      expect(second.link.sent('reportEntitlement')).toEqual([]);
    }

    getEntitlement.mockResolvedValue({ ...MONTHLY, active: false });
    (await ada.launch()).account.start();
    await eventually(() => expect(ben.journal().entitlement.active).toBe(false));
    getEntitlement.mockResolvedValue(MONTHLY);
    await ada.app.settings.update({ entitlement: MONTHLY });
    await eventually(() => expect(ben.journal().entitlement).toEqual(MONTHLY));
    expect(ben.link.sent('reportEntitlement')).toEqual([]);
  });

  test("an earlier journal's invite code is not shown for a new journal", async () => {
    const [ada] = await linkedPhones(server);
    await ada.app.account.unlink();
    await ada.startJournal().then(ada.sync);
    const tablet = await signedInPhone(server, ada.status().email);
    await tablet.app.account.invite();
    await ada.sync();
    expect(ada.status().sentInvite).toBeNull();
  });

  test('a replaced invite code is not shown when the reply with the new one is lost', async () => {
    const ada = await ownerPhone();
    await ada.app.account.invite();
    ada.link.loseReply('invite');
    await expect(ada.app.account.invite()).rejects.toMatchObject({ code: 'unreachable' });
    expect(ada.status().sentInvite).toBeNull();
  });
});
