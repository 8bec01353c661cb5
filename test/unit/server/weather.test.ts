import { meanBy, range } from 'es-toolkit';
import * as fc from 'fast-check';
import { expect, test } from 'vitest';

import { describeCondition, SKY_GROUPS } from '@/core/forecast/conditions';
import { DAY_MS, MINUTE_MS } from '@/core/time';
import { SAMPLE_POSITION } from '@/dev/scenario';
import { getPrecipitationMmH } from '@/dev/server/weather/fields';
import { getWeather } from '@/dev/server/weather/model';
import { getHourlyWeather, summarizePeriod } from '@/dev/server/weather/period';

const times = fc.noBias(fc.integer({ min: Date.UTC(2022, 0), max: Date.UTC(2035, 0) }));
const positions = fc.record({
  lat: fc.integer({ min: -90, max: 90 }),
  lon: fc.integer({ min: -180, max: 180 }),
});
const checkProperty = (predicate) =>
  fc.assert(fc.property(times, positions, predicate), { seed: 1, numRuns: 300 });

function summarizeDays(position, firstDate, dayCount) {
  const request = { time: Date.parse(firstDate), scenario: {} };
  return range(request.time, request.time + dayCount * DAY_MS, DAY_MS).map((start) =>
    summarizePeriod(getHourlyWeather(position, start, start + DAY_MS, request)),
  );
}

test('the sample position is always dry now, with rain and no snow within the hour', () => {
  checkProperty((time) => {
    const getMinute = (minute) =>
      getWeather(SAMPLE_POSITION, time + minute * MINUTE_MS, { time, scenario: {} });
    expect(getMinute(0).precipitationMmH).toBe(0);
    expect(getMinute(45).precipitationMmH).toBeGreaterThan(0);
    expect(getMinute(45).precipType).toBe('rain');
  });
});

test('the radar field agrees with the forecast', () => {
  checkProperty((time, position) => {
    const { precipitationMmH } = getWeather(position, time, { time, scenario: {} });
    expect(getPrecipitationMmH(position, time, time)).toBe(precipitationMmH);
  });
});

test('values are physically consistent everywhere', () => {
  checkProperty((time, position) => {
    const weather = getWeather(position, time, { time, scenario: {} });
    expect(Math.abs(weather.temperatureC)).toBeLessThan(50);
    expect(weather.dewPointC).toBeLessThan(weather.temperatureC);
    expect(weather.windGustKph).toBeGreaterThan(weather.windSpeedKph);
    expect(weather.isDaylight || weather.uvIndex === 0).toBe(true);
  });
});

test.each(SKY_GROUPS)('the scenario forces the %s sky everywhere', (sky) => {
  checkProperty((time, position) => {
    const { conditionCode, isDaylight } = getWeather(position, time, { time, scenario: { sky } });
    expect(describeCondition(conditionCode, isDaylight).sky.group).toBe(sky);
  });
});

test.each([
  ['Winnipeg in January', { lat: 49.9, lon: -97.1 }, '2026-01-01', -11],
  ['Winnipeg in July', { lat: 49.9, lon: -97.1 }, '2026-07-01', 26],
  ['Sydney in January', { lat: -33.9, lon: 151.2 }, '2026-01-01', 26],
  ['London in January', { lat: 51.5, lon: -0.1 }, '2026-01-01', 8],
  ['Singapore in July', { lat: 1.3, lon: 103.8 }, '2026-07-01', 31],
])('highs are plausible for %s', (_, position, firstDate, expectedC) => {
  const meanHighC = meanBy(summarizeDays(position, firstDate, 31), (day) => day.highC);
  expect(Math.abs(meanHighC - expectedC)).toBeLessThan(4);
});

test('between a fifth and a half of all days are wet', () => {
  const days = summarizeDays({ lat: 48.9, lon: 2.3 }, '2026-01-01', 200);
  const wetDayCount = days.filter((day) => day.precipType).length;
  expect(wetDayCount).toBeGreaterThan(40);
  expect(wetDayCount).toBeLessThan(100);
});
