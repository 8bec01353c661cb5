/** Assembles the forecast part of a snapshot from a city page, the model, or both. */
import { isNotNil } from 'es-toolkit/predicate';

import { SourceError } from '@/core/errors';
import type { DailyForecast, ForecastSnapshot } from '@/core/forecast/types';
import { computeSunTimes } from '@/core/sun';
import { getLocalDate } from '@/core/time';

import {
  listForecastDates,
  selectByDate,
  type ForecastContext,
  type SourceForecast,
} from './forecast';

/** Fills what `page` lacks from `model`, whose hours start after those of `page`. */
export function mergeForecasts(
  page: SourceForecast,
  model: SourceForecast,
  timezone: string,
): SourceForecast {
  const daily = model.daily.map(({ date, highC, lowC, ...modelDay }): DailyForecast => {
    const pageDay = page.daily.find((day) => day.date === date);
    // A modeled extreme is widened, so that none of the page's temperatures lies beyond it.
    const hourlyC = selectByDate(page.hourly, date, timezone).map((hour) => hour.temperatureC);
    const pageC = [pageDay?.highC, pageDay?.lowC, ...hourlyC].filter(isNotNil);
    return {
      date,
      highC: pageDay?.highC ?? (highC === undefined ? undefined : Math.max(highC, ...pageC)),
      lowC: pageDay?.lowC ?? (lowC === undefined ? undefined : Math.min(lowC, ...pageC)),
      conditionCode: pageDay?.conditionCode ?? modelDay.conditionCode,
      precipChance: pageDay?.precipChance ?? modelDay.precipChance,
    };
  });
  return { current: page.current, hourly: [...page.hourly, ...model.hourly], daily };
}

/** Cuts `forecast` to the forecast dates and adds sun times. */
export function completeForecast(
  { current, hourly, daily }: SourceForecast,
  context: ForecastContext,
): Pick<
  ForecastSnapshot,
  'coordinates' | 'timezone' | 'fetchedAt' | 'current' | 'hourly' | 'daily'
> {
  if (!current) throw new SourceError('malformed', 'The model has no current temperature');

  const { position, timezone, now } = context;
  const dates = listForecastDates(context);
  return {
    coordinates: position,
    timezone,
    fetchedAt: now,
    current,
    hourly: hourly.filter(({ time }) => dates.includes(getLocalDate(time, timezone))),
    daily: daily.map((day) => ({ ...day, ...computeSunTimes(position, day.date, timezone) })),
  };
}
