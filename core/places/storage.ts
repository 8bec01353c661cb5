/**
 * Stored places, format 1. Saved places are JSON Lines, one place per line, so a truncated or
 * invalid line costs no other place.
 */
import { sortBy, uniqBy } from 'es-toolkit/array';
import * as v from 'valibot';

import { FiniteNumberSchema, lenientOptional, numberInRange, parseJson } from '../schema';
import type { KeyValueStore } from '../storage';
import { CURRENT_PLACE_ID, type CurrentPlace, type SavedPlace } from './types';

const PLACES_KEY = 'rainvane.places.v1';
const CURRENT_PLACE_KEY = 'rainvane.current-place.v1';

const CitySchema = v.object({
  name: v.string(),
  region: lenientOptional(v.string()),
  country: v.fallback(v.string(), ''),
  countryCode: v.string(),
  lat: numberInRange(-90, 90),
  lon: numberInRange(-180, 180),
  timezone: v.string(),
  nearbyCityName: lenientOptional(v.string()),
});

// A loose object keeps the fields that a newer release may have added.
const SavedPlaceSchema = v.looseObject({
  ...CitySchema.entries,
  id: v.pipe(v.string(), v.regex(/^[\w-]+$/), v.notValue(CURRENT_PLACE_ID)),
  isStarred: v.fallback(v.boolean(), true),
  sortOrder: v.fallback(FiniteNumberSchema, Number.MAX_SAFE_INTEGER),
  createdAt: v.fallback(v.string(), ''),
});

const CurrentPlaceSchema = v.object({
  ...CitySchema.entries,
  id: v.literal(CURRENT_PLACE_ID),
  country: lenientOptional(v.string()),
  countryCode: lenientOptional(v.string()),
  city: lenientOptional(CitySchema),
});

export interface StoredPlaces {
  places: SavedPlace[];
  /** Lines that this release cannot parse. They are written back unchanged. */
  unreadableLines: string[];
}

/** Rejects if the read fails, so that a failure is never mistaken for an empty list. */
export async function readSavedPlaces(storage: KeyValueStore): Promise<StoredPlaces> {
  const lines = (await storage.getItem(PLACES_KEY))?.split('\n').filter(Boolean) ?? [];
  const records = [];
  const unreadableLines = [];
  for (const line of lines) {
    const record = parseJson(SavedPlaceSchema, line);
    if (record) records.push(record);
    else unreadableLines.push(line);
  }
  const places = uniqBy(sortBy(records, ['sortOrder']), (record) => record.id);
  return { places, unreadableLines };
}

export function writeSavedPlaces(
  storage: KeyValueStore,
  { places, unreadableLines }: StoredPlaces,
): Promise<void> {
  const lines = places.map((place, sortOrder) => JSON.stringify({ ...place, sortOrder }));
  return storage.setItem(PLACES_KEY, [...lines, ...unreadableLines].join('\n'));
}

export async function readCurrentPlace(storage: KeyValueStore): Promise<CurrentPlace | undefined> {
  return parseJson(CurrentPlaceSchema, await storage.getItem(CURRENT_PLACE_KEY));
}

export function writeCurrentPlace(
  storage: KeyValueStore,
  place: CurrentPlace | undefined,
): Promise<void> {
  if (!place) return storage.removeItem(CURRENT_PLACE_KEY);
  return storage.setItem(CURRENT_PLACE_KEY, JSON.stringify(place));
}
