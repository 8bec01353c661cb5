import { PLACES, TWENTY_PLACES } from '../support/cities';
import { launchApp } from './support/app';
import { expect, test } from './support/fixtures';
import {
  getButton,
  getChip,
  getChips,
  getConditions,
  getHeading,
  getPlaceCard,
  openTab,
} from './support/locators';

async function searchFor(page, text) {
  await getButton(page, 'Search').tap();
  await page.getByRole('searchbox', { name: 'Search' }).fill(text);
}

test('a result opens under a temporary chip, and its star keeps it', async ({ page }) => {
  await launchApp(page);
  await searchFor(page, 'Winn');
  await getButton(page, 'Winnipeg, Manitoba, Canada').tap();
  await expect(getHeading(page)).toHaveText('Winnipeg');
  await expect(getConditions(page)).toBeInViewport();
  await expect(getChip(page, 'Winnipeg')).toHaveAccessibleName(/not starred/);

  await getButton(page, 'Star Winnipeg').tap();
  await expect(getChip(page, 'Winnipeg')).not.toHaveAccessibleName(/not starred/);
  await openTab(page, 'Places');
  await expect(getPlaceCard(page, 'Winnipeg')).toBeVisible();
});

test('Enter opens the first result on Forecast, from any tab', async ({ page }) => {
  await launchApp(page, { path: '/places' });
  await searchFor(page, '  MONTREAL ');
  await page.keyboard.press('Enter');

  await expect(getHeading(page)).toHaveText('Montréal');
});

test('several results can be starred in one visit, and namesakes show their region', async ({
  page,
}) => {
  await launchApp(page);
  await searchFor(page, 'portland');
  await getButton(page, 'Star Portland').first().tap();
  await getButton(page, 'Star Portland').first().tap();
  await getButton(page, 'Done').tap();

  await expect(getChips(page)).toContainText([
    'Current location',
    'Portland, Oregon',
    'Portland, Maine',
  ]);
});

test('the star on the current location saves its town', async ({ page }) => {
  await launchApp(page);
  await getButton(page, 'Star Chicago').tap();

  await expect(getChips(page)).toContainText(['Current location', 'Chicago']);
});

test('unstarring the shown place can be undone', async ({ page }) => {
  await launchApp(page, { places: [PLACES.paris, PLACES.tokyo], selectedId: 'paris' });
  await getButton(page, 'Unstar Paris').tap();
  await expect(getHeading(page)).toHaveText('Tokyo');

  await getButton(page, 'Undo').tap();
  await expect(getHeading(page)).toHaveText('Paris');
});

test('a 21st place is refused', async ({ page }) => {
  await launchApp(page, { places: TWENTY_PLACES });
  await searchFor(page, 'Tofino');
  await getButton(page, 'Star Tofino').tap();
  await expect(page.getByText('Limit of 20 places')).toBeVisible();

  await getButton(page, 'Done').tap();
  await expect(getChips(page)).toHaveCount(21);
});

test('10,000 pasted characters match no place', async ({ page }) => {
  await launchApp(page);
  await searchFor(page, '(.*🌧'.repeat(2000));

  await expect(page.getByText('No places match')).toBeVisible();
});

test('offline, Search asks for a connection', async ({ page }) => {
  await launchApp(page, { preview: { isOffline: true } });
  await searchFor(page, 'Winn');

  await expect(page.getByText('Search needs a connection')).toBeVisible();
});
