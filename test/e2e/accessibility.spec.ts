import { AxeBuilder } from '@axe-core/playwright';

import { PLACES } from '../support/cities';
import { launchApp, launchFreshInstall } from './support/app';
import { expect, test } from './support/fixtures';
import { getButton, getHeading, getPlaceCard, getReading } from './support/locators';

const places = [PLACES.buffalo, PLACES.paris];

async function openForecast(page) {
  await launchApp(page, { places, selectedId: 'buffalo' });
  await expect(getReading(page, /^Dew point/)).toBeVisible();
}

const SCREENS = {
  Forecast: openForecast,

  async 'First launch'(page) {
    await launchFreshInstall(page);
    await expect(getButton(page, 'Allow')).toBeVisible();
  },

  async 'Alert Detail'(page) {
    await openForecast(page);
    await getButton(page, /, Severe, /).tap();
    await expect(page.getByText('sample bulletin')).toBeVisible();
  },

  async 'Search with an Undo toast'(page) {
    await launchApp(page, { places, path: '/search' });
    await page.getByRole('searchbox').fill('paris france');
    await getButton(page, 'Unstar Paris').tap();
    await expect(getButton(page, 'Undo').locator('..')).toHaveCSS('opacity', '1');
  },

  async Places(page) {
    await launchApp(page, { places, path: '/places' });
    await expect(getPlaceCard(page, 'Buffalo')).toContainText('Warning');
  },

  async Settings(page) {
    await launchApp(page, { path: '/settings' });
    await expect(getHeading(page)).toHaveText('Settings');
  },

  async 'The not-found page'(page) {
    await launchApp(page, { path: '/no/such/page' });
    await expect(page.getByText('Page not found')).toBeVisible();
  },
};

for (const [name, openScreen] of Object.entries(SCREENS)) {
  test(`${name} has no axe violation in either appearance`, async ({ page }) => {
    await openScreen(page);
    for (const colorScheme of ['light', 'dark']) {
      await page.emulateMedia({ colorScheme });
      const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
      expect(
        violations.flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`)),
      ).toEqual([]);
    }
  });
}

test('the Tab key reaches the tab bar without entering a hidden page', async ({ page }) => {
  await openForecast(page);
  const focusedNames = [];
  while (focusedNames.at(-1) !== 'Search' && focusedNames.length < 40) {
    await page.keyboard.press('Tab');
    await expect(page.locator('[aria-hidden=true] :focus')).toHaveCount(0);
    focusedNames.push(await page.locator(':focus').getAttribute('aria-label'));
  }
  expect(focusedNames).toEqual(
    expect.arrayContaining(['Unstar Buffalo', 'Hours of May 12', 'Search']),
  );
});

test('the vane sways', async ({ page }) => {
  await openForecast(page);
  await expect.poll(() => page.evaluate(() => document.getAnimations().length)).toBe(1);
});

test('nothing moves under Reduce Motion', async ({ page }) => {
  await page.emulateMedia({ reducedMotion: 'reduce' });
  await openForecast(page);
  await expect.poll(() => page.evaluate(() => document.getAnimations().length)).toBe(0);
});
