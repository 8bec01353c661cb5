/** The primary forecast source: Apple's WeatherKit REST API, one request per place. */
import type { ForecastProvider } from '@/core/forecast/types';
import type { Clock } from '@/core/time';

import type { HttpClient } from '../http';
import { AlertDescriptionSchema } from './alerts';
import { createAuthorizedClient } from './client';
import type { WeatherKitCredentials } from './credentials';
import { WeatherResponseSchema } from './schemas';
import { buildSnapshot } from './snapshot';

const LANGUAGE = 'en';
const DATA_SETS = Object.keys(WeatherResponseSchema.entries).join(',');

export function createWeatherKitProvider(
  httpClient: HttpClient,
  credentials: WeatherKitCredentials,
  clock: Clock,
): ForecastProvider {
  const client = createAuthorizedClient(httpClient, credentials, clock);

  return {
    async fetchForecast(place) {
      const path = `/api/v1/weather/${LANGUAGE}/${place.lat}/${place.lon}`;
      const params = {
        dataSets: DATA_SETS,
        timezone: place.timezone,
        // Apple documents `countryCode`, but has been seen to return alerts only for `country`.
        country: place.countryCode,
        countryCode: place.countryCode,
      };
      const response = await client.getJson(path, WeatherResponseSchema, { params });
      return buildSnapshot(response, place, clock.now());
    },

    fetchAlertDescription: (alert) =>
      client.getJson(
        `/api/v1/weatherAlert/${LANGUAGE}/${encodeURIComponent(alert.id)}`,
        AlertDescriptionSchema,
      ),
  };
}
