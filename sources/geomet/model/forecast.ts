/** Turns model samples into current conditions, hours and days. */
import { mean, range } from 'es-toolkit/math';
import { isNotNil } from 'es-toolkit/predicate';

import type { ConditionCode } from '@/core/forecast/conditions';
import type { Conditions, DailyForecast, HourlyForecast } from '@/core/forecast/types';
import { isSunUp } from '@/core/sun';
import {
  floorTime,
  getLocalDate,
  getLocalTimestamp,
  HOUR_MS,
  type LocalDate,
  type Timestamp,
} from '@/core/time';

import { computeFeelsLikeC, computeHumidity, getCloudCondition } from '../meteorology';
import {
  getMaximum,
  listForecastDates,
  selectByDate,
  type ForecastContext,
  type SourceForecast,
} from '../forecast';
import type { Quantity } from './layers';
import {
  COARSE_STEP_MS,
  COLDEST_LOCAL_HOUR,
  HALF_DAY_MS,
  roundTime,
  WARMEST_LOCAL_HOUR,
} from './plan';
import type { ModelSample } from './sampler';
import { getPrecipChance, groupSamples, interpolateValue, type ModelSeries } from './series';

const WET_MIN_MM_H = 0.1;
const WET_MIN_CHANCE = 0.5;
const SNOW_MAX_C = 0;
const MIXED_MAX_C = 1.5;

function getCondition(
  isWet: boolean,
  temperatureC: number,
  cloudCover?: number,
): ConditionCode | undefined {
  if (!isWet) return cloudCover === undefined ? undefined : getCloudCondition(cloudCover);
  if (temperatureC <= SNOW_MAX_C) return 'Snow';
  return temperatureC <= MIXED_MAX_C ? 'MixedRainAndSnow' : 'Rain';
}

function getConditions(
  series: ModelSeries,
  time: Timestamp,
): Omit<Conditions, 'isDaylight'> | undefined {
  const getValue = (quantity: Quantity) => interpolateValue(series, quantity, time);
  const temperatureC = getValue('temperatureC');
  if (temperatureC === undefined) return undefined;

  const dewPointC = getValue('dewPointC');
  const humidity = dewPointC === undefined ? undefined : computeHumidity(temperatureC, dewPointC);
  const windSpeedKph = getValue('windSpeedKph');
  const precipMmH = getValue('precipMmH');
  const isWet =
    precipMmH === undefined
      ? (getPrecipChance(series, time) ?? 0) >= WET_MIN_CHANCE
      : precipMmH >= WET_MIN_MM_H;
  return {
    temperatureC,
    conditionCode: getCondition(isWet, temperatureC, getValue('cloudCover')),
    feelsLikeC: computeFeelsLikeC({ temperatureC, windSpeedKph, humidity }),
    windSpeedKph,
    windGustKph: getValue('windGustKph'),
    windDirectionDeg: getValue('windDirectionDeg'),
    uvIndex: getValue('uvIndex'),
    pressureHpa: getValue('pressureHpa'),
    dewPointC,
    humidity,
  };
}

/** Without a sample near the usual hour of an extreme, the others would understate the range. */
function getTemperatureRange(
  series: ModelSeries,
  hours: HourlyForecast[],
  date: LocalDate,
  timezone: string,
) {
  const samples = selectByDate(series.temperatureC ?? [], date, timezone);
  const valuesC = [...samples.map(({ value }) => value), ...hours.map((hour) => hour.temperatureC)];
  const hasSampleNear = (localHour: number) => {
    const targetTime = getLocalTimestamp(date, localHour, timezone);
    return samples.some(({ time }) => Math.abs(time - targetTime) <= COARSE_STEP_MS / 2);
  };
  return {
    highC: hasSampleNear(WARMEST_LOCAL_HOUR) ? Math.max(...valuesC) : undefined,
    lowC: hasSampleNear(COLDEST_LOCAL_HOUR) ? Math.min(...valuesC) : undefined,
  };
}

function buildDay(
  series: ModelSeries,
  hours: HourlyForecast[],
  date: LocalDate,
  timezone: string,
): DailyForecast {
  const day = { date, ...getTemperatureRange(series, hours, date, timezone) };
  if (hours.length === 0) return day;

  // A 12-hour period counts for the day that contains its midpoint.
  const periods = (series.halfDayPrecipChance ?? []).filter(
    ({ time }) => getLocalDate(time - HALF_DAY_MS / 2, timezone) === date,
  );
  const instants = selectByDate(series.precipChance ?? [], date, timezone);
  const precipChance = getMaximum([...periods, ...instants].map(({ value }) => value));
  const cloudCovers = hours
    .map(({ time }) => interpolateValue(series, 'cloudCover', time))
    .filter(isNotNil);
  const conditionCode = getCondition(
    (precipChance ?? 0) >= WET_MIN_CHANCE,
    mean(hours.map((hour) => hour.temperatureC)),
    cloudCovers.length > 0 ? mean(cloudCovers) : undefined,
  );
  return { ...day, precipChance, conditionCode };
}

/** `samples` is sorted by time. The hours start at `firstHour`. */
export function buildModelForecast(
  samples: ModelSample[],
  context: ForecastContext,
  firstHour: Timestamp = floorTime(context.now, HOUR_MS),
): SourceForecast {
  const { position, timezone, now } = context;
  const series = groupSamples(samples);

  const lastHour = samples.at(-1)?.time ?? firstHour;
  const hourly = range(firstHour, lastHour + HOUR_MS, HOUR_MS).flatMap((time) => {
    const conditions = getConditions(series, time);
    if (!conditions) return [];
    const precipChance = getPrecipChance(series, time);
    return { ...conditions, time, precipChance, isDaylight: isSunUp(position, time) };
  });
  const current = getConditions(series, roundTime(now, HOUR_MS));
  return {
    current: current && { ...current, isDaylight: isSunUp(position, now) },
    hourly,
    daily: listForecastDates(context).map((date) =>
      buildDay(series, selectByDate(hourly, date, timezone), date, timezone),
    ),
  };
}
