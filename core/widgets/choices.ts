import { CURRENT_PLACE_LABEL } from '../location';
import { formatArea, formatDistinctName } from '../places/labels';
import { CURRENT_PLACE_ID, type SavedPlace } from '../places/types';
import type { WidgetChoice } from './format';

export function listWidgetChoices(starredPlaces: SavedPlace[]): WidgetChoice[] {
  return [
    { id: CURRENT_PLACE_ID, name: CURRENT_PLACE_LABEL, detail: 'Where you last opened Rainvane' },
    ...starredPlaces.map((place) => ({
      id: place.id,
      name: formatDistinctName(place, starredPlaces),
      detail: formatArea(place),
    })),
  ];
}

/** A widget that is not configured, or whose place was deleted, shows the current location. */
export function resolveChoiceId(chosenId: string | null, choiceIds: string[]): string {
  return choiceIds.find((id) => id === chosenId) ?? CURRENT_PLACE_ID;
}

export function formatPlaceUrl(placeId: string): string {
  return `rainvane://place/${placeId}`;
}
