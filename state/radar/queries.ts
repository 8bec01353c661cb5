/** Radar data lives only in the query cache. Nothing is written to storage. */
import { queryOptions, type QueryClient } from '@tanstack/react-query';
import { sortBy } from 'es-toolkit/array';

import { FRAME_COUNT } from '@/core/radar/frameTimes';
import type { RadarLayer, RadarSource } from '@/core/radar/types';
import { MINUTE_MS } from '@/core/time';

const SCAN_INTERVAL_MS = 6 * MINUTE_MS;

/** The frames and the mask of four earlier views. */
const MAX_UNUSED_IMAGE_COUNT = 4 * (FRAME_COUNT + 1);
const UNUSED_IMAGE_LIFETIME_MS = 15 * MINUTE_MS;

const IMAGES_KEY = ['radarImage'];

export function getFramesQueryOptions(source: RadarSource, layer: RadarLayer) {
  return queryOptions({
    queryKey: ['radarFrames', layer],
    queryFn: ({ signal }) => source.fetchFrames(layer, signal),
    staleTime: SCAN_INTERVAL_MS / 2,
    refetchInterval: SCAN_INTERVAL_MS,
    refetchOnReconnect: true,
  });
}

/** The data is the image's URI, or `null` after `discardImage`. A scan never changes. */
export function getImageQueryOptions(source: RadarSource, url: string) {
  return queryOptions({
    queryKey: [...IMAGES_KEY, url],
    queryFn: ({ signal }): Promise<string | null> => source.fetchImage(url, signal),
    staleTime: ({ state }) => (state.data ? Infinity : 0),
    gcTime: UNUSED_IMAGE_LIFETIME_MS,
    refetchOnReconnect: true,
  });
}

/** Marks an undecodable image as failed, so that the next refresh downloads it again. */
export function discardImage(queryClient: QueryClient, url: string): void {
  queryClient.setQueryData([...IMAGES_KEY, url], null);
}

/** Evicts the oldest images that no visible radar uses, down to `MAX_UNUSED_IMAGE_COUNT`. */
export function pruneImages(queryClient: QueryClient): void {
  const cache = queryClient.getQueryCache();
  const unusedQueries = cache.findAll({
    queryKey: IMAGES_KEY,
    predicate: (query) => query.getObserversCount() === 0,
  });
  sortBy(unusedQueries, [({ state }) => state.dataUpdatedAt])
    .slice(0, -MAX_UNUSED_IMAGE_COUNT)
    .forEach((query) => cache.remove(query));
}

/** Downloads again each failed image that a visible radar needs. */
export function retryFailedImages(queryClient: QueryClient): void {
  const filters = { queryKey: IMAGES_KEY, type: 'active', stale: true } as const;
  void queryClient.refetchQueries(filters, { cancelRefetch: false });
}
