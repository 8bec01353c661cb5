import { useQueries, useQuery } from '@tanstack/react-query';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { selectActiveAlerts, sortAlerts } from '@/core/alerts/active';
import type { Alert } from '@/core/alerts/types';
import { getFailureKind } from '@/core/errors';
import type { ReportedFailure } from '@/core/forecast/failureText';
import { selectMoment, type ForecastMoment } from '@/core/forecast/moment';
import { deriveSummary, type ForecastSummary } from '@/core/forecast/summary';
import type { ForecastSnapshot } from '@/core/forecast/types';
import { CURRENT_PLACE_ID, type Place } from '@/core/places/types';
import { resolveTimezone, type Timestamp } from '@/core/time';
import { formatClockTime } from '@/core/timeFormat';

import { useApp } from '../app';
import { useIsOnline, useSettings } from '../hooks';
import { useLocationActions, usePlace, usePlaces } from '../places/hooks';

export interface PlaceForecast {
  snapshot?: ForecastSnapshot;
  /** Why the snapshot is missing or could not be refreshed. */
  failure?: ReportedFailure;
  /** `true` if an absence of alerts in `snapshot` proves nothing. */
  areAlertsUnknown: boolean;
}

/** Re-evaluates `selector` every minute, and re-renders only if its shallow result changes. */
function useTimeSelector<TValue>(selector: (now: Timestamp) => TValue): TValue {
  return useStore(
    useApp().stores.system,
    useShallow((state) => selector(state.now)),
  );
}

export function usePlaceForecast(placeId: string | undefined): PlaceForecast {
  const { forecasts } = useApp();
  const place = usePlace(placeId);
  const isOnline = useIsOnline();
  const { data: snapshot, error } = useQuery(forecasts.getQueryOptions(place));

  const requestFailure = error ? getFailureKind(error) : undefined;
  const failure = snapshot && !isOnline ? 'offline' : requestFailure;
  const areAlertsUnknown = failure !== undefined || snapshot?.areAlertsChecked === false;
  return { snapshot, failure: failure === 'deferred' ? undefined : failure, areAlertsUnknown };
}

export function useMoment(snapshot: ForecastSnapshot | undefined): ForecastMoment | undefined {
  return useTimeSelector((now) => snapshot && selectMoment(snapshot, now));
}

export function useSummary(snapshot: ForecastSnapshot | undefined): ForecastSummary | undefined {
  const moment = useMoment(snapshot);
  const { units } = useSettings();
  return moment && deriveSummary(moment, units);
}

export function useHasNextHour(snapshot: ForecastSnapshot | undefined): boolean {
  return useTimeSelector((now) => snapshot?.minutes?.some(({ time }) => time >= now) ?? false);
}

export function useActiveAlerts(snapshot: ForecastSnapshot | undefined): Alert[] {
  return useTimeSelector((now) => selectActiveAlerts(snapshot?.alerts ?? [], now));
}

const selectAlertLists = (queries: { data?: ForecastSnapshot }[]) =>
  queries.map((query) => query.data?.alerts ?? []);

/** The active alerts of every place, most severe first. */
export function useAllActiveAlerts(): Alert[] {
  const { forecasts } = useApp();
  const queries = usePlaces().map((place) => forecasts.getQueryOptions(place));
  const alertLists = useQueries({ queries, combine: selectAlertLists });
  return useTimeSelector((now) =>
    sortAlerts(alertLists.flatMap((alerts) => selectActiveAlerts(alerts, now))),
  );
}

/** The action behind pull to refresh and Retry. */
export function useRefreshPlace(placeId: string): () => Promise<void> {
  const { forecasts } = useApp();
  const { refreshLocation } = useLocationActions();
  const place = usePlace(placeId);

  return async () => {
    if (placeId === CURRENT_PLACE_ID) void refreshLocation();
    if (place) await forecasts.refreshPlace(place, 'always');
  };
}

/** Downloads `alert.description` if the snapshot does not have it yet. */
export function useAlertDescription(place: Place, alert: Alert) {
  const { forecasts } = useApp();
  const { isError, isFetching, refetch } = useQuery({
    queryKey: ['alertDescription', place.id, alert.id],
    queryFn: () => forecasts.loadAlertDescription(place, alert),
    enabled: alert.description === undefined,
    refetchOnReconnect: true,
  });
  return { hasFailed: isError && !isFetching, retry: () => void refetch() };
}

/** The time at the place; `undefined` until the place has a position. */
export function useLocalTime(placeId: string): string | undefined {
  const place = usePlace(placeId);
  const { snapshot } = usePlaceForecast(placeId);
  const timezone = snapshot?.timezone ?? (place && resolveTimezone(place));
  return useStore(useApp().stores.system, (state) =>
    timezone ? formatClockTime(state.now, timezone, state) : undefined,
  );
}
