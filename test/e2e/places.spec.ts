import { PLACES, TWENTY_PLACES } from '../support/cities';
import { launchApp, restartApp } from './support/app';
import { expect, test } from './support/fixtures';
import { dragByMouse, dragByTouch, getCenter } from './support/gestures';
import {
  getButton,
  getChips,
  getConditions,
  getHeading,
  getPlaceCard,
  openTab,
} from './support/locators';

test.use({ reducedMotion: 'no-preference' });

const getHandle = (page, name) => getButton(page, `Reorder or delete ${name}`);

const expectOrder = (page, names) =>
  expect(getButton(page, /degrees/)).toHaveText(names.map((name) => new RegExp(name)));

async function openPlaces(page, places = [PLACES.winnipeg, PLACES.paris, PLACES.tokyo]) {
  await launchApp(page, { places, selectedId: 'paris' });
  await openTab(page, 'Places');
  await expect(getButton(page, /degrees/)).toHaveCount(places.length + 1);
}

async function swipeToDelete(page, name) {
  await dragByTouch(page, await getCenter(getPlaceCard(page, name)), { dx: -180, holdMs: 100 });
  await expect(page.getByText(`Removed ${name}`)).toBeVisible();
}

for (const [pointer, drag] of Object.entries({ touch: dragByTouch, mouse: dragByMouse })) {
  test(`the third place, dragged to the top by ${pointer}, stays there after a restart`, async ({
    page,
  }) => {
    await openPlaces(page);
    await drag(page, await getCenter(getHandle(page, 'Tokyo')), { dy: -200 });
    await expectOrder(page, ['Chicago', 'Tokyo', 'Winnipeg', 'Paris']);

    await restartApp(page);
    await expect(getChips(page)).toContainText(['Current location', 'Tokyo', 'Winnipeg', 'Paris']);
  });
}

test('a drag to the bottom edge scrolls a long list', async ({ page }) => {
  await openPlaces(page, TWENTY_PLACES.slice(0, 9));
  const beforeRelease = () => expect(getPlaceCard(page, 'Winnipeg')).not.toBeInViewport();
  await dragByTouch(page, await getCenter(getHandle(page, 'Buffalo')), {
    dy: 610,
    stepCount: 30,
    beforeRelease,
  });

  await expect(getButton(page, /degrees/).nth(7)).toContainText('Auckland');
});

test('two swiped places return to their positions with Undo', async ({ page }) => {
  await openPlaces(page);
  await swipeToDelete(page, 'Paris');
  await swipeToDelete(page, 'Winnipeg');
  await expect(page.getByText('1 of 20')).toBeVisible();

  await getButton(page, 'Undo').tap();
  await expect(page.getByText('Removed Paris')).toBeVisible();
  await getButton(page, 'Undo').tap();
  await expectOrder(page, ['Chicago', 'Winnipeg', 'Paris', 'Tokyo']);
});

test('deleting the shown place moves Forecast to the next one', async ({ page }) => {
  await openPlaces(page);
  await swipeToDelete(page, 'Paris');
  await openTab(page, 'Forecast');

  await expect(getHeading(page)).toHaveText('Tokyo');
  await expect(getConditions(page)).toBeInViewport();
});

test('a place moved by keyboard stays the shown place', async ({ page }) => {
  await openPlaces(page);
  await getHandle(page, 'Paris').press('Enter');
  await getButton(page, 'Move up').press('Enter');
  await expectOrder(page, ['Chicago', 'Paris', 'Winnipeg', 'Tokyo']);

  await openTab(page, 'Forecast');
  await expect(getHeading(page)).toHaveText('Paris');
  await expect(getConditions(page)).toBeInViewport();
});

test('a place is deleted and restored by keyboard', async ({ page }) => {
  await openPlaces(page);
  await getHandle(page, 'Tokyo').press('Enter');
  await getButton(page, 'Delete').press('Enter');
  await expect(page.getByText('2 of 20')).toBeVisible();

  await getButton(page, 'Undo').press('Enter');
  await expect(page.getByText('3 of 20')).toBeVisible();
});

test('a tap on a card opens its forecast', async ({ page }) => {
  await openPlaces(page);
  await getPlaceCard(page, 'Tokyo').tap();

  await expect(getHeading(page)).toHaveText('Tokyo');
  await expect(getConditions(page)).toBeInViewport();
});
