/** Finds the city page nearest to a position. The list of sites is downloaded once a month. */
import { minBy } from 'es-toolkit/array';
import * as v from 'valibot';

import { getDistanceKm, type Coordinates } from '@/core/geo';
import { lenientArray } from '@/core/schema';
import type { KeyValueStore } from '@/core/storage';
import { DAY_MS, type Clock } from '@/core/time';

import { IdentifierSchema } from '../../fieldSchemas';
import type { HttpClient } from '../../http';
import { createExpiringCache } from '../expiringCache';
import { PointSchema } from '../geometry';
import { CityPageSchema } from './schema';

const ITEMS_PATH = '/collections/citypageweather-realtime/items';
const SITE_LIST_PARAMS = { f: 'json', limit: 1000, properties: 'identifier,name.en' };
const SITE_LIST_ID = 'all';
const SITE_LIST_LIFETIME_MS = 30 * DAY_MS;
const MAX_SITE_DISTANCE_KM = 50;

const SiteListResponseSchema = v.pipe(
  v.object({
    features: lenientArray(
      v.object({ geometry: PointSchema, properties: v.object({ identifier: IdentifierSchema }) }),
    ),
  }),
  v.transform(({ features }) =>
    features.map(({ geometry, properties }) => ({ id: properties.identifier, ...geometry })),
  ),
  v.nonEmpty(),
);

const SitesSchema = v.array(v.object({ id: IdentifierSchema, lat: v.number(), lon: v.number() }));

export function createCityPageClient(client: HttpClient, store: KeyValueStore, clock: Clock) {
  const cache = createExpiringCache(store, clock, {
    keyPrefix: 'geomet.sites.v1.',
    lifetimeMs: SITE_LIST_LIFETIME_MS,
    schema: SitesSchema,
  });
  /** Shared by the places that refresh at the same time. */
  let pendingSites: ReturnType<typeof loadSites> | undefined;

  async function loadSites() {
    const entry = await cache.getEntry(SITE_LIST_ID);
    if (entry) return entry.value;

    const sites = await client.getJson(ITEMS_PATH, SiteListResponseSchema, {
      params: SITE_LIST_PARAMS,
    });
    await cache.setEntry(SITE_LIST_ID, { createdAt: clock.now(), value: sites });
    return sites;
  }

  /** Resolves to `undefined` if no site is near `position`. */
  return async function fetchNearestPage(position: Coordinates) {
    pendingSites ??= loadSites().finally(() => {
      pendingSites = undefined;
    });
    const site = minBy(await pendingSites, (candidate) => getDistanceKm(position, candidate));
    if (!site || getDistanceKm(position, site) > MAX_SITE_DISTANCE_KM) return undefined;
    return client.getJson(`${ITEMS_PATH}/${site.id}`, CityPageSchema, { params: { f: 'json' } });
  };
}
