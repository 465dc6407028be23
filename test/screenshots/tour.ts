import { readdirSync } from 'node:fs';
import { createRequire } from 'node:module';
import path from 'node:path';
import { test } from '../browser/support/fixtures';

const folder = path.join(__dirname, 'tours');

/**
 * A tour walks through one feature's screens and sheets. It gets `open`, which is `openPhone` in
 * the given look; `stop(phone, name)`, to call at each sight; and `cloud`, the real server.
 */
export function runTours(title, look, atStop) {
  for (const file of readdirSync(folder)) {
    const feature = path.parse(file).name;
    const tour = createRequire(__filename)(path.join(folder, file)).default;
    test(`${title}: ${feature}`, async ({ openPhone, cloud }) => {
      test.slow();
      await tour({
        cloud,
        open: (options) => openPhone({ ...options, ...look }),
        async stop(phone, name) {
          await waitForStableScreen(phone.page);
          await test.step(name, () => atStop(phone, `${feature}-${name}`));
        },
      });
    });
  }
}

export async function waitForStableScreen(page) {
  await page.evaluate(
    () =>
      new Promise((resolve) => {
        const QUIET_MS = 150;
        let timer = setTimeout(resolve, QUIET_MS);
        new MutationObserver(() => {
          clearTimeout(timer);
          timer = setTimeout(resolve, QUIET_MS);
        }).observe(document.body, { subtree: true, childList: true, attributes: true });
      }),
  );
  await page.waitForFunction(() =>
    [...document.images].every((image) => image.complete || !image.checkVisibility()),
  );
}
