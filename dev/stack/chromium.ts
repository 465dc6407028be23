import type { LaunchOptions } from '@playwright/test';
import which from 'which';

/** How to start the Chromium named by `CHROMIUM_PATH`, or else the one on `PATH`. */
export function chromiumOptions(): LaunchOptions {
  const executablePath =
    process.env.CHROMIUM_PATH ??
    ['chromium', 'chromium-browser', 'google-chrome']
      .map((name) => which.sync(name, { nothrow: true }))
      .find(Boolean);
  if (!executablePath)
    throw new Error('Chromium is not on PATH. Install it, or set CHROMIUM_PATH.');
  return {
    executablePath,
    args: ['--disable-gpu', '--disable-quic', '--font-render-hinting=none'],
  };
}
