import { expect, test } from 'vitest';
import { DAY_MS, MINUTE_MS } from '@/domain/days';
import { apiProblem, CloudProblem, unreachable } from '@/services/backend/backend';
import { bringBack, listRecentlyDeleted, removeForGood } from '@/state/recentlyDeleted';
import { eventually, linkedPhones, signedInPhone, syncAll } from '../backend/phones';
import { onEachBackend } from '../backend/servers';

const recoverable = (phone) => listRecentlyDeleted(phone.app, phone.journal().id);

onEachBackend('syncing records', (server) => {
  test('a save appears on the other phone by itself, also after an offline spell', async () => {
    const [ada, ben] = await linkedPhones(server);
    await ada.addMemory({ title: 'Picnic' });
    await eventually(async () => expect(await ben.titles()).toEqual(['Picnic']));
    ben.setOnline(false);
    await ben.addMemory({ title: 'Rain' });
    expect(ben.status()).toMatchObject({ phase: 'offline', waiting: 1 });
    ben.setOnline(true);
    await eventually(async () => expect(await ada.titles()).toEqual(['Picnic', 'Rain']));
    await eventually(() => expect(ben.status()).toMatchObject({ phase: 'synced', waiting: 0 }));
  });

  test('a save on a stalled connection survives a kill and an offline launch', async () => {
    const [ada, ben] = await linkedPhones(server);
    ada.link.stall('*');
    await ada.addMemory({ title: 'Tunnel' });
    ada.setOnline(false);
    (await ada.launch()).account.start();
    expect(await ada.titles()).toEqual(['Tunnel']);
    ada.link.heal();
    ada.setOnline(true);
    await eventually(async () => expect(await ben.titles()).toEqual(['Tunnel']));
  });

  test('1,000 queued edits meet a 429, a 502 and a lost reply, and all arrive once', async () => {
    const [ada, ben] = await linkedPhones(server);
    const faults = [
      () => Promise.reject(new CloudProblem('too_many_requests', 'Slow down', 200)),
      () => Promise.reject(unreachable()),
      (send) => send().then(() => Promise.reject(unreachable())),
    ];
    ada.link.intercept('push', (send) => faults.shift()(send), faults.length);
    await ada.addMemories(1000);
    await eventually(async () => expect(await ben.titles()).toHaveLength(1000));
    expect(faults).toEqual([]);
    expect(await ada.onServer()).toHaveLength(1001);
  });

  test('on a slow link, where timed-out pushes arrive after their retries, nothing doubles', async () => {
    const [ada, ben] = await linkedPhones(server);
    const late = [];
    for (let count = 0; count < 100; count++) {
      ada.link.intercept('push', (send) => (late.push(send), Promise.reject(unreachable())), 1);
      await ada.addMemory({ title: `No. ${count}` });
      await eventually(ada.sync);
    }
    await Promise.all(late.map((send) => send()));
    await ben.sync();
    expect(late).toHaveLength(100);
    expect(await ben.titles()).toHaveLength(100);
    expect(await ben.onServer()).toHaveLength(101);
  });

  test('a full fetch of 3,000 records during writes by both partners misses none', async () => {
    const [ada, ben] = await linkedPhones(server);
    await ada.addMemories(3000);
    await syncAll(ada, ben);
    const refs = await ada.app.records.entries(ada.journal().id, 'memory');
    let isFetching = true;
    async function keepWriting(phone, start) {
      for (let index = start; isFetching; index += 14) {
        await phone.app.edits.save(refs[index % refs.length], { title: `Edit ${index}` });
        await phone.addMemory().then(phone.sync);
      }
    }
    const writing = [ada, ben].map(keepWriting);
    const tablet = await signedInPhone(server, ada.status().email);
    isFetching = false;
    await Promise.all(writing);
    await syncAll(ada, tablet);
    expect((await tablet.titles()).length).toBeGreaterThan(3000);
    expect(await tablet.titles()).toEqual(await ada.titles());
  });

  test('offline, an edit of a new record stands and a deleted new one stays deleted', async () => {
    const [ada, ben] = await linkedPhones(server);
    ada.setOnline(false);
    await ada.app.edits.save(await ada.addMemory(), { title: 'Edited' });
    await ada.app.edits.remove([await ada.addMemory({ title: 'Gone' })]);
    ada.setOnline(true);
    await syncAll(ada, ben);
    expect(await ben.titles()).toEqual(['Edited']);
    expect(await recoverable(ben)).toMatchObject([{ cause: 'deleted', data: { title: 'Gone' } }]);
  });

  test('a device that returns when only the marker is left does not bring the record back', async () => {
    const [ada, ben] = await linkedPhones(server);
    const ref = await ada.addMemory();
    await syncAll(ada, ben);
    ben.app.close();
    await ada.app.edits.remove([ref]);
    await removeForGood(ada.app, [ref]);
    ben.clockErrorMs = 90 * DAY_MS;
    await ben.launch();
    await syncAll(ada, ben);
    expect([await ada.dataOf(ref), await ben.dataOf(ref)]).toEqual([null, null]);
  });

  test.each([
    ['an hour slow', -60 * MINUTE_MS],
    ['years slow', -1000 * DAY_MS],
    ['years ahead', 1000 * DAY_MS],
  ])('on a clock %s, edits hold, later ones win and deletions last 30 days', async (_, error) => {
    const [ada, ben] = await linkedPhones(server);
    const [ref, deleted] = [await ada.addMemory(), await ada.addMemory()];
    await syncAll(ada, ben);
    ben.setOnline(false);
    ben.clockErrorMs = error;
    await ben.app.edits.save(ref, { title: 'Wrong clock' });
    await ben.app.edits.remove([deleted]);
    ben.setOnline(true);
    await syncAll(ben, ada);
    expect(await ada.titles()).toEqual(['Wrong clock']);
    await ada.app.edits.save(ref, { title: 'Later' });
    await syncAll(ada, ben);
    expect(await ben.titles()).toEqual(['Later']);
    expect(await recoverable(ben)).toMatchObject([{ cause: 'deleted', daysLeft: 30 }]);
    expect(Math.abs(ben.settings().clockOffsetMs + error)).toBeLessThan(MINUTE_MS);
  });

  test('an editor that stays open keeps the field that the partner changed meanwhile', async () => {
    const [ada, ben] = await linkedPhones(server);
    const ref = await ada.addMemory();
    const openedWith = await ada.dataOf(ref);
    await syncAll(ada, ben);
    await ben.app.edits.save(ref, { note: 'By Ben' });
    await syncAll(ben, ada);
    await ada.app.edits.save(ref, { title: 'By Ada' }, openedWith);
    await syncAll(ada, ben);
    expect(await ben.dataOf(ref)).toMatchObject({ title: 'By Ada', note: 'By Ben' });
    expect(await recoverable(ben)).toEqual([]);
  });

  test('when both edit a note offline, the later wins and the other can be brought back', async () => {
    const [ada, ben] = await linkedPhones(server);
    const ref = await ada.addMemory();
    await syncAll(ada, ben);
    [ada, ben].forEach((phone) => phone.setOnline(false));
    await ada.app.edits.save(ref, { note: 'Earlier' });
    ben.clockErrorMs = 500;
    await ben.app.edits.save(ref, { note: 'Later' });
    [ben, ada].forEach((phone) => phone.setOnline(true));
    await syncAll(ben, ada);
    expect((await ada.dataOf(ref)).note).toBe('Later');

    await bringBack(ada.app, (await recoverable(ada))[0].ref);
    await syncAll(ada, ben);
    expect((await ben.dataOf(ref)).note).toBe('Earlier');
    expect(await recoverable(ben)).toMatchObject([{ cause: 'replaced', data: { note: 'Later' } }]);
  });

  test('a change that sinks its batch is refused alone, and can be sent again', async () => {
    const [ada, ben] = await linkedPhones(server);
    const isTooMuch = ({ data }) => data.title === 'No. 3';
    ada.link.intercept('push', (send, [changes]) =>
      changes.some(isTooMuch) ? Promise.reject(apiProblem('too_large')) : send(),
    );
    await ada.addMemories(5);
    await syncAll(ada, ben);
    expect([(await ada.titles()).length, (await ben.titles()).length]).toEqual([5, 4]);
    const { refused } = ada.status();
    expect(refused).toMatchObject([{ reason: apiProblem('too_large').message, canRetry: true }]);

    ada.link.heal();
    await ada.app.account.retryRefused([refused[0].ref]);
    await syncAll(ada, ben);
    expect([ada.status().refused, (await ben.titles()).length]).toEqual([[], 5]);
  });

  test('an answer changed too late gives way to the revealed one, and is listed', async () => {
    const [ada, ben] = await linkedPhones(server);
    const ref = await ada.answer('2026-05-01', 'Lisbon');
    await ada.sync();
    ada.setOnline(false);
    await ada.answer('2026-05-01', 'Porto');
    await ben.answer('2026-05-01', 'Oslo').then(ben.sync);
    ada.setOnline(true);
    await ada.sync();
    expect((await ada.dataOf(ref)).answer).toBe('Lisbon');
    expect(ada.status().refused).toMatchObject([{ data: { answer: 'Porto' }, canRetry: false }]);
    await ada.app.account.dismissRefused([ref]);
    expect(ada.status().refused).toEqual([]);
  });

  test('a cursor that the server rejects is replaced by a full pull', async () => {
    const [ada, ben] = await linkedPhones(server);
    ada.app.close();
    const account = { ...JSON.parse(ada.disk.values.get('account')), cursor: 'unreadable' };
    ada.disk.values.set('account', JSON.stringify(account));
    await ada.launch();
    await ada.addMemory({ title: 'Queued' });
    await ben.addMemory({ title: 'New' });
    await syncAll(ada, ben);
    expect(await ada.titles()).toEqual(['New', 'Queued']);
    expect(await ben.titles()).toEqual(['New', 'Queued']);
  });
});
