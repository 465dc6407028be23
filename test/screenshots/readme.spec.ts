// Writes the README's row of screens to screenshots/readme.webp. Copy it to docs/screens.webp to publish it.
import { mkdir } from 'node:fs/promises';
import sharp from 'sharp';
import { expect, test } from '../browser/support/fixtures';
import { waitForStableScreen } from './tour';

const SCREENS = [
  { mode: 'couple', path: '/home' },
  { mode: 'couple', path: '/memories' },
  { mode: 'couple', path: '/game' },
  { mode: 'couple', path: '/trips', colorScheme: 'dark' },
  { mode: 'single', path: '/stats', colorScheme: 'dark' },
];

const CORNER_MASK = Buffer.from(
  '<svg width="780" height="1688"><rect width="780" height="1688" rx="48"/></svg>',
);

test("the README's row of screens", async ({ openPhone }) => {
  const images = [];
  for (const { mode, ...options } of SCREENS) {
    const { page } = await openPhone({
      seed: { sample: true, mode },
      deviceScaleFactor: 2,
      ...options,
    });
    await waitForStableScreen(page);
    await expect(page.getByLabel('Drawing')).toHaveCount(0);
    await waitForStableScreen(page);
    const image = sharp(await page.screenshot()).composite([
      { input: CORNER_MASK, blend: 'dest-in' },
    ]);
    images.push(await image.toBuffer());
  }
  await mkdir('screenshots', { recursive: true });
  const join = { across: images.length, shim: 48, background: 'transparent' };
  await sharp(images, { join }).resize(2400).toFile('screenshots/readme.webp');
});
