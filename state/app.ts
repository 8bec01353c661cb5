/** The app's state for one run. It is built without React, so tests can drive it directly. */
import { QueryClient } from '@tanstack/react-query';
import { createContext, use } from 'react';

import type { Place } from '@/core/places/types';
import type { Unsubscribe } from '@/core/system';

import { createForecastClient, type ForecastClient } from './forecasts/forecastClient';
import { startRefreshScheduler } from './forecasts/scheduler';
import { getShownPlace } from './places/selectors';
import type { Services } from './services';
import { loadStores, type Stores } from './stores';
import { watchSystem } from './systemStore';
import { combineSubscriptions } from './watchValue';
import { trackPlacesOnWidgets } from './widgets/placesOnWidgets';
import { startWidgetSync } from './widgets/sync';

export interface App {
  stores: Stores;
  forecasts: ForecastClient;
  /** Starts the clock and all refreshing. */
  start(): Unsubscribe;
}

export function createQueryClient(): QueryClient {
  // A request is tried even when the system reports no connection, since that report can be wrong.
  return new QueryClient({ defaultOptions: { queries: { networkMode: 'always', retry: false } } });
}

/** Resolves once the shown place can be drawn from its cache, before any fix or request. */
export async function loadApp(services: Services, queryClient: QueryClient): Promise<App> {
  const stores = await loadStores(services);
  const placeIdsOnWidgets = new Set<string>();
  const isPlaceVisible = ({ id }: Place) =>
    id === getShownPlace(stores)?.id || placeIdsOnWidgets.has(id);
  const forecasts = createForecastClient(services, queryClient, isPlaceVisible);
  const widgetDependencies = { services, stores, forecasts, queryClient };

  const shownPlace = getShownPlace(stores);
  if (shownPlace) await forecasts.restoreSnapshot(shownPlace);

  return {
    stores,
    forecasts,
    start: () =>
      combineSubscriptions([
        watchSystem(services, stores.system),
        startRefreshScheduler(stores, forecasts),
        trackPlacesOnWidgets(widgetDependencies, placeIdsOnWidgets),
        startWidgetSync(widgetDependencies),
      ]),
  };
}

export const AppContext = createContext<App | undefined>(undefined);

export function useApp(): App {
  const app = use(AppContext);
  if (!app) throw new Error('useApp requires an AppContext provider');
  return app;
}
