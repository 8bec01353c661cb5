import { MINUTE_MS } from '@/core/time';

import { PLACES } from '../support/cities';
import { ALERT_TEXT_URL_PATTERN, setAlerts, setAlertText } from './support/alerts';
import { launchApp, restartApp, START_TIME } from './support/app';
import { expect, test } from './support/fixtures';
import {
  getButton,
  getChip,
  getConditions,
  getHeading,
  getPlaceCard,
  getReading,
  openTab,
} from './support/locators';
import { recordRequests, WEATHER_URL_PATTERN } from './support/network';

const getBanners = (page) => getButton(page, /National Weather Service/);

async function launchWithAlerts(page, overridesList = [{}]) {
  await setAlerts(page, overridesList);
  await launchApp(page);
  await expect(getBanners(page)).toHaveCount(overridesList.length);
}

test('a severe alert sits at the top and opens its agency and times', async ({ page }) => {
  await launchWithAlerts(page);
  const bannerBox = await getBanners(page).boundingBox();
  expect(bannerBox.y).toBeLessThan((await getHeading(page).boundingBox()).y);

  await getBanners(page).tap();
  await expect(getHeading(page)).toHaveText('Tornado Warning');
  await expect(getReading(page, 'Issued by National Weather Service')).toBeVisible();
  await expect(getReading(page, 'Effective Today 13:05 CDT')).toBeVisible();
  await expect(getReading(page, 'Expires Today 14:05 CDT')).toBeVisible();
});

test('an expired alert is gone after a refresh', async ({ page }) => {
  await launchWithAlerts(page);
  await page.clock.fastForward('01:01:00');

  await expect(page.getByText('Updated 15:06')).toBeVisible();
  await expect(getBanners(page)).toHaveCount(0);
});

test('an alert expires on time while offline', async ({ page }) => {
  await launchWithAlerts(page, [{ expireTime: new Date(START_TIME + 10 * MINUTE_MS) }]);
  await restartApp(page, { isOffline: true });
  await expect(getBanners(page)).toHaveCount(1);

  await page.clock.fastForward('11:00');
  await expect(getBanners(page)).toHaveCount(0);
});

test('a new alert arrives within 5 minutes and is announced', async ({ page }) => {
  await launchApp(page);
  await expect(getConditions(page)).toBeVisible();
  await setAlerts(page, [{}]);
  await page.clock.fastForward('05:00');

  await expect(getBanners(page)).toHaveCount(1);
  await expect(page.locator('#announcements')).toHaveText('Alert for Chicago: Tornado Warning');
});

test('the full text stays text, is fetched once, and opens offline', async ({ page }) => {
  const text = 'Take shelter <b>now</b> & stay inside.';
  const requests = recordRequests(page, ALERT_TEXT_URL_PATTERN);
  await setAlertText(page, text);
  await launchWithAlerts(page);
  await getBanners(page).tap();
  await expect(page.getByText(text)).toBeVisible();

  await restartApp(page, { isOffline: true });
  await getBanners(page).tap();
  await expect(page.getByText(text)).toBeVisible();
  expect(requests).toHaveLength(1);
});

test('six alerts on a small phone leave the temperature in view', async ({ page }) => {
  const severities = ['minor', 'extreme', 'unknown', 'moderate', 'severe', 'moderate'];
  await page.setViewportSize({ width: 375, height: 667 });
  await launchWithAlerts(
    page,
    severities.map((severity, index) => ({ severity, description: `Alert ${index}` })),
  );

  await expect(getBanners(page)).toContainText([1, 4, 3, 5, 0, 2].map((index) => `Alert ${index}`));
  const conditionsBox = await getConditions(page).boundingBox();
  const tabBarBox = await page.getByRole('navigation').boundingBox();
  expect(conditionsBox.y + conditionsBox.height).toBeLessThan(tabBarBox.y);
});

test('the last of 50 alerts opens a 100 KB bulletin to its end', async ({ page }) => {
  await setAlertText(page, `${'Strong winds are expected.\n'.repeat(4000)}End of bulletin.`);
  await launchWithAlerts(
    page,
    Array.from({ length: 50 }, (_, index) => ({ description: `Alert ${index}` })),
  );
  await getBanners(page).last().tap();

  await expect(page.getByText('End of bulletin.')).toBeVisible();
});

test('a severe alert elsewhere is one tap away', async ({ page }) => {
  await launchApp(page, { places: [PLACES.paris, PLACES.buffalo] });
  await getButton(page, 'Buffalo, High Wind Warning').tap();

  await expect(getHeading(page)).toHaveText('Buffalo');
});

test("another place's alert is on its chip and its card", async ({ page }) => {
  await launchApp(page, { places: [PLACES.buffalo] });
  await expect(getChip(page, 'Buffalo')).toHaveAccessibleName(/High Wind Warning/);

  await openTab(page, 'Places');
  await expect(getPlaceCard(page, 'Buffalo')).toContainText('High Wind Warning');
});

test('a cached alert outlives a fallback that cannot check alerts', async ({ page }) => {
  await launchWithAlerts(page);
  await page.route(WEATHER_URL_PATTERN, (route) => route.fulfill({ status: 500 }));
  await page.clock.fastForward('05:00');

  await expect(page.getByText('model estimate')).toBeVisible();
  await expect(page.getByText('Alerts could not be checked')).toBeVisible();
  await expect(getBanners(page)).toHaveCount(1);
});
