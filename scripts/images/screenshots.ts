import type { Browser, Page } from '@playwright/test';

import { TABLET_VIEWPORT } from '../browser';
import { openSamplePage } from './samplePage';

const STARRED_NAMES = ['Buffalo', 'Winnipeg', 'Paris', 'Reykjavík', 'Tokyo'];

/** Long enough for forecasts and radar frames to load and for transitions to end. */
const SETTLE_MS = 4000;

async function starPlaces(page: Page) {
  await page.getByRole('button', { name: 'Search', exact: true }).tap();
  for (const name of STARRED_NAMES) {
    await page.getByRole('searchbox').fill(name);
    await page
      .getByRole('button', { name: `Star ${name}`, exact: true })
      .first()
      .tap();
  }
  await page.getByRole('button', { name: 'Done' }).tap();
}

async function captureTab(page: Page, tabName: string, fileName: string) {
  await page.getByRole('tab', { name: tabName, exact: true }).tap();
  await page.waitForTimeout(SETTLE_MS);
  await page.screenshot({ path: `docs/images/${fileName}.jpg`, quality: 85 });
}

/** The pictures in the README. */
export async function takeScreenshots(browser: Browser, baseURL: string): Promise<void> {
  const page = await openSamplePage(browser, { baseURL, deviceScaleFactor: 1.5 });
  await starPlaces(page);
  await captureTab(page, 'Forecast', 'forecast');
  await captureTab(page, 'Places', 'places');

  await page.emulateMedia({ colorScheme: 'dark' });
  await captureTab(page, 'Radar', 'radar');

  await page.emulateMedia({ colorScheme: 'light' });
  await page.setViewportSize(TABLET_VIEWPORT);
  await captureTab(page, 'Forecast', 'tablet');
}
