import { CURRENT_PLACE_ID } from '@/core/places/types';
import { useShownPlaceId } from '@/state/places/hooks';
import { useIsFirstFrame } from '@/state/useIsFirstFrame';

import { PlaceCarousel } from './PlaceCarousel';
import { usePageElement } from './usePageElement';

/** At launch the shown forecast is drawn by itself, and the carousel then takes over. */
export function PlacePager({ width }: { width: number }) {
  return useIsFirstFrame() ? <LaunchPage /> : <PlaceCarousel width={width} />;
}

function LaunchPage() {
  return usePageElement(useShownPlaceId() ?? CURRENT_PLACE_ID);
}
