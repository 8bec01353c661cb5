import { PLACES } from '../support/cities';
import { launchApp } from './support/app';
import { expect, test } from './support/fixtures';
import { dragByTouch } from './support/gestures';
import {
  getButton,
  getChip,
  getConditions,
  getDayRows,
  getReading,
  getShownText,
  openTab,
} from './support/locators';
import { editWeatherKit, recordRequests, setCurrentWeather } from './support/network';

test('a west wind turns the vane and labels its speed and gust', async ({ page }) => {
  await setCurrentWeather(page, { windDirection: 270, windSpeed: 20, windGust: 35 });
  await launchApp(page);

  await expect(getReading(page, /^Wind from the west/)).toHaveText(/W 20 km\/h.*gust 35 km\/h/);
  // The arrow is drawn pointing north, so a quarter turn puts its tail in the west.
  await expect(page.locator('[style*="rotate(90deg)"] svg').first()).toBeVisible();
});

test('a response without minute data has no next-hour chart', async ({ page }) => {
  await editWeatherKit(page, (json) => delete json.forecastNextHour);
  await launchApp(page);

  await expect(getConditions(page)).toBeVisible();
  await expect(page.getByText('Next hour')).toHaveCount(0);
});

test('switching to imperial shows 20 °C as 68 °F without a request', async ({ page }) => {
  await setCurrentWeather(page, { temperature: 20 });
  await launchApp(page);
  await expect(getConditions(page)).toContainText('20°C');

  const requests = recordRequests(page);
  await openTab(page, 'Settings');
  await page.getByRole('radio', { name: 'Imperial' }).tap();
  await openTab(page, 'Forecast');

  await expect(getConditions(page)).toContainText('68°F');
  await expect(getChip(page, 'Current location')).toContainText('68°');
  expect(requests).toEqual([]);
});

test('Today starts open and scrolled to now, also on a distant page', async ({ page }) => {
  await launchApp(page, { places: [PLACES.paris, PLACES.tokyo, PLACES.winnipeg] });
  await expect(getChip(page, 'Winnipeg')).toContainText('°');
  await getChip(page, 'Winnipeg').tap();

  await expect(getDayRows(page).first()).toHaveAttribute('aria-expanded', 'true');
  await expect(getReading(page, /^Now, /)).toBeInViewport({ ratio: 1 });
});

test('Today is scrolled to now if the forecast arrived behind Search', async ({ page }) => {
  await launchApp(page, { preview: { locationMode: 'slow' } });
  await getButton(page, 'Search').tap();
  await page.clock.fastForward('00:11');
  await expect(page.getByText('7-day forecast')).toBeAttached();
  await getButton(page, 'Done').tap();

  await expect(getReading(page, /^Now, /)).toBeInViewport();
});

test('a tap on a day opens its 24 hours', async ({ page }) => {
  await launchApp(page, { places: [PLACES.winnipeg], selectedId: 'winnipeg' });
  await getDayRows(page).nth(1).tap();

  await expect(page.getByRole('group', { name: 'Hours of May 13' }).getByRole('img')).toHaveCount(
    24,
  );
});

test('pulling down refreshes a fresh forecast', async ({ page }) => {
  await launchApp(page);
  await expect(getConditions(page)).toBeVisible();
  await setCurrentWeather(page, { temperature: 41 });
  await dragByTouch(page, { x: 200, y: 150 }, { dy: 200 });

  await expect(getConditions(page)).toContainText('41°C');
});

test('the local time keeps up with the clock', async ({ page }) => {
  await launchApp(page, { places: [PLACES.kathmandu], selectedId: 'kathmandu' });
  await expect(getShownText(page, 'Nepal · 23:50')).toBeVisible();
  await page.clock.fastForward('03:00');

  await expect(getShownText(page, 'Nepal · 23:53')).toBeVisible();
});

test('the sky follows the condition', async ({ page }) => {
  await launchApp(page, { preview: { sky: 'storm' } });

  const stormTopColor = 'rgb(25, 26, 46)';
  await expect(page.locator(`[style*="linear-gradient(${stormTopColor}"]`)).toBeVisible();
});
