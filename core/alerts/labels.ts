import type { DisplayOptions } from '../settings';
import { getLocalDate, type Timestamp } from '../time';
import { formatClockTime, formatDayAndTime } from '../timeFormat';
import type { Alert, AlertSeverity } from './types';

export const SEVERITY_LABELS: Record<AlertSeverity, string> = {
  extreme: 'Extreme',
  severe: 'Severe',
  moderate: 'Moderate',
  minor: 'Minor',
  unknown: 'Unknown severity',
};

/** "until 15:05" for an alert that ends today, otherwise "until Sat 04:00". */
export function formatAlertExpiry(
  { expires }: Alert,
  now: Timestamp,
  timezone: string,
  options: DisplayOptions,
): string | undefined {
  if (expires === undefined) return undefined;
  return getLocalDate(expires, timezone) === getLocalDate(now, timezone)
    ? `until ${formatClockTime(expires, timezone, options)}`
    : `until ${formatDayAndTime(expires, now, timezone, options)}`;
}

/** The alert's `detailsUrl`, only if it is an https URL. */
export function getAlertLink({ detailsUrl }: Alert): string | undefined {
  return detailsUrl && /^https:\/\/[^\s/]\S*$/i.test(detailsUrl) ? detailsUrl : undefined;
}

/** A line of teletype width that stops mid-sentence, before a line that is not a list item. */
const HARD_WRAPPED_LINE = /^(.{48,79}[^.:!?\s]) *\r?\n(?= *[^\s*-])/gm;

/** Removes the line breaks of fixed-width text so that it wraps to the screen. No word changes. */
export function unwrapLines(description: string): string {
  return description.replace(HARD_WRAPPED_LINE, '$1 ');
}
