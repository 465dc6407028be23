import { expect, test } from 'vitest';
import { memoryServer } from '../../../test/backend/memoryBackend';
import { link, linkedPhones, signedInPhone } from '../../../test/backend/phones';
import { getPhotoSharing } from './photoSharing';

async function addPhoto(phone) {
  const photoId = await phone.app.photoLibrary.add('private');
  const { journalId } = await phone.addMemory({ photoIds: [photoId] });
  return { photoId, journalId };
}

test('a photo in a journal that was never linked is shared with nobody', async () => {
  const phone = await signedInPhone(memoryServer());
  await phone.startJournal();
  const { photoId } = await addPhoto(phone);
  expect(await getPhotoSharing(phone.app, photoId)).toEqual({
    partnerName: undefined,
    isInUnlinkedJournal: false,
  });
});

test("a past journal's photo that was brought into the linked journal is in both", async () => {
  const server = memoryServer();
  const [phone] = await linkedPhones(server);
  const { photoId, journalId } = await addPhoto(phone);
  await phone.app.account.unlink();
  await phone.startJournal();
  await link(phone, await signedInPhone(server));
  await phone.app.account.bringInJournal(journalId);
  expect(await getPhotoSharing(phone.app, photoId)).toEqual({
    partnerName: 'Ben',
    isInUnlinkedJournal: true,
  });
});
