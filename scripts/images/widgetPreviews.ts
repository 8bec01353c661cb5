import type { Browser } from '@playwright/test';

import { ANDROID_WIDGET_NAMES } from '@/device/widgets/android/names';

import { openSamplePage } from './samplePage';

/** Hides everything behind the widgets, so that their corners are transparent. */
const ISOLATION_STYLE = `
  html, body { background: none !important; visibility: hidden }
  [role=group][aria-label$=widget] { visibility: visible }`;

/** The pictures in Android's widget picker. */
export async function drawWidgetPreviews(browser: Browser, baseURL: string): Promise<void> {
  const viewport = { width: 600, height: 1000 };
  const page = await openSamplePage(browser, { baseURL, viewport }, { sky: 'clear-day' });
  await page.getByRole('button', { name: 'Sample weather' }).click();
  await page.getByRole('radio', { name: 'Widgets' }).click();
  await page.getByRole('group', { name: 'Circular widget' }).getByText('°').waitFor();

  for (const size of Object.keys(ANDROID_WIDGET_NAMES)) {
    await page.getByRole('group', { name: `${size} widget` }).screenshot({
      path: `assets/widgets/${size}.png`,
      omitBackground: true,
      style: ISOLATION_STYLE,
    });
  }
}
