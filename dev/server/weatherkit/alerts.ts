/** The `weatherAlerts` data set and the alert detail response. */
import { formatInstant } from '../format';
import { getActiveAlerts, SAMPLE_BULLETINS } from '../weather/alerts';
import { buildMetadata, type WeatherQuery } from './query';

const AGENCIES: Record<string, string> = {
  US: 'National Weather Service',
  CA: 'Environment and Climate Change Canada',
  GB: 'UK Met Office',
};

const getDetailsUrl = (ids: string[], timezone: string) =>
  `https://weatherkit.apple.com/alertDetails/index.html?ids=${ids.join(',')}&lang=en-US&timezone=${timezone}`;

export function buildAlertCollection(query: WeatherQuery) {
  const { position, timezone, country, request } = query;
  const alerts = getActiveAlerts(position, request);
  if (!country || alerts.length === 0) return undefined;

  const ids = alerts.map((alert) => alert.id);
  return {
    name: 'WeatherAlertCollection',
    metadata: buildMetadata(query),
    detailsUrl: getDetailsUrl(ids, timezone),
    alerts: alerts.map((alert, index) => ({
      name: 'WeatherAlertSummary',
      id: alert.id,
      countryCode: country,
      description: alert.headline,
      effectiveTime: formatInstant(alert.effective),
      expireTime: formatInstant(alert.expires),
      issuedTime: formatInstant(alert.effective),
      detailsUrl: getDetailsUrl([alert.id], timezone),
      precedence: index,
      severity: alert.severity,
      source: AGENCIES[country] ?? 'National Meteorological Service',
      urgency: 'expected',
      certainty: 'likely',
      responses: [],
    })),
  };
}

/** The request names no place, so the fields that depend on one are left out. */
export function buildAlertDetail(id: string) {
  const bulletin = SAMPLE_BULLETINS.find((candidate) => candidate.id === id);
  if (!bulletin) return undefined;
  return {
    name: 'WeatherAlert',
    id,
    description: bulletin.headline,
    severity: bulletin.severity,
    area: { type: 'FeatureCollection', features: [] },
    messages: [{ language: 'en', text: bulletin.text }],
  };
}
