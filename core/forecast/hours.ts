import type { DisplayOptions } from '../settings';
import { joinParts } from '../text';
import { getLocalDate, type LocalDate, type Timestamp } from '../time';
import { formatHour } from '../timeFormat';
import { deriveChance, type ChanceView } from './chance';
import type { ConditionIconName } from './conditions';
import type { ForecastMoment } from './moment';
import { deriveSummary } from './summary';
import type { ForecastSnapshot, HourlyForecast } from './types';
import { deriveWind } from './wind';

export interface HourView {
  time: Timestamp;
  /** "Now", "15:00" or "3 PM". */
  label: string;
  isNow: boolean;
  icon: ConditionIconName;
  temperature: string;
  chance: ChanceView;
  wind: string;
  spokenLabel: string;
}

/** The current hour takes the current conditions, so that it agrees with the headline. */
export function deriveHour(
  hour: HourlyForecast,
  moment: ForecastMoment,
  timezone: string,
  options: DisplayOptions,
): HourView {
  const isNow = hour.time === moment.hour?.time;
  const conditions = isNow ? moment.conditions : hour;
  const label = isNow ? 'Now' : formatHour(hour.time, timezone, options);
  const summary = deriveSummary({ ...moment, conditions }, options.units);
  const chance = deriveChance(hour.precipChance);
  const wind = deriveWind(conditions, options.units);
  return {
    time: hour.time,
    label,
    isNow,
    icon: summary.icon,
    temperature: summary.temperature,
    chance,
    wind: wind.label,
    spokenLabel: joinParts([label, summary.spokenConditions, chance.spokenLabel, wind.spokenLabel]),
  };
}

/** The hours of `date` in the place's zone: 23 or 25 of them on the day of a clock change. */
export function deriveHours(
  { hourly, timezone }: ForecastSnapshot,
  date: LocalDate,
  moment: ForecastMoment,
  options: DisplayOptions,
): HourView[] {
  return hourly
    .filter(({ time }) => getLocalDate(time, timezone) === date)
    .map((hour) => deriveHour(hour, moment, timezone, options));
}
