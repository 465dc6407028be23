import { expect } from '../browser/support/fixtures';
import { contrasts } from './texts';
import { runTours } from './tour';

const VIEWPORTS = [
  { width: 390, height: 844 },
  { width: 320, height: 640 },
];

for (const colorScheme of ['light', 'dark']) {
  for (const viewport of VIEWPORTS) {
    const look = `${colorScheme}-${viewport.width}`;
    runTours(look, { colorScheme, viewport, deviceScaleFactor: 2 }, async ({ page }, name) => {
      await page.screenshot({ path: `screenshots/${look}/${name}.png` });
      expect.soft((await contrasts(page)).filter(({ ratio }) => ratio < 4.5)).toEqual([]);
    });
  }
}
