import { useState } from 'react';

import { getPresetLayer } from '@/core/radar/presetLayer';
import type { RadarLayer } from '@/core/radar/types';

import { useMoment, usePlaceForecast } from '../forecasts/hooks';

/** The layer that suits the place's weather, unless the user last chose one for this place. */
export function useRadarLayer(placeId: string | undefined) {
  const moment = useMoment(usePlaceForecast(placeId).snapshot);
  const [choice, setChoice] = useState<{ placeId?: string; layer: RadarLayer }>();
  const chosenLayer = choice?.placeId === placeId ? choice?.layer : undefined;

  return {
    layer: chosenLayer ?? getPresetLayer(moment?.conditions),
    selectLayer: (layer: RadarLayer) => setChoice({ placeId, layer }),
  };
}
