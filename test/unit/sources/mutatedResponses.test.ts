/** Whatever a provider sends, the result is a valid snapshot or a `SourceError`. */
import { flattenObject, uniq } from 'es-toolkit';
import { set } from 'es-toolkit/compat';
import * as fc from 'fast-check';
import { expect, test } from 'vitest';

import { formatAlertExpiry } from '@/core/alerts/labels';
import { SourceError } from '@/core/errors';
import { deriveDaylight } from '@/core/forecast/daylight';
import { deriveDays } from '@/core/forecast/days';
import { deriveHours } from '@/core/forecast/hours';
import { selectMoment } from '@/core/forecast/moment';
import { deriveNextHour } from '@/core/forecast/nextHour';
import { deriveReadings } from '@/core/forecast/readings';
import { readSnapshot, writeSnapshot } from '@/core/forecast/snapshotCache';
import { deriveSummary } from '@/core/forecast/summary';
import { deriveWind } from '@/core/forecast/wind';
import { SAMPLE_CREDENTIALS } from '@/dev/credentials';
import { createForecastProvider } from '@/sources/forecastProvider';
import { createWeatherKitProvider } from '@/sources/weatherkit/provider';

import { createMemoryStore } from '../../support/memoryStore';
import {
  CHICAGO,
  createClients,
  createStubClient,
  HIDDEN,
  PARIS,
  setUpProvider,
  TORONTO,
  VISIBLE,
} from './fixtures';

const replacements = fc.oneof(
  fc.constantFrom(
    undefined,
    null,
    '',
    'text',
    '__proto__',
    true,
    [],
    {},
    [null],
    0,
    -1,
    360,
    1e308,
  ),
  fc.constantFrom(
    '2026-13-45T99:00:00Z',
    '1970-01-01T00:00:00Z',
    '2999-12-31T23:59:59Z',
    '9999-12-31T23:59:59Z',
  ),
  fc.double(),
);

const mutations = fc.array(
  fc.record({
    responseIndex: fc.noBias(fc.nat()),
    pathIndex: fc.noBias(fc.nat()),
    replacement: replacements,
  }),
  { minLength: 1, maxLength: 10 },
);

/** Only the first three items of an array are listed, so that long arrays do not dominate. */
function listPaths(value, path: string[] = []): string[][] {
  if (typeof value !== 'object' || value === null) return [];
  return Object.entries(Array.isArray(value) ? value.slice(0, 3) : value).flatMap(
    ([key, child]) => [[...path, key], ...listPaths(child, [...path, key])],
  );
}

function mutateBodies(originalBodies: Map<string, string>, mutationList) {
  const bodies = new Map(originalBodies);
  const uris = [...bodies.keys()].sort();
  for (const { responseIndex, pathIndex, replacement } of mutationList) {
    const uri = uris[responseIndex % uris.length]!;
    const wrapper = { body: JSON.parse(bodies.get(uri)!) };
    const paths = listPaths(wrapper);
    set(wrapper, paths[pathIndex % paths.length]!, replacement);
    bodies.set(uri, JSON.stringify(wrapper.body ?? null));
  }
  return bodies;
}

/** Every string that the Forecast screen derives from `snapshot`. */
function getScreenText(snapshot): string {
  const { fetchedAt: now, timezone } = snapshot;
  const options = { units: 'imperial', uses24HourClock: false } as const;
  const moment = selectMoment(snapshot, now)!;
  const views = {
    summary: deriveSummary(moment, options.units),
    wind: deriveWind(moment.conditions, options.units),
    readings: deriveReadings(moment.conditions, options.units),
    nextHour: deriveNextHour(snapshot.minutes, now, options.units),
    days: deriveDays(snapshot.daily, moment.date, options.units),
    hours: deriveHours(snapshot, moment.date, moment, options),
    daylight: deriveDaylight(snapshot, moment, now, options),
    alerts: snapshot.alerts.map((alert) => formatAlertExpiry(alert, now, timezone, options)),
  };
  return Object.values(flattenObject(views)).join('\n');
}

async function expectValidSnapshot(snapshot, place) {
  const numbers = Object.values(flattenObject(snapshot)).filter(
    (value) => typeof value === 'number',
  );
  expect(numbers.filter((value) => !Number.isFinite(value))).toEqual([]);

  const times: number[] = snapshot.hourly.map(({ time }) => time);
  expect(times).toEqual(uniq(times).sort((left, right) => left - right));
  expect(snapshot.daily.length).toBeLessThanOrEqual(7);
  expect(getScreenText(snapshot)).not.toMatch(/NaN|undefined|Invalid Date/);

  const cache = createMemoryStore();
  await writeSnapshot(cache, snapshot);
  expect(await readSnapshot(cache, place)).toBeDefined();
}

const createWeatherKit = (client, clock) =>
  createWeatherKitProvider(client, SAMPLE_CREDENTIALS, clock);
const createGeoMet = (client, clock) =>
  createForecastProvider({ clients: createClients(client), clock, cache: createMemoryStore() });

test.each([
  ['WeatherKit', createWeatherKit, CHICAGO, VISIBLE, 100],
  ['city page', createGeoMet, TORONTO, HIDDEN, 200],
  ['model', createGeoMet, PARIS, VISIBLE, 30],
])(
  'mutated %s responses give a valid snapshot or a SourceError',
  async (_, createProvider, place, options, numRuns) => {
    const { server, clock } = await setUpProvider({ scenario: { hasAlerts: true } });
    const originalBodies = new Map();
    server.interceptResponses(async (url, response) => {
      originalBodies.set(url.pathname + url.search, await response.clone().text());
      return response;
    });
    await createProvider(server.client, clock).fetchForecast(place, options);

    let snapshotCount = 0;
    const property = fc.asyncProperty(mutations, async (mutationList) => {
      const bodies = mutateBodies(originalBodies, mutationList);
      const client = createStubClient((uri) => bodies.get(uri) ?? '');
      const result = await createProvider(client, clock)
        .fetchForecast(place, options)
        .catch((error) => error);
      if (result instanceof SourceError) return;
      if (result instanceof Error) throw result;
      snapshotCount += 1;
      await expectValidSnapshot(result, place);
    });
    await fc.assert(property, { seed: 1, numRuns });

    expect(snapshotCount).toBeGreaterThan(numRuns / 2);
  },
);
