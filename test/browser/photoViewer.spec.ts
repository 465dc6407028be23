import { expect, test } from './support/fixtures';
import { memory } from './support/memories';
import { COUPLE } from './support/phone';
import { jpeg } from './support/pictures';
import { choosePin, enterPin } from './support/pin';

const SCREEN_WIDTH = 390;
const CENTER = { x: 195, y: 422 };
const record = { ...memory('The lake', {}, ['sunset', 'city', 'beach']), id: 'lake' };
const atViewer = {
  seed: { couple: COUPLE, records: [record] },
  path: '/photos?kind=memory&id=lake&index=0',
};

async function expectPhotoBounds(phone, name, expectedBounds) {
  const photo = phone.page.getByRole('img', { name });
  await expect.poll(() => photo.boundingBox()).toMatchObject(expectedBounds);
}

async function openViewer(openPhone) {
  const phone = await openPhone(atViewer);
  // The second photo is positioned once the gallery has been measured and accepts gestures.
  const secondPhoto = phone.page.getByAltText('Photo 2 of 3');
  await expect.poll(async () => (await secondPhoto.boundingBox())?.x).toBeGreaterThan(SCREEN_WIDTH);
  return phone;
}

async function dragLeft({ page: { mouse } }, distance) {
  await mouse.move(350, CENTER.y);
  await mouse.down();
  await mouse.move(350 - distance, CENTER.y, { steps: 10 });
  await mouse.up();
}

async function zoomIn(phone) {
  await phone.page.mouse.dblclick(CENTER.x, CENTER.y);
  await expectPhotoBounds(phone, 'Photo 1 of 3', { width: 3 * SCREEN_WIDTH });
}

async function openLastVaultPhoto(openPhone) {
  const phone = await openPhone({ seed: { couple: COUPLE }, path: '/vault' });
  await choosePin(phone);
  await phone.tap('Add photos');
  await phone.pick('Choose photos', Array(4).fill(await jpeg({ width: 80, height: 40 })));
  await expect(phone.control('Open photo')).toHaveCount(4);
  // The grid recycles its cells, so DOM order matches display order only after a fresh mount.
  await phone.launch('/vault');
  await enterPin(phone);
  await phone.control('Open photo').nth(3).click();
  await expectPhotoBounds(phone, 'Photo 4 of 4', { x: 0 });
  return phone;
}

test('a swipe shows the next photo', async ({ openPhone }) => {
  const phone = await openViewer(openPhone);
  await dragLeft(phone, 320);
  await phone.sees('2 of 3');
  await expectPhotoBounds(phone, 'Photo 2 of 3', { x: 0 });
});

test('a double tap zooms in, and a second one zooms out', async ({ openPhone }) => {
  const phone = await openViewer(openPhone);
  await zoomIn(phone);
  await phone.page.mouse.dblclick(CENTER.x, CENTER.y);
  await expectPhotoBounds(phone, 'Photo 1 of 3', { x: 0, width: SCREEN_WIDTH });
});

test('Previous goes from a zoomed first photo to the last, unzoomed', async ({ openPhone }) => {
  const phone = await openViewer(openPhone);
  await zoomIn(phone);
  await phone.tap('Previous photo');
  await expectPhotoBounds(phone, 'Photo 3 of 3', { x: 0, width: SCREEN_WIDTH });
});

test('only the current vault photo and its neighbour are decrypted', async ({ openPhone }) => {
  const phone = await openLastVaultPhoto(openPhone);
  await expect(phone.page.getByAltText(/^Photo \d of 4/)).toHaveCount(2);
});

test('deleting the last vault photo shows the one before it', async ({ openPhone }) => {
  const phone = await openLastVaultPhoto(openPhone);
  await phone.tap('Delete photo', 'Delete for good');
  await expectPhotoBounds(phone, 'Photo 3 of 3', { x: 0 });
});

test('the scripts loaded at launch contain no worklet', async ({ openPhone }) => {
  const { page } = await openPhone();
  const scriptUrls = await page.evaluate(() => [...document.scripts].map(({ src }) => src));
  expect(scriptUrls).not.toEqual([]);
  for (const url of scriptUrls) {
    const source = await (await page.request.get(url)).text();
    expect(source.includes('__workletHash'), url).toBe(false);
  }
});
