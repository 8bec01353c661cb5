import * as v from 'valibot';

import { LOCATION_PERMISSIONS, type LocationPermission } from './location';
import { CURRENT_PLACE_ID } from './places/types';
import { lenientOptional, parseJson } from './schema';
import type { KeyValueStore } from './storage';
import { UNIT_SYSTEMS, type Units } from './units';

const SETTINGS_KEY = 'rainvane.settings.v1';

export interface Settings {
  units: Units;
  lastSelectedPlaceId: string;
  locationPermission: LocationPermission;
  /** Whether the first-launch prompt has been answered. */
  isOnboarded: boolean;
}

export interface DeviceLocale {
  defaultUnits: Units;
  uses24HourClock: boolean;
  timezone: string;
}

/** The preferences that every formatted value depends on. */
export interface DisplayOptions {
  units: Units;
  uses24HourClock: boolean;
}

const StoredSettingsSchema = v.object({
  units: lenientOptional(v.picklist(UNIT_SYSTEMS)),
  lastSelectedPlaceId: lenientOptional(v.string()),
  locationPermission: lenientOptional(v.picklist(LOCATION_PERMISSIONS)),
  isOnboarded: lenientOptional(v.boolean()),
});

/** Each missing or invalid field takes its default. Rejects if the read itself fails. */
export async function readSettings(storage: KeyValueStore, defaultUnits: Units): Promise<Settings> {
  const stored = parseJson(StoredSettingsSchema, await storage.getItem(SETTINGS_KEY));
  return {
    units: stored?.units ?? defaultUnits,
    lastSelectedPlaceId: stored?.lastSelectedPlaceId ?? CURRENT_PLACE_ID,
    locationPermission: stored?.locationPermission ?? 'unknown',
    isOnboarded: stored?.isOnboarded ?? false,
  };
}

export function writeSettings(storage: KeyValueStore, settings: Settings): Promise<void> {
  return storage.setItem(SETTINGS_KEY, JSON.stringify(settings));
}
