/** WeatherKit's `weatherAlerts` data set and its alert detail response. */
import * as v from 'valibot';

import { ALERT_SEVERITIES, type Alert } from '@/core/alerts/types';
import type { ForecastSnapshot } from '@/core/forecast/types';
import type { Place } from '@/core/places/types';
import { lenientArray, lenientOptional } from '@/core/schema';

import { IdentifierSchema, InstantSchema, NonBlankTextSchema } from '../fieldSchemas';
import { MetadataSchema } from './schemas';

const AlertSummarySchema = v.object({
  id: IdentifierSchema,
  description: NonBlankTextSchema,
  source: v.fallback(NonBlankTextSchema, 'Unknown agency'),
  severity: v.fallback(v.picklist(ALERT_SEVERITIES), 'unknown'),
  effectiveTime: lenientOptional(InstantSchema),
  issuedTime: lenientOptional(InstantSchema),
  expireTime: lenientOptional(InstantSchema),
  detailsUrl: lenientOptional(NonBlankTextSchema),
});

const AlertCollectionSchema = v.object({
  metadata: MetadataSchema,
  detailsUrl: lenientOptional(NonBlankTextSchema),
  alerts: v.array(lenientOptional(AlertSummarySchema)),
});

/** An alert's URL can be a bare `#fragment` of the collection's URL. */
function resolveDetailsUrl(alertUrl: string | undefined, collectionUrl: string | undefined) {
  if (alertUrl?.startsWith('#')) return collectionUrl && collectionUrl + alertUrl;
  return alertUrl ?? collectionUrl;
}

export function parseAlerts(
  dataSet: unknown,
  place: Place,
): Pick<ForecastSnapshot, 'alerts' | 'areAlertsChecked'> {
  // The data set is omitted both when there is no alert and when the request named no country.
  const hasCountry = Boolean(place.countryCode);
  if (dataSet === undefined) return { alerts: [], areAlertsChecked: hasCountry };

  const { success, output: collection } = v.safeParse(AlertCollectionSchema, dataSet);
  if (!success) return { alerts: [], areAlertsChecked: false };

  const alerts = collection.alerts.flatMap((summary): Alert | [] => {
    const effective = summary?.effectiveTime ?? summary?.issuedTime;
    if (!summary || effective === undefined) return [];
    return {
      id: summary.id,
      placeId: place.id,
      headline: summary.description,
      severity: summary.severity,
      agency: summary.source,
      effective,
      expires: summary.expireTime,
      detailsUrl: resolveDetailsUrl(summary.detailsUrl, collection.detailsUrl),
    };
  });
  const isComplete = alerts.length === collection.alerts.length;
  const isAvailable = !collection.metadata?.temporarilyUnavailable;
  return { alerts, areAlertsChecked: hasCountry && isAvailable && isComplete };
}

/** The English messages of an alert, or all of them if the agency wrote none in English. */
export const AlertDescriptionSchema = v.pipe(
  v.object({
    messages: lenientArray(
      v.object({ language: lenientOptional(v.string()), text: NonBlankTextSchema }),
    ),
  }),
  v.transform(({ messages }) => {
    const englishMessages = messages.filter(({ language }) => language?.startsWith('en'));
    const shownMessages = englishMessages.length > 0 ? englishMessages : messages;
    return shownMessages.map(({ text }) => text).join('\n\n');
  }),
  v.nonEmpty(),
);
