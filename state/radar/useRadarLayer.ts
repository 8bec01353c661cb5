import { useEffect, useState } from 'react';

import { getPresetLayer } from '@/core/radar/presetLayer';
import type { RadarLayer } from '@/core/radar/types';

import { useMoment, usePlaceForecast } from '../forecasts/hooks';

/** How long the radar waits for a place's first forecast, to avoid downloading both layers. */
const FORECAST_TIMEOUT_MS = 1500;

/** The layer that suits the place's weather, unless the user last chose one for this place. */
export function useRadarLayer(placeId: string | undefined) {
  const { snapshot, failure } = usePlaceForecast(placeId);
  const moment = useMoment(snapshot);
  const [choice, setChoice] = useState<{ placeId?: string; layer: RadarLayer }>();
  const [timedOutPlaceId, setTimedOutPlaceId] = useState<string>();

  const chosenLayer = choice?.placeId === placeId ? choice?.layer : undefined;
  const isLayerPending = !chosenLayer && !snapshot && !failure && timedOutPlaceId !== placeId;

  useEffect(() => {
    if (!isLayerPending) return;
    const timer = setTimeout(() => setTimedOutPlaceId(placeId), FORECAST_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [isLayerPending, placeId]);

  return {
    layer: chosenLayer ?? getPresetLayer(moment?.conditions),
    isLayerPending,
    selectLayer: (layer: RadarLayer) => setChoice({ placeId, layer }),
  };
}
