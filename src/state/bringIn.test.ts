import { expect, test } from 'vitest';
import { memoryServer } from '../../test/backend/memoryBackend';
import { signedInPhone } from '../../test/backend/phones';
import { bringIn } from './bringIn';

test('a record arrives once by whichever way it comes, and a repeat undoes no edit or deletion', async () => {
  const phone = await signedInPhone(memoryServer());
  const { account, edits, records } = phone.app;
  const first = await phone.startJournal();
  await phone.addMemories(3);
  const second = await account.unlink().then(phone.startJournal);
  await account.bringInJournal(first);
  const third = await account.unlink().then(phone.startJournal);
  expect(await account.bringInJournal(second)).toBe(3);

  const copies = await records.entries(third, 'memory');
  const titled = (title) => copies.find(({ data }) => data.title === title);
  await edits.save(titled('No. 0'), { title: 'Edited' });
  await edits.remove([titled('No. 1')]);
  expect(await account.bringInJournal(first)).toBe(0);
  expect(await phone.titles()).toEqual(['Edited', 'No. 2']);
});

test('a copy is not brought into the journal that holds its original', async () => {
  const phone = await signedInPhone(memoryServer());
  const journalId = await phone.startJournal();
  const original = await phone.app.records.get(await phone.addMemory());
  const data = { ...original.data, originId: original.id };
  const copy = { ...original, journalId: 'other', id: 'copy', data };
  const seats = { owner: 'owner', partner: 'owner' };
  expect(await bringIn(phone.app, [copy], { journalId, seats })).toBe(0);
});
