import { test as base, expect } from '@playwright/test';
import { startThrowawayStack } from '../../../dev/stack/api';
import { servePreview } from '../../../dev/stack/preview';
import { Phone } from './phone';

export { expect };

/* eslint-disable no-empty-pattern -- Playwright reads a fixture's needs from this pattern. */
export const test = base.extend({
  appUrl: [
    async ({}, use) => {
      const preview = await servePreview();
      await use(preview.url);
      preview.close();
    },
    { scope: 'worker' },
  ],

  /** The real server with its own PostgreSQL database and SMTP inbox. Pass it to `openPhone`. */
  cloud: [
    async ({}, use) => {
      const stack = await startThrowawayStack();
      await use(stack);
      await stack.stop();
    },
    { scope: 'worker' },
  ],

  /** Each call gives a separate phone; see `Phone.open`. A console error or warning fails the test. */
  openPhone: async ({ browser, appUrl }, use, testInfo) => {
    const phones = [];
    await use(async (options) => {
      const phone = await Phone.open(browser, appUrl, options);
      phones.push(phone);
      return phone;
    });
    for (const [index, { page }] of phones.entries()) {
      if (testInfo.status !== 'passed')
        await page.screenshot({ path: testInfo.outputPath(`phone-${index}.png`) });
      await page.context().close();
    }
    expect(phones.flatMap(({ complaints }) => complaints)).toEqual([]);
  },
});
