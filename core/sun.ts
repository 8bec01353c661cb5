import { getPosition, getTimes } from 'suncalc';

import type { Coordinates } from './geo';
import { getLocalTimestamp, type LocalDate, type Timestamp } from './time';

/** Apparent altitude of the sun's center when its upper limb touches the horizon. */
const SUNRISE_ALTITUDE_DEG = -0.35;

export function isSunUp({ lat, lon }: Coordinates, time: Timestamp): boolean {
  return getPosition(new Date(time), lat, lon).altitude > SUNRISE_ALTITUDE_DEG;
}

/** Either time is `undefined` during polar day or night. */
export function computeSunTimes(
  { lat, lon }: Coordinates,
  date: LocalDate,
  timezone: string,
): { sunrise?: Timestamp; sunset?: Timestamp } {
  const { sunrise, sunset } = getTimes(new Date(getLocalTimestamp(date, 12, timezone)), lat, lon);
  return { sunrise: sunrise?.getTime(), sunset: sunset?.getTime() };
}
