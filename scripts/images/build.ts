/** `npm run build:images`: redraws the icons, the widget previews and the README's screenshots. */
import { chromium } from '@playwright/test';

import { startPreviewServer } from '@/dev/previewServer';

import { getLaunchOptions } from '../browser';
import { drawIcons } from './icons';
import { takeScreenshots } from './screenshots';
import { drawWidgetPreviews } from './widgetPreviews';

const PORT = 4176;
const BASE_URL = `http://127.0.0.1:${PORT}`;

async function buildImages() {
  const browser = await chromium.launch(getLaunchOptions());
  await drawIcons(browser);

  const server = await startPreviewServer('dev', PORT);
  await drawWidgetPreviews(browser, BASE_URL);
  await takeScreenshots(browser, BASE_URL);
  await browser.close();
  server.close();
}

void buildImages();
