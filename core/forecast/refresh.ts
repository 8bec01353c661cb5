/** The refresh of one place, shared by the app and the background task. */
import { differenceInMinutes } from 'date-fns/differenceInMinutes';

import { mergeAlerts } from '../alerts/active';
import type { Place } from '../places/types';
import type { KeyValueStore } from '../storage';
import type { Timestamp } from '../time';
import { writeSnapshot } from './snapshotCache';
import type { ForecastOptions, ForecastProvider, ForecastSnapshot } from './types';

const FRESH_MINUTES = 15;

/** A snapshot from the future is stale: the clock was set back, so its real age is unknown. */
export function isSnapshotFresh(
  snapshot: ForecastSnapshot | undefined,
  now: Timestamp,
  { isVisible }: ForecastOptions,
): boolean {
  if (!snapshot || (snapshot.isPartial && isVisible)) return false;
  const ageMinutes = differenceInMinutes(now, snapshot.fetchedAt);
  return ageMinutes >= 0 && ageMinutes < FRESH_MINUTES;
}

interface RefreshOptions extends ForecastOptions {
  /** Called after the response arrives, since the cached snapshot may change during a request. */
  getCachedSnapshot(): ForecastSnapshot | undefined;
}

export async function refreshSnapshot(
  { forecastProvider, cache }: { forecastProvider: ForecastProvider; cache: KeyValueStore },
  place: Place,
  { isVisible, getCachedSnapshot }: RefreshOptions,
): Promise<ForecastSnapshot> {
  const response = await forecastProvider.fetchForecast(place, { isVisible });
  const alerts = mergeAlerts(getCachedSnapshot()?.alerts ?? [], response);
  const snapshot = { ...response, alerts };
  await writeSnapshot(cache, snapshot);
  return snapshot;
}
