/** Takes images through download and decoding, and keeps each until its replacement is decoded. */
import { useQueries, useQueryClient } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

import { intersectsBounds } from '@/core/radar/mercator';
import type { ImageSlot, RadarImage } from '@/core/radar/types';

import { useServices } from '../services';
import { discardImage, getImageQueryOptions, pruneImages } from './queries';

export type ImageRequest = Omit<RadarImage, 'uri'>;

interface DownloadOptions {
  /** Turning `false` cancels all downloads. */
  isVisible: boolean;
  /** Turning `true` starts the missing downloads, including those that failed. */
  isEnabled: boolean;
}

/** Downloads start in the order of `requests`, each of which has a different `time`. */
export function useImageSlots(requests: ImageRequest[], { isVisible, isEnabled }: DownloadOptions) {
  const { radarSource } = useServices();
  const queryClient = useQueryClient();
  const [decodedImages, setDecodedImages] = useState<RadarImage[]>([]);
  const queries = useQueries({
    queries: requests.map(({ url }) => ({
      ...getImageQueryOptions(radarSource, url),
      enabled: isEnabled,
    })),
    subscribed: isVisible,
  });

  function getSlot(request: ImageRequest, index: number): ImageSlot {
    const { data: uri, isFetched, isFetching } = queries[index] ?? {};
    const image = decodedImages.findLast(
      ({ time, area }) =>
        time === request.time && intersectsBounds(area.bounds, request.area.bounds),
    );
    if (image?.url === request.url) return { status: 'ready', image };
    if (uri) return { status: 'loading', image, pendingImage: { ...request, uri } };
    return isFetched && !isFetching ? { status: 'failed' } : { status: 'loading', image };
  }

  const slots = requests.map(getSlot);

  // An image that leaves its slot is unmounted, so it is no longer decoded.
  const mountedImages = slots.flatMap(({ image }) => image ?? []);
  if (mountedImages.length < decodedImages.length) setDecodedImages(mountedImages);

  useEffect(() => pruneImages(queryClient), [queryClient, decodedImages]);

  return {
    /** In the order of `requests`. */
    slots,
    error: queries.findLast((query) => query.error)?.error,
    onImageLoad: (image: RadarImage) => setDecodedImages((images) => [...images, image]),
    onImageError: ({ url }: RadarImage) => discardImage(queryClient, url),
  };
}
