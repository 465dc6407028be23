import { expect, test } from 'vitest';
import { startSingleJournal } from '@/state/setUp';
import {
  eventually,
  linkedPhones,
  newEmail,
  newPhone,
  signedInPhone,
  syncAll,
} from '../backend/phones';
import { onEachBackend } from '../backend/servers';

onEachBackend('accounts', (server) => {
  test('signing in from onboarding opens the mode that the account holds, with no paywall', async () => {
    const [email, first] = [newEmail(), await newPhone(server)];
    await first.app.account.requestCode(` ${email.toUpperCase()} `);
    await first.app.account.signIn(email, server.codeFor(email).replace(/^.../, '$& '));
    expect(first.status()).toMatchObject({ email, syncEnabled: true, isFetching: false });
    expect(first.settings().mode).toBeNull();

    await startSingleJournal(first.app, { displayName: 'Ada', currency: 'EUR' }).then(first.sync);
    expect((await signedInPhone(server, email)).settings()).toMatchObject({
      mode: 'single',
      offerPending: false,
    });
    await first.startJournal().then(first.sync);
    const cutShort = await newPhone(server);
    cutShort.link.fail('pull');
    await cutShort.signIn(email);
    await cutShort.launch();
    expect(cutShort.status().isFetching).toBe(true);
    cutShort.link.heal();
    await cutShort.sync();
    expect(cutShort.settings()).toMatchObject({ mode: 'couple', offerPending: false });
  });

  test('a second device with its own journal asks, and never changes the start date', async () => {
    const [ada, ben] = await linkedPhones(server);
    const tablet = await newPhone(server);
    const ownId = await tablet.startJournal('2020-01-01');
    await tablet.addMemory({ title: 'From the tablet' });
    await tablet.signIn(ada.status().email);
    await tablet.launch();
    await tablet.sync();
    expect(tablet.status().question).toEqual({ journalId: ownId, records: 1 });
    expect(tablet.link.sent('push')).toEqual([]);

    await tablet.app.account.bringInJournal(ownId);
    await syncAll(tablet, ben);
    expect([tablet.status().question, await ben.titles()]).toEqual([null, ['From the tablet']]);
    const [couple] = await tablet.app.records.entries(ada.journal().id, 'couple');
    expect(couple.data.startDate).toBe('2024-02-14');
  });

  test('with sync off, or after signing out, nothing leaves the device', async () => {
    const [ada, ben] = await linkedPhones(server);
    await ada.app.account.setSyncEnabled(false);
    ada.link.calls.length = 0;
    await ada.addMemory().then(ada.sync);
    await expect(ada.app.account.invite()).rejects.toThrow('Turn on cloud sync to link');
    expect([ada.status().phase, ada.link.calls]).toEqual(['off', []]);
    await ada.app.account.setSyncEnabled(true);
    await eventually(async () => expect(await ben.titles()).toHaveLength(1));

    const session = server.backend.session(ada.disk.secrets.get('session'));
    await ada.app.account.signOut();
    expect([ada.disk.secrets.size, (await ada.titles()).length]).toEqual([0, 1]);
    await expect(session.devices()).rejects.toMatchObject({ code: 'signed_out' });
    await expect(ada.app.account.setSyncEnabled(true)).rejects.toThrow(
      "Sign in to your device's cloud account",
    );
  });

  test('a device signed out by another keeps its queue for the next sign-in', async () => {
    const [ada, ben] = await linkedPhones(server);
    const tablet = await signedInPhone(server, ada.status().email);
    const other = (await tablet.app.account.devices()).find(({ isCurrent }) => !isCurrent);
    await tablet.app.account.signOutDevice(other.id);
    await ada.addMemory();
    await eventually(() => expect(ada.status().phase).toBe('signedOut'));
    expect(ada.status().linkBlocker).toBe("Sign in to your device's cloud account");
    await ada.signIn(ada.status().email);
    await eventually(async () => expect(await ben.titles()).toHaveLength(1));
  });

  test('another account signs in only after a confirmed erase', async () => {
    const [ada] = await linkedPhones(server);
    const { email } = ada.status();
    await ada.app.account.signOut();
    await ada.addMemory({ photoIds: [await ada.app.photoLibrary.add('sea')] });
    await ada.app.account.holdInvite('ABCDEFGHJK');
    const other = await ada.signIn();
    expect(other).toMatchObject({ earlierEmail: email, unsynced: { edits: 1, photos: 1 } });
    expect(ada.status()).toMatchObject({ email, isSignedIn: false });

    await other.eraseAndContinue(ada.app.eraseDevice);
    await ada.sync();
    expect(ada.status()).toMatchObject({ isSignedIn: true, heldInvite: 'ABCDEFGHJK' });
    expect([await ada.app.records.all(), ada.disk.files.size, await ada.onServer()]).toEqual([
      [],
      0,
      [],
    ]);
  });

  test('deleting the account needs the server; other devices and the partner keep their copies', async () => {
    const [ada, ben] = await linkedPhones(server);
    const { journalId } = await ada.addMemory();
    await syncAll(ada, ben);
    const tablet = await signedInPhone(server, ada.status().email);
    ada.link.loseReply('deleteAccount', 1);
    await expect(ada.app.account.deleteAccount()).rejects.toMatchObject({ code: 'unreachable' });
    await ada.app.account.deleteAccount();

    await eventually(() => expect(tablet.status().phase).toBe('accountDeleted'));
    await eventually(() => expect(ben.journal()).toBeUndefined());
    expect([await tablet.titles(), await ben.titles(journalId)]).toEqual([
      ['A memory'],
      ['A memory'],
    ]);
    expect(await tablet.signIn(tablet.status().email)).toHaveProperty('eraseAndContinue');
  });
});
