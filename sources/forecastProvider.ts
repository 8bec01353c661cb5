/** The app's forecast source: WeatherKit with GeoMet as its fallback, or GeoMet alone. */
import type { ForecastProvider } from '@/core/forecast/types';
import type { KeyValueStore } from '@/core/storage';
import type { Clock } from '@/core/time';

import { createFallbackProvider } from './fallback';
import { createGeoMetProvider } from './geomet/provider';
import type { HttpClient } from './http';
import type { WeatherKitCredentials } from './weatherkit/credentials';
import { createWeatherKitProvider } from './weatherkit/provider';

export interface ForecastProviderOptions {
  clients: { weatherKit: HttpClient; geoMetApi: HttpClient; geoMetWms: HttpClient };
  credentials?: WeatherKitCredentials;
  clock: Clock;
  /** Holds GeoMet's site list and model values, under keys that start with `geomet.`. */
  cache: KeyValueStore;
}

export function createForecastProvider(options: ForecastProviderOptions): ForecastProvider {
  const { clients, credentials, clock, cache } = options;
  const geoMet = createGeoMetProvider(clients, cache, clock);
  if (!credentials) return geoMet;

  const weatherKit = createWeatherKitProvider(clients.weatherKit, credentials, clock);
  return createFallbackProvider(weatherKit, geoMet, clock);
}
