/**
 * date-fns formats in the device's zone, so a place's date and clock time are extracted first.
 * That is much cheaper than TZDate, which calls Intl for every value.
 */
import { tzName } from '@date-fns/tz';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';

import { getLocalDate, getUtcOffsetMs, type LocalDate, type Timestamp } from './time';

interface ClockOptions {
  uses24HourClock: boolean;
}

/** "Thu" within a week of `today`, "Jan 8" beyond it, and `undefined` for `today` itself. */
function formatOtherDay(date: Date, today: Date): string | undefined {
  const dayCount = Math.abs(differenceInCalendarDays(date, today));
  return dayCount === 0 ? undefined : format(date, dayCount < 7 ? 'EEE' : 'MMM d');
}

/** "14:05" or "2:05 PM". */
export function formatClockTime(time: Timestamp, timezone: string, options: ClockOptions): string {
  const wallClock = new Date(time + getUtcOffsetMs(time, timezone));
  // A fixed date keeps the device's own clock changes from skipping an hour.
  const timeOfDay = new Date(2001, 0, 10, wallClock.getUTCHours(), wallClock.getUTCMinutes());
  return format(timeOfDay, options.uses24HourClock ? 'HH:mm' : 'h:mm a');
}

/** "15:00" or "3 PM"; zones with a fractional offset keep their minutes. */
export function formatHour(time: Timestamp, timezone: string, options: ClockOptions): string {
  return formatClockTime(time, timezone, options).replace(':00 ', ' ');
}

/** "Today 13:52" or "Sat 04:00". */
export function formatDayAndTime(
  time: Timestamp,
  now: Timestamp,
  timezone: string,
  options: ClockOptions,
): string {
  const date = parseISO(getLocalDate(time, timezone));
  const today = parseISO(getLocalDate(now, timezone));
  return `${formatOtherDay(date, today) ?? 'Today'} ${formatClockTime(time, timezone, options)}`;
}

/** "EDT", or "GMT+05:30" for a fixed offset from `resolveTimezone`. */
export function formatZoneName(time: Timestamp, timezone: string): string {
  return /^[+-]/.test(timezone) ? `GMT${timezone}` : tzName(timezone, new Date(time), 'short');
}

/** `pattern` uses date-fns tokens. */
export function formatLocalDate(date: LocalDate, pattern: string): string {
  return format(parseISO(date), pattern);
}

/** "09:32" in the device's zone, preceded by the day if that is not today. */
export function formatUpdateTime(time: Timestamp, now: Timestamp, options: ClockOptions): string {
  const clockTime = format(time, options.uses24HourClock ? 'HH:mm' : 'hh:mm a');
  const day = formatOtherDay(new Date(time), new Date(now));
  return day ? `${day} ${clockTime}` : clockTime;
}
