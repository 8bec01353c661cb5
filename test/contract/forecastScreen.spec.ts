/** Serves recorded WeatherKit responses to the running app, with the clock at their time. */
import { launchApp } from '../e2e/support/app';
import { expect, test } from '../e2e/support/fixtures';
import { getButton, getDayRows } from '../e2e/support/locators';
import { WEATHER_URL_PATTERN } from '../e2e/support/network';
import { readRecording } from './recordings';

const RECORDINGS = [
  {
    fileName: 'full-new-york-summer.json',
    expectedReadings: [
      '30 degrees, mostly cloudy, feels like 31, high 30, low 21',
      'Wind from the south-south-east, 21 km/h, gust 36 km/h',
      'Humidity 51 %, Comfortable',
      'No rain for the next hour',
      '14:00, 29 degrees, drizzle, 32 percent, Wind from the south-south-east, 22 km/h, gust 38 km/h',
      'Sunrise 05:31, sunset 20:30',
      'UV index 6 High',
      'Pressure 1016 hPa, Falling',
      'Visibility 32 km, Clear view',
      'Dew point 18°, Muggy',
    ],
    expectedDays: [
      'Today, drizzle, high 30, low 21, 59 percent',
      'Wednesday, drizzle, high 31, low 22, 39 percent',
      'Thursday, rain, high 26, low 21, 55 percent',
      'Friday, rain, high 29, low 21, 65 percent',
      'Saturday, partly cloudy, high 28, low 20, 23 percent',
      'Sunday, mostly clear, high 26, low 18, 18 percent',
      'Monday, mostly clear, high 26, low 18, 16 percent',
    ],
  },
  {
    fileName: 'full-colorado-below-freezing.json',
    expectedReadings: [
      '-10 degrees, partly cloudy, feels like -13, high -4, low -13',
      'Wind from the south-south-east, 6 km/h, gust 14 km/h',
      'Humidity 75 %, Humid',
      'No rain for the next hour',
      '10:00, -9 degrees, partly cloudy, 0 percent, Wind from the south-south-east, 6 km/h, gust 14 km/h',
      'Sunrise 06:46, sunset 16:41',
      'UV index 2 Low',
      'Pressure 1035 hPa, Falling',
      'Visibility 25 km, Clear view',
      'Dew point −13°, Dry air',
    ],
    expectedDays: [
      'Today, partly cloudy, high -4, low -13, 28 percent',
      'Saturday, clear, high 6, low -11, 5 percent',
      'Sunday, clear, high 10, low -6, 0 percent',
      'Monday, clear, high 13, low -5, 0 percent',
      'Tuesday, mostly clear, high 12, low -4, 0 percent',
      'Wednesday, partly cloudy, high 12, low -3, 15 percent',
      'Thursday, clear, high 7, low -5, 8 percent',
    ],
  },
];

for (const { fileName, expectedReadings, expectedDays } of RECORDINGS) {
  test(`${fileName} draws a complete forecast`, async ({ page }, testInfo) => {
    const json = JSON.parse(readRecording(`weatherkit/${fileName}`));
    const { asOf, metadata } = json.currentWeather;
    const position = { lat: metadata.latitude, lon: metadata.longitude };
    await page.route(WEATHER_URL_PATTERN, (route) => route.fulfill({ json }));
    await page.setViewportSize({ width: 390, height: 1580 });
    await launchApp(page, { time: Date.parse(asOf), preview: { position } });

    await expect(getDayRows(page)).toHaveCount(expectedDays.length);
    for (const name of expectedDays) await expect(getButton(page, name)).toBeVisible();
    for (const name of expectedReadings) {
      await expect(page.getByRole('img', { name, exact: true })).toBeVisible();
    }
    await page.screenshot({ path: testInfo.outputPath('forecast.png') });
  });
}
