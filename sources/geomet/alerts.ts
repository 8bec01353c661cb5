/** ECCC's alerts collection, which covers Canada only. */
import { uniqBy } from 'es-toolkit/array';
import { upperFirst } from 'es-toolkit/string';
import * as v from 'valibot';

import type { Alert, AlertSeverity } from '@/core/alerts/types';
import type { ForecastSnapshot } from '@/core/forecast/types';
import type { Place } from '@/core/places/types';
import { lenientOptional } from '@/core/schema';

import { InstantSchema, NonBlankTextSchema } from '../fieldSchemas';
import type { HttpClient } from '../http';
import type { CityPage } from './cityPage/schema';
import { getBoundingBox } from './geometry';

const ITEMS_PATH = '/collections/weather-alerts/items';
const AGENCY = 'Environment and Climate Change Canada';
const MAX_FEATURE_COUNT = 100;
/** The server matches the box against alert zones, so a tiny one selects the zones of a point. */
const BOX_RADIUS_DEG = 0.001;

const SEVERITY_BY_COLOR = new Map<string | undefined, AlertSeverity>([
  ['red', 'extreme'],
  ['orange', 'severe'],
  ['yellow', 'moderate'],
]);

type AlertResult = Pick<ForecastSnapshot, 'alerts' | 'areAlertsChecked'>;

export const UNCHECKED_ALERTS: AlertResult = { alerts: [], areAlertsChecked: false };

const FeatureSchema = v.object({
  /** `{alert id}_{zone id}`, reduced to the alert id. */
  id: v.pipe(
    v.string(),
    v.transform((id) => id.replace(/_.*/, '')),
    v.nonEmpty(),
  ),
  properties: v.object({
    alert_name_en: NonBlankTextSchema,
    alert_text_en: lenientOptional(NonBlankTextSchema),
    alert_type: lenientOptional(v.string()),
    status_en: lenientOptional(v.string()),
    risk_colour_en: lenientOptional(v.pipe(v.string(), v.toLowerCase())),
    publication_datetime: InstantSchema,
    expiration_datetime: lenientOptional(InstantSchema),
  }),
});

const CollectionSchema = v.object({
  features: v.array(lenientOptional(FeatureSchema)),
  numberMatched: lenientOptional(v.number()),
});

type AlertFeature = v.InferOutput<typeof FeatureSchema>;

/** An ended alert stays listed, and can be unexpired. */
const isActive = ({ properties }: AlertFeature) =>
  properties.status_en !== 'ended' && properties.status_en !== 'cancelled';

function toAlert({ id, properties }: AlertFeature, place: Place, page?: CityPage): Alert {
  const uncoloredSeverity = properties.alert_type === 'warning' ? 'moderate' : 'minor';
  return {
    id,
    placeId: place.id,
    headline: upperFirst(properties.alert_name_en),
    severity: SEVERITY_BY_COLOR.get(properties.risk_colour_en) ?? uncoloredSeverity,
    agency: AGENCY,
    effective: properties.publication_datetime,
    expires: properties.expiration_datetime,
    description: properties.alert_text_en,
    detailsUrl: page?.warnings?.find(({ url }) => url?.endsWith(`#${id}`))?.url ?? page?.url,
  };
}

/** Never rejects, since a failure must not cost the forecast. Only `page` has the alerts' links. */
export async function fetchAlerts(
  client: HttpClient,
  place: Place,
  page?: CityPage,
): Promise<AlertResult> {
  const { west, south, east, north } = getBoundingBox(place, BOX_RADIUS_DEG);
  const bbox = [west, south, east, north].join(',');
  const params = { f: 'json', skipGeometry: true, limit: MAX_FEATURE_COUNT, bbox };
  const collection = await client
    .getJson(ITEMS_PATH, CollectionSchema, { params })
    .catch(() => undefined);
  if (!collection) return UNCHECKED_ALERTS;

  const { features, numberMatched = 0 } = collection;
  const validFeatures = features.filter((feature) => feature !== undefined);
  const activeFeatures = uniqBy(validFeatures.filter(isActive), ({ id }) => id);
  return {
    alerts: activeFeatures.map((feature) => toAlert(feature, place, page)),
    areAlertsChecked: validFeatures.length >= Math.max(features.length, numberMatched),
  };
}
