/** The browser and the emulated devices of the tests, benchmarks and image scripts. */
import type { BrowserContextOptions, LaunchOptions } from '@playwright/test';
import which from 'which';

const CHROMIUM_COMMANDS = ['chromium', 'chromium-browser', 'google-chrome'];

export const PHONE = {
  viewport: { width: 390, height: 844 },
  hasTouch: true,
  locale: 'en-GB',
  timezoneId: 'America/Toronto',
} satisfies BrowserContextOptions;

export const TABLET_VIEWPORT = { width: 1180, height: 820 };

export function getLaunchOptions(): LaunchOptions {
  const executablePath =
    process.env.CHROMIUM_PATH ??
    CHROMIUM_COMMANDS.map((command) => which.sync(command, { nothrow: true })).find(Boolean);
  if (!executablePath) throw new Error('No chromium on PATH. Install it or set CHROMIUM_PATH.');
  return { executablePath };
}
