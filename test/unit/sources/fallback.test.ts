import { range } from 'es-toolkit';
import { describe, expect, test } from 'vitest';

import { SourceError } from '@/core/errors';
import { MINUTE_MS } from '@/core/time';

import { HIDDEN, PARIS, setUpGeoMet, setUpProvider, TORONTO, VISIBLE } from './fixtures';

describe.each(['401', '429', '500', 'html', 'truncated'] as const)('after fault %s', (fault) => {
  test.each([
    [TORONTO, { source: 'geomet-city-page', areAlertsChecked: true }],
    [PARIS, { source: 'geomet-model', areAlertsChecked: false }],
  ])('GeoMet serves $name', async (place, expected) => {
    const { provider } = await setUpProvider({ scenario: { weatherKitFault: fault } });
    expect(await provider.fetchForecast(place, VISIBLE)).toMatchObject(expected);
  });

  test('of both sources the forecast fails within 20 requests', async () => {
    const scenario = { weatherKitFault: fault, geoMetFault: fault };
    const { provider, server } = await setUpProvider({ scenario });
    await expect(provider.fetchForecast(PARIS, VISIBLE)).rejects.toBeInstanceOf(SourceError);
    expect(server.requests.length).toBeLessThanOrEqual(20);
  });
});

test.each(['offline', 'timeout'] as const)(
  'a failure of kind %s does not fall back',
  async (kind) => {
    const { clients, createProvider, server } = await setUpProvider();
    const weatherKit = {
      ...server.client,
      getJson: () => Promise.reject(new SourceError(kind, '')),
    };
    const provider = createProvider({ clients: { ...clients, weatherKit } });

    await expect(provider.fetchForecast(TORONTO, VISIBLE)).rejects.toMatchObject({ kind });
    expect(server.requests).toEqual([]);
  },
);

test('without credentials only GeoMet is asked', async () => {
  const { provider, takeRequestCounts } = await setUpGeoMet();
  await provider.fetchForecast(TORONTO, HIDDEN);
  expect(takeRequestCounts()).toEqual({ weatherKit: 0, geoMetApi: 3, geoMetWms: 0 });
});

test('after one refusal, 20 more places go to GeoMet without asking WeatherKit', async () => {
  const { provider, takeRequestCounts } = await setUpProvider({
    scenario: { weatherKitFault: '429' },
  });
  await provider.fetchForecast(TORONTO, HIDDEN);
  await Promise.all(range(20).map(() => provider.fetchForecast(TORONTO, HIDDEN)));
  expect(takeRequestCounts()).toEqual({ weatherKit: 1, geoMetApi: 1 + 2 * 21, geoMetWms: 0 });
});

test.each([
  [3, 'geomet-city-page'],
  [5, 'weatherkit'],
  [-60, 'weatherkit'],
])('%i minutes after a refusal the source is %s', async (minutes, source) => {
  const { provider, server, clock } = await setUpProvider({ scenario: { weatherKitFault: '500' } });
  await provider.fetchForecast(TORONTO, HIDDEN);
  server.scenario.weatherKitFault = undefined;
  clock.time += minutes * MINUTE_MS;

  expect(await provider.fetchForecast(TORONTO, HIDDEN)).toMatchObject({ source });
});
