import { AxeBuilder } from '@axe-core/playwright';

import { setForeground } from './support/app';
import { expect, test } from './support/fixtures';
import { dragByTouch, getCenter } from './support/gestures';
import { getButton, getChip, getShownText, openTab } from './support/locators';
import { recordRequests } from './support/network';
import {
  expectShownTime,
  getLegend,
  getPin,
  getScrubber,
  holdRequests,
  launchRadar,
  RADAR_URL_PATTERN,
  waitForLoop,
  watchShownFrames,
} from './support/radar';

const getLayerName = (url) => url.searchParams.get('LAYERS') ?? url.searchParams.get('LAYER');

test('Toronto plays its frames with their times and a legend, from 15 requests', async ({
  page,
}) => {
  const requests = recordRequests(page, RADAR_URL_PATTERN);
  await launchRadar(page);
  await waitForLoop(page);
  await expectShownTime(page, '14:00, 5 min ago');
  await expect(getLegend(page)).toHaveAccessibleName(/light to extreme rain, 0.1 to 200 mm\/h/);

  const [frames] = await Promise.all([watchShownFrames(page, 3), getButton(page, 'Play').tap()]);

  // One frame and the mask are drawn at every step.
  expect(frames).toEqual(['12:00', '12:12', '12:18'].map((time) => ({ time, imageCount: 2 })));
  await expect(getButton(page, 'Pause')).toBeVisible();
  expect(requests).toHaveLength(15);
});

test('Paris shows the coverage notice and requests nothing', async ({ page }) => {
  const requests = recordRequests(page, RADAR_URL_PATTERN);
  await launchRadar(page, { selectedId: 'paris', hasBaseMap: true });
  await expect(getShownText(page, 'Radar covers the US and Canada')).toBeVisible();
  await expect(page.getByRole('application', { name: 'Map' })).toBeVisible();
  expect(requests).toEqual([]);
});

test('the newest frame shows first, and Play waits for the others', async ({ page }) => {
  const releaseRequests = await holdRequests(page, /TIME=2026-05-12T16:12/);
  const oldestResponse = page.waitForResponse(/TIME=2026-05-12T16:00/);
  await launchRadar(page);
  await getButton(page, 'Play').tap();
  await oldestResponse;
  await page.clock.fastForward(2000);
  await expectShownTime(page, '14:00');
  await expect(getScrubber(page)).toHaveAttribute('aria-busy', 'true');

  releaseRequests();
  await expectShownTime(page, '12:');
});

test('the scrubber follows a tap, a drag and the keys', async ({ page }) => {
  await launchRadar(page);
  await waitForLoop(page);
  const scrubber = getScrubber(page);

  await scrubber.tap();
  await expectShownTime(page, '13:00, 1 h 5 min ago');
  await dragByTouch(page, await getCenter(scrubber), { dx: -170 });
  await expectShownTime(page, '12:00');
  await scrubber.press('ArrowRight');
  await expectShownTime(page, '12:12');
  await scrubber.press('End');
  await expectShownTime(page, '14:00');
});

test('a chip presets the layer from its weather, and the switch overrides it', async ({ page }) => {
  await launchRadar(page, { selectedId: 'paris', units: 'imperial' });
  await expect(getChip(page, 'Iqaluit')).toContainText('°');
  await getChip(page, 'Iqaluit').tap();
  await expect(getPin(page, 'Iqaluit')).toBeInViewport();
  await expect(page.getByRole('radio', { name: 'Snow' })).toBeChecked();
  await expect(getLegend(page)).toHaveAccessibleName(/snow, 0.04 to 7.9 in\/h. No radar coverage/);
  await waitForLoop(page);

  const requests = recordRequests(page, RADAR_URL_PATTERN);
  await page.getByRole('radio', { name: 'Rain' }).tap();
  await expect(getLegend(page)).toHaveAccessibleName(/rain, 0.004 to 7.9 in\/h/);
  await expect.poll(() => requests.map(getLayerName)).toEqual(Array(14).fill('RADAR_1KM_RRAI'));
});

test('a new scan arrives with two requests', async ({ page }) => {
  await launchRadar(page);
  await waitForLoop(page);
  const requests = recordRequests(page, RADAR_URL_PATTERN);

  await page.clock.fastForward('06:00');

  await expectShownTime(page, '14:06');
  expect(requests.map((url) => url.searchParams.get('REQUEST'))).toEqual([
    'GetCapabilities',
    'GetMap',
  ]);
});

for (const [name, setVisible] of Object.entries({
  'another tab': (page, isVisible) => openTab(page, isVisible ? 'Radar' : 'Settings'),
  'another app': setForeground,
})) {
  test(`behind ${name}, the radar neither fetches nor animates`, async ({ page }) => {
    await launchRadar(page);
    await waitForLoop(page);
    await getButton(page, 'Play').tap();
    await setVisible(page, false);
    const requests = recordRequests(page, RADAR_URL_PATTERN);
    const getFrameIndex = () => page.locator('[role=slider]').getAttribute('aria-valuenow');

    await page.clock.fastForward('07:00');
    const frameIndex = await getFrameIndex();
    await page.clock.fastForward('07:00');
    expect(await getFrameIndex()).toBe(frameIndex);
    expect(requests).toEqual([]);

    await setVisible(page, true);
    await expect(getScrubber(page)).toContainText('14:12');
  });
}

test('the radar has no accessibility violation', async ({ page }) => {
  await launchRadar(page, { hasBaseMap: true });
  await waitForLoop(page);
  await expect(page.getByRole('application', { name: 'Map' })).toBeVisible();
  expect((await new AxeBuilder({ page }).analyze()).violations).toEqual([]);
});
