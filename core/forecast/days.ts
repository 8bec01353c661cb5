import { joinParts } from '../text';
import type { LocalDate } from '../time';
import { formatLocalDate } from '../timeFormat';
import { formatTemperature, type Units } from '../units';
import { deriveChance, type ChanceView } from './chance';
import { describeCondition, type ConditionIconName } from './conditions';
import { formatSpokenRange } from './summary';
import type { DailyForecast } from './types';

export interface TemperatureRange {
  lowC: number;
  highC: number;
  /** Positions from 0 to 1 on the scale that all the derived days share. */
  startFraction: number;
  endFraction: number;
}

export interface DayView {
  date: LocalDate;
  /** "Today" or "Thu". */
  weekday: string;
  /** "May 13" */
  monthAndDay: string;
  icon: ConditionIconName;
  chance: ChanceView;
  low: string;
  high: string;
  /** Absent if the source gave no temperature for the day. */
  range?: TemperatureRange;
  /** "Saturday, rain, high 21, low 12, 60 percent" */
  spokenLabel: string;
}

function listTemperatures({ lowC, highC }: DailyForecast): number[] {
  return [lowC, highC].filter((celsius) => celsius !== undefined);
}

function deriveRange(day: DailyForecast, scaleC: number[]): TemperatureRange | undefined {
  const temperatures = listTemperatures(day);
  if (temperatures.length === 0) return undefined;

  const lowC = Math.min(...temperatures);
  const highC = Math.max(...temperatures);
  const scaleMinC = Math.min(...scaleC);
  const scaleSpanC = Math.max(...scaleC) - scaleMinC || 1;
  return {
    lowC,
    highC,
    startFraction: (lowC - scaleMinC) / scaleSpanC,
    endFraction: (highC - scaleMinC) / scaleSpanC,
  };
}

/** One row for each day of `daily` from `today` on. */
export function deriveDays(daily: DailyForecast[], today: LocalDate, units: Units): DayView[] {
  const days = daily.filter(({ date }) => date >= today);
  const scaleC = days.flatMap(listTemperatures);

  return days.map((day) => {
    const isToday = day.date === today;
    const { label, icon } = describeCondition(day.conditionCode, true);
    const chance = deriveChance(day.precipChance);
    return {
      date: day.date,
      weekday: isToday ? 'Today' : formatLocalDate(day.date, 'EEE'),
      monthAndDay: formatLocalDate(day.date, 'MMM d'),
      icon,
      chance,
      low: formatTemperature(day.lowC, units),
      high: formatTemperature(day.highC, units),
      range: deriveRange(day, scaleC),
      spokenLabel: joinParts([
        isToday ? 'Today' : formatLocalDate(day.date, 'EEEE'),
        label?.toLowerCase(),
        formatSpokenRange(day, units),
        chance.spokenLabel,
      ]),
    };
  });
}
