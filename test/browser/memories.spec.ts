import sharp from 'sharp';
import { plusDays } from '@/domain/days';
import { expect, test } from './support/fixtures';
import { COUPLE } from './support/phone';
import { jpeg } from './support/pictures';

const atMemories = { seed: { couple: COUPLE }, path: '/memories' };

test('a memory is dated by the local day, survives a kill as a draft, and is saved once', async ({
  openPhone,
}) => {
  const phone = await openPhone({
    ...atMemories,
    timezoneId: 'Australia/Melbourne',
    now: '2027-03-05T07:00+11:00',
  });
  const title = `${'a'.repeat(79)}👩🏽‍🚀`;
  await phone.tap('Add memory');
  await phone.fill({ Title: `${title}!`, Note: 'Half a <b>thought</b>' });
  await phone.sees('Use 80 characters or fewer');
  await expect(phone.control('Save')).toBeDisabled();
  await phone.fill({ Title: title });
  await phone.pick('Take a photo', await jpeg());
  await phone.sees('1 of 10');
  await expect.poll(() => phone.stored('drafts')).toMatch(/"photoIds":\["/);

  await phone.launch('/memories');
  await phone.tap('Add memory');
  await phone.sees('Your draft is as you left it', '1 of 10');
  await phone.control('Save').evaluate((button) => [button.click(), button.click()]);
  await phone.sees('1 moment');
  await phone.tap(title);
  await phone.sees(title, '5 March 2027', 'Half a <b>thought</b>', 'Added by Alex');

  await phone.tap('Back', 'Add memory');
  await expect(phone.field('Title')).toHaveValue('');
});

test('a failed save says why and keeps what was typed', async ({ openPhone }) => {
  const phone = await openPhone(atMemories);
  await phone.tap('Add memory');
  await phone.sees('New memory');
  await phone.set({ diskFull: true });
  await phone.fill({ Title: 'Worth keeping' });
  await phone.tap('Save');
  await phone.sees("Couldn't save to this phone");
  await phone.set({ diskFull: false });
  await phone.tap('Save');
  await phone.sees('Worth keeping', '1 moment');
});

test('photos are stored upright, at most 2,048 px, and without their location', async ({
  openPhone,
}) => {
  const phone = await openPhone(atMemories);
  const geotagged = await jpeg({
    width: 320,
    height: 240,
    exif: { IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '48/1 51/1 30/1' } },
  });
  expect((await sharp(geotagged.buffer).metadata()).exif).toBeDefined();
  const misnamed = {
    ...geotagged,
    buffer: await sharp(geotagged.buffer).resize(200).avif().toBuffer(),
  };
  const notAPhoto = { ...geotagged, buffer: Buffer.from('not a picture') };

  await phone.tap('Add memory');
  await phone.fill({ Title: 'Four kinds' });
  await phone.pick('Choose photos', [
    await jpeg({ orientation: 6 }),
    geotagged,
    notAPhoto,
    misnamed,
    await jpeg({ width: 8000, height: 6000 }),
  ]);
  await expect(phone.text("1 file couldn't be read as a photo")).toBeVisible({ timeout: 120_000 });
  await phone.tap('OK', 'Save', 'Four kinds', 'Open photo 1 of 4', 'Next photo');
  await phone.sees('2 of 4');
  const [shared] = await Promise.all([
    phone.page.waitForEvent('download'),
    phone.tap('Share photo'),
  ]);

  const fullSize = [...(await phone.files())]
    .filter(([name]) => name.includes('.full.'))
    .map(([, bytes]) => bytes);
  const facts = await Promise.all(
    [...fullSize, await shared.path()].map((file) => sharp(file).metadata()),
  );
  expect(
    facts.map(({ format, width, height, exif }) => `${format} ${width}x${height} ${!!exif}`).sort(),
  ).toEqual([
    'jpeg 200x150 false',
    'jpeg 2048x1536 false',
    'jpeg 320x240 false',
    'jpeg 320x240 false',
    'jpeg 480x640 false',
  ]);
  const turned = fullSize[facts.findIndex(({ width }) => width === 480)];
  const [, greenAtRightEdge] = await sharp(turned)
    .extract({ left: 470, top: 320, width: 1, height: 1 })
    .raw()
    .toBuffer();
  expect(greenAtRightEdge).toBeGreaterThan(240);
});

test('a memory takes ten photos, and a denied permission is explained', async ({ openPhone }) => {
  const phone = await openPhone({ ...atMemories, controls: { denied: ['camera'] } });
  await phone.tap('Add memory', 'Take a photo');
  await phone.sees('Camera access is off');
  await phone.tap('Open Settings');
  await expect
    .poll(() => phone.recorded('activity'))
    .toEqual({ lines: ['Opened the system settings'] });

  await phone.pick('Choose photos', Array(11).fill(await jpeg({ width: 40, height: 40 })));
  await phone.sees('There was room for 10 more photos', '10 of 10');
});

test.describe('a grid of 2,000 memories', () => {
  const records = Array.from({ length: 2000 }, (_, index) => ({
    kind: 'memory',
    data: { title: `Number ${index}`, date: plusDays('2020-03-01', index), authorId: 'owner' },
  }));
  const options = { ...atMemories, seed: { couple: COUPLE, records } };

  async function scrollDown({ page }, distance) {
    await page.mouse.move(100, 400);
    await page.mouse.wheel(0, distance);
  }

  test('starts with the newest', async ({ openPhone }) => {
    const phone = await openPhone(options);
    await expect(phone.control(/^Number/).first()).toHaveAccessibleName(/^Number 1999/);
  });

  test('scrolls to the oldest with a bounded number of mounted cards', async ({ openPhone }) => {
    const phone = await openPhone(options);
    await expect(async () => {
      await scrollDown(phone, 500_000);
      await expect(phone.control('Number 0')).toBeInViewport({ timeout: 300 });
    }).toPass({ intervals: [0] });
    expect(await phone.control(/^Number/).count()).toBeLessThan(40);
  });

  test('keeps its scroll position behind other screens', async ({ openPhone }) => {
    const phone = await openPhone(options);
    await phone.sees('Number 1999');
    await scrollDown(phone, 2500);
    await phone.tap('Number 1979', 'Back', 'Home', 'Memories');
    await expect(phone.control('Number 1979')).toBeInViewport();
  });
});
