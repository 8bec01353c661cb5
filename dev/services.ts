import AsyncStorage from '@react-native-async-storage/async-storage';
import { create as createAxios } from 'axios';

import { createSources } from '@/sources/createSources';
import type { Services } from '@/state/services';

import { SAMPLE_CREDENTIALS } from './credentials';
import { openPanel } from './panel/panelStore';
import { BrowserMap } from './radar/BrowserMap';
import { browserCache } from './standIns/cache';
import { browserLocation, createSampleLocation } from './standIns/location';
import { BrowserRefreshControl } from './standIns/RefreshControl';
import { createSampleAxios } from './standIns/sampleAxios';
import { browserSystem } from './standIns/system';
import { browserWidgets } from './widgets/browserWidgets';

const browserServices = {
  clock: { now: () => Date.now() },
  cache: browserCache,
  storage: AsyncStorage,
  system: browserSystem,
  widgets: browserWidgets,
  BaseMap: BrowserMap,
  RefreshControl: BrowserRefreshControl,
};

/** The real sources, signing included, against the sample server. */
export function createSampleServices(): Services {
  const { clock, cache } = browserServices;
  const usesBrowserLocation = new URLSearchParams(location.search).get('location') === 'browser';
  return {
    ...browserServices,
    ...createSources({
      clock,
      cache,
      credentials: SAMPLE_CREDENTIALS,
      createAxiosInstance: createSampleAxios,
    }),
    location: usesBrowserLocation ? browserLocation : createSampleLocation(openPanel),
  };
}

/** The real GeoMet and the browser's position. WeatherKit does not accept browser requests. */
export function createLiveServices(): Services {
  const { clock, cache } = browserServices;
  return {
    ...browserServices,
    ...createSources({ clock, cache, createAxiosInstance: (baseURL) => createAxios({ baseURL }) }),
    location: browserLocation,
  };
}
