import { TABLET_VIEWPORT } from '@/scripts/browser';

import { PLACES } from '../support/cities';
import { launchApp, START_TIME } from './support/app';
import { expect, test } from './support/fixtures';
import { getChip, getConditions, getDayRows, getHeading, getShownText } from './support/locators';
import { recordRequests } from './support/network';
import { blockBaseMap, getPin, getRadar, RADAR_URL_PATTERN, waitForLoop } from './support/radar';

test.use({ viewport: TABLET_VIEWPORT });
test.beforeEach(({ page }) => blockBaseMap(page));

const places = [PLACES.toronto, PLACES.winnipeg, PLACES.halifax, PLACES.miami];

test('a tablet shows the radar at full height beside the forecast', async ({ page }) => {
  await launchApp(page, { places, selectedId: 'toronto' });
  await expect(getPin(page, 'Toronto')).toBeInViewport();
  await expect(getConditions(page)).toBeInViewport();
  expect(await getRadar(page).boundingBox()).toEqual({ x: 425, y: 0, width: 755, height: 820 });
});

test('resizing keeps the place, the open day and the scroll position', async ({ page }) => {
  await page.setViewportSize({ width: 699, height: 820 });
  await launchApp(page, { places, selectedId: 'winnipeg' });
  const dayRow = getDayRows(page).nth(3);
  await dayRow.tap();
  await expect(page.getByRole('group', { name: /^Hours of/ })).toHaveCount(2);
  await dayRow.evaluate((row) => row.scrollIntoView({ block: 'center' }));
  await expect(getHeading(page)).not.toBeInViewport();
  const getRowTop = async () => (await dayRow.boundingBox()).y;
  const rowTop = await getRowTop();

  for (const [width, radarCount] of [
    [700, 1],
    [1024, 1],
    [699, 0],
  ]) {
    await page.setViewportSize({ width, height: 820 });
    await expect(getRadar(page)).toHaveCount(radarCount);
    await expect(getHeading(page)).toHaveText('Winnipeg');
    await expect(dayRow).toHaveAttribute('aria-expanded', 'true');
    await expect(dayRow).toBeInViewport({ ratio: 1 });
    await expect.poll(getRowTop).toBe(rowTop);
  }
});

test('quick switches load the radar of the last place only', async ({ page }) => {
  await launchApp(page, { places, selectedId: 'toronto' });
  await waitForLoop(page);
  const requests = recordRequests(page, RADAR_URL_PATTERN);

  await page.clock.pauseAt(START_TIME + 60_000);
  for (const name of ['Winnipeg', 'Halifax', 'Miami']) {
    await getChip(page, name).dispatchEvent('click');
    await expect(getHeading(page)).toHaveText(name);
    await page.clock.runFor(200);
  }
  await page.clock.resume();

  await expect(getPin(page, 'Miami')).toBeInViewport();
  await waitForLoop(page);
  expect(new Set(requests.map((url) => url.searchParams.get('BBOX'))).size).toBe(1);
});

test('an unavailable radar leaves the forecast working', async ({ page }) => {
  await launchApp(page, { places, selectedId: 'toronto', preview: { radarFault: '500' } });
  await expect(getShownText(page, 'Radar unavailable')).toBeVisible();
  await expect(getDayRows(page)).toHaveCount(7);
});

test('a narrow Forecast loads neither radar nor map', async ({ page }) => {
  await page.setViewportSize({ width: 699, height: 820 });
  const requests = recordRequests(page, /RADAR_|LeafletMap/);
  await launchApp(page, { places, selectedId: 'toronto' });
  await expect(getDayRows(page)).toHaveCount(7);
  await expect(getRadar(page)).toHaveCount(0);
  expect(requests).toEqual([]);
});
