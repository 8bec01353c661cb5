import type { AxiosInstance } from 'axios';
import { once } from 'es-toolkit/function';
import { mapValues } from 'es-toolkit/object';

import type { ForecastProvider } from '@/core/forecast/types';
import type { PlaceSearch } from '@/core/places/types';
import type { RadarSource } from '@/core/radar/types';

import { createPlaceSearch } from './cities/placeSearch';
import { createForecastProvider, type ForecastProviderOptions } from './forecastProvider';
import { createHttpClient, PROVIDER_URLS } from './http';
import { createRadarSource } from './radar/radarSource';

interface SourceOptions extends Omit<ForecastProviderOptions, 'clients'> {
  createAxiosInstance(providerUrl: string): AxiosInstance;
}

/** Every data source of the app. The entry point decides how requests reach the providers. */
export function createSources({ createAxiosInstance, ...options }: SourceOptions) {
  // Each source is created at its first use, so a start from the cache loads none of their code.
  const getClients = once(() =>
    mapValues(PROVIDER_URLS, (url) => createHttpClient(createAxiosInstance(url))),
  );
  const getForecastProvider = once(() =>
    createForecastProvider({ ...options, clients: getClients() }),
  );
  const getPlaceSearch = once(() => createPlaceSearch());
  const getRadarSource = once(() => createRadarSource(getClients().geoMetWms));

  const forecastProvider: ForecastProvider = {
    fetchForecast: (...args) => getForecastProvider().fetchForecast(...args),
    fetchAlertDescription: (alert) => getForecastProvider().fetchAlertDescription(alert),
  };
  const placeSearch: PlaceSearch = {
    searchCities: (query) => getPlaceSearch().searchCities(query),
    describePosition: (...args) => getPlaceSearch().describePosition(...args),
  };
  const radarSource: RadarSource = {
    get maskTemplate() {
      return getRadarSource().maskTemplate;
    },
    fetchFrames: (...args) => getRadarSource().fetchFrames(...args),
    fetchImage: (...args) => getRadarSource().fetchImage(...args),
  };
  return { forecastProvider, placeSearch, radarSource };
}
