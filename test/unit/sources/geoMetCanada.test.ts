import { range } from 'es-toolkit';
import { describe, expect, test } from 'vitest';

import { floorTime, HOUR_MS } from '@/core/time';
import { SAMPLE_BULLETINS } from '@/dev/server/weather/alerts';

import { createPlace, HIDDEN, setUpGeoMet, TORONTO, VISIBLE } from './fixtures';

const ANY_NUMBER = expect.any(Number);

const failPath = (pathPart) => (url, response) =>
  url.pathname.includes(pathPart) ? new Response('', { status: 500 }) : response;

describe('the city page', () => {
  test.each([
    ['morning', '2026-05-13T14:20:00Z'],
    ['evening, when today has no high', '2026-05-14T03:20:00Z'],
    ['night, when the page has 6 days', '2026-05-13T07:20:00Z'],
  ])('and the model make a whole week in the %s', async (_, now) => {
    const { provider, clock } = await setUpGeoMet({ now });
    const { daily, hourly } = await provider.fetchForecast(TORONTO, VISIBLE);

    expect(daily).toEqual(
      range(13, 20).map((day) => ({
        date: `2026-05-${day}`,
        highC: ANY_NUMBER,
        lowC: ANY_NUMBER,
        conditionCode: expect.any(String),
        precipChance: ANY_NUMBER,
        sunrise: ANY_NUMBER,
        sunset: ANY_NUMBER,
      })),
    );
    expect(hourly.map(({ time }) => time)).toEqual(
      range(floorTime(clock.time, HOUR_MS), Date.parse('2026-05-20T04:00:00Z'), HOUR_MS),
    );
  });

  test('costs 2 requests for an ordinary refresh, also after a restart', async () => {
    const { provider, createProvider, clock, takeRequestCounts } = await setUpGeoMet();
    await provider.fetchForecast(TORONTO, VISIBLE);
    takeRequestCounts();
    clock.time += 5.9 * HOUR_MS;

    await createProvider().fetchForecast(TORONTO, VISIBLE);

    expect(takeRequestCounts()).toEqual({ weatherKit: 0, geoMetApi: 2, geoMetWms: 0 });
  });

  test('of a hidden place is partial', async () => {
    const { provider } = await setUpGeoMet();
    const { isPartial, hourly, daily } = await provider.fetchForecast(TORONTO, HIDDEN);
    expect(isPartial).toBe(true);
    expect(hourly).toHaveLength(25);
    expect(daily[6]).toMatchObject({ highC: ANY_NUMBER, lowC: undefined });
  });

  test('of a hidden place is whole while its model values are cached', async () => {
    const { provider } = await setUpGeoMet();
    const expected = await provider.fetchForecast(TORONTO, VISIBLE);
    expect(await provider.fetchForecast(TORONTO, HIDDEN)).toEqual(expected);
  });

  test('serves alone if the model fails', async () => {
    const { provider, server } = await setUpGeoMet();
    server.interceptResponses(failPath('/geomet'));
    const { source, hourly } = await provider.fetchForecast(TORONTO, VISIBLE);
    expect(source).toBe('geomet-city-page');
    expect(hourly).toHaveLength(25);
  });

  test('gives way to the model if it fails', async () => {
    const { provider, server } = await setUpGeoMet();
    server.interceptResponses(failPath('/on-143'));
    expect(await provider.fetchForecast(TORONTO, VISIBLE)).toMatchObject({
      source: 'geomet-model',
      areAlertsChecked: true,
    });
  });

  test('is not used 50 km beyond its site, where alerts still are', async () => {
    const algonquin = createPlace('Algonquin', 45.837, -78.379, 'America/Toronto', 'CA');
    const { provider } = await setUpGeoMet({ scenario: { hasAlerts: true } });
    const { source, alerts } = await provider.fetchForecast(algonquin, VISIBLE);
    expect(source).toBe('geomet-model');
    expect(alerts).toHaveLength(2);
  });

  test('replaces an observation over 2 hours old with the first forecast hour', async () => {
    const { provider, editResponses } = await setUpGeoMet();
    editResponses('/on-143', ({ properties }) => {
      properties.currentConditions.timestamp.en = '2026-05-13T12:00:00Z';
      properties.hourlyForecastGroup.hourlyForecasts[0].temperature.value.en = 33;
    });
    const { current } = await provider.fetchForecast(TORONTO, HIDDEN);
    expect(current.temperatureC).toBe(33);
    expect(current.pressureHpa).toBeUndefined();
  });
});

describe('alerts', () => {
  test('appear once each with their text and link, without the ended one', async () => {
    const { provider, clock } = await setUpGeoMet({ scenario: { hasAlerts: true } });
    const { alerts } = await provider.fetchForecast(TORONTO, HIDDEN);
    const [{ id, text }] = SAMPLE_BULLETINS;
    expect(alerts).toMatchObject([
      {
        id,
        placeId: TORONTO.id,
        headline: 'High wind warning',
        severity: 'severe',
        expires: clock.time + HOUR_MS,
        description: text,
        detailsUrl: `https://weather.gc.ca/warnings/report_e.html?on-143#${id}`,
      },
      { headline: 'Flood watch', severity: 'moderate' },
    ]);
  });

  test('are unchecked if their request fails', async () => {
    const { provider, server } = await setUpGeoMet();
    server.interceptResponses(failPath('/weather-alerts'));
    expect(await provider.fetchForecast(TORONTO, HIDDEN)).toMatchObject({
      areAlertsChecked: false,
    });
  });

  test.each([
    ['an entry is unusable', (body) => (body.features[0] = {})],
    ['the list is incomplete', (body) => (body.numberMatched = 500)],
  ])('are unchecked if %s', async (_, editBody) => {
    const { provider, editResponses } = await setUpGeoMet();
    editResponses('/weather-alerts', editBody);
    expect(await provider.fetchForecast(TORONTO, HIDDEN)).toMatchObject({
      areAlertsChecked: false,
    });
  });
});

test('no request carries a number with more than 3 decimals', async () => {
  const { provider, server } = await setUpGeoMet();
  await provider.fetchForecast(TORONTO, VISIBLE);
  expect(server.requests.map(({ url }) => url.href).join()).not.toMatch(/\.\d{4}/);
});
