import { countBy } from 'es-toolkit';
import { describe, expect, test } from 'vitest';

import { getLocalDate } from '@/core/time';

import { CHICAGO, createPlace, setUpProvider, TORONTO, VISIBLE } from './fixtures';

const KATHMANDU = createPlace('Kathmandu', 27.702, 85.321, 'Asia/Kathmandu', 'NP');

const countHoursByDate = ({ hourly, timezone }) =>
  countBy(hourly as { time: number }[], ({ time }) => getLocalDate(time, timezone));

async function fetchSnapshot(place, now) {
  const { provider } = await setUpProvider({ now });
  return provider.fetchForecast(place, VISIBLE);
}

async function fetchEditedSnapshot(editBody) {
  const { provider, editResponses } = await setUpProvider();
  editResponses('/weather/', editBody);
  return provider.fetchForecast(CHICAGO, VISIBLE);
}

test('one request names the position, the zone, the country and all five data sets', async () => {
  const { provider, server } = await setUpProvider();
  await provider.fetchForecast(CHICAGO, VISIBLE);

  expect(server.requests.map(({ url }) => url.pathname)).toEqual([
    '/api/v1/weather/en/41.878/-87.63',
  ]);
  expect(Object.fromEntries(server.requests[0]!.url.searchParams)).toEqual({
    dataSets: 'currentWeather,forecastDaily,forecastHourly,forecastNextHour,weatherAlerts',
    timezone: 'America/Chicago',
    country: 'US',
    countryCode: 'US',
  });
});

describe('days and hours', () => {
  test.each([
    ['2026-10-29T16:00:00Z', [24, 24, 24, 25, 24, 24, 24]],
    ['2026-03-05T16:00:00Z', [24, 24, 24, 23, 24, 24, 24]],
  ])('follow the clock change in the Toronto week from %s', async (now, expectedCounts) => {
    const snapshot = await fetchSnapshot(TORONTO, now);
    const counts = countHoursByDate(snapshot);
    expect(Object.values(counts)).toEqual(expectedCounts);
    expect(snapshot.daily.map(({ date }) => date)).toEqual(Object.keys(counts));
  });

  test("start on Auckland's date, not the device's", async () => {
    const auckland = createPlace('Auckland', -36.849, 174.763, 'Pacific/Auckland', 'NZ');
    const { daily } = await fetchSnapshot(auckland, '2026-06-11T22:00:00Z');
    expect(daily[0]?.date).toBe('2026-06-12');
  });

  test.each([
    [createPlace("St. John's", 47.565, -52.709, 'America/St_Johns', 'CA'), '2026-06-11T03:00:00Z'],
    [createPlace('Kolkata', 22.563, 88.363, 'Asia/Kolkata', 'IN'), '2026-06-10T19:00:00Z'],
    [KATHMANDU, '2026-06-10T19:00:00Z'],
  ])('start at the first whole UTC hour after midnight in $name', async (place, expectedStart) => {
    const { hourly } = await fetchSnapshot(place, '2026-06-11T12:00:00Z');
    expect(hourly[0]?.time).toBe(Date.parse(expectedStart));
    expect(hourly).toHaveLength(168);
  });

  test("take their offset from Apple's midnight if the engine rejects the zone", async () => {
    const { provider, editResponses } = await setUpProvider({ now: '2026-06-11T20:00:00Z' });
    let kathmanduBody;
    editResponses('/weather/', (body) => Object.assign(body, (kathmanduBody ??= body)));
    const expected = await provider.fetchForecast(KATHMANDU, VISIBLE);

    const snapshot = await provider.fetchForecast({ ...KATHMANDU, timezone: 'Not/Known' }, VISIBLE);

    expect(snapshot).toEqual({ ...expected, timezone: '+05:45' });
  });

  test.each([
    ['2026-06-21T22:00:00Z', true],
    ['2026-12-21T11:00:00Z', false],
  ])('have no sunrise or sunset in Tromsø at %s', async (now, isDaylight) => {
    const tromso = createPlace('Tromsø', 69.649, 18.955, 'Europe/Oslo', 'NO');
    const { daily, current } = await fetchSnapshot(tromso, now);
    expect(daily[0]).toMatchObject({ sunrise: undefined, sunset: undefined });
    expect(current.isDaylight).toBe(isDaylight);
  });
});

describe('an invalid field', () => {
  test.each([
    ['windGust', 'strong', 'windGustKph'],
    ['humidity', 64, 'humidity'],
    ['pressure', -9999, 'pressureHpa'],
    ['visibility', null, 'visibilityKm'],
  ])('%s = %j costs that field alone', async (field, value, lostField) => {
    const expected = await fetchEditedSnapshot(() => {});
    const snapshot = await fetchEditedSnapshot((body) => (body.currentWeather[field] = value));
    expect(snapshot).toEqual({
      ...expected,
      current: { ...expected.current, [lostField]: undefined },
    });
  });

  test("in an hour's temperature costs that hour alone", async () => {
    const { hourly } = await fetchEditedSnapshot(
      (body) => (body.forecastHourly.hours[30].temperature = 900),
    );
    expect(hourly).toHaveLength(167);
  });
});

describe('minutes', () => {
  test('are wet only within a wet period of the summary', async () => {
    const { minutes } = await fetchEditedSnapshot((body) => {
      body.forecastNextHour.summary = [
        { startTime: '2026-05-13T14:20:00Z', endTime: '2026-05-13T14:22:00Z', condition: 'snow' },
        { startTime: '2026-05-13T14:22:00Z', condition: 'clear' },
      ];
    });
    expect(minutes?.filter((minute) => minute.precipType)).toMatchObject([
      { time: Date.parse('2026-05-13T14:20:00Z'), precipType: 'snow' },
      { time: Date.parse('2026-05-13T14:21:00Z'), precipType: 'snow' },
    ]);
  });

  test.each([
    ['missing', (body) => delete body.forecastNextHour],
    ['empty', (body) => (body.forecastNextHour.minutes = [])],
    ['without a summary', (body) => (body.forecastNextHour.summary = [])],
    ['unavailable', (body) => (body.forecastNextHour.metadata.temporarilyUnavailable = true)],
  ])('are absent if the data set is %s', async (_, editBody) => {
    expect(await fetchEditedSnapshot(editBody)).toMatchObject({
      source: 'weatherkit',
      minutes: undefined,
    });
  });
});
