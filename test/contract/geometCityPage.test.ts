/** Recorded city pages and alerts through the real provider. */
import { describe, expect, test } from 'vitest';

import { MINUTE_MS } from '@/core/time';

import { createPlace, HIDDEN, setUpGeoMet, TORONTO, VISIBLE } from '../unit/sources/fixtures';
import { readRecording } from './recordings';

const readJson = (name) => JSON.parse(readRecording(`geomet-forecast/${name}.json`));

const summarizeDays = ({ daily }) =>
  daily.map((day) => [day.date, day.highC, day.lowC, day.conditionCode, day.precipChance]);

/** Serves `feature` as the only site and as its page, at the time of its last update. */
async function fetchPageSnapshot(feature, options = HIDDEN) {
  const { provider, server } = await setUpGeoMet({ now: feature.properties.lastUpdated });
  server.interceptResponses(({ pathname }, response) => {
    if (!pathname.includes('citypageweather')) return response;
    return Response.json(pathname.endsWith('/items') ? { features: [feature] } : feature);
  });
  const [lon, lat] = feature.geometry.coordinates;
  return provider.fetchForecast(createPlace('Site', lat, lon, 'America/Toronto', 'CA'), options);
}

async function fetchAlertSnapshot(collection) {
  const { provider, server } = await setUpGeoMet();
  server.interceptResponses(({ pathname }, response) =>
    pathname.includes('weather-alerts') ? Response.json(collection) : response,
  );
  return provider.fetchForecast(TORONTO, HIDDEN);
}

describe('Chelsea at 04:00', () => {
  const [feature] = readJson('citypage_qc-59_chelsea_2025-12-28T09Z').features;

  test('is calm, without the stale gust and wind chill', async () => {
    const { current } = await fetchPageSnapshot(feature);
    expect(current).toEqual({
      temperatureC: -20,
      feelsLikeC: -20,
      conditionCode: 'Clear',
      isDaylight: false,
      windSpeedKph: 0,
      uvIndex: 0,
      pressureHpa: 1025,
      pressureTrend: 'rising',
      dewPointC: -22.6,
      humidity: 0.8,
    });
  });

  test("has each day once on its own date, without yesterday's night", async () => {
    expect(summarizeDays(await fetchPageSnapshot(feature))).toEqual([
      ['2025-12-28', -9, -10, 'MostlyCloudy', 0.8],
      ['2025-12-29', -3, -12, 'Snow', 0.8],
      ['2025-12-30', -12, -16, 'Snow', 0.8],
      ['2025-12-31', -13, -27, 'PartlyCloudy', 0],
      ['2026-01-01', -17, -25, 'PartlyCloudy', 0],
      ['2026-01-02', -12, undefined, 'PartlyCloudy', 0],
      ['2026-01-03', undefined, undefined, undefined, undefined],
    ]);
  });

  test('has each hour once, with no direction for a variable wind', async () => {
    const { hourly } = await fetchPageSnapshot(feature);
    expect(hourly).toHaveLength(25);
    expect(hourly[1]).toMatchObject({
      time: Date.parse('2025-12-28T10:00Z'),
      temperatureC: -18,
      windSpeedKph: 5,
      windDirectionDeg: undefined,
    });
    expect(hourly[24]).toMatchObject({
      conditionCode: 'FreezingRain',
      precipChance: 0.8,
      windDirectionDeg: 90,
    });
  });

  test("has computed sun times within 3 minutes of ECCC's", async () => {
    const { daily } = await fetchPageSnapshot(feature);
    for (const event of ['sunrise', 'sunset']) {
      const errorMs = daily[0]![event] - Date.parse(feature.properties.riseSet[event].en);
      expect(Math.abs(errorMs)).toBeLessThan(3 * MINUTE_MS);
    }
  });

  test('takes only the missing temperatures from the sample model when visible', async () => {
    const { daily } = await fetchPageSnapshot(feature, VISIBLE);
    expect(daily.slice(4)).toMatchObject([
      { highC: -17, lowC: -25 },
      { highC: -12, lowC: expect.any(Number) },
      { highC: expect.any(Number), lowC: expect.any(Number) },
    ]);
  });
});

test('Ottawa in the afternoon takes its chances from the prose', async () => {
  const snapshot = await fetchPageSnapshot(
    readJson('citypage_on-118_ottawa_2025-12-24T18Z').features[0],
  );

  expect(snapshot.current).toMatchObject({
    temperatureC: -6.8,
    conditionCode: 'Cloudy',
    windDirectionDeg: 262,
  });
  expect(snapshot.current.feelsLikeC).toBeCloseTo(-14, 0);
  expect(summarizeDays(snapshot)).toEqual([
    ['2025-12-24', -3, -9, 'PartlyCloudy', 0.4],
    ['2025-12-25', -4, -22, 'Flurries', 0.4],
    ['2025-12-26', -13, -14, 'Cloudy', 0.4],
    ['2025-12-27', -9, -22, 'PartlyCloudy', 0],
    ['2025-12-28', -8, -9, 'Clear', 0.3],
    ['2025-12-29', -5, -13, 'Snow', 0.6],
    ['2025-12-30', -9, undefined, 'PartlyCloudy', 0],
  ]);
});

test('Ottawa South takes its gust from the first hour', async () => {
  const { current, daily } = await fetchPageSnapshot(
    readJson('citypage_on-52_ottawa-south_2025-12-25T15Z').features[0],
  );
  expect(current).toMatchObject({
    temperatureC: -5.2,
    windSpeedKph: 29,
    windGustKph: 40,
    uvIndex: 1,
  });
  expect(daily[0]).toMatchObject({ date: '2025-12-25', highC: -4, lowC: -21 });
});

test('Huntingdon in the evening takes its condition from the first hour, and has no high', async () => {
  const snapshot = await fetchPageSnapshot(readJson('citypage_qc-68_huntingdon_2026-03-23T01Z'));
  expect(snapshot.current).toMatchObject({ temperatureC: -1.7, conditionCode: 'MostlyCloudy' });
  expect(summarizeDays(snapshot).slice(0, 2)).toEqual([
    ['2026-03-22', undefined, -5, 'Snow', 0.8],
    ['2026-03-23', 0, -8, 'Snow', 0.8],
  ]);
});

test.each([
  [0, 25.5],
  [1, 24.1],
])('trimmed Québec site %i serves without hours or an issue time', async (index, temperatureC) => {
  const snapshot = await fetchPageSnapshot(
    readJson('citypage_quebec-two-sites_2026-08-08T21Z_trimmed').features[index],
  );
  expect(snapshot.current).toMatchObject({ temperatureC, windGustKph: undefined });
  expect(snapshot.daily.slice(0, 2)).toMatchObject([
    { date: '2026-08-08', lowC: 19, conditionCode: 'ScatteredThunderstorms' },
    { date: '2026-08-09', highC: 27, conditionCode: 'Showers' },
  ]);
});

describe('alerts', () => {
  test('a warning over six zones and a statement without a color', async () => {
    const collection = readJson('alerts_toronto-area_2026-03-06');
    expect(await fetchAlertSnapshot(collection)).toMatchObject({
      areAlertsChecked: true,
      alerts: [
        {
          id: '1618115311375151707202603050503',
          headline: 'Freezing rain warning',
          severity: 'moderate',
          agency: 'Environment and Climate Change Canada',
          expires: Date.parse('2026-03-06T08:04:06.795Z'),
          description: collection.features[0].properties.alert_text_en,
        },
        { headline: 'Special weather statement', severity: 'minor' },
      ],
    });
  });

  test('a bulletin that expires before its event is effective from its publication', async () => {
    const { alerts } = await fetchAlertSnapshot({
      features: [readJson('alert-feature_les-suetes_2026-10-13')],
    });
    expect(alerts).toMatchObject([
      {
        headline: 'Les Suêtes wind warning',
        effective: Date.parse('2026-10-13T07:54:58.591Z'),
        expires: Date.parse('2026-10-13T23:54:58.591Z'),
      },
    ]);
  });

  test('an empty collection', async () => {
    expect(await fetchAlertSnapshot(readJson('alerts_empty_2026-03-23'))).toMatchObject({
      alerts: [],
      areAlertsChecked: true,
    });
  });
});
