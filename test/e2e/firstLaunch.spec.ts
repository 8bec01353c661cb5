import { PLACES } from '../support/cities';
import { launchApp, launchFreshInstall, restartApp } from './support/app';
import { expect, test } from './support/fixtures';
import {
  getButton,
  getChip,
  getChips,
  getConditions,
  getDayRows,
  getHeading,
  getReading,
  getShownText,
  openTab,
} from './support/locators';

test('allowing location shows the local forecast and no starred place', async ({ page }) => {
  await launchFreshInstall(page);
  await getButton(page, 'Allow').tap();

  await expect(getHeading(page)).toHaveText('Chicago');
  await expect(getConditions(page)).toBeVisible();
  await expect(getReading(page, /^Rain starting in \d+ min/)).toBeVisible();
  await expect(getDayRows(page)).toHaveCount(7);
  await expect(getReading(page, /^(Sunrise|UV index|Pressure|Visibility|Dew point) /)).toHaveCount(
    5,
  );
  await expect(page.getByRole('link', { name: /Apple Weather, Data sources/ })).toBeVisible();
  await expect(getChips(page)).toHaveCount(1);
});

test('denying location opens Search', async ({ page }) => {
  await launchFreshInstall(page, { preview: { locationMode: 'denied' } });
  await getButton(page, 'Allow').tap();

  await expect(page.getByText('Search a city to get started')).toBeVisible();
  await expect(page.getByRole('searchbox', { name: 'Search' })).toBeFocused();
});

test('"Enable location" asks for the permission that the first launch skipped', async ({
  page,
}) => {
  await launchFreshInstall(page);
  await getButton(page, 'Search instead').tap();
  await getButton(page, 'Done').tap();
  await getChip(page, 'Enable location').tap();

  await expect(getHeading(page)).toHaveText('Chicago');
});

test('a restart with no location and no place left opens Search', async ({ page }) => {
  await launchApp(page, { places: [PLACES.paris], preview: { locationMode: 'denied' } });
  await getButton(page, 'Unstar Paris').tap();
  await restartApp(page);

  await expect(page.getByText('Search a city to get started')).toBeVisible();
});

test('a revoked permission replaces the first chip with "Enable location"', async ({ page }) => {
  await launchApp(page, { places: [PLACES.paris] });
  await expect(getHeading(page)).toHaveText('Chicago');
  await restartApp(page, { locationMode: 'denied' });

  await expect(getChips(page).first()).toHaveAccessibleName('Enable location');
  await expect(getHeading(page)).toHaveText('Paris');
});

test('location services that are off fail the fix but not the permission', async ({ page }) => {
  await launchApp(page, { preview: { locationMode: 'off' } });
  await expect(getShownText(page, "Can't get location")).toBeVisible();

  await openTab(page, 'Settings');
  await expect(getReading(page, 'Permission, Allowed')).toBeVisible();
});

test("a fix at sea from expo-location has no city name and the device's zone", async ({
  page,
  context,
}) => {
  await context.grantPermissions(['geolocation']);
  await context.setGeolocation({ latitude: 30, longitude: -40 });
  await launchApp(page, { path: '/?location=browser' });

  await expect(getConditions(page)).toBeVisible();
  await expect(getHeading(page)).toHaveText('Current location');
  await expect(page.getByText('14:05', { exact: true })).toBeVisible();
});
