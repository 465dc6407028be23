// The fixture is what phones have on disk. Never regenerate it: a new format gets a new one.
import { expect, test } from 'vitest';
import { memoryServer } from '../backend/memoryBackend';
import { newPhone } from '../backend/phones';
import stored from '../fixtures/device/format-1.json';
import { fakeJpeg } from '../support/memoryDevice';

test('a device in format 1 opens with its journal, queue and photos, and is not rewritten', async () => {
  const phone = await newPhone(memoryServer());
  const { values, files } = phone.disk;
  Object.entries(stored.values).forEach(([key, value]) => values.set(key, JSON.stringify(value)));
  stored.files.forEach((name) => files.set(name, fakeJpeg('sea')));
  const before = new Map(values);
  const { records, photos, account } = await phone.launch();

  expect(phone.settings().mode).toBe('couple');
  expect(phone.journal()).toMatchObject({ seat: 'owner', linkState: 'linked' });
  expect(phone.status()).toMatchObject({
    email: 'ada@example.com',
    isSignedIn: true,
    syncEnabled: true,
  });
  const memories = await records.entries(phone.journal().id, 'memory');
  expect(memories).toMatchObject([
    {
      data: { title: 'Picnic', note: 'Not sent yet' },
      pending: true,
      incoming: { data: { note: 'From Ben' } },
    },
  ]);
  expect(await photos.read(memories[0].data.photoIds[0], 'full')).toEqual(fakeJpeg('sea'));
  expect(await account.countUnsynced()).toEqual({ edits: 2, photos: 0 });
  expect(values).toEqual(before);
});
