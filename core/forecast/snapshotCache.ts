/** One cache file per place. The cache is disposable, so none of these functions rejects. */
import * as v from 'valibot';

import { ALERT_SEVERITIES } from '../alerts/types';
import type { Place } from '../places/types';
import {
  FiniteNumberSchema,
  lenientArray,
  lenientOptional,
  numberInRange,
  parseJson,
} from '../schema';
import type { KeyValueStore } from '../storage';
import { resolveTimezone } from '../time';
import { FORECAST_SOURCES, PRECIP_TYPES, PRESSURE_TRENDS, type ForecastSnapshot } from './types';

const KEY_PREFIX = 'snapshot.v1.';

const OptionalNumberSchema = lenientOptional(FiniteNumberSchema);
const OptionalStringSchema = lenientOptional(v.string());
const TimestampSchema = numberInRange(0, Date.UTC(9999, 11, 31));

const ConditionsSchema = v.object({
  temperatureC: FiniteNumberSchema,
  isDaylight: v.boolean(),
  conditionCode: OptionalStringSchema,
  feelsLikeC: OptionalNumberSchema,
  windSpeedKph: OptionalNumberSchema,
  windGustKph: OptionalNumberSchema,
  windDirectionDeg: OptionalNumberSchema,
  uvIndex: OptionalNumberSchema,
  pressureHpa: OptionalNumberSchema,
  pressureTrend: lenientOptional(v.picklist(PRESSURE_TRENDS)),
  visibilityKm: OptionalNumberSchema,
  dewPointC: OptionalNumberSchema,
  humidity: OptionalNumberSchema,
});

const DaySchema = v.object({
  date: v.pipe(v.string(), v.isoDate()),
  highC: OptionalNumberSchema,
  lowC: OptionalNumberSchema,
  conditionCode: OptionalStringSchema,
  precipChance: OptionalNumberSchema,
  sunrise: lenientOptional(TimestampSchema),
  sunset: lenientOptional(TimestampSchema),
});

const HourSchema = v.object({
  ...ConditionsSchema.entries,
  time: TimestampSchema,
  precipChance: OptionalNumberSchema,
});

const MinuteSchema = v.object({
  time: TimestampSchema,
  precipIntensityMmH: v.pipe(FiniteNumberSchema, v.minValue(0)),
  precipChance: FiniteNumberSchema,
  precipType: lenientOptional(v.picklist(PRECIP_TYPES)),
});

const AlertSchema = v.object({
  id: v.string(),
  placeId: v.string(),
  headline: v.string(),
  severity: v.fallback(v.picklist(ALERT_SEVERITIES), 'unknown'),
  agency: v.string(),
  effective: TimestampSchema,
  expires: lenientOptional(TimestampSchema),
  description: OptionalStringSchema,
  detailsUrl: OptionalStringSchema,
});

const SnapshotSchema = v.object({
  placeId: v.string(),
  coordinates: v.object({ lat: FiniteNumberSchema, lon: FiniteNumberSchema }),
  timezone: v.string(),
  fetchedAt: TimestampSchema,
  source: v.picklist(FORECAST_SOURCES),
  current: ConditionsSchema,
  daily: lenientArray(DaySchema),
  hourly: lenientArray(HourSchema),
  minutes: lenientOptional(lenientArray(MinuteSchema)),
  // Dropping one invalid alert would read as "no alert", so it invalidates the snapshot.
  alerts: v.array(AlertSchema),
  areAlertsChecked: v.boolean(),
  isPartial: lenientOptional(v.boolean()),
});

/** Resolves to `undefined` unless a valid snapshot exists for the coordinates of `place`. */
export async function readSnapshot(
  cache: KeyValueStore,
  place: Place,
): Promise<ForecastSnapshot | undefined> {
  const json = await cache.getItem(KEY_PREFIX + place.id).catch(() => null);
  const snapshot = parseJson(SnapshotSchema, json);
  if (snapshot?.coordinates.lat !== place.lat || snapshot.coordinates.lon !== place.lon) {
    return undefined;
  }
  return { ...snapshot, timezone: resolveTimezone({ ...place, timezone: snapshot.timezone }) };
}

export function writeSnapshot(cache: KeyValueStore, snapshot: ForecastSnapshot): Promise<void> {
  return cache.setItem(KEY_PREFIX + snapshot.placeId, JSON.stringify(snapshot)).catch(() => {});
}

/** Deletes the snapshot of every place that is not in `retainedPlaceIds`. */
export async function pruneSnapshots(
  cache: KeyValueStore,
  retainedPlaceIds: string[],
): Promise<void> {
  const keys = await cache.getAllKeys().catch(() => []);
  const orphanKeys = keys.filter(
    (key) => key.startsWith(KEY_PREFIX) && !retainedPlaceIds.includes(key.slice(KEY_PREFIX.length)),
  );
  await Promise.allSettled(orphanKeys.map((key) => cache.removeItem(key)));
}
