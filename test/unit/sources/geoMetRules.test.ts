import { range } from 'es-toolkit';
import * as fc from 'fast-check';
import { describe, expect, test } from 'vitest';

import { floorTime, getLocalTimestamp, HOUR_MS } from '@/core/time';
import { computeFeelsLikeC, computeHumidity } from '@/sources/geomet/meteorology';
import { buildModelForecast } from '@/sources/geomet/model/forecast';
import { getQueryKey, planQueries } from '@/sources/geomet/model/plan';
import { groupSamples, interpolateValue } from '@/sources/geomet/model/series';
import { parseServiceException } from '@/sources/geomet/wms';

describe('a plan, in any zone and at any time within its 6 hours,', () => {
  const situations = fc.record({
    timezone: fc.constantFrom(...Intl.supportedValuesOf('timeZone')),
    plannedAt: fc.noBias(fc.integer({ min: Date.UTC(2026, 0), max: Date.UTC(2027, 0) })),
    ageMs: fc.integer({ min: 0, max: 6 * HOUR_MS - 1 }),
  });
  const checkProperty = (predicate) =>
    fc.assert(fc.property(situations, predicate), { seed: 1, numRuns: 150 });

  test('leaves 3 of 110 requests for Canada, and adds at most 10 later', () => {
    checkProperty(({ timezone, plannedAt, ageMs }) => {
      const firstKeys = planQueries('full', timezone, plannedAt, plannedAt).map(getQueryKey);
      const laterKeys = planQueries('full', timezone, plannedAt, plannedAt + ageMs).map(
        getQueryKey,
      );
      expect(firstKeys.length).toBeLessThanOrEqual(107);
      expect(laterKeys.filter((key) => !firstKeys.includes(key)).length).toBeLessThanOrEqual(10);
    });
  });

  test('covers every hour and both extremes of 7 days', () => {
    checkProperty(({ timezone, plannedAt, ageMs }) => {
      const now = plannedAt + ageMs;
      const samples = planQueries('full', timezone, plannedAt, now).map((query) => ({
        ...query,
        value: 1,
      }));
      const { daily, hourly } = buildModelForecast(samples, {
        position: { lat: 0, lon: 0 },
        timezone,
        now,
      });

      const end = getLocalTimestamp(daily[6]!.date, 24, timezone);
      const expectedHours = range(floorTime(now, HOUR_MS), end, HOUR_MS).map((time) => ({
        time,
        precipChance: 1,
        windSpeedKph: 1,
      }));
      expect(hourly.filter(({ time }) => time < end)).toMatchObject(expectedHours);
      expect(daily).toMatchObject(Array(7).fill({ highC: 1, lowC: 1, precipChance: 1 }));
    });
  });
});

test('wind direction is interpolated the short way through north', () => {
  const series = groupSamples([
    { quantity: 'windDirectionDeg', time: 0, value: 350 },
    { quantity: 'windDirectionDeg', time: 4, value: 30 },
  ]);
  expect([1, 2].map((time) => interpolateValue(series, 'windDirectionDeg', time))).toEqual([0, 10]);
});

test.each([
  [{ temperatureC: -20, windSpeedKph: 30 }, -33],
  [{ temperatureC: -20, windSpeedKph: 0 }, -20],
  [{ temperatureC: 15 }, 15],
  [{ temperatureC: 32.2, humidity: 0.7 }, 41],
])('%j feels like %i °C', (conditions, expectedC) => {
  expect(computeFeelsLikeC(conditions)).toBeCloseTo(expectedC, 0);
});

test('feels-like is missing if its formula lacks an input', () => {
  expect(computeFeelsLikeC({ temperatureC: -20 })).toBeUndefined();
});

test('20 °C with a dew point of 9.3 °C is 50% humidity', () => {
  expect(computeHumidity(20, 9.3)).toBeCloseTo(0.5, 2);
});

test.each([
  [
    '<ServiceExceptionReport><ServiceException>Busy</ServiceException></ServiceExceptionReport>',
    { message: 'Busy' },
  ],
  ['<html><h1>Busy</h1></html>', undefined],
  ['<ServiceExceptionReport><Servi', undefined],
])('the exception in %s is %j', (body, expected) => {
  expect(parseServiceException(body)).toEqual(expected);
});
