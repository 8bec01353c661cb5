import { create as createAxios } from 'axios';

import { SAMPLE_CREDENTIALS } from '@/dev/credentials';
import type { Scenario } from '@/dev/scenario';
import { createWmsException } from '@/dev/server/wms';
import { createForecastProvider, type ForecastProviderOptions } from '@/sources/forecastProvider';
import { createHttpClient } from '@/sources/http';

import { createMemoryStore } from '../../support/memoryStore';
import { startSampleServer } from '../../support/sampleServer';

export const VISIBLE = { isVisible: true };
export const HIDDEN = { isVisible: false };

export function createPlace(name, lat, lon, timezone, countryCode?) {
  return { id: `id-${name}`, name, lat, lon, timezone, countryCode };
}

export const CHICAGO = createPlace('Chicago', 41.878, -87.63, 'America/Chicago', 'US');
export const TORONTO = createPlace('Toronto', 43.653, -79.383, 'America/Toronto', 'CA');
export const PARIS = createPlace('Paris', 48.853, 2.349, 'Europe/Paris', 'FR');

/** The real HTTP client without a socket. `getBody` receives the path and query of a request. */
export function createStubClient(getBody: (uri: string) => string | Promise<string>) {
  const instance = createAxios();
  instance.defaults.adapter = async (config) => {
    const data = await getBody(instance.getUri(config));
    return { data, status: 200, statusText: 'OK', headers: {}, config };
  };
  return createHttpClient(instance);
}

export const createClients = (client) => ({
  weatherKit: client,
  geoMetApi: client,
  geoMetWms: client,
});

/** A response interceptor under which the model layer `name` does not exist. */
export const failLayer = (name) => (url, response) =>
  url.searchParams.get('LAYERS') === name
    ? createWmsException('LayerNotDefined', 'layers', 'Layer not available')
    : response;

interface SetupOptions extends Partial<ForecastProviderOptions> {
  now?: string;
  scenario?: Scenario;
}

/** The app's provider, connected to a sample server that shares its clock. */
export async function setUpProvider({
  now = '2026-05-13T14:20:00Z',
  scenario,
  ...options
}: SetupOptions = {}) {
  const clock = { time: Date.parse(now), now: (): number => clock.time };
  const server = await startSampleServer(clock, scenario);
  const cache = createMemoryStore();
  const clients = createClients(server.client);
  const createProvider = (overrides: Partial<ForecastProviderOptions> = {}) =>
    createForecastProvider({
      clients,
      credentials: SAMPLE_CREDENTIALS,
      clock,
      cache,
      ...options,
      ...overrides,
    });

  return {
    server,
    clock,
    cache,
    clients,
    provider: createProvider(),
    createProvider,

    /** The requests to each service since the previous call. */
    takeRequestCounts() {
      const paths = server.requests.splice(0).map(({ url }) => url.pathname);
      const countPaths = (prefix) => paths.filter((path) => path.startsWith(prefix)).length;
      return {
        weatherKit: countPaths('/api'),
        geoMetApi: countPaths('/collections'),
        geoMetWms: countPaths('/geomet'),
      };
    },

    /** `editBody` mutates the JSON of each response whose path contains `pathPart`. */
    editResponses(pathPart, editBody) {
      server.interceptResponses(async (url, response) => {
        if (!url.pathname.includes(pathPart)) return response;
        const body = await response.json();
        editBody(body);
        return Response.json(body);
      });
    },
  };
}

export const setUpGeoMet = (options: SetupOptions = {}) =>
  setUpProvider({ ...options, credentials: undefined });
