import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import type { Coordinates } from '@/core/geo';
import { CURRENT_PLACE_LABEL } from '@/core/location';
import { formatDistinctName } from '@/core/places/labels';
import { findStarredPlace, listSavedPlaces, type PlaceList } from '@/core/places/list';
import { CURRENT_PLACE_ID, type City, type Place } from '@/core/places/types';

import { useApp } from '../app';
import { getShownPlaceId, listPlaceIds, readShownPlaceId } from './selectors';

function usePlaceList<TValue>(selector: (list: PlaceList) => TValue): TValue {
  return useStore(
    useApp().stores.places,
    useShallow((state) => selector(state.list)),
  );
}

const useCurrentPlace = () => useStore(useApp().stores.location, (state) => state.currentPlace);

const useSavedPlace = (id: string | undefined) =>
  usePlaceList((list) => listSavedPlaces(list).find((place) => place.id === id));

export const usePlaceActions = () => useApp().stores.places.getState().actions;

export const useLocationActions = () => useApp().stores.location.getState().actions;

export const useLocationPermission = () =>
  useStore(useApp().stores.location, (state) => state.permission);

export const useHasLocationFailed = () =>
  useStore(useApp().stores.location, (state) => state.hasFailed);

export const useStarredPlaces = () => usePlaceList((list) => list.starred);

export const useStarredPlaceAt = (position: Coordinates) =>
  usePlaceList((list) => findStarredPlace(list, position));

export const useLastRemovedPlace = () =>
  useStore(useApp().stores.places, (state) => state.removals.at(-1)?.place);

export function usePlaceIds(): string[] {
  const permission = useLocationPermission();
  return usePlaceList((list) => listPlaceIds(list, permission));
}

export function useShownPlaceId(): string | undefined {
  const permission = useLocationPermission();
  return usePlaceList((list) => getShownPlaceId(list, permission));
}

export function useIsShownPlace(id: string): boolean {
  const permission = useLocationPermission();
  return usePlaceList((list) => getShownPlaceId(list, permission) === id);
}

/** For event handlers: reads the selection without subscribing to it. */
export function useGetShownPlaceId(): () => string | undefined {
  const { stores } = useApp();
  return () => readShownPlaceId(stores);
}

/** Every place that has coordinates. */
export function usePlaces(): Place[] {
  const currentPlace = useCurrentPlace();
  const savedPlaces = usePlaceList(listSavedPlaces);
  return currentPlace ? [currentPlace, ...savedPlaces] : savedPlaces;
}

/** `undefined` for an unknown `id`, and for the current location until its first fix. */
export function usePlace(id: string | undefined): Place | undefined {
  const currentPlace = useCurrentPlace();
  const savedPlace = useSavedPlace(id);
  return id === CURRENT_PLACE_ID ? currentPlace : savedPlace;
}

/** What the star saves: the place itself, or the town that names the current location. */
export function useStarrableCity(id: string): City | undefined {
  const currentPlace = useCurrentPlace();
  const savedPlace = useSavedPlace(id);
  return id === CURRENT_PLACE_ID ? currentPlace?.city : savedPlace;
}

/** "Current location", "Winnipeg", or "Portland, Maine" beside another Portland. */
export function usePlaceLabel(id: string): string {
  return usePlaceList((list) => {
    const savedPlaces = listSavedPlaces(list);
    const place = savedPlaces.find((other) => other.id === id);
    return place ? formatDistinctName(place, savedPlaces) : CURRENT_PLACE_LABEL;
  });
}

export const useIsTemporary = (id: string) => usePlaceList((list) => list.temporary?.id === id);
