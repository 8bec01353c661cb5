import { keepPreviousData, useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { getFailureKind, type FailureKind } from '@/core/errors';
import { fillTileTemplate, type ImageArea } from '@/core/radar/imageArea';
import type { ImageSlot, LoopFrame, RadarFrame, RadarImage, RadarLayer } from '@/core/radar/types';

import { useServices } from '../services';
import { getFramesQueryOptions, retryFailedImages } from './queries';
import { useImageSlots, type ImageRequest } from './useImageSlots';

const EMPTY_SLOT: ImageSlot = { status: 'loading' };

export interface RadarLoop {
  /** Oldest first. Empty until the scan times are known. */
  frames: LoopFrame[];
  mask: ImageSlot;
  /** Why there is no frame at all. */
  failure?: FailureKind;
  retry(): void;
  /** The view calls one of these two for each `pendingImage`, after trying to decode it. */
  onImageLoad(image: RadarImage): void;
  onImageError(image: RadarImage): void;
}

/** In download order: the mask, then the frames from newest to oldest. */
function listRequests(frames: RadarFrame[], maskTemplate: string, area: ImageArea): ImageRequest[] {
  const frameRequests = frames.map(({ time, tileTemplate }) => ({
    time,
    area,
    url: fillTileTemplate(tileTemplate, area),
  }));
  return [{ area, url: fillTileTemplate(maskTemplate, area) }, ...frameRequests.reverse()];
}

/** Requests nothing without an `area`, or unless `isVisible`. */
export function useRadarLoop(
  layer: RadarLayer,
  area: ImageArea | undefined,
  isVisible: boolean,
): RadarLoop {
  const { radarSource } = useServices();
  const queryClient = useQueryClient();
  const { data, dataUpdatedAt, error, isFetching, isPlaceholderData, refetch } = useQuery({
    ...getFramesQueryOptions(radarSource, layer),
    placeholderData: keepPreviousData,
    subscribed: isVisible && area !== undefined,
  });

  // Images wait for each refresh of the frame list, since it may retire the oldest frames.
  const requests = area && data ? listRequests(data, radarSource.maskTemplate, area) : [];
  const images = useImageSlots(requests, { isVisible, isEnabled: !isFetching });

  useEffect(() => retryFailedImages(queryClient), [queryClient, dataUpdatedAt]);

  const [mask = EMPTY_SLOT, ...frameSlots] = images.slots;
  const frames = (data ?? []).map(({ time }, index): LoopFrame => {
    const slot = frameSlots.at(-1 - index) ?? EMPTY_SLOT;
    // Placeholder frames belong to the previous layer.
    return { ...slot, time, status: isPlaceholderData ? 'loading' : slot.status };
  });
  const hasFailed = data ? frames.every(({ status }) => status === 'failed') : error !== null;

  return {
    frames,
    mask,
    failure: hasFailed && !isFetching ? getFailureKind(error ?? images.error) : undefined,
    retry: () => void refetch(),
    onImageLoad: images.onImageLoad,
    onImageError: images.onImageError,
  };
}
