/**
 * Chooses the model values to request. Each costs one request, so the first 24 hours are sampled
 * finely and the later days coarsely.
 */
import { sortBy, uniqBy } from 'es-toolkit/array';
import { range } from 'es-toolkit/math';

import { FORECAST_DAY_COUNT } from '@/core/forecast/types';
import {
  addLocalDays,
  DAY_MS,
  floorTime,
  getLocalDate,
  getLocalTimestamp,
  HOUR_MS,
  type LocalDate,
  type Timestamp,
} from '@/core/time';

import { listForecastDates } from '../forecast';
import type { Quantity } from './layers';

/** A plan covers every forecast made this long after it, so refreshes can reuse its values. */
export const PLAN_LIFETIME_MS = 6 * HOUR_MS;
/** Beyond about 60 hours, the model has only the UTC hours that are multiples of this step. */
export const COARSE_STEP_MS = 3 * HOUR_MS;
export const HALF_DAY_MS = DAY_MS / 2;
export const COLDEST_LOCAL_HOUR = 6;
export const WARMEST_LOCAL_HOUR = 15;

/** The step within the first 24 hours, and the local hours sampled on each day after them. */
const SCHEDULES: { quantity: Quantity; fineStepHours: number; localHours: number[] }[] = [
  {
    quantity: 'temperatureC',
    fineStepHours: 3,
    localHours: [COLDEST_LOCAL_HOUR, WARMEST_LOCAL_HOUR, 21],
  },
  { quantity: 'cloudCover', fineStepHours: 4, localHours: [0, 12] },
  { quantity: 'windSpeedKph', fineStepHours: 8, localHours: [12] },
  { quantity: 'windDirectionDeg', fineStepHours: 8, localHours: [12] },
  { quantity: 'precipChance', fineStepHours: 3, localHours: [] },
];

const CURRENT_QUANTITIES: Quantity[] = [
  'temperatureC',
  'dewPointC',
  'cloudCover',
  'windSpeedKph',
  'windGustKph',
  'windDirectionDeg',
  'pressureHpa',
  'uvIndex',
  'precipMmH',
];

export interface ModelQuery {
  quantity: Quantity;
  time: Timestamp;
}

/** `supplement` leaves out the current conditions and the first 24 hours: a city page has them. */
export type PlanScope = 'full' | 'supplement';

export const getQueryKey = ({ quantity, time }: ModelQuery) => `${quantity}@${time}`;

export const roundTime = (time: Timestamp, stepMs: number) => floorTime(time + stepMs / 2, stepMs);

function getCoarseTimes(date: LocalDate, localHours: number[], timezone: string): Timestamp[] {
  return localHours.map((hour) =>
    roundTime(getLocalTimestamp(date, hour, timezone), COARSE_STEP_MS),
  );
}

function planFirstDay(start: Timestamp): ModelQuery[] {
  return SCHEDULES.flatMap(({ quantity, fineStepHours }) =>
    range(start, start + DAY_MS, fineStepHours * HOUR_MS).map((time) => ({ quantity, time })),
  );
}

function planLaterDays(start: Timestamp, lastHour: Timestamp, timezone: string): ModelQuery[] {
  const end = Math.ceil(lastHour / COARSE_STEP_MS) * COARSE_STEP_MS;
  const dates = listForecastDates({ now: start, timezone });
  const instantQueries = SCHEDULES.flatMap(({ quantity, localHours }) => {
    const innerTimes = dates
      .flatMap((date) => getCoarseTimes(date, localHours, timezone))
      .filter((time) => start < time && time < end);
    const times = innerTimes.length > 0 ? [start, ...innerTimes, end] : [start];
    return times.map((time) => ({ quantity, time }));
  });
  const periodQueries = range(floorTime(start, HALF_DAY_MS), lastHour + HOUR_MS, HALF_DAY_MS).map(
    (periodStart): ModelQuery => ({
      quantity: 'halfDayPrecipChance',
      time: periodStart + HALF_DAY_MS,
    }),
  );
  return [...instantQueries, ...periodQueries];
}

/** Sorted by time. Only the queries for the current conditions depend on `now`. */
export function planQueries(
  scope: PlanScope,
  timezone: string,
  plannedAt: Timestamp,
  now: Timestamp,
): ModelQuery[] {
  const start = floorTime(plannedAt, HOUR_MS);
  const endDate = addLocalDays(
    getLocalDate(plannedAt + PLAN_LIFETIME_MS, timezone),
    FORECAST_DAY_COUNT,
  );
  const lastHour = floorTime(getLocalTimestamp(endDate, 0, timezone) - 1, HOUR_MS);

  const extremeHours = [COLDEST_LOCAL_HOUR, WARMEST_LOCAL_HOUR];
  const todayExtremes = getCoarseTimes(
    getLocalDate(plannedAt, timezone),
    extremeHours,
    timezone,
  ).map((time): ModelQuery => ({ quantity: 'temperatureC', time }));
  const queries = [...todayExtremes, ...planLaterDays(start + DAY_MS, lastHour, timezone)];
  if (scope === 'full') {
    const time = roundTime(now, HOUR_MS);
    queries.push(
      ...CURRENT_QUANTITIES.map((quantity) => ({ quantity, time })),
      ...planFirstDay(start),
    );
  }
  return sortBy(uniqBy(queries, getQueryKey), ['time']);
}
