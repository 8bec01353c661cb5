import type { AxiosInstance } from 'axios';
import { mapValues } from 'es-toolkit/object';

import { createPlaceSearch } from './cities/placeSearch';
import { createForecastProvider, type ForecastProviderOptions } from './forecastProvider';
import { createHttpClient, PROVIDER_URLS } from './http';
import { createRadarSource } from './radar/radarSource';

interface SourceOptions extends Omit<ForecastProviderOptions, 'clients'> {
  createAxiosInstance(providerUrl: string): AxiosInstance;
}

/** Every data source of the app. The entry point decides how requests reach the providers. */
export function createSources({ createAxiosInstance, ...options }: SourceOptions) {
  const clients = mapValues(PROVIDER_URLS, (url) => createHttpClient(createAxiosInstance(url)));
  return {
    forecastProvider: createForecastProvider({ ...options, clients }),
    placeSearch: createPlaceSearch(),
    radarSource: createRadarSource(clients.geoMetWms),
  };
}
