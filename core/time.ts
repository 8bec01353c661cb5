/** Instants and time zones. All zone arithmetic goes through `getUtcOffsetMs`. */
import { tzOffset } from '@date-fns/tz/tzOffset';

/** Milliseconds since the Unix epoch. */
export type Timestamp = number;

/** A calendar date in a place's time zone, as `YYYY-MM-DD`. */
export type LocalDate = string;

export interface Clock {
  now(): Timestamp;
}

export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

/** Hermes on iOS accepts only the older names of some renamed zones. */
const LEGACY_ZONE_NAMES: Record<string, string> = {
  'America/Nuuk': 'America/Godthab',
  'Asia/Ho_Chi_Minh': 'Asia/Saigon',
  'Asia/Kathmandu': 'Asia/Katmandu',
  'Asia/Kolkata': 'Asia/Calcutta',
  'Asia/Yangon': 'Asia/Rangoon',
  'Europe/Kyiv': 'Europe/Kiev',
};

export function floorTime(time: Timestamp, stepMs: number): Timestamp {
  return Math.floor(time / stepMs) * stepMs;
}

// An Intl call crosses into platform code on Hermes, so offsets at UTC midnights are memoized.
const midnightOffsets = new Map<string, number>();

function getMidnightOffsetMinutes(timezone: string, utcMidnight: Timestamp): number {
  const key = `${timezone} ${utcMidnight}`;
  const offset = midnightOffsets.get(key) ?? tzOffset(timezone, new Date(utcMidnight));
  midnightOffsets.set(key, offset);
  return offset;
}

/** The offset of `timezone` at `time`; 0 for a zone that `resolveTimezone` would have replaced. */
export function getUtcOffsetMs(time: Timestamp, timezone: string): number {
  const dayStart = floorTime(time, DAY_MS);
  const startOffset = getMidnightOffsetMinutes(timezone, dayStart);
  if (Number.isNaN(startOffset)) return 0;
  const isConstant = startOffset === getMidnightOffsetMinutes(timezone, dayStart + DAY_MS);
  return (isConstant ? startOffset : tzOffset(timezone, new Date(time))) * MINUTE_MS;
}

function formatUtcOffset(offsetMs: number): string {
  const hoursAndMinutes = new Date(Math.abs(offsetMs)).toISOString().slice(11, 16);
  return `${offsetMs < 0 ? '-' : '+'}${hoursAndMinutes}`;
}

/**
 * Returns a zone that this JavaScript engine accepts for `place`. If the engine rejects the IANA
 * name, the result is a fixed offset such as `+05:30`: exact when a provider supplied
 * `localMidnight`, otherwise estimated from the longitude.
 */
export function resolveTimezone(
  place: { timezone: string; lon: number },
  localMidnight?: Timestamp,
): string {
  const supportedName = [place.timezone, LEGACY_ZONE_NAMES[place.timezone]].find(
    (name) => name !== undefined && !Number.isNaN(getMidnightOffsetMinutes(name, 0)),
  );
  if (supportedName) return supportedName;

  const solarOffsetMs = Math.round(place.lon / 15) * HOUR_MS;
  if (localMidnight === undefined) return formatUtcOffset(solarOffsetMs);
  const utcMidnight = Math.round((localMidnight + solarOffsetMs) / DAY_MS) * DAY_MS;
  return formatUtcOffset(utcMidnight - localMidnight);
}

export function getLocalDate(time: Timestamp, timezone: string): LocalDate {
  return new Date(time + getUtcOffsetMs(time, timezone)).toISOString().slice(0, 10);
}

export function addLocalDays(date: LocalDate, dayCount: number): LocalDate {
  return new Date(Date.parse(date) + dayCount * DAY_MS).toISOString().slice(0, 10);
}

/** The instant at which clocks in `timezone` read `hour`:00 on `date`. */
export function getLocalTimestamp(date: LocalDate, hour: number, timezone: string): Timestamp {
  const wallTime = Date.parse(date) + hour * HOUR_MS;
  const estimate = wallTime - getUtcOffsetMs(wallTime, timezone);
  return wallTime - getUtcOffsetMs(estimate, timezone);
}
