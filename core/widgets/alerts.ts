import { selectActiveAlerts } from '../alerts/active';
import { SEVERITY_LABELS } from '../alerts/labels';
import type { Alert } from '../alerts/types';
import type { Timestamp } from '../time';
import type { WidgetAlert } from './format';
import type { WidgetTheme } from './types';

// Both limits bound the size of a timeline.
const MAX_MARKED_ALERTS = 12;
const MAX_HEADLINE_CODE_POINTS = 60;

const getExpiry = (alert: Alert) => alert.expires ?? Infinity;

/** A widget marks only the most severe alert. Returns the alerts that hold the mark in turn. */
export function selectMarkedAlerts(alerts: Alert[], now: Timestamp): Alert[] {
  const markedAlerts: Alert[] = [];
  for (const alert of selectActiveAlerts(alerts, now)) {
    const previousAlert = markedAlerts.at(-1);
    if (previousAlert && getExpiry(alert) <= getExpiry(previousAlert)) continue;
    // At the limit the later expiry wins, so there is a mark for as long as any alert is active.
    if (markedAlerts.length === MAX_MARKED_ALERTS) markedAlerts.pop();
    markedAlerts.push(alert);
  }
  return markedAlerts;
}

export function findAlertIndex(markedAlerts: Alert[], time: Timestamp): number | undefined {
  const index = markedAlerts.findIndex((alert) => getExpiry(alert) > time);
  return index === -1 ? undefined : index;
}

export function deriveWidgetAlert({ headline, severity }: Alert, theme: WidgetTheme): WidgetAlert {
  return {
    // Cut by code point, since Swift's JSON decoder rejects half a surrogate pair.
    headline: Array.from(headline).slice(0, MAX_HEADLINE_CODE_POINTS).join(''),
    spokenSeverity: `${SEVERITY_LABELS[severity]} alert`,
    colors: theme.getAlertColors(severity),
  };
}
