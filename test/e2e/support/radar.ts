import { expect, type Page } from '@playwright/test';
import { mean } from 'es-toolkit';
import { PNG } from 'pngjs';

import { PLACES } from '../../support/cities';
import { launchApp } from './app';
import { getReading } from './locators';

export const RADAR_URL_PATTERN = /\/geomet\?.*RADAR_/;
export const FRAME_URL_PATTERN = /\/geomet\?.*RADAR_.*TIME=/;

const EARTH_RADIUS_M = 6_378_137;
const ECHO_RADIUS_M = 35_000;
/** The phone's map above the legend, which has colors close to the echo's. */
const MAP_CLIP = { x: 0, y: 0, width: 390, height: 560 };

export const getRadar = (page: Page) => page.getByRole('region', { name: 'Radar' });
export const getScrubber = (page: Page) => page.getByRole('slider', { name: 'Radar time' });
export const getLegend = (page: Page) => getReading(page, /^Legend/);
export const getPin = (page: Page, placeName) => getReading(page, `Map pin, ${placeName}`);

/** Leaves the radar on plain ground, as in a keyless Android build. That also starts faster. */
export const blockBaseMap = (page: Page) => page.route(/LeafletMap/, (route) => route.abort());

/** Opens the Radar tab on Toronto, unless `state` says otherwise. */
export async function launchRadar(page: Page, { hasBaseMap = false, ...state } = {}) {
  if (!hasBaseMap) await blockBaseMap(page);
  const places = [PLACES.toronto, PLACES.paris, PLACES.iqaluit];
  await launchApp(page, { path: '/radar', places, selectedId: 'toronto', ...state });
}

/** Waits until every frame has been decoded or has failed. */
export const waitForLoop = (page: Page) =>
  expect(getScrubber(page)).toHaveAttribute('aria-busy', 'false');

export const expectShownTime = (page: Page, clockTime) =>
  expect(getScrubber(page)).toHaveAttribute('aria-valuetext', new RegExp(`^${clockTime}`));

/** The next `count` frames: each one's clock time, and how many radar images are drawn with it. */
export function watchShownFrames(page: Page, count: number) {
  return getScrubber(page).evaluate(
    (scrubber, frameCount) =>
      new Promise((resolve) => {
        const frames = [];
        const observer = new MutationObserver(() => {
          const images = [...document.querySelectorAll('img[src^="data:image/png"]')];
          frames.push({
            time: scrubber.ariaValueText.slice(0, 5),
            imageCount: images.filter((image) => image.parentElement.style.opacity !== '0').length,
          });
          if (frames.length < frameCount) return;
          observer.disconnect();
          resolve(frames);
        });
        observer.observe(scrubber, { attributeFilter: ['aria-valuenow'] });
      }),
    count,
  );
}

/** Holds back the requests that match `pattern` until the returned function is called. */
export async function holdRequests(page: Page, pattern) {
  let releaseRequests;
  const released = new Promise((resolve) => (releaseRequests = resolve));
  await page.route(pattern, (route) => released.then(() => route.fallback()));
  return releaseRequests;
}

/** Makes every frame one magenta disc around `lat`, `lon`, projected without the app's code. */
export function serveSingleEcho(page: Page, { lat, lon }) {
  const echoX = (EARTH_RADIUS_M * lon * Math.PI) / 180;
  const echoY = EARTH_RADIUS_M * Math.log(Math.tan(Math.PI / 4 + (lat * Math.PI) / 360));

  return page.route(FRAME_URL_PATTERN, (route) => {
    const params = new URL(route.request().url()).searchParams;
    const [minX, minY, maxX, maxY] = params.get('BBOX').split(',').map(Number);
    const [width, height] = [Number(params.get('WIDTH')), Number(params.get('HEIGHT'))];
    const png = new PNG({ width, height });
    for (let index = 0; index < width * height; index++) {
      const x = minX + (((index % width) + 0.5) / width) * (maxX - minX);
      const y = maxY - ((Math.floor(index / width) + 0.5) / height) * (maxY - minY);
      const isEcho = (x - echoX) ** 2 + (y - echoY) ** 2 < ECHO_RADIUS_M ** 2;
      if (isEcho) png.data.writeUInt32BE(0xff00ffff, index * 4);
    }
    return route.fulfill({
      contentType: 'image/png',
      body: PNG.sync.write(png, { filterType: 0 }),
    });
  });
}

/** Finds the disc of `serveSingleEcho` in a screenshot. */
export async function measureEcho(page: Page) {
  const { data, width, height } = PNG.sync.read(await page.screenshot({ clip: MAP_CLIP }));
  const points = [];
  for (let index = 0; index < width * height; index++) {
    const isMagenta =
      data[index * 4] > 170 && data[index * 4 + 1] < 110 && data[index * 4 + 2] > 170;
    if (isMagenta) points.push({ x: (index % width) + 0.5, y: Math.floor(index / width) + 0.5 });
  }
  return {
    x: mean(points.map(({ x }) => x)),
    y: mean(points.map(({ y }) => y)),
    diameter: points.at(-1)?.y - points[0]?.y + 1,
  };
}
