/** The features of the `weather-alerts` collection. */
import type { Coordinates } from '@/core/geo';
import { HOUR_MS } from '@/core/time';

import type { SampleRequest } from '../request';
import { getActiveAlerts } from '../weather/alerts';

/** The real collection has one feature for each alert and zone. */
const ZONE_IDS = ['fea1-1001', 'fea1-1002'];
const RISK_COLORS = { severe: 'orange', moderate: 'yellow' };

/** The real collection keeps listing an alert that has ended. */
function buildEndedFeature({ time }: SampleRequest) {
  return {
    type: 'Feature',
    id: `1000_${ZONE_IDS[0]}`,
    geometry: null,
    properties: {
      alert_type: 'statement',
      alert_name_en: 'special weather statement',
      alert_text_en: 'The fog has lifted. This is a sample bulletin.',
      status_en: 'ended',
      risk_colour_en: null,
      publication_datetime: new Date(time - HOUR_MS).toISOString(),
      expiration_datetime: new Date(time + HOUR_MS).toISOString(),
    },
  };
}

export function buildAlertFeatures(position: Coordinates, request: SampleRequest) {
  const activeFeatures = getActiveAlerts(position, request).flatMap((alert) =>
    ZONE_IDS.map((zoneId) => ({
      type: 'Feature',
      id: `${alert.id}_${zoneId}`,
      geometry: null,
      properties: {
        alert_type: alert.severity === 'severe' ? 'warning' : 'watch',
        alert_name_en: alert.headline.toLowerCase(),
        alert_text_en: alert.text,
        status_en: 'issued',
        risk_colour_en: RISK_COLORS[alert.severity],
        publication_datetime: new Date(alert.effective).toISOString(),
        expiration_datetime: new Date(alert.expires).toISOString(),
      },
    })),
  );
  return [buildEndedFeature(request), ...activeFeatures];
}
