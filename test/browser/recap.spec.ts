import { buffer } from 'node:stream/consumers';
import sharp from 'sharp';
import { dateWith, drawn, person, singleWith } from './support/dating';
import { expect, test } from './support/fixtures';

const PLACE_NAME = { left: 130, top: 1076, width: 700, height: 120 };
const THIRD_FIGURE = { left: 620, top: 800, width: 350, height: 150 };

async function shared(phone) {
  const [file] = await Promise.all([phone.page.waitForEvent('download'), phone.tap('Share')]);
  return buffer(await file.createReadStream());
}

async function looksAlike(area, ...pngs) {
  const [a, b] = await Promise.all(pngs.map((png) => sharp(png).extract(area).raw().toBuffer()));
  return a.equals(b);
}

test('a recap is a 1080×1350 PNG that shows no name, photo or hidden amount', async ({
  openPhone,
}) => {
  const openRecap = (name, spent, scenes) =>
    openPhone({
      path: '/recap?range=2025-05',
      seed: singleWith(
        { ...person(name), scenes },
        { ...dateWith(name, { date: '2025-05-31', place: `${name}'s flat`, spent }), scenes },
        dateWith(name, { date: '2025-04-30', place: '東京' }),
        dateWith(name, { date: '2025-03-01', place: '大阪' }),
      ),
    });
  const phone = await openRecap('Noor', '86.40', ['city']);
  await drawn(phone, /^My May 2025: 1 date, 1 person.*4\.0 of 5.*•••'s flat$/);
  const card = await shared(phone);
  expect(await sharp(card).metadata()).toMatchObject({ format: 'png', width: 1080, height: 1350 });
  expect((await sharp(card).stats()).isOpaque).toBe(true);
  // A journal that differs only in what is private gives the very same file.
  expect(card.equals(await shared(await openRecap('Jules', '5', [])))).toBe(true);

  await phone.tap('Show amounts');
  await drawn(phone, /€86\.40 spent/);
  const withAmounts = await shared(phone);
  expect(await looksAlike(THIRD_FIGURE, card, withAmounts)).toBe(false);
  expect(await looksAlike(PLACE_NAME, card, withAmounts)).toBe(true);

  // Without a font for them, both names would be the same two boxes.
  await phone.tap('Previous month');
  const tokyo = await shared(phone);
  await phone.tap('Previous month');
  expect(await looksAlike(PLACE_NAME, tokyo, await shared(phone))).toBe(false);
  await expect(phone.control('Previous month')).toBeDisabled();
});

test("a deleted person's name stays off the recap", async ({ openPhone }) => {
  const seed = singleWith(person('Noor'), dateWith('Noor', { place: "Noor's flat" }));
  const phone = await openPhone({ seed });
  await phone.tap('Noor', 'Delete', 'Keep the dates', 'Stats', 'Recap');
  await drawn(phone, /^My story.*•••'s flat$/);
});
