import { PNG } from 'pngjs';

import { PLACES, TWENTY_PLACES } from '../support/cities';
import {
  createStorageEntries,
  launchApp,
  restartApp,
  seedStorage,
  START_TIME,
} from './support/app';
import { expect, test } from './support/fixtures';
import { dragByMouse, dragByTouch, getCenter } from './support/gestures';
import {
  getButton,
  getChip,
  getConditions,
  getDayRows,
  getHeading,
  getReading,
} from './support/locators';
import { editWeatherKit, recordRequests } from './support/network';

const STORM_TOP_COLOR = [25, 26, 46];
const CLEAR_DAY_TOP_COLOR = [14, 86, 174];

test.use({ reducedMotion: 'no-preference' });

async function expectShownPlace(page, name) {
  await expect(getChip(page, name)).toHaveAttribute('aria-selected', 'true');
  await expect(getHeading(page)).toHaveText(name);
  await expect(getConditions(page)).toBeInViewport({ ratio: 1 });
}

/** Compares the top left pixel, within the gradient's dithering. */
async function expectSkyColor(page, rgb) {
  const clip = { x: 0, y: 0, width: 1, height: 1 };
  await expect
    .poll(async () => [...PNG.sync.read(await page.screenshot({ clip })).data.subarray(0, 3)])
    .toEqual(rgb.map((channel) => expect.closeTo(channel, -1)));
}

async function launchOnPlace(page, selectedId) {
  await launchApp(page, { places: [PLACES.buffalo, PLACES.winnipeg, PLACES.paris], selectedId });
  await expect(page.getByRole('tab', { name: /degrees/ })).toHaveCount(4);
  await expectShownPlace(page, PLACES[selectedId].name);
  await expect(page.getByRole('group', { name: /^Hours of/ })).toBeVisible();
}

test('a tap on a distant chip shows its forecast without a request', async ({ page }) => {
  await launchApp(page, { places: TWENTY_PLACES });
  await expect(page.getByRole('tab', { name: /degrees/ })).toHaveCount(21);
  const requests = recordRequests(page);
  await getChip(page, 'Lima').tap();

  await expectShownPlace(page, 'Lima');
  expect(requests).toEqual([]);
});

test('the sky follows a switch, and the switch back', async ({ page }) => {
  await editWeatherKit(page, (json, url) => {
    const conditionCode = url.includes(`/${PLACES.paris.lat}/`) ? 'Thunderstorms' : 'Clear';
    Object.assign(json.currentWeather, { conditionCode, daylight: true });
  });
  await launchOnPlace(page, 'winnipeg');

  await getChip(page, 'Paris').tap();
  await expectSkyColor(page, STORM_TOP_COLOR);
  await getChip(page, 'Winnipeg').tap();
  await expectSkyColor(page, CLEAR_DAY_TOP_COLOR);
});

test('the selected chip is scrolled into view at launch', async ({ page }) => {
  await launchApp(page, { places: TWENTY_PLACES.slice(0, 8), selectedId: 'auckland' });

  await expect(getChip(page, 'Auckland')).toBeInViewport({ ratio: 1 });
});

test('a swipe shows the neighbor under the finger, then selects it', async ({ page }) => {
  await launchOnPlace(page, 'winnipeg');
  const beforeRelease = () => expect(page.getByText('Île-de-France')).toBeInViewport();
  await dragByTouch(page, { x: 330, y: 250 }, { dx: -260, beforeRelease });

  await expectShownPlace(page, 'Paris');
});

test('a neighbor whose first day is collapsed is drawn down to its last day', async ({ page }) => {
  await editWeatherKit(page, (json) => delete json.forecastNextHour);
  await launchOnPlace(page, 'winnipeg');
  await getDayRows(page).first().tap();
  const lastDayLabel = await getDayRows(page).last().getAttribute('aria-label');
  await getChip(page, 'Paris').tap();
  await expect(getReading(page, /^Pressure/)).toBeVisible();

  const beforeRelease = () => expect(page.getByLabel(lastDayLabel)).toBeInViewport();
  await dragByTouch(page, { x: 60, y: 250 }, { dx: 150, beforeRelease });
});

test('a page keeps its forecast when it is left while low-priority rendering lags', async ({
  page,
}) => {
  // React schedules low-priority rendering through a message channel. Stalling it also stalls
  // Playwright's clock, so this test sets only the date.
  const stallRendering = () => page.evaluate(() => (MessagePort.prototype.postMessage = () => {}));
  await editWeatherKit(page, async (json, url) => {
    if (!url.includes(`/${PLACES.winnipeg.lat}/`)) return;
    json.currentWeather.temperatureApparent = -60;
    await expect(page.getByText('Île-de-France')).toBeAttached();
    await stallRendering();
  });
  const places = [PLACES.winnipeg, PLACES.paris];
  await page.addInitScript((time) => {
    Date.now = () => time + Math.round(performance.now());
  }, START_TIME);
  await seedStorage(page, await createStorageEntries({ places, selectedId: 'winnipeg' }));
  await page.goto('/');
  const winnipegConditions = page.getByLabel('feels like -60');
  await expect(winnipegConditions).toBeVisible();
  await getChip(page, 'Paris').tap();

  await expect(getHeading(page)).toHaveText('Paris');
  await expect(winnipegConditions).toBeAttached();
});

test('a neighbor with only two days is drawn down to its details', async ({ page }) => {
  await editWeatherKit(page, (json, url) => {
    delete json.forecastNextHour;
    json.forecastDaily.days.splice(2);
    if (url.includes(`/${PLACES.buffalo.lat}/`)) json.currentWeather.uvIndex = 13;
  });
  await page.setViewportSize({ width: 430, height: 932 });
  await launchOnPlace(page, 'winnipeg');

  const beforeRelease = () => expect(page.getByLabel(/^UV index 13/)).toBeInViewport();
  await dragByTouch(page, { x: 30, y: 250 }, { dx: 380, beforeRelease });
});

test('a drag past halfway switches place even if the finger rests before it lifts', async ({
  page,
}) => {
  await launchOnPlace(page, 'winnipeg');
  await dragByTouch(page, { x: 360, y: 250 }, { dx: -320, holdMs: 200 });

  await expectShownPlace(page, 'Paris');
});

test('after a swipe around the end, a deletion leaves the page in step with the chips', async ({
  page,
}) => {
  await launchOnPlace(page, 'paris');
  await dragByTouch(page, { x: 360, y: 250 }, { dx: -320, holdMs: 200 });
  await expect(getChip(page, 'Current location')).toHaveAttribute('aria-selected', 'true');
  await getChip(page, 'Buffalo').tap();
  await getButton(page, 'Unstar Buffalo').tap();

  await expectShownPlace(page, 'Winnipeg');
});

for (const [pointer, drag] of Object.entries({ touch: dragByTouch, mouse: dragByMouse })) {
  test(`a ${pointer} swipe from an alert banner switches place and opens nothing`, async ({
    page,
  }) => {
    await launchOnPlace(page, 'buffalo');
    const { y } = await getCenter(getButton(page, /, Severe, /));
    await drag(page, { x: 330, y }, { dx: -260 });

    await expectShownPlace(page, 'Winnipeg');
  });
}

test('a drag on the hourly cells scrolls them and keeps the place', async ({ page }) => {
  await launchOnPlace(page, 'winnipeg');
  const { y } = await getCenter(getReading(page, /^Now, /));
  await dragByTouch(page, { x: 330, y }, { dx: -260 });

  await expect(getReading(page, /^Now, /)).not.toBeInViewport();
  await expectShownPlace(page, 'Winnipeg');
});

test('the wheel scrolls the hourly cells and keeps the place', async ({ page }) => {
  await launchOnPlace(page, 'winnipeg');
  await getReading(page, /^Now, /).hover();
  await page.mouse.wheel(200, 0);

  await expect(getReading(page, /^Now, /)).not.toBeInViewport();
  await expectShownPlace(page, 'Winnipeg');
});

test('scrolling 200 pt with 40 pt of drift keeps the place and the chips', async ({ page }) => {
  await launchOnPlace(page, 'winnipeg');
  await dragByTouch(page, { x: 200, y: 400 }, { dx: -40, dy: -200 });

  await expect(getHeading(page)).not.toBeInViewport();
  await expect(getHeading(page)).toHaveText('Winnipeg');
  await expect(getChip(page, 'Winnipeg')).toBeInViewport();
});

test('rotation keeps the page in step with the chips', async ({ page }) => {
  await launchOnPlace(page, 'paris');
  await page.setViewportSize({ width: 844, height: 390 });
  await expectShownPlace(page, 'Paris');

  await getChip(page, 'Winnipeg').tap();
  await page.setViewportSize({ width: 390, height: 844 });
  await expectShownPlace(page, 'Winnipeg');
});

test('two Portlands keep their own weather when the first response comes last', async ({
  page,
}) => {
  let releaseOregon;
  const oregonGate = new Promise((resolve) => (releaseOregon = resolve));
  await editWeatherKit(page, async (json, url) => {
    const isOregon = url.includes(`/${PLACES.portlandOregon.lat}/`);
    json.currentWeather.temperature = isOregon ? 12 : -3;
    if (isOregon) await oregonGate;
  });
  const places = [PLACES.portlandOregon, PLACES.portlandMaine];
  await launchApp(page, { places, selectedId: 'portlandOregon' });

  await getChip(page, 'Portland, Maine').tap();
  await expect(getConditions(page)).toHaveAccessibleName(/^-3 degrees/);
  releaseOregon();
  await expect(getChip(page, 'Portland, Oregon')).toContainText('12°');
  await expect(getConditions(page)).toHaveAccessibleName(/^-3 degrees/);
});

test('a place link opens that place, and the selection survives a restart', async ({ page }) => {
  await launchApp(page, { places: [PLACES.paris, PLACES.tokyo], path: '/place/tokyo' });
  await expectShownPlace(page, 'Tokyo');

  await restartApp(page);
  await expectShownPlace(page, 'Tokyo');
});

test('a link to an unknown place opens the current location', async ({ page }) => {
  await launchApp(page, { places: [PLACES.paris], selectedId: 'paris', path: '/place/deleted' });

  await expect(getHeading(page)).toHaveText('Chicago');
});
