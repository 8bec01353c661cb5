/** Decides when forecasts and the position are refreshed. Nothing here runs in the background. */
import { delay } from 'es-toolkit/promise';
import pLimit from 'p-limit';

import type { Unsubscribe } from '@/core/system';
import { MINUTE_MS } from '@/core/time';

import { getShownPlace, listPlaces } from '../places/selectors';
import type { Stores } from '../stores';
import { combineSubscriptions, watchValue } from '../watchValue';
import type { ForecastClient, RefreshPolicy } from './forecastClient';

/** No server can push an alert, so every place is polled at this interval while the app is open. */
const ALERT_POLL_INTERVAL_MS = 5 * MINUTE_MS;
const MAX_CONCURRENT_REFRESHES = 3;

export function startRefreshScheduler(stores: Stores, forecasts: ForecastClient): Unsubscribe {
  const { system, places, location } = stores;
  const refreshQueue = pLimit(MAX_CONCURRENT_REFRESHES);
  let pollTimer: ReturnType<typeof setInterval> | undefined;
  let isPermissionChecked = false;

  // Waiting for the permission check keeps a position from being sent after a revocation.
  const canRefresh = () => system.getState().isForeground && isPermissionChecked;

  function refreshShownPlace(policy: RefreshPolicy) {
    const place = getShownPlace(stores);
    if (place && canRefresh()) void forecasts.refreshPlace(place, policy);
  }

  async function refreshAllPlaces(policy: RefreshPolicy) {
    refreshShownPlace(policy);
    const shownPlace = getShownPlace(stores);
    for (const place of listPlaces(stores).filter((other) => other !== shownPlace)) {
      if (!forecasts.getSnapshot(place)) {
        // One cache file per task, so that parsing 20 of them does not block a frame.
        await delay(0);
        await forecasts.restoreSnapshot(place);
      }
      void refreshQueue(async () => {
        const isStillNeeded = canRefresh() && listPlaces(stores).includes(place);
        if (isStillNeeded && !forecasts.isFetching(place))
          await forecasts.refreshPlace(place, policy);
      });
    }
  }

  async function handleForeground(isForeground: boolean) {
    clearInterval(pollTimer);
    isPermissionChecked = false;
    if (!isForeground) return;
    pollTimer = setInterval(() => refreshAllPlaces('always'), ALERT_POLL_INTERVAL_MS);
    await location.getState().actions.refreshLocation();
    isPermissionChecked = true;
    await refreshAllPlaces('if-stale-or-failed');
  }

  function handleConnectivity(isOnline: boolean) {
    if (isOnline) void refreshAllPlaces('if-stale-or-failed');
  }

  /** A removed place keeps its snapshot for as long as its removal can be undone. */
  const listRetainedPlaces = () => [
    ...listPlaces(stores),
    ...places.getState().removals.map((removal) => removal.place),
  ];

  void forecasts.retainPlaces(listRetainedPlaces());
  void handleForeground(system.getState().isForeground);

  return combineSubscriptions([
    () => clearInterval(pollTimer),
    watchValue([system], () => system.getState().isForeground, handleForeground),
    watchValue([system], () => system.getState().isOnline, handleConnectivity),
    watchValue([places, location], listRetainedPlaces, forecasts.retainPlaces),
    watchValue(
      [places, location],
      () => getShownPlace(stores),
      () => refreshShownPlace('if-stale-or-failed'),
    ),
    watchValue(
      [system, places, location],
      () => [system.getState().now, ...listPlaces(stores)],
      () => refreshAllPlaces('if-newly-stale'),
    ),
  ]);
}
