import { expect, test } from './support/fixtures';
import { getButton, getShownText } from './support/locators';
import {
  expectShownTime,
  FRAME_URL_PATTERN,
  getLegend,
  getScrubber,
  launchRadar,
  RADAR_URL_PATTERN,
  waitForLoop,
  watchShownFrames,
} from './support/radar';

const EXCEPTION_XML =
  '<ServiceExceptionReport><ServiceException code="NoMatch"/></ServiceExceptionReport>';
const TRUNCATED_PNG = Buffer.from('89504e470d0a1a0a0000000d49484452', 'hex');
const UNDECODABLE_PNG = Buffer.from('89504e470d0a1a0a0000000049454e44ae426082', 'hex');

const routeFrame = (page, utcTime, handler) =>
  page.route(new RegExp(`TIME=2026-05-12T${utcTime}`), handler);

test('ten frames play when three fail', async ({ page }) => {
  await routeFrame(page, '16:12', (route) => route.fulfill({ body: EXCEPTION_XML }));
  await routeFrame(page, '16:48', (route) => route.fulfill({ body: TRUNCATED_PNG }));
  await routeFrame(page, '17:30', (route) => route.abort('timedout'));
  await launchRadar(page);
  await waitForLoop(page);

  const [frames] = await Promise.all([watchShownFrames(page, 10), getButton(page, 'Play').tap()]);

  expect(frames.map(({ time }) => time).join(' ')).toBe(
    '12:00 12:18 12:30 12:42 13:00 13:12 13:18 13:42 13:48 14:00',
  );
});

test('an undecodable frame is skipped, then fetched again with the next scan', async ({ page }) => {
  await routeFrame(page, '18:00', (route) => route.fulfill({ body: UNDECODABLE_PNG }));
  await launchRadar(page);
  await waitForLoop(page);
  await expectShownTime(page, '13:48');

  await page.unrouteAll();
  await page.clock.fastForward('06:00');
  await expectShownTime(page, '14:06');
  await waitForLoop(page);
  await getScrubber(page).press('ArrowLeft');
  await expectShownTime(page, '14:00');
});

test('Retry recovers after every frame failed', async ({ page }) => {
  await page.route(FRAME_URL_PATTERN, (route) => route.fulfill({ status: 500 }));
  await launchRadar(page);
  await expect(getShownText(page, 'Radar unavailable')).toBeVisible();

  await page.unrouteAll();
  await getButton(page, 'Retry').tap();
  await expectShownTime(page, '14:00');
});

test('the radar loads by itself when the connection returns', async ({ page, context }) => {
  await page.route(RADAR_URL_PATTERN, (route) => route.abort('internetdisconnected'));
  await launchRadar(page);
  await expect(getShownText(page, /as soon as you are back online/)).toBeVisible();

  await context.setOffline(true);
  await page.unrouteAll();
  await context.setOffline(false);
  await expectShownTime(page, '14:00');
});

test('the legend says that coverage is unknown if the mask fails', async ({ page }) => {
  await page.route(/RADAR_COVERAGE/, (route) => route.fulfill({ status: 500 }));
  await launchRadar(page, { selectedId: 'iqaluit' });
  await expect(getLegend(page)).toHaveAccessibleName(/Coverage unknown/);
});
