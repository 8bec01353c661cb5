import type { LocationPermission } from '@/core/location';
import { listSavedPlaces, type PlaceList } from '@/core/places/list';
import { CURRENT_PLACE_ID, type Place } from '@/core/places/types';

import type { Stores } from '../stores';

/** The ids of the chips and pages, in order. The current location needs only the permission. */
export function listPlaceIds(list: PlaceList, permission: LocationPermission): string[] {
  const savedIds = listSavedPlaces(list).map((place) => place.id);
  return permission === 'granted' ? [CURRENT_PLACE_ID, ...savedIds] : savedIds;
}

/** The selected id, or the first place while the current location is unavailable. */
export function getShownPlaceId(
  list: PlaceList,
  permission: LocationPermission,
): string | undefined {
  const isAvailable = list.selectedId !== CURRENT_PLACE_ID || permission === 'granted';
  return isAvailable ? list.selectedId : list.starred[0]?.id;
}

/** Every place that has coordinates, and so a forecast. */
export function listPlaces({ places, location }: Stores): Place[] {
  const { currentPlace } = location.getState();
  const savedPlaces = listSavedPlaces(places.getState().list);
  return currentPlace ? [currentPlace, ...savedPlaces] : savedPlaces;
}

export function readShownPlaceId({ places, location }: Stores): string | undefined {
  return getShownPlaceId(places.getState().list, location.getState().permission);
}

export function getShownPlace(stores: Stores): Place | undefined {
  const id = readShownPlaceId(stores);
  return listPlaces(stores).find((place) => place.id === id);
}
