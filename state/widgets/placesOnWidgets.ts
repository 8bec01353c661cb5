/** Widgets are added, removed and refreshed outside the app, so it catches up on each return. */
import { noop } from 'es-toolkit/function';

import { readSnapshot } from '@/core/forecast/snapshotCache';
import type { Place } from '@/core/places/types';
import type { Unsubscribe } from '@/core/system';
import { listWidgetChoices } from '@/core/widgets/choices';

import { listPlaces } from '../places/selectors';
import { watchValue } from '../watchValue';
import type { WidgetDependencies } from './types';

export function listPlaceIdsOnWidgets({ services, stores }: WidgetDependencies): Promise<string[]> {
  const choices = listWidgetChoices(stores.places.getState().list.starred);
  return services.widgets.filterPlacesOnWidgets(choices.map(({ id }) => id));
}

/** Keeps `placeIds` equal to the ids of the places that widgets show. */
export function trackPlacesOnWidgets(
  dependencies: WidgetDependencies,
  placeIds: Set<string>,
): Unsubscribe {
  const { services, stores, forecasts, queryClient } = dependencies;
  const getIsForeground = () => stores.system.getState().isForeground;

  /** The background task may have cached a newer snapshot than the one in memory. */
  async function restoreNewerSnapshot(place: Place) {
    const cachedSnapshot = await readSnapshot(services.cache, place);
    const loadedSnapshot = forecasts.getSnapshot(place);
    if (cachedSnapshot && loadedSnapshot && cachedSnapshot.fetchedAt > loadedSnapshot.fetchedAt) {
      queryClient.setQueryData(forecasts.getQueryOptions(place).queryKey, cachedSnapshot);
    }
  }

  async function updatePlaceIds() {
    const nextIds = await listPlaceIdsOnWidgets(dependencies);
    placeIds.clear();
    nextIds.forEach((id) => placeIds.add(id));

    const places = listPlaces(stores).filter(({ id }) => placeIds.has(id));
    await Promise.all(places.map(restoreNewerSnapshot));
  }

  function handleForeground(isForeground: boolean) {
    if (isForeground) updatePlaceIds().catch(noop);
  }

  handleForeground(getIsForeground());
  return watchValue([stores.system], getIsForeground, handleForeground);
}
