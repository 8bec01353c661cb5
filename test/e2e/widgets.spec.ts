import { PLACES } from '../support/cities';
import { launchApp } from './support/app';
import { expect, test } from './support/fixtures';
import { getButton, getHeading, openTab } from './support/locators';
import { editWeatherKit, recordRequests, setCurrentWeather } from './support/network';

const SIZE_COUNT = 5;

const getWidgets = (page) => page.getByRole('group', { name: / widget$/ });

const selectOption = (page, name) => page.getByRole('radio', { name, exact: true }).tap();

async function openGallery(page) {
  await getButton(page, 'Sample weather').tap();
  await selectOption(page, 'Widgets');
}

const expectEveryWidgetToShow = (page, text) =>
  expect(getWidgets(page).filter({ hasText: text })).toHaveCount(SIZE_COUNT);

/** Runs in the page: the texts of `elements` whose last degree sign is cut off. */
function listClippedTexts(elements) {
  return elements
    .filter((element) => {
      const range = document.createRange();
      range.setStart(element.firstChild, 0);
      range.setEnd(element.firstChild, element.textContent.lastIndexOf('°') + 1);
      const text = range.getBoundingClientRect();
      const widget = element.closest('[role=group]').getBoundingClientRect();
      const rightEdge = Math.min(element.getBoundingClientRect().right, widget.right);
      return text.right > rightEdge + 0.5 || text.bottom > widget.bottom;
    })
    .map((element) => element.textContent);
}

test('switching to imperial shows 68° in every widget without a request', async ({ page }) => {
  await setCurrentWeather(page, { temperature: 20 });
  await launchApp(page);
  await openGallery(page);
  await expectEveryWidgetToShow(page, '20°');
  await getButton(page, 'Close').tap();

  const requests = recordRequests(page);
  await openTab(page, 'Settings');
  await selectOption(page, 'Imperial');
  await openGallery(page);
  await expectEveryWidgetToShow(page, '68°');
  expect(requests).toEqual([]);
});

test("a deleted place's link opens the current location", async ({ page }) => {
  await launchApp(page, { places: [PLACES.paris], selectedId: 'paris', path: '/place/deleted' });
  await expect(getHeading(page)).toHaveText('Chicago');
});

for (const [expectedText, highC, lowC] of [
  ['109°', 42.8, 37.8],
  ['−40°', -40, -42.8],
]) {
  test(`${expectedText} stays whole beside the longest texts at 320 pt`, async ({ page }) => {
    await page.setViewportSize({ width: 320, height: 568 });
    await editWeatherKit(page, ({ currentWeather, forecastDaily, forecastHourly }) => {
      Object.assign(currentWeather, {
        temperature: highC,
        conditionCode: 'ScatteredThunderstorms',
      });
      for (const hour of forecastHourly.hours) hour.temperature = highC;
      for (const day of forecastDaily.days) {
        Object.assign(day, { temperatureMax: highC, temperatureMin: lowC });
      }
    });
    await launchApp(page, { places: [PLACES.saintJean], units: 'imperial' });
    await openGallery(page);
    await selectOption(page, PLACES.saintJean.name);
    await expect(getWidgets(page).first()).toContainText(PLACES.saintJean.name);
    await expectEveryWidgetToShow(page, expectedText);
    expect(await getWidgets(page).getByText('°').evaluateAll(listClippedTexts)).toEqual([]);
  });
}
