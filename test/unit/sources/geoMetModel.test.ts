import { describe, expect, test, vi } from 'vitest';

import { SourceError } from '@/core/errors';
import { HOUR_MS, MINUTE_MS } from '@/core/time';
import { getWeather } from '@/dev/server/weather/model';

import { CHICAGO, failLayer, HIDDEN, PARIS, setUpGeoMet, VISIBLE } from './fixtures';

const PARIS_GRID_POINT = { lat: 48.9, lon: 2.4 };

describe('values', () => {
  test("are the model's, in the app's units", async () => {
    const { provider, clock } = await setUpGeoMet({ now: '2026-05-13T14:00:00Z' });
    const { current } = await provider.fetchForecast(PARIS, VISIBLE);

    const expected = getWeather(PARIS_GRID_POINT, clock.time, { time: clock.time, scenario: {} });
    for (const field of [
      'temperatureC',
      'feelsLikeC',
      'humidity',
      'windSpeedKph',
      'windGustKph',
      'windDirectionDeg',
      'pressureHpa',
      'uvIndex',
    ]) {
      expect(current[field], field).toBeCloseTo(expected[field], 2);
    }
    expect(current.visibilityKm).toBeUndefined();
  });

  test('are interpolated to within 3 °C of every hour', async () => {
    const { provider, clock } = await setUpGeoMet();
    const { hourly } = await provider.fetchForecast(PARIS, VISIBLE);

    const request = { time: clock.time, scenario: {} };
    const errorsC = hourly.map(({ time, temperatureC }) =>
      Math.abs(temperatureC - getWeather(PARIS_GRID_POINT, time, request).temperatureC),
    );
    expect(errorsC).toHaveLength(8 + 6 * 24);
    expect(Math.max(...errorsC)).toBeLessThan(3);
  });

  test.each([
    ['rain', 'Rain'],
    ['snow', 'Snow'],
    ['clear-day', 'Clear'],
  ] as const)('under a %s sky read as %s', async (sky, conditionCode) => {
    const { provider } = await setUpGeoMet({ scenario: { sky } });
    const { current } = await provider.fetchForecast(PARIS, VISIBLE);
    expect(current.conditionCode).toBe(conditionCode);
  });

  test('of a failed layer are the only ones missing', async () => {
    const { provider, server } = await setUpGeoMet();
    server.interceptResponses(failLayer('GDPS_15km_Pressure_MSL'));
    const snapshot = await provider.fetchForecast(PARIS, VISIBLE);
    server.interceptResponses((_, response) => response);
    const recovered = await provider.fetchForecast(PARIS, VISIBLE);

    expect(recovered.current.pressureHpa).toBeGreaterThan(900);
    expect(snapshot.current).toEqual({ ...recovered.current, pressureHpa: undefined });
    expect(snapshot.daily).toEqual(recovered.daily);
  });

  test('give a day no high if its afternoon sample is missing', async () => {
    const { provider, server } = await setUpGeoMet();
    server.interceptResponses((url, response) =>
      url.searchParams.get('TIME') === '2026-05-16T12:00:00Z' ? Response.json({}) : response,
    );
    const { daily } = await provider.fetchForecast(PARIS, VISIBLE);
    expect(daily[3]).toMatchObject({ highC: undefined, lowC: expect.any(Number) });
  });
});

describe('requests', () => {
  test('are not sent for a hidden place', async () => {
    const { provider, server } = await setUpGeoMet();
    await expect(provider.fetchForecast(PARIS, HIDDEN)).rejects.toMatchObject({ kind: 'deferred' });
    expect(server.requests).toEqual([]);
  });

  test.each([
    ['no layer', 'none'],
    ['the cloud layer', 'GDPS_15km_TotalCloudCover'],
  ])('number at most 110, then 10 for 6 hours, if %s fails', async (_, layerName) => {
    const { createProvider, clock, server, takeRequestCounts } = await setUpGeoMet({
      now: '2026-05-13T19:40:00Z',
    });
    server.interceptResponses(failLayer(layerName));
    await createProvider().fetchForecast(PARIS, VISIBLE);
    expect(takeRequestCounts().geoMetWms).toBeLessThanOrEqual(110);

    for (const minutes of [5, 60, 120, 174]) {
      clock.time += minutes * MINUTE_MS;
      await createProvider().fetchForecast(PARIS, VISIBLE);
      expect(takeRequestCounts().geoMetWms).toBeLessThanOrEqual(10);
    }
  });

  test('are shared by simultaneous refreshes in one grid cell', async () => {
    const { provider, server } = await setUpGeoMet();
    const places = [PARIS, { ...PARIS, lat: 48.86 }];
    await Promise.all(places.map((place) => provider.fetchForecast(place, VISIBLE)));
    expect(server.requests.length).toBeLessThanOrEqual(110);
  });

  test('run six at a time across all places', async () => {
    const { createProvider, clients, server } = await setUpGeoMet();
    let activeCount = 0;
    let maxActiveCount = 0;
    function getText(path, options) {
      maxActiveCount = Math.max(maxActiveCount, ++activeCount);
      return server.client.getText(path, options).finally(() => activeCount--);
    }
    const provider = createProvider({
      clients: { ...clients, geoMetWms: { ...server.client, getText } },
    });

    await Promise.all([PARIS, CHICAGO].map((place) => provider.fetchForecast(place, VISIBLE)));

    expect(maxActiveCount).toBe(6);
  });

  test.each(['offline', 'timeout'] as const)('stop at the first %s failure', async (kind) => {
    const { createProvider, clients, server } = await setUpGeoMet();
    const getText = vi.fn().mockRejectedValue(new SourceError(kind, ''));
    const provider = createProvider({
      clients: { ...clients, geoMetWms: { ...server.client, getText } },
    });

    await expect(provider.fetchForecast(PARIS, VISIBLE)).rejects.toMatchObject({ kind });
    expect(getText.mock.calls.length).toBeLessThanOrEqual(6);
  });

  test('stop for every place on a 429', async () => {
    const { provider, server } = await setUpGeoMet({ scenario: { geoMetFault: '429' } });
    for (const place of [PARIS, CHICAGO]) {
      await expect(provider.fetchForecast(place, VISIBLE)).rejects.toMatchObject({ status: 429 });
    }
    expect(server.requests).toHaveLength(6);
  });

  test('resume after a 429 without repeating the answered ones', async () => {
    const { provider, server, clock, takeRequestCounts } = await setUpGeoMet();
    let responseCount = 0;
    server.interceptResponses((_, response) =>
      ++responseCount === 50 ? new Response('', { status: 429 }) : response,
    );
    await expect(provider.fetchForecast(PARIS, VISIBLE)).rejects.toMatchObject({ status: 429 });
    clock.time += 2 * MINUTE_MS;

    const { hourly } = await provider.fetchForecast(PARIS, VISIBLE);

    expect(hourly).toHaveLength(8 + 6 * 24);
    expect(takeRequestCounts().geoMetWms).toBeLessThanOrEqual(110);
  });
});

describe('the cache', () => {
  test('drops its own values after 6 hours, and no others', async () => {
    const { provider, cache, clock } = await setUpGeoMet();
    cache.items.set('snapshot', 'kept');
    await provider.fetchForecast(PARIS, VISIBLE);
    clock.time += 6 * HOUR_MS;
    await provider.fetchForecast(CHICAGO, VISIBLE);
    expect(await cache.getAllKeys()).toEqual(['snapshot', 'geomet.model.v1.41.85_-87.6']);
  });

  test.each(['{"createdAt":17', '{"createdAt":1778682000000,"value":7}'])(
    'costs no forecast if it holds %s',
    async (json) => {
      const { provider, createProvider, cache } = await setUpGeoMet();
      const expected = await provider.fetchForecast(PARIS, VISIBLE);
      for (const key of cache.items.keys()) cache.items.set(key, json);
      expect(await createProvider().fetchForecast(PARIS, VISIBLE)).toEqual(expected);
    },
  );

  test('costs no forecast and no repeated request if every call fails', async () => {
    const rejectCall = () => Promise.reject(new Error('Disk failure'));
    const cache = {
      getItem: rejectCall,
      setItem: rejectCall,
      removeItem: rejectCall,
      getAllKeys: rejectCall,
    };
    const { provider, takeRequestCounts } = await setUpGeoMet({ cache });
    const expected = await provider.fetchForecast(PARIS, VISIBLE);
    takeRequestCounts();

    expect(await provider.fetchForecast(PARIS, VISIBLE)).toEqual(expected);
    expect(takeRequestCounts().geoMetWms).toBe(0);
  });
});
