import { sortBy, uniqBy } from 'es-toolkit/array';

import type { Timestamp } from '../time';
import { ALERT_SEVERITIES, type Alert } from './types';

export function sortAlerts(alerts: Alert[]): Alert[] {
  return sortBy(alerts, [(alert) => ALERT_SEVERITIES.indexOf(alert.severity), 'effective']);
}

/** Providers repeat one bulletin under several ids; such copies have the same key. */
export function getBulletinKey({ headline, agency, effective, expires }: Alert): string {
  return JSON.stringify([headline, agency, effective, expires]);
}

/** Unexpired alerts without duplicates, by severity and then effective time. */
export function selectActiveAlerts(alerts: Alert[], now: Timestamp): Alert[] {
  const unexpiredAlerts = alerts.filter(({ expires }) => expires === undefined || expires > now);
  const distinctAlerts = uniqBy(unexpiredAlerts, (alert) => alert.id);
  return uniqBy(sortAlerts(distinctAlerts), getBulletinKey);
}

/** Whether `alert` is also shown on the forecasts of other places. */
export function isUrgentAlert({ severity }: Alert): boolean {
  return severity === 'extreme' || severity === 'severe';
}

/**
 * Combines a new response with the cached alerts. Descriptions that were already downloaded are
 * kept, and so are all cached alerts if the source could not check them.
 */
export function mergeAlerts(
  cachedAlerts: Alert[],
  response: { alerts: Alert[]; areAlertsChecked: boolean; fetchedAt: Timestamp },
): Alert[] {
  const alerts = response.alerts.map((alert) => {
    const cachedAlert = cachedAlerts.find(
      (cached) => cached.id === alert.id && getBulletinKey(cached) === getBulletinKey(alert),
    );
    return { ...alert, description: alert.description ?? cachedAlert?.description };
  });
  const retainedAlerts = response.areAlertsChecked ? [] : cachedAlerts;
  return selectActiveAlerts([...alerts, ...retainedAlerts], response.fetchedAt);
}

/** The first urgent alert of `sortedAlerts` that the place `placeId` does not have itself. */
export function findOtherPlaceAlert(sortedAlerts: Alert[], placeId: string): Alert | undefined {
  const ownKeys = sortedAlerts.filter((alert) => alert.placeId === placeId).map(getBulletinKey);
  return sortedAlerts.find(
    (alert) => isUrgentAlert(alert) && !ownKeys.includes(getBulletinKey(alert)),
  );
}
