import { utimes, writeFile } from 'node:fs/promises';
import { expect, test } from './support/fixtures';
import { COUPLE } from './support/phone';
import { jpeg } from './support/pictures';

const atMemories = { seed: { couple: COUPLE }, path: '/memories' };

test('a tapped photo becomes the cover of its memory', async ({ openPhone }) => {
  const phone = await openPhone(atMemories);
  await phone.tap('Add memory');
  await phone.fill({ Title: 'Picnic' });
  await phone.pick('Choose photos', [
    await jpeg({ width: 80, height: 40 }),
    await jpeg({ width: 40, height: 80 }),
  ]);
  await phone.tap('Make photo 2 the cover', 'Save');
  await expect.poll(() => phone.photosShown()).toEqual([[40, 80]]);
});

test('saving a memory of an earlier day says where it went', async ({ openPhone }) => {
  const phone = await openPhone(atMemories);
  await phone.tap('Add memory');
  await phone.fill({ Title: 'Our first flat', Date: '2021-03-14' });
  await phone.tap('Save');
  await phone.sees('Saved under 14 March 2021');
});

test('a new memory is saved under the day its photo was taken', async ({ openPhone }, testInfo) => {
  const photoPath = testInfo.outputPath('photo.jpg');
  const capturedAt = new Date('2021-03-14T12:00Z');
  await writeFile(photoPath, (await jpeg()).buffer);
  await utimes(photoPath, capturedAt, capturedAt);

  const phone = await openPhone(atMemories);
  await phone.tap('Add memory');
  await phone.fill({ Title: 'Our first flat' });
  await phone.pick('Choose photos', photoPath);
  await phone.sees('Set to the day your photo was taken.');
  await phone.tap('Save');
  await phone.sees('Saved under 14 March 2021');
});
