import { sumBy } from 'es-toolkit/math';
import { useState } from 'react';

import type { DayView } from '@/core/forecast/days';
import type { ForecastMoment } from '@/core/forecast/moment';
import type { ForecastSnapshot } from '@/core/forecast/types';
import type { LocalDate } from '@/core/time';
import { useHasNextHour } from '@/state/forecasts/hooks';

/** Lower bounds at the default text size. */
const MIN_HEIGHTS = {
  /** The chips, the conditions, the wind and the week's title. */
  header: 430,
  nextHour: 155,
  daySummary: 54,
  hours: 130,
};

export interface WeekRow {
  day: DayView;
  isExpanded: boolean;
  /** The least distance from the top of the window at which the row can start. */
  minTop: number;
}

/** Days open independently, so that opening one never moves it from under the finger. */
export function useWeekRows(days: DayView[], snapshot: ForecastSnapshot, moment: ForecastMoment) {
  const firstRowTop = MIN_HEIGHTS.header + (useHasNextHour(snapshot) ? MIN_HEIGHTS.nextHour : 0);
  const [userChoices, setUserChoices] = useState<Record<LocalDate, boolean>>({});

  const isDayExpanded = ({ date }: DayView) => userChoices[date] ?? date === moment.date;

  /** Only today is known to have hours without searching them. */
  function getMinHeight(day: DayView): number {
    const showsHours = day.date === moment.date && moment.hour && isDayExpanded(day);
    return MIN_HEIGHTS.daySummary + (showsHours ? MIN_HEIGHTS.hours : 0);
  }

  const rows: WeekRow[] = days.map((day, index) => ({
    day,
    isExpanded: isDayExpanded(day),
    minTop: firstRowTop + sumBy(days.slice(0, index), getMinHeight),
  }));

  const setDayExpanded = (date: LocalDate, isExpanded: boolean) =>
    setUserChoices((previous) => ({ ...previous, [date]: isExpanded }));

  return { rows, minBottom: firstRowTop + sumBy(days, getMinHeight), setDayExpanded };
}
