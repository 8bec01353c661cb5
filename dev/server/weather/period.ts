/** The sample weather over a span of hours, such as a day or a night. */
import { maxBy, meanBy, range, sumBy } from 'es-toolkit';

import type { Coordinates } from '@/core/geo';
import { HOUR_MS, type Timestamp } from '@/core/time';
import { getCloudCondition } from '@/sources/geomet/meteorology';

import type { SampleRequest } from '../request';
import { getWeather, type SampleWeather } from './model';

const WET_PERIOD_MIN_MM = 0.2;

/** The weather at each whole UTC hour in `[start, end)`. */
export function getHourlyWeather(
  position: Coordinates,
  start: Timestamp,
  end: Timestamp,
  request: SampleRequest,
): SampleWeather[] {
  const firstHour = Math.ceil(start / HOUR_MS) * HOUR_MS;
  return range(firstHour, end, HOUR_MS).map((time) => getWeather(position, time, request));
}

export function summarizePeriod(hours: SampleWeather[]) {
  const temperaturesC = hours.map((hour) => hour.temperatureC);
  const precipitationMm = sumBy(hours, (hour) => hour.precipitationMmH);
  const wettestHour =
    precipitationMm >= WET_PERIOD_MIN_MM
      ? maxBy(hours, (hour) => hour.precipitationMmH)
      : undefined;
  const cloudCover = meanBy(hours, (hour) => hour.cloudCover);
  return {
    highC: Math.max(...temperaturesC),
    lowC: Math.min(...temperaturesC),
    conditionCode: wettestHour?.conditionCode ?? getCloudCondition(cloudCover),
    precipitationMm,
    precipChance: Math.max(...hours.map((hour) => hour.precipChance)),
    precipType: wettestHour?.precipType,
    maxUvIndex: Math.max(...hours.map((hour) => hour.uvIndex)),
  };
}
