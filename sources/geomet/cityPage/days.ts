/** Turns a city page's undated day and night periods into days. */
import { groupBy, uniqBy } from 'es-toolkit/array';

import { describeCondition } from '@/core/forecast/conditions';
import type { DailyForecast, HourlyForecast } from '@/core/forecast/types';
import { addLocalDays, getLocalDate, type LocalDate } from '@/core/time';

import { getMaximum, selectByDate, type ForecastContext } from '../forecast';
import type { CityPage } from './schema';

type Period = NonNullable<CityPage['forecastGroup']>['forecasts'][number];

const WEEKDAYS = ['Sunday', 'Monday', 'Tuesday', 'Wednesday', 'Thursday', 'Friday', 'Saturday'];
const PERIOD_NAMES = WEEKDAYS.flatMap((weekday) => [weekday, `${weekday} night`]);
const WET_SKY_GROUPS = ['rain', 'snow', 'storm'];

/** "Rain." with no figure means likely; ECCC's own hourly forecast gives such periods 80%. */
const LIKELY_CHANCE = 0.8;

const getModulo = (value: number, divisor: number) => ((value % divisor) + divisor) % divisor;

/**
 * The first period falls on the date with its weekday that is nearest to `issueDate`, and the
 * others in the week after it. Repeated periods are dropped.
 */
function addPeriodDates(periods: Period[], issueDate: LocalDate) {
  const namedPeriods = uniqBy(periods, ({ period }) => period)
    .map((period) => ({ ...period, nameIndex: PERIOD_NAMES.indexOf(period.period ?? '') }))
    .filter(({ nameIndex }) => nameIndex >= 0);
  const firstIndex = namedPeriods[0]?.nameIndex ?? 0;
  const weekdayOffset = Math.floor(firstIndex / 2) - new Date(issueDate).getUTCDay();
  const firstDate = addLocalDays(issueDate, getModulo(weekdayOffset + 3, WEEKDAYS.length) - 3);

  return namedPeriods.map(({ nameIndex, ...period }) => {
    const halfDayCount = (firstIndex % 2) + getModulo(nameIndex - firstIndex, PERIOD_NAMES.length);
    return { ...period, date: addLocalDays(firstDate, Math.floor(halfDayCount / 2)) };
  });
}

/** The chance exists only in the prose. */
function getPeriodChance({ textSummary, abbreviatedForecast }: Period): number | undefined {
  if (textSummary === undefined) return undefined;
  const matches = [...textSummary.matchAll(/\b(100|\d\d?) percent chance/gi)];
  if (matches.length > 0) return getMaximum(matches.map(([, percent]) => Number(percent) / 100));

  if (abbreviatedForecast?.icon === undefined) return undefined;
  const { sky } = describeCondition(abbreviatedForecast.icon, true);
  return WET_SKY_GROUPS.includes(sky.group) ? LIKELY_CHANCE : 0;
}

/** As on ECCC's own pages, a day's low is that of the night which follows it. */
function getTemperatureRange(periods: Period[]) {
  const temperatures = periods.flatMap((period) => period.temperatures ?? []);
  const highC = temperatures.find((temperature) => temperature.class === 'high')?.value;
  const lowC = temperatures.find((temperature) => temperature.class === 'low')?.value;
  const isNightWarmer = highC !== undefined && lowC !== undefined && lowC > highC;
  return isNightWarmer ? { highC: lowC, lowC: highC } : { highC, lowC };
}

export function buildDays(
  page: CityPage,
  hourly: HourlyForecast[],
  { timezone, now }: ForecastContext,
): DailyForecast[] {
  const issueDate = getLocalDate(
    page.forecastGroup?.timestamp ?? page.lastUpdated ?? now,
    timezone,
  );
  const datedPeriods = addPeriodDates(page.forecastGroup?.forecasts ?? [], issueDate);

  return Object.entries(groupBy(datedPeriods, ({ date }) => date)).map(([date, periods]) => ({
    date,
    ...getTemperatureRange(periods),
    conditionCode: periods[0]?.abbreviatedForecast?.icon,
    precipChance: getMaximum([
      ...periods.map(getPeriodChance),
      ...selectByDate(hourly, date, timezone).map((hour) => hour.precipChance),
    ]),
  }));
}
