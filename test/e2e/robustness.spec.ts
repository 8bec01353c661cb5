import * as fc from 'fast-check';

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
  getReading,
  getShownText,
  openTab,
} from './support/locators';
import { editWeatherKit } from './support/network';

test('a failed read of the places offers a Retry that opens them', async ({ page }) => {
  await page.addInitScript(() => {
    const { getItem } = Storage.prototype;
    Storage.prototype.getItem = function (key) {
      if (key.includes('places') && !window.isStorageRepaired) throw new Error('I/O error');
      return getItem.call(this, key);
    };
    // React logs every error that a boundary catches.
    console.error = () => {};
  });
  await launchApp(page, { places: [PLACES.paris] });
  await expect(page.getByText('Something went wrong')).toBeVisible();

  await page.evaluate(() => (window.isStorageRepaired = true));
  await getButton(page, 'Retry').tap();
  await expect(getChip(page, 'Paris')).toBeVisible();
});

test('the not-found page leads to the forecast', async ({ page }) => {
  await launchApp(page, { path: '/no/such/page' });
  await getButton(page, 'Open the forecast').tap();

  await expect(getHeading(page)).toHaveText('Chicago');
});

test('500 quick switches end on the last place tapped, with its own weather', async ({ page }) => {
  const places = TWENTY_PLACES.slice(0, 5);
  await editWeatherKit(
    page,
    (json) => (json.currentWeather.temperature = json.currentWeather.metadata.latitude),
  );
  await launchApp(page, { places });
  await expect(getChips(page)).toHaveCount(6);

  const chipIndexes = [...fc.sample(fc.nat(5), { seed: 500, numRuns: 499 }), 5];
  await getChips(page).evaluateAll(async (chips, indexes) => {
    for (const index of indexes) await Promise.resolve(chips[index].click());
  }, chipIndexes);

  await expect(getHeading(page)).toHaveText('Tokyo');
  await expect(getConditions(page)).toContainText('36°');
  await expect(getConditions(page)).toBeInViewport({ ratio: 1 });
});

test('an idle forecast renders once a minute', async ({ page }) => {
  await page.addInitScript(() => {
    window.__REACT_DEVTOOLS_GLOBAL_HOOK__ = {
      supportsFiber: true,
      inject: () => 1,
      onCommitFiberRoot: () => window.commitCount++,
    };
  });
  await launchApp(page, { places: [PLACES.buffalo] });
  await expect(getReading(page, /^Dew point/)).toBeVisible();
  await expect(getChip(page, 'Buffalo')).toContainText('°');
  await page.clock.runFor(20_000);

  await page.evaluate(() => (window.commitCount = 0));
  await page.clock.runFor(180_000);
  await expect(getShownText(page, '13:08')).toBeVisible();
  expect(await page.evaluate(() => window.commitCount)).toBe(3);
});

async function listClippedTemperatures(page) {
  return getShownText(page, /^−?\d+°( \/ −?\d+°)?$/).evaluateAll((elements) =>
    elements
      .filter((element) => !element.closest('[role=tablist], [role=group]'))
      .filter((element) => {
        const range = document.createRange();
        range.selectNodeContents(element);
        const [line, ...otherLines] = range.getClientRects();
        const container = element.closest('[aria-label]').getBoundingClientRect();
        return otherLines.length > 0 || line.left < container.left || line.right > container.right;
      })
      .map((element) => element.textContent),
  );
}

for (const [units, highC, lowC] of [
  ['imperial', 42.8, 37.8],
  ['metric', -40, -45],
]) {
  test(`the widest ${units} temperatures stay whole at 320 pt`, async ({ page }) => {
    const conditionCode = 'ScatteredThunderstorms';
    await editWeatherKit(page, (json) => {
      Object.assign(json.currentWeather, { temperature: highC, conditionCode });
      for (const day of json.forecastDaily.days) {
        Object.assign(day, { temperatureMax: highC, temperatureMin: lowC, precipitationChance: 1 });
      }
    });
    await page.setViewportSize({ width: 320, height: 640 });
    await launchApp(page, { units, places: [PLACES.saintJean], selectedId: 'saintJean' });
    await expect(getReading(page, /^Dew point/)).toBeVisible();
    expect(await listClippedTemperatures(page)).toEqual([]);

    await openTab(page, 'Places');
    await expect(getPlaceCard(page, PLACES.saintJean.name)).toBeVisible();
    expect(await listClippedTemperatures(page)).toEqual([]);
  });
}
