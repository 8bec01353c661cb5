import type { Browser } from '@playwright/test';

import { ARROW_PATH, DROP_PATH, MARK_ARROW_TRANSFORM, MARK_COLORS } from '@/theme/mark';
import { DEFAULT_SKY, getSkyGradient } from '@/theme/skies';

function formatMark({ drop, arrow, pivot }: typeof MARK_COLORS): string {
  return `<path d="${DROP_PATH}" fill="${drop}"/>
    <g transform="${MARK_ARROW_TRANSFORM}">
      <path d="${ARROW_PATH}" fill="${arrow}"/><circle cx="50" cy="50" r="6" fill="${pivot}"/>
    </g>`;
}

function formatSky(): string {
  const { colors, locations } = getSkyGradient(DEFAULT_SKY);
  const stops = colors.map(
    (color, index) => `<stop offset="${locations[index]}" stop-color="${color}"/>`,
  );
  return `<linearGradient id="sky" x2="0" y2="1.1">${stops.join('')}</linearGradient>
    <rect width="100" height="100" fill="url(#sky)"/>`;
}

const scaleAboutCenter = (content: string, scale: number) =>
  `<g transform="translate(50 50) scale(${scale}) translate(-50 -50)">${content}</g>`;

const SKY = formatSky();
const MARK = formatMark(MARK_COLORS);
const MONOCHROME_MARK = `<mask id="mark">${formatMark({ drop: '#FFF', arrow: '#000', pivot: '#FFF' })}</mask>
  <rect width="100" height="100" mask="url(#mark)"/>`;

// Android crops adaptive layers and the splash image to a circle, so their mark is smaller.
const ICONS = [
  { path: 'assets/icon.png', size: 1024, content: SKY + scaleAboutCenter(MARK, 0.74) },
  { path: 'assets/adaptive-background.png', size: 1024, content: SKY },
  { path: 'assets/adaptive-foreground.png', size: 1024, content: scaleAboutCenter(MARK, 0.48) },
  {
    path: 'assets/adaptive-monochrome.png',
    size: 1024,
    content: scaleAboutCenter(MONOCHROME_MARK, 0.48),
  },
  { path: 'assets/splash.png', size: 1024, content: scaleAboutCenter(MARK, 0.67) },
  { path: 'dev/favicon.png', size: 96, content: SKY + scaleAboutCenter(MARK, 0.86) },
];

export async function drawIcons(browser: Browser): Promise<void> {
  const page = await browser.newPage();
  for (const { path, size, content } of ICONS) {
    await page.setViewportSize({ width: size, height: size });
    await page.setContent(
      `<svg viewBox="0 0 100 100" style="position: fixed; inset: 0">${content}</svg>`,
    );
    await page.screenshot({ path, omitBackground: true });
  }
}
