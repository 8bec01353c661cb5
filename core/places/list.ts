/** Pure transitions of the place list. Every path that stars a place ends in `starPlace`. */
import type { Coordinates } from '../geo';
import { CURRENT_PLACE_ID, type SavedPlace } from './types';

export const MAX_STARRED_PLACES = 20;

/** 0.01°, plus a margin for floating-point error. */
const SAME_POSITION_DEG = 0.010001;

export interface PlaceList {
  starred: SavedPlace[];
  /** A search result that is shown but not starred. It exists only while it is selected. */
  temporary: SavedPlace | undefined;
  selectedId: string;
}

/** What `restorePlace` needs to reverse one `removePlace`. */
export interface Removal {
  place: SavedPlace;
  index: number;
  wasSelected: boolean;
}

export interface StarResult {
  list: PlaceList;
  outcome: 'added' | 'duplicate' | 'limit';
}

function isSamePosition(a: Coordinates, b: Coordinates): boolean {
  return Math.max(Math.abs(a.lat - b.lat), Math.abs(a.lon - b.lon)) <= SAME_POSITION_DEG;
}

export function findStarredPlace(list: PlaceList, position: Coordinates): SavedPlace | undefined {
  return list.starred.find((place) => isSamePosition(place, position));
}

/** Starred places in the user's order, then the temporary place. */
export function listSavedPlaces({ starred, temporary }: PlaceList): SavedPlace[] {
  return temporary ? [...starred, temporary] : starred;
}

export function findSavedPlace(list: PlaceList, position: Coordinates): SavedPlace | undefined {
  return listSavedPlaces(list).find((place) => isSamePosition(place, position));
}

/** An unknown `id` selects the current location. */
export function selectPlace(list: PlaceList, id: string): PlaceList {
  const isKnown = listSavedPlaces(list).some((place) => place.id === id);
  return {
    starred: list.starred,
    temporary: list.temporary?.id === id ? list.temporary : undefined,
    selectedId: isKnown ? id : CURRENT_PLACE_ID,
  };
}

/** Selects the starred place at the same position, or else shows `place` temporarily. */
export function openPlace(list: PlaceList, place: SavedPlace): PlaceList {
  const starredPlace = findStarredPlace(list, place);
  if (starredPlace) return selectPlace(list, starredPlace.id);
  return { starred: list.starred, temporary: place, selectedId: place.id };
}

export function starPlace(
  list: PlaceList,
  place: SavedPlace,
  index = list.starred.length,
): StarResult {
  if (findStarredPlace(list, place)) return { list, outcome: 'duplicate' };
  if (list.starred.length >= MAX_STARRED_PLACES) return { list, outcome: 'limit' };

  const starred = [...list.starred];
  starred.splice(index, 0, { ...place, isStarred: true });
  const replacesTemporary = list.temporary && isSamePosition(list.temporary, place);
  return {
    outcome: 'added',
    list: replacesTemporary
      ? { starred, temporary: undefined, selectedId: place.id }
      : { ...list, starred },
  };
}

/** Removing the selected place selects the next one, or the current location after the last. */
export function removePlace(list: PlaceList, id: string): { list: PlaceList; removal?: Removal } {
  const index = list.starred.findIndex((place) => place.id === id);
  const place = list.starred[index];
  if (!place) return { list };

  const starred = list.starred.filter((other) => other !== place);
  const wasSelected = list.selectedId === id;
  const selectedId = wasSelected ? (starred[index]?.id ?? CURRENT_PLACE_ID) : list.selectedId;
  return { list: { ...list, starred, selectedId }, removal: { place, index, wasSelected } };
}

export function restorePlace(list: PlaceList, { place, index, wasSelected }: Removal): StarResult {
  const result = starPlace(list, place, index);
  if (result.outcome !== 'added' || !wasSelected) return result;
  return { ...result, list: selectPlace(result.list, place.id) };
}

export function movePlace(list: PlaceList, fromIndex: number, toIndex: number): PlaceList {
  const place = list.starred[fromIndex];
  if (!place || !list.starred[toIndex]) return list;

  const starred = list.starred.filter((other) => other !== place);
  starred.splice(toIndex, 0, place);
  return { ...list, starred };
}
