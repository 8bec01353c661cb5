/** Recorded WeatherKit responses through the real provider. */
import { describe, expect, test } from 'vitest';

import { createPlace, setUpProvider, VISIBLE } from '../unit/sources/fixtures';
import { readRecording } from './recordings';

const NEW_YORK = createPlace('New York', 40.713, -74.006, 'America/New_York', 'US');
const WEIHAI = createPlace('Weihai', 37.32, 122.03, 'Asia/Shanghai', 'CN');

const readJson = (name) => JSON.parse(readRecording(`weatherkit/${name}.json`));

/** The sample server supplies the data sets that `dataSets` lacks. */
async function fetchSnapshot(dataSets, place, now) {
  const { provider, editResponses } = await setUpProvider({ now });
  editResponses('/weather/', (body) => Object.assign(body, dataSets));
  const snapshot = await provider.fetchForecast(place, VISIBLE);
  expect(snapshot.source).toBe('weatherkit');
  return snapshot;
}

/** The description of an alert whose detail request is answered with the recording `name`. */
async function fetchDescription(name, status) {
  const { provider, server } = await setUpProvider({ scenario: { hasAlerts: true } });
  const { alerts } = await provider.fetchForecast(NEW_YORK, VISIBLE);
  server.interceptResponses(() => Response.json(readJson(name), { status }));
  return provider.fetchAlertDescription(alerts[0]!);
}

test('New York in summer', async () => {
  const snapshot = await fetchSnapshot(
    readJson('full-new-york-summer'),
    NEW_YORK,
    '2022-07-05T17:29Z',
  );

  expect(snapshot.current).toEqual({
    temperatureC: 29.56,
    feelsLikeC: 30.89,
    conditionCode: 'MostlyCloudy',
    isDaylight: true,
    windSpeedKph: 21.09,
    windGustKph: 35.9,
    windDirectionDeg: 166,
    uvIndex: 6,
    pressureHpa: 1015.57,
    pressureTrend: 'falling',
    visibilityKm: 31.9053,
    dewPointC: 18.27,
    humidity: 0.51,
  });
  expect(snapshot.daily[0]).toEqual({
    date: '2022-07-05',
    highC: 29.77,
    lowC: 21.46,
    conditionCode: 'Drizzle',
    precipChance: 0.59,
    sunrise: Date.parse('2022-07-05T09:31:01Z'),
    sunset: Date.parse('2022-07-06T00:30:27Z'),
  });
  expect(snapshot.daily.at(-1)).toMatchObject({ date: '2022-07-11', highC: 26.41, lowC: 17.83 });
  expect(snapshot.hourly).toHaveLength(168);
  expect(snapshot.hourly[20]).toMatchObject({
    time: Date.parse('2022-07-06T00:00Z'),
    temperatureC: 25.23,
    precipChance: 0.28,
    windSpeedKph: 22.56,
  });
  expect(snapshot.minutes).toHaveLength(78);
  expect(snapshot).toMatchObject({ alerts: [], areAlertsChecked: true });
});

test('Colorado below freezing', async () => {
  const denver = createPlace('Denver', 39.739, -104.985, 'America/Denver', 'US');
  const snapshot = await fetchSnapshot(
    readJson('full-colorado-below-freezing'),
    denver,
    '2022-11-18T16:35Z',
  );

  expect(snapshot.current).toMatchObject({
    temperatureC: -9.57,
    feelsLikeC: -13.07,
    pressureHpa: 1035.14,
  });
  expect(snapshot.daily[0]).toMatchObject({ date: '2022-11-18', highC: -3.56, lowC: -13.43 });
  expect(snapshot.daily.at(-1)).toMatchObject({ date: '2022-11-24', highC: 6.76, lowC: -4.97 });
  expect(snapshot.hourly).toHaveLength(168);
  expect(snapshot.minutes).toHaveLength(83);
});

test('a night in China', async () => {
  const { current } = await fetchSnapshot(
    readJson('current-night-china-2025'),
    WEIHAI,
    '2025-01-12T20:24Z',
  );
  expect(current).toMatchObject({ temperatureC: -5.68, isDaylight: false, windDirectionDeg: 183 });
});

test('days in China start on the local date', async () => {
  const { daily } = await fetchSnapshot(readJson('daily-china-2025'), WEIHAI, '2025-01-12T20:24Z');
  expect(daily[0]).toMatchObject({ date: '2025-01-13', highC: 6.34, lowC: -6.35 });
  expect(daily.at(-1)).toMatchObject({ date: '2025-01-19', highC: 6.18, lowC: -1.42 });
});

test.each([
  ['next-hour-light-rain-new-york', '2022-07-05T18:22Z', 79, 0.1],
  ['next-hour-dry-washington-2025', '2025-08-13T11:21Z', 83, 0.02],
])('the trace intensities of %s are dry', async (name, now, minuteCount, precipIntensityMmH) => {
  const { minutes = [] } = await fetchSnapshot(readJson(name), NEW_YORK, now);
  expect(minutes).toHaveLength(minuteCount);
  expect(minutes[0]).toEqual({ time: Date.parse(now), precipIntensityMmH, precipChance: 0.01 });
  expect(minutes.filter((minute) => minute.precipType)).toEqual([]);
});

describe('alerts', () => {
  test('a tornado watch', async () => {
    const weatherAlerts = readJson('alerts-block-tornado-watch');
    const snapshot = await fetchSnapshot({ weatherAlerts }, NEW_YORK, '2022-11-11T12:43Z');

    expect(snapshot.areAlertsChecked).toBe(true);
    expect(snapshot.alerts).toEqual([
      {
        id: '23940bcb-2378-5ae6-99f7-30bafb62c6d8',
        placeId: NEW_YORK.id,
        headline: 'Tornado Watch',
        severity: 'severe',
        agency: 'National Weather Service',
        effective: Date.parse('2022-11-11T11:15Z'),
        expires: Date.parse('2022-11-11T20:00Z'),
        detailsUrl: weatherAlerts.alerts[0].detailsUrl,
      },
    ]);
  });

  test('a warning among all five data sets', async () => {
    const copenhagen = createPlace('Copenhagen', 55.674, 12.568, 'Europe/Copenhagen', 'DK');
    const snapshot = await fetchSnapshot(
      readJson('all-five-datasets-with-alert-edited'),
      copenhagen,
      '2022-08-24T16:36Z',
    );

    expect(snapshot.current.temperatureC).toBe(22.71);
    expect(snapshot.alerts).toMatchObject([
      {
        headline: 'Moderate Thunderstorm Warning',
        severity: 'moderate',
        agency: 'UK Met Office',
        effective: Date.parse('2022-08-24T16:04:17Z'),
        expires: Date.parse('2022-08-25T14:00Z'),
      },
    ]);
  });

  test('the text of a heat advisory is unaltered', async () => {
    const name = 'alert-detail-heat-advisory';
    expect(await fetchDescription(name, 200)).toBe(readJson(name).messages[0].text);
  });

  test.each([
    ['error-400-bad-alert-id', 400],
    ['error-404-bad-path', 404],
  ])('%s is a refusal', async (name, status) => {
    await expect(fetchDescription(name, status)).rejects.toMatchObject({ kind: 'refused', status });
  });
});
