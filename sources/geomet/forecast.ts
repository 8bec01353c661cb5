/** What the city page and the model each produce, and the helpers that both use. */
import { range } from 'es-toolkit/math';
import { isNotNil } from 'es-toolkit/predicate';

import {
  FORECAST_DAY_COUNT,
  type Conditions,
  type DailyForecast,
  type HourlyForecast,
} from '@/core/forecast/types';
import type { Coordinates } from '@/core/geo';
import { addLocalDays, getLocalDate, type LocalDate, type Timestamp } from '@/core/time';

export interface ForecastContext {
  position: Coordinates;
  timezone: string;
  now: Timestamp;
}

export interface SourceForecast {
  current?: Conditions;
  /** Ascending, from the current hour at the earliest. */
  hourly: HourlyForecast[];
  daily: DailyForecast[];
}

export function listForecastDates({
  now,
  timezone,
}: Omit<ForecastContext, 'position'>): LocalDate[] {
  const today = getLocalDate(now, timezone);
  return range(FORECAST_DAY_COUNT).map((dayIndex) => addLocalDays(today, dayIndex));
}

export function selectByDate<TItem extends { time: Timestamp }>(
  items: TItem[],
  date: LocalDate,
  timezone: string,
): TItem[] {
  return items.filter(({ time }) => getLocalDate(time, timezone) === date);
}

/** Returns `undefined` if none of `values` is a number. */
export function getMaximum(values: (number | undefined)[]): number | undefined {
  const numbers = values.filter(isNotNil);
  return numbers.length > 0 ? Math.max(...numbers) : undefined;
}
