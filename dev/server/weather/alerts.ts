/** Invented alerts, which the WeatherKit and GeoMet routes each send in their own format. */
import { getDistanceKm, type Coordinates } from '@/core/geo';
import { floorTime, HOUR_MS } from '@/core/time';

import type { SampleRequest } from '../request';

/** Buffalo, New York, which has alerts in every scenario. */
const ALERT_AREA = { lat: 42.886, lon: -78.878, radiusKm: 15 };

export const SAMPLE_BULLETINS = [
  {
    id: '5a3d1c0e-7b42-5f19-9c6a-0d8e4b2f7a11',
    headline: 'High Wind Warning',
    severity: 'severe',
    durationMs: HOUR_MS,
    text: [
      '* WHAT...Southwest winds of 35 to 45 mph, with gusts up to 65 mph\nas a cold front passes.',
      '* WHERE...The city and its suburbs. The strongest gusts are expected\nnear open water and on higher ground.',
      '* IMPACTS...Falling limbs may bring down power lines. Driving will be\ndifficult on bridges, especially for tall vehicles.',
      'PRECAUTIONARY/PREPAREDNESS ACTIONS...',
      'Bring loose objects indoors and keep away from trees and windows.\nTreat every fallen wire as live. This is a sample bulletin.',
    ].join('\n\n'),
  },
  {
    id: 'c81f6e27-30ad-5b84-a2f5-96e1d7c3b022',
    headline: 'Flood Watch',
    severity: 'moderate',
    durationMs: 9 * HOUR_MS,
    text: [
      '* WHAT...Flooding of creeks and low-lying streets is possible.',
      '* WHERE...The city and nearby river valleys.',
      '* IMPACTS...The ground is saturated, so water may collect quickly in\nunderpasses and basements.',
      'PRECAUTIONARY/PREPAREDNESS ACTIONS...',
      'Clear storm drains near your home, and never drive through water of\nunknown depth. This is a sample bulletin.',
    ].join('\n\n'),
  },
] as const;

export function getActiveAlerts(position: Coordinates, { time, scenario }: SampleRequest) {
  if (!scenario.hasAlerts && getDistanceKm(position, ALERT_AREA) > ALERT_AREA.radiusKm) return [];

  const issuedAt = scenario.alertsIssuedAt ?? time;
  return SAMPLE_BULLETINS.map((bulletin) => ({
    ...bulletin,
    effective: floorTime(issuedAt, HOUR_MS),
    expires: issuedAt + bulletin.durationMs,
  })).filter((alert) => alert.expires > time);
}
