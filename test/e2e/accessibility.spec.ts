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

async function listViolations(axe) {
  const { violations } = await axe.setLegacyMode().analyze();
  return violations.flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
}

for (const [name, openScreen] of Object.entries(SCREENS)) {
  test(`${name} has no axe violation in either appearance`, async ({ page }) => {
    await openScreen(page);
    expect(await listViolations(new AxeBuilder({ page }))).toEqual([]);

    // The dark appearance changes only colors.
    await page.emulateMedia({ colorScheme: 'dark' });
    expect(await listViolations(new AxeBuilder({ page }).withRules('color-contrast'))).toEqual([]);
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
  await page.emulateMedia({ reducedMotion: 'no-preference' });
  await openForecast(page);
  await expect.poll(() => page.evaluate(() => document.getAnimations().length)).toBe(1);
});

test('nothing moves under Reduce Motion', async ({ page }) => {
  await page.emulateMedia({ reducedMotion: 'reduce' });
  await openForecast(page);
  await expect.poll(() => page.evaluate(() => document.getAnimations().length)).toBe(0);
});
