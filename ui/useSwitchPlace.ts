import { usePlaceActions } from '@/state/places/hooks';

import { playSelectionHaptic } from './haptics';

/** Selects a place in response to a tap or a swipe. */
export function useSwitchPlace(): (placeId: string) => void {
  const { selectPlace } = usePlaceActions();
  return (placeId) => {
    selectPlace(placeId);
    playSelectionHaptic();
  };
}
