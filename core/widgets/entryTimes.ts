import { uniq } from 'es-toolkit/array';
import { range } from 'es-toolkit/math';

import type { Alert } from '../alerts/types';
import type { ForecastSnapshot } from '../forecast/types';
import {
  addLocalDays,
  DAY_MS,
  floorTime,
  getLocalDate,
  getLocalTimestamp,
  HOUR_MS,
  MINUTE_MS,
  type Timestamp,
} from '../time';

export const TIMELINE_DURATION_MS = DAY_MS;

/** From this age on, a widget says how old its snapshot is. */
export const NOTABLE_AGE_MS = HOUR_MS;

const ENTRY_INTERVAL_MS = 30 * MINUTE_MS;

/** `now`, every half hour, and each other instant at which a widget changes; ascending. */
export function listEntryTimes(
  { hourly, timezone, fetchedAt }: ForecastSnapshot,
  markedAlerts: Alert[],
  now: Timestamp,
): Timestamp[] {
  const endTime = now + TIMELINE_DURATION_MS;
  // In a zone such as Kathmandu, forecast hours may not start on a UTC half hour.
  const offsetMs = (hourly[0]?.time ?? 0) % ENTRY_INTERVAL_MS;
  const today = getLocalDate(now, timezone);

  const laterTimes = [
    ...range(floorTime(now, ENTRY_INTERVAL_MS) + offsetMs, endTime, ENTRY_INTERVAL_MS),
    // Two midnights fit into a timeline that spans a 23-hour day.
    ...[1, 2].map((dayCount) => getLocalTimestamp(addLocalDays(today, dayCount), 0, timezone)),
    ...markedAlerts.flatMap(({ expires }) => expires ?? []),
    fetchedAt + NOTABLE_AGE_MS,
  ].filter((time) => now < time && time < endTime);

  return [now, ...uniq(laterTimes).sort((a, b) => a - b)];
}
