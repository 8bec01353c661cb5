import { SourceError } from '@/core/errors';
import type { ForecastProvider } from '@/core/forecast/types';
import type { KeyValueStore } from '@/core/storage';
import type { Clock } from '@/core/time';

import type { HttpClient } from './http';
import type { WeatherKitCredentials } from './weatherkit/credentials';
import { createWeatherKitProvider } from './weatherkit/provider';

export interface ForecastProviderOptions {
  clients: { weatherKit: HttpClient; geoMetApi: HttpClient; geoMetWms: HttpClient };
  credentials?: WeatherKitCredentials;
  clock: Clock;
  cache: KeyValueStore;
}

export function createForecastProvider(options: ForecastProviderOptions): ForecastProvider {
  const { clients, credentials, clock } = options;
  if (credentials) return createWeatherKitProvider(clients.weatherKit, credentials, clock);

  const rejectRequest = () => Promise.reject(new SourceError('refused', 'credentials is not set'));
  return { fetchForecast: rejectRequest, fetchAlertDescription: rejectRequest };
}
