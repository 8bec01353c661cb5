/** Supplies the model values of a place, and requests only those that the cache lacks. */
import { memoize } from 'es-toolkit/function';
import pLimit from 'p-limit';
import * as v from 'valibot';

import type { SourceError } from '@/core/errors';
import type { Coordinates } from '@/core/geo';
import { FiniteNumberSchema } from '@/core/schema';
import type { KeyValueStore } from '@/core/storage';
import type { Clock, Timestamp } from '@/core/time';

import type { HttpClient } from '../../http';
import { createExpiringCache } from '../expiringCache';
import type { ForecastContext } from '../forecast';
import { fetchModelValue, getGridPoint } from './featureInfo';
import {
  getQueryKey,
  PLAN_LIFETIME_MS,
  planQueries,
  type ModelQuery,
  type PlanScope,
} from './plan';
import { createRequestQueue } from './requestQueue';

/** Failed queries are retried only as far as a refresh stays within this many requests. */
const REFRESH_REQUEST_BUDGET = 10;

/** By query key: the value, `null` if the model has none, or `failed`. */
const ResultsSchema = v.record(
  v.string(),
  v.union([FiniteNumberSchema, v.null(), v.literal('failed')]),
);

export interface ModelSample extends ModelQuery {
  value: number;
}

interface SampleRequest extends ForecastContext {
  scope: PlanScope;
}

interface SampleResult {
  /** Sorted by time. */
  samples: ModelSample[];
  /** Whether every planned value has been requested. */
  isComplete: boolean;
  /** Set if a failure of the host left requests unsent. */
  stopError?: SourceError;
}

interface Plan {
  createdAt: Timestamp;
  queries: ModelQuery[];
  results: v.InferOutput<typeof ResultsSchema>;
}

function collectSamples({ queries, results }: Plan): SampleResult {
  const samples = queries.flatMap((query) => {
    const value = results[getQueryKey(query)];
    return typeof value === 'number' ? { ...query, value } : [];
  });
  return { samples, isComplete: queries.every((query) => getQueryKey(query) in results) };
}

function getCellId(position: Coordinates): string {
  const { lat, lon } = getGridPoint(position);
  return `${lat}_${lon}`;
}

export function createModelSampler(client: HttpClient, store: KeyValueStore, clock: Clock) {
  const cache = createExpiringCache(store, clock, {
    keyPrefix: 'geomet.model.v1.',
    lifetimeMs: PLAN_LIFETIME_MS,
    schema: ResultsSchema,
  });
  const sendBatch = createRequestQueue(clock);
  const getCellLock = memoize((_cellId: string) => pLimit(1));

  async function readPlan({ position, timezone, scope, now }: SampleRequest): Promise<Plan> {
    const cachedEntry = await cache.getEntry(getCellId(position));
    const { createdAt = now, value: results = {} } = cachedEntry ?? {};
    return { createdAt, results, queries: planQueries(scope, timezone, createdAt, now) };
  }

  async function fetchMissingSamples(request: SampleRequest): Promise<SampleResult> {
    const plan = await readPlan(request);
    const { createdAt, results, queries } = plan;
    const newQueries = queries.filter((query) => results[getQueryKey(query)] === undefined);
    const retriedQueries = queries
      .filter((query) => results[getQueryKey(query)] === 'failed')
      .slice(0, Math.max(0, REFRESH_REQUEST_BUDGET - newQueries.length));
    const batch = [...newQueries, ...retriedQueries];
    if (batch.length === 0) return collectSamples(plan);

    const gridPoint = getGridPoint(request.position);
    const stopError = await sendBatch(
      batch.map((query) => async () => {
        results[getQueryKey(query)] = await fetchModelValue(client, gridPoint, query, request.now);
      }),
    );
    // After a failure of the whole host the queries stay new, so the next refresh sends them all.
    if (!stopError) {
      for (const query of batch) {
        if (results[getQueryKey(query)] === undefined) results[getQueryKey(query)] = 'failed';
      }
    }
    await cache.setEntry(getCellId(request.position), { createdAt, value: results });
    return { ...collectSamples(plan), stopError };
  }

  return {
    /** Sends no request. */
    readSamples: async (request: SampleRequest) => collectSamples(await readPlan(request)),

    /** Calls for one grid cell run in turn, so that the later one reuses the earlier's values. */
    fetchSamples: (request: SampleRequest) =>
      getCellLock(getCellId(request.position))(fetchMissingSamples, request),
  };
}
