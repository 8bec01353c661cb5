/** Redraws the pictures in Android's widget picker: `npx tsx scripts/native/drawPreviews.ts`. */
import { chromium, type Page } from '@playwright/test';

import { startPreviewServer } from '@/dev/previewServer';
import { ANDROID_WIDGET_NAMES } from '@/device/widgets/android/names';

import { getLaunchOptions, PHONE } from '../browser';

const PORT = Number(process.env.PORT ?? 4173);
const SPRING_AFTERNOON = '2026-05-12T18:05:00Z';

/** Hides everything behind the widgets, so that their corners are transparent. */
const ISOLATION_STYLE = `
  html, body { background: none !important; visibility: hidden }
  [role=group][aria-label$=widget] { visibility: visible }`;

async function openGallery(page: Page) {
  await page.clock.install({ time: SPRING_AFTERNOON });
  await page.addInitScript(() => {
    localStorage.preview = JSON.stringify({ version: 0, state: { sky: 'clear-day' } });
  });
  await page.goto(`http://127.0.0.1:${PORT}`);
  await page.getByRole('button', { name: 'Allow' }).click();
  await page.getByRole('button', { name: 'Sample weather' }).click();
  await page.getByRole('radio', { name: 'Widgets' }).click();
  await page.getByRole('group', { name: 'Circular widget' }).getByText('°').waitFor();
}

async function drawPreviews() {
  const server = await startPreviewServer('dev', PORT);
  const browser = await chromium.launch(getLaunchOptions());
  const viewport = { width: 600, height: 1000 };
  const page = await browser.newPage({ ...PHONE, viewport, deviceScaleFactor: 2 });
  await openGallery(page);

  for (const size of Object.keys(ANDROID_WIDGET_NAMES)) {
    await page.getByRole('group', { name: `${size} widget` }).screenshot({
      path: `assets/widgets/${size}.png`,
      omitBackground: true,
      style: ISOLATION_STYLE,
    });
  }
  await browser.close();
  server.close();
}

void drawPreviews();
