/** Moves snapshots between the provider, the cache files and the query cache. */
import { queryOptions, skipToken, type QueryClient } from '@tanstack/react-query';

import type { Alert } from '@/core/alerts/types';
import { getFailureKind } from '@/core/errors';
import { isSnapshotFresh, refreshSnapshot } from '@/core/forecast/refresh';
import { pruneSnapshots, readSnapshot, writeSnapshot } from '@/core/forecast/snapshotCache';
import type { ForecastSnapshot } from '@/core/forecast/types';
import type { Place } from '@/core/places/types';

import type { Services } from '../services';

/**
 * - `always`: whatever the snapshot's age.
 * - `if-stale-or-failed`: if it is stale, or if the last attempt failed.
 * - `if-newly-stale`: if it is stale, unless the last attempt failed.
 */
export type RefreshPolicy = 'always' | 'if-stale-or-failed' | 'if-newly-stale';

// The coordinates are in the key, so the current location never shows a former position's weather.
const getPlaceKey = ({ id, lat, lon }: Place) => `${id}@${lat},${lon}`;
const getQueryKey = (place: Place | undefined) => ['forecast', place && getPlaceKey(place)];

export function createForecastClient(
  services: Services,
  queryClient: QueryClient,
  isPlaceVisible: (place: Place) => boolean,
) {
  // `retainPlaces` is the only eviction.
  queryClient.setQueryDefaults(['forecast'], { gcTime: Infinity });

  const getSnapshot = (place: Place) =>
    queryClient.getQueryData<ForecastSnapshot>(getQueryKey(place));

  const isFetching = (place: Place) => queryClient.isFetching({ queryKey: getQueryKey(place) }) > 0;

  /** Components only observe this query. `refreshPlace` decides when it is fetched. */
  function getQueryOptions(place: Place | undefined) {
    return queryOptions({
      queryKey: getQueryKey(place),
      queryFn: place
        ? () =>
            refreshSnapshot(services, place, {
              isVisible: isPlaceVisible(place),
              getCachedSnapshot: () => getSnapshot(place),
            })
        : skipToken,
      enabled: false,
    });
  }

  async function restoreSnapshot(place: Place) {
    if (getSnapshot(place)) return;
    const snapshot = await readSnapshot(services.cache, place);
    if (snapshot && !getSnapshot(place)) queryClient.setQueryData(getQueryKey(place), snapshot);
  }

  function isRefreshDue(place: Place, policy: RefreshPolicy): boolean {
    if (policy === 'always') return true;
    const hasFailed = queryClient.getQueryState(getQueryKey(place))?.status === 'error';
    const isStale = !isSnapshotFresh(getSnapshot(place), services.clock.now(), {
      isVisible: isPlaceVisible(place),
    });
    return policy === 'if-stale-or-failed' ? isStale || hasFailed : isStale && !hasFailed;
  }

  /** Joins a request that is already in flight. Never rejects: the query holds the failure. */
  async function fetchSnapshot(place: Place) {
    await queryClient.invalidateQueries({ queryKey: getQueryKey(place), refetchType: 'none' });
    await queryClient.prefetchQuery(getQueryOptions(place));
  }

  function isResultIncomplete(place: Place): boolean {
    const error = queryClient.getQueryState(getQueryKey(place))?.error;
    return error ? getFailureKind(error) === 'deferred' : getSnapshot(place)?.isPartial === true;
  }

  async function refreshPlace(place: Place, policy: RefreshPolicy) {
    await restoreSnapshot(place);
    if (!isRefreshDue(place, policy)) return;
    await fetchSnapshot(place);
    // The request may have started before the place became visible.
    if (isPlaceVisible(place) && isResultIncomplete(place)) await fetchSnapshot(place);
  }

  /** Downloads the full text of `alert` into the snapshot, where it stays available offline. */
  async function loadAlertDescription(place: Place, alert: Alert): Promise<string> {
    const description = await services.forecastProvider.fetchAlertDescription(alert);
    const snapshot = getSnapshot(place);
    if (snapshot) {
      const alerts = snapshot.alerts.map((other) =>
        other.id === alert.id ? { ...other, description } : other,
      );
      queryClient.setQueryData(getQueryKey(place), { ...snapshot, alerts });
      await writeSnapshot(services.cache, { ...snapshot, alerts });
    }
    return description;
  }

  /** Discards the snapshots of all other places, in memory and on disk. */
  function retainPlaces(places: Place[]): Promise<void> {
    const placeKeys = new Set<unknown>(places.map(getPlaceKey));
    queryClient.removeQueries({
      queryKey: ['forecast'],
      predicate: ({ queryKey }) => !placeKeys.has(queryKey[1]),
    });
    return pruneSnapshots(
      services.cache,
      places.map((place) => place.id),
    );
  }

  return {
    getSnapshot,
    isFetching,
    getQueryOptions,
    restoreSnapshot,
    refreshPlace,
    loadAlertDescription,
    retainPlaces,
  };
}

export type ForecastClient = ReturnType<typeof createForecastClient>;
