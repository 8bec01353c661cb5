/** Where the map is sent, where it is, and which area the radar images should cover. */
import { useEffect, useState } from 'react';
import { useDebouncedCallback } from 'use-debounce';

import type { Coordinates } from '@/core/geo';
import { selectImageArea, type ImageArea } from '@/core/radar/imageArea';
import {
  getHomeViewport,
  zoomViewport,
  type MapLayout,
  type Viewport,
} from '@/core/radar/viewport';

/** The map must be still for this long before a pan or a zoom leads to new requests. */
const SETTLE_DELAY_MS = 300;

/** `target`, `viewport` and `area` are absent until there is a `layout`. */
export function useMapCamera(position: Coordinates | undefined, layout: MapLayout | undefined) {
  const [target, setTarget] = useState<Viewport>();
  const [viewport, setViewport] = useState<Viewport>();
  const [isMoving, setIsMoving] = useState(false);
  const [area, setArea] = useState<ImageArea>();
  const [appliedHomeKey, setAppliedHomeKey] = useState<string>();

  const updateArea = useDebouncedCallback(() => {
    if (viewport && !isMoving) setArea(selectImageArea(viewport, area));
  }, SETTLE_DELAY_MS);
  useEffect(() => {
    updateArea();
  }, [updateArea, viewport]);

  function moveTo(nextViewport: Viewport) {
    setTarget(nextViewport);
    setViewport(nextViewport);
  }

  // The bottom padding is left out, so that a card that changes height does not undo a pan.
  const homeKey = [
    position?.lat,
    position?.lon,
    layout?.width,
    layout?.height,
    layout?.padding.right,
  ].join();

  if (layout && homeKey !== appliedHomeKey) {
    const homeViewport = getHomeViewport(position, layout);
    setAppliedHomeKey(homeKey);
    moveTo(homeViewport);
    setArea(selectImageArea(homeViewport, area));
  }

  return {
    target,
    viewport,
    /** `true` while `viewport` is out of date. */
    isMoving,
    area,
    recenter: () => layout && moveTo(getHomeViewport(position, layout)),
    zoomBy: (zoomDelta: number) =>
      layout && viewport && moveTo(zoomViewport(viewport, zoomDelta, layout)),
    onMoveStart: () => setIsMoving(true),
    onViewportChange: (nextViewport: Viewport) => {
      setViewport(nextViewport);
      setIsMoving(false);
    },
  };
}

export type MapCamera = ReturnType<typeof useMapCamera>;
