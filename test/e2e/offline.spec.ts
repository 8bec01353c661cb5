import { launchApp, restartApp } from './support/app';
import { expect, test } from './support/fixtures';
import { getButton, getConditions, getHeading } from './support/locators';
import { WEATHER_URL_PATTERN } from './support/network';

test('an offline start shows the cache under the offline banner', async ({ page }) => {
  await launchApp(page);
  const cachedText = await getConditions(page).textContent();
  await restartApp(page, { isOffline: true });

  await expect(page.getByText('Offline, updated 14:05')).toBeVisible();
  await expect(getConditions(page)).toHaveText(cachedText);
});

test('the offline banner follows the connection', async ({ page, context }) => {
  await launchApp(page);
  await expect(getConditions(page)).toBeVisible();

  await context.setOffline(true);
  await expect(page.getByText(/^Offline, updated/)).toBeVisible();
  await context.setOffline(false);
  await expect(page.getByText(/^Offline, updated/)).toBeHidden();
});

test('with no cache, "No connection" offers a Retry that works', async ({ page }) => {
  await page.route(WEATHER_URL_PATTERN, (route) => route.abort('internetdisconnected'));
  await launchApp(page);
  await expect(page.getByText('No connection')).toBeVisible();

  await page.unrouteAll();
  await getButton(page, 'Retry').tap();
  await expect(getConditions(page)).toBeVisible();
});

test('a warm start paints a stale cache before any fix, response or city list', async ({
  page,
}) => {
  await launchApp(page);
  await expect(getConditions(page)).toBeVisible();

  const neverRespond = () => {};
  await page.route(WEATHER_URL_PATTERN, neverRespond);
  await page.route(/\/cities-\w+\.js/, neverRespond);
  await page.clock.fastForward('20:00');
  await restartApp(page, { locationMode: 'slow' });

  await expect(getHeading(page)).toHaveText('Chicago');
  await expect(page.getByText('Updated 14:05')).toBeVisible();
});
