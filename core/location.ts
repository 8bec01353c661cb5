/** Turns the device's position into the current place, without any network request. */
import { withTimeout } from 'es-toolkit/promise';

import { getDistanceKm, roundCoordinates, type Coordinates } from './geo';
import { CURRENT_PLACE_ID, type CurrentPlace, type PlaceSearch } from './places/types';
import { SECOND_MS } from './time';

const FIX_TIMEOUT_MS = 10 * SECOND_MS;

/** A fix closer than this to the current place is jitter, and keeps the place and its forecast. */
const MIN_MOVE_KM = 0.5;

export const CURRENT_PLACE_LABEL = 'Current location';

export const LOCATION_PERMISSIONS = ['unknown', 'granted', 'denied'] as const;
export type LocationPermission = (typeof LOCATION_PERMISSIONS)[number];

export interface PermissionState {
  permission: LocationPermission;
  /** `false` once the system no longer shows its permission dialog. */
  canRequest: boolean;
}

export interface LocationService {
  getPermission(): Promise<PermissionState>;
  requestPermission(): Promise<PermissionState>;
  /** Rejects if location services are off, and may never settle. */
  getCurrentPosition(): Promise<Coordinates>;
  getLastKnownPosition(): Promise<Coordinates | undefined>;
  openSystemSettings(): Promise<void>;
}

/** A rounded new fix, or the last known one if that fails or exceeds `FIX_TIMEOUT_MS`. */
async function getPosition(location: LocationService): Promise<Coordinates | undefined> {
  const position = await withTimeout(() => location.getCurrentPosition(), FIX_TIMEOUT_MS).catch(
    () => location.getLastKnownPosition(),
  );
  return position && roundCoordinates(position);
}

/** Resolves to `previousPlace` itself if there is no fix or the device has not moved. */
export async function locateCurrentPlace(
  { location, placeSearch }: { location: LocationService; placeSearch: PlaceSearch },
  previousPlace: CurrentPlace | undefined,
  deviceTimezone: string,
): Promise<CurrentPlace | undefined> {
  const position = await getPosition(location);
  if (!position) return previousPlace;
  if (previousPlace && getDistanceKm(previousPlace, position) < MIN_MOVE_KM) return previousPlace;

  const description = await placeSearch.describePosition(position, deviceTimezone);
  return {
    ...description,
    ...position,
    id: CURRENT_PLACE_ID,
    name: description.city?.name ?? CURRENT_PLACE_LABEL,
    region: description.city?.region,
  };
}
