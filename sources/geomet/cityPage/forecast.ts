/** Turns a city page into current conditions, hours and days. */
import { sortBy, uniqBy } from 'es-toolkit/array';
import { omit } from 'es-toolkit/object';

import { SourceError } from '@/core/errors';
import type { Conditions, HourlyForecast } from '@/core/forecast/types';
import { isSunUp } from '@/core/sun';
import { floorTime, HOUR_MS, type Timestamp } from '@/core/time';

import type { ForecastContext, SourceForecast } from '../forecast';
import { computeFeelsLikeC } from '../meteorology';
import { buildDays } from './days';
import type { CityPage } from './schema';

/** An observation or a forecast hour farther from now than this does not describe the present. */
const MAX_CURRENT_OFFSET_MS = 2 * HOUR_MS;

const isNearNow = (time: Timestamp | undefined, now: Timestamp) =>
  time !== undefined && Math.abs(now - time) <= MAX_CURRENT_OFFSET_MS;

function addComputedValues(
  values: Omit<Conditions, 'isDaylight'>,
  isDaylight: boolean,
): Conditions {
  return {
    ...values,
    isDaylight,
    feelsLikeC: computeFeelsLikeC(values),
    uvIndex: isDaylight ? values.uvIndex : 0,
  };
}

function buildHours(page: CityPage, { position, now }: ForecastContext): HourlyForecast[] {
  const entries = sortBy(page.hourlyForecastGroup?.hourlyForecasts ?? [], ['timestamp']);
  return uniqBy(entries, (entry) => entry.timestamp).flatMap((entry) => {
    const { timestamp: time, temperature: temperatureC, wind } = entry;
    if (temperatureC === undefined || time < floorTime(now, HOUR_MS)) return [];
    const values = {
      temperatureC,
      conditionCode: entry.iconCode,
      windSpeedKph: wind?.speed,
      windGustKph: wind?.gust,
      windDirectionDeg: wind?.direction,
      uvIndex: entry.uv,
    };
    return { ...addComputedValues(values, isSunUp(position, time)), time, precipChance: entry.lop };
  });
}

/** The observation, completed by the first forecast hour, or that hour alone if it is stale. */
function buildCurrent(
  observation: CityPage['currentConditions'],
  hours: HourlyForecast[],
  { position, now }: ForecastContext,
): Conditions | undefined {
  const isDaylight = isSunUp(position, now);
  const hour = hours.find(({ time }) => isNearNow(time, now));
  if (observation?.temperature === undefined || !isNearNow(observation.timestamp, now)) {
    return hour && addComputedValues(omit(hour, ['time', 'precipChance']), isDaylight);
  }

  const { wind, pressure } = observation;
  const isCalm = wind?.speed === 0;
  const values = {
    temperatureC: observation.temperature,
    conditionCode: observation.iconCode ?? hour?.conditionCode,
    windSpeedKph: wind?.speed,
    windGustKph: isCalm ? undefined : hour?.windGustKph,
    windDirectionDeg: isCalm ? undefined : wind?.bearing,
    uvIndex: hour?.uvIndex,
    pressureHpa: pressure?.value,
    pressureTrend: pressure?.tendency,
    dewPointC: observation.dewpoint,
    humidity: observation.relativeHumidity,
  };
  return addComputedValues(values, isDaylight);
}

export function buildPageForecast(page: CityPage, context: ForecastContext): SourceForecast {
  const hours = buildHours(page, context);
  const current = buildCurrent(page.currentConditions, hours, context);
  if (!current) throw new SourceError('malformed', 'City page has no current temperature');

  // The page's hours start with the next one, so the current conditions stand for this one.
  const time = floorTime(context.now, HOUR_MS);
  const hourly = hours[0]?.time === time ? hours : [{ ...current, time }, ...hours];
  return { current, hourly, daily: buildDays(page, hourly, context) };
}
