/** Asks each forecast source separately, so that the fallback cannot hide a failure. */
import type { ForecastProvider, ForecastSnapshot, ForecastSource } from '@/core/forecast/types';
import type { Place } from '@/core/places/types';
import type { KeyValueStore } from '@/core/storage';
import { DAY_MS, floorTime } from '@/core/time';
import type { ForecastProviderOptions } from '@/sources/forecastProvider';
import { fetchModelValue, getGridPoint } from '@/sources/geomet/model/featureInfo';
import { MODEL_LAYERS, type Quantity } from '@/sources/geomet/model/layers';
import { HALF_DAY_MS } from '@/sources/geomet/model/plan';
import { createGeoMetProvider } from '@/sources/geomet/provider';
import { createWeatherKitProvider } from '@/sources/weatherkit/provider';

const CHICAGO: Place = {
  id: 'chicago',
  name: 'Chicago',
  lat: 41.878,
  lon: -87.63,
  countryCode: 'US',
  timezone: 'America/Chicago',
};
const TORONTO: Place = {
  id: 'toronto',
  name: 'Toronto',
  lat: 43.653,
  lon: -79.383,
  countryCode: 'CA',
  timezone: 'America/Toronto',
};
const PARIS: Place = {
  id: 'paris',
  name: 'Paris',
  lat: 48.853,
  lon: 2.349,
  countryCode: 'FR',
  timezone: 'Europe/Paris',
};

/** Six whole days; today's past hours are optional. */
const MIN_HOUR_COUNT = 144;

const EMPTY_STORE: KeyValueStore = {
  getItem: async () => null,
  setItem: async () => {},
  removeItem: async () => {},
  getAllKeys: async () => [],
};

type CheckOptions = Omit<ForecastProviderOptions, 'cache'>;

interface CheckResult {
  name: string;
  status: 'ok' | 'failed' | 'skipped';
  detail: string;
}

async function runCheck(name: string, getDetail: () => Promise<string>): Promise<CheckResult> {
  try {
    return { name, status: 'ok', detail: await getDetail() };
  } catch (error) {
    return { name, status: 'failed', detail: String(error) };
  }
}

/** Throws if `snapshot` lacks something that `expectedSource` should supply. */
function describeSnapshot(snapshot: ForecastSnapshot, expectedSource: ForecastSource): string {
  const { source, current, daily, hourly, minutes = [], alerts, areAlertsChecked } = snapshot;
  if (source !== expectedSource) throw new Error(`${source} answered instead`);
  if (hourly.length < MIN_HOUR_COUNT) throw new Error(`Only ${hourly.length} hours arrived`);
  if (!areAlertsChecked && source !== 'geomet-model') throw new Error('Alerts were not checked');
  return [
    `${current.temperatureC.toFixed(1)} °C`,
    current.conditionCode ?? 'no condition',
    `${daily.length} days`,
    `${hourly.length} hours`,
    `${minutes.length} minutes`,
    areAlertsChecked ? `${alerts.length} alerts` : 'no alert coverage',
  ].join(', ');
}

function checkForecast(provider: ForecastProvider, source: ForecastSource, place: Place) {
  return runCheck(`${source} ${place.name}`, async () =>
    describeSnapshot(await provider.fetchForecast(place, { isVisible: true }), source),
  );
}

async function checkWeatherKit({
  clients,
  credentials,
  clock,
}: CheckOptions): Promise<CheckResult[]> {
  if (!credentials)
    return [{ name: 'weatherkit', status: 'skipped', detail: 'No credentials are set' }];
  const provider = createWeatherKitProvider(clients.weatherKit, credentials, clock);
  return Promise.all(
    [CHICAGO, TORONTO, PARIS].map((place) => checkForecast(provider, 'weatherkit', place)),
  );
}

/** A forecast survives a renamed layer, so each layer is also asked by itself. */
async function checkModelLayers({ clients, clock }: CheckOptions): Promise<CheckResult[]> {
  const now = clock.now();
  const time = floorTime(now + DAY_MS, HALF_DAY_MS);
  const results: CheckResult[] = [];
  for (const quantity of Object.keys(MODEL_LAYERS) as Quantity[]) {
    const result = await runCheck(`layer ${MODEL_LAYERS[quantity].name}`, async () => {
      const value = await fetchModelValue(
        clients.geoMetWms,
        getGridPoint(PARIS),
        { quantity, time },
        now,
      );
      return `${quantity}: ${value ?? 'no value'}`;
    });
    results.push(result);
  }
  return results;
}

export async function checkSources(
  options: CheckOptions,
): Promise<{ report: string; exitCode: number }> {
  const geoMet = createGeoMetProvider(options.clients, EMPTY_STORE, options.clock);
  const results = [
    ...(await checkWeatherKit(options)),
    await checkForecast(geoMet, 'geomet-city-page', TORONTO),
    await checkForecast(geoMet, 'geomet-model', PARIS),
    ...(await checkModelLayers(options)),
  ];
  return {
    report: results
      .map(({ name, status, detail }) => `${status.padEnd(7)} ${name}: ${detail}`)
      .join('\n'),
    exitCode: results.some(({ status }) => status === 'failed') ? 1 : 0,
  };
}
