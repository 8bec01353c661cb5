import type { Timestamp } from '../time';

/** Most severe first. */
export const ALERT_SEVERITIES = ['extreme', 'severe', 'moderate', 'minor', 'unknown'] as const;
export type AlertSeverity = (typeof ALERT_SEVERITIES)[number];

export interface Alert {
  id: string;
  placeId: string;
  headline: string;
  severity: AlertSeverity;
  agency: string;
  effective: Timestamp;
  /** Absent if the agency set no expiry. */
  expires?: Timestamp;
  /** The agency's unaltered text. Absent until `fetchAlertDescription` has supplied it. */
  description?: string;
  /** As sent by the provider. `getAlertLink` decides whether it may be opened. */
  detailsUrl?: string;
}
