/** Reduces the views that the Forecast screen derives to the fields that a widget draws. */
import { formatDistanceStrict } from 'date-fns/formatDistanceStrict';
import { pick } from 'es-toolkit/object';

import { SOURCE_CREDITS } from '../attribution';
import { deriveDays } from '../forecast/days';
import type { ForecastSummary } from '../forecast/summary';
import type { DailyForecast, ForecastSource } from '../forecast/types';
import { joinParts } from '../text';
import type { LocalDate, Timestamp } from '../time';
import { roundPercent, type Units } from '../units';
import { NOTABLE_AGE_MS } from './entryTimes';
import { WIDGET_DAY_COUNT, type WidgetCredit, type WidgetDay } from './format';
import type { WidgetTheme } from './types';

function formatAge(fetchedAt: Timestamp, time: Timestamp): string | undefined {
  if (time - fetchedAt < NOTABLE_AGE_MS) return undefined;
  return formatDistanceStrict(fetchedAt, time, { addSuffix: true, roundingMethod: 'floor' });
}

export function deriveWidgetSummary(
  summary: ForecastSummary,
  fetchedAt: Timestamp,
  time: Timestamp,
) {
  const age = formatAge(fetchedAt, time);
  return {
    temperature: summary.temperature,
    icon: summary.icon,
    condition: summary.conditionLabel,
    range: `H ${summary.high} L ${summary.low}`,
    age,
    spokenLabel: joinParts([
      summary.spokenConditions,
      summary.spokenRange,
      age && `updated ${age}`,
    ]),
  };
}

/** The days after `today`, whose own high and low are in the summary. */
export function deriveWidgetDays(
  daily: DailyForecast[],
  today: LocalDate,
  { units, theme }: { units: Units; theme: WidgetTheme },
): WidgetDay[] {
  const nextDays = daily.filter(({ date }) => date > today).slice(0, WIDGET_DAY_COUNT);
  return deriveDays(nextDays, today, units).map(({ range, ...day }) => ({
    ...pick(day, ['weekday', 'icon', 'low', 'high', 'spokenLabel']),
    bar: range && {
      startPercent: roundPercent(range.startFraction),
      endPercent: roundPercent(range.endFraction),
      colors: theme.getRangeColors(range.lowC, range.highC),
    },
  }));
}

export function deriveWidgetCredit(source: ForecastSource): WidgetCredit {
  const { text } = SOURCE_CREDITS[source];
  return text
    ? { hasAppleLogo: false, text: 'Data: ECCC', spokenLabel: text }
    : { hasAppleLogo: true, text: 'Weather', spokenLabel: 'Apple Weather' };
}
