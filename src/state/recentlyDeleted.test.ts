import { expect, test } from 'vitest';
import { DAY_MS } from '@/domain/days';
import { memoryServer } from '../../test/backend/memoryBackend';
import { eventually, memoryData, newPhone } from '../../test/backend/phones';
import { bringBack, listRecentlyDeleted, removeForGood } from './recentlyDeleted';

async function phoneWithDeletedMemory() {
  const phone = await newPhone(memoryServer());
  const journalId = await phone.startJournal();
  const ref = await phone.addMemory({ photoIds: [await phone.app.photoLibrary.add('sea')] });
  await phone.app.edits.remove([ref]);
  return { phone, ref, list: () => listRecentlyDeleted(phone.app, journalId) };
}

test('a deleted record and its photos stay 30 days, also on a phone with no account', async () => {
  const { phone, ref, list } = await phoneWithDeletedMemory();
  phone.clockErrorMs = 29.5 * DAY_MS;
  expect(await list()).toMatchObject([{ ref, kind: 'memory', daysLeft: 1 }]);
  phone.clockErrorMs = 30 * DAY_MS;
  expect(await list()).toEqual([]);
  (await phone.launch()).account.start();
  await eventually(() => expect(phone.disk.files.size).toBe(0));
  expect(await phone.dataOf(ref)).toBeNull();
});

test('removing for good takes the record’s replaced versions and their photos', async () => {
  const { phone, ref, list } = await phoneWithDeletedMemory();
  const data = memoryData({ note: 'Regret', photoIds: [await phone.app.photoLibrary.add('hill')] });
  await phone.app.edits.revise([{ ...ref, kind: 'replaced', id: 'earlier' }], () => ({
    data: { kind: 'memory', recordId: ref.id, data },
    deletedAt: new Date().toISOString(),
  }));
  expect(await list()).toHaveLength(2);
  await removeForGood(phone.app, [ref]);
  expect([await list(), phone.disk.files.size]).toEqual([[], 0]);
  expect([...phone.disk.values.values()].join()).not.toContain('Regret');
});

test('a record that was brought back meanwhile is not removed for good', async () => {
  const { phone, ref } = await phoneWithDeletedMemory();
  await bringBack(phone.app, ref);
  await removeForGood(phone.app, [ref]);
  expect([await phone.titles(), phone.disk.files.size]).toEqual([['A memory'], 2]);
});
