import { PLACES } from '../support/cities';
import { launchApp, restartApp } from './support/app';
import { expect, test } from './support/fixtures';
import { getButton, getChip, getConditions, getDayRows, getShownText } from './support/locators';

const BOTH_SOURCES_DOWN = { weatherKitFault: '500', geoMetFault: '500' };

for (const weatherKitFault of ['401', '429', '500', 'html', 'truncated']) {
  test(`GeoMet serves Toronto and Paris after the WeatherKit fault "${weatherKitFault}"`, async ({
    page,
  }) => {
    const preview = { weatherKitFault, locationMode: 'denied' };
    await launchApp(page, { places: [PLACES.toronto, PLACES.paris], preview });
    const footer = page.getByRole('link', { name: /Environment and Climate Change Canada/ });

    await expect(footer).toHaveAccessibleName(/Backup forecast, Data Source/);
    await expect(getDayRows(page)).toHaveCount(7);

    await getChip(page, 'Paris').tap();
    await expect(footer).toHaveAccessibleName(/model estimate/);
    await expect(getDayRows(page)).toHaveCount(7);
  });
}

test('with both sources down and no cache, the page offers Retry', async ({ page }) => {
  await launchApp(page, { preview: BOTH_SOURCES_DOWN });

  await expect(getShownText(page, 'Forecast unavailable')).toBeVisible();
  await expect(getButton(page, 'Retry')).toBeVisible();
});

test('with both sources down, the cache stays on screen with its age', async ({ page }) => {
  await launchApp(page);
  await expect(getConditions(page)).toBeVisible();
  await restartApp(page, BOTH_SOURCES_DOWN);
  await expect(getConditions(page)).toBeVisible();
  await page.clock.fastForward('20:00');

  await expect(page.getByText("Can't refresh, updated 14:05")).toBeVisible();
  await expect(getConditions(page)).toBeVisible();
});
