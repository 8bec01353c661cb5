import type { Browser, BrowserContextOptions, Page } from '@playwright/test';

import type { Scenario } from '@/dev/scenario';

import { PHONE } from '../browser';

const SPRING_AFTERNOON = '2026-05-12T18:05:00Z';

/** The preview just past its first launch, at a fixed time so that its weather is repeatable. */
export async function openSamplePage(
  browser: Browser,
  options: BrowserContextOptions,
  scenario: Scenario = {},
): Promise<Page> {
  const page = await browser.newPage({ ...PHONE, deviceScaleFactor: 2, ...options });
  await page.clock.install({ time: SPRING_AFTERNOON });
  await page.addInitScript((state) => {
    localStorage.preview = JSON.stringify({ version: 0, state });
  }, scenario);
  await page.goto('/');
  await page.getByRole('button', { name: 'Allow' }).tap();
  return page;
}
