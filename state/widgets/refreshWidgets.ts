/** The work of the background task. It mounts no component and never reads the position. */
import { CURRENT_PLACE_ID } from '@/core/places/types';
import type { WidgetChoice } from '@/core/widgets/format';

import { createQueryClient } from '../app';
import { createForecastClient } from '../forecasts/forecastClient';
import { listPlaces } from '../places/selectors';
import type { Services } from '../services';
import { loadStores } from '../stores';
import { listPlaceIdsOnWidgets } from './placesOnWidgets';
import { createWidgetPublisher } from './publisher';

/** Fetches the stale places that widgets show, and rewrites the timelines of all that they show. */
export async function refreshWidgets(services: Services): Promise<void> {
  const stores = await loadStores(services);
  const queryClient = createQueryClient();
  const forecasts = createForecastClient(services, queryClient, () => true);
  const dependencies = { services, stores, forecasts, queryClient };
  const publisher = createWidgetPublisher(dependencies);
  const placeIds = new Set(await listPlaceIdsOnWidgets(dependencies));

  // The permission can be withdrawn in system settings while the app is closed.
  const { permission } = await services.location.getPermission();
  if (permission !== 'granted') {
    stores.location.setState({ permission, currentPlace: undefined });
    placeIds.add(CURRENT_PLACE_ID);
  }

  async function refreshChoice(choice: WidgetChoice) {
    const place = listPlaces(stores).find(({ id }) => id === choice.id);
    if (place) {
      await forecasts.refreshPlace(place, 'if-stale-or-failed');
      // The system may have emptied the snapshot cache; the published timeline is still valid.
      if (!forecasts.getSnapshot(place)) return;
    }
    await publisher.publishTimeline(choice);
  }

  const choices = await publisher.publishChoices();
  await Promise.allSettled(choices.filter(({ id }) => placeIds.has(id)).map(refreshChoice));
  await publisher.reloadIfChanged();
}
