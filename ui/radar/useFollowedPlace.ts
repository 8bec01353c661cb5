import { useIsFocused } from 'expo-router';
import { useState } from 'react';
import { useDebounce } from 'use-debounce';

import type { Place } from '@/core/places/types';
import { usePlace, useShownPlaceId } from '@/state/places/hooks';

const FOLLOW_DELAY_MS = 350;

/**
 * The selected place, debounced so that quick switches load only the last one, and frozen while
 * the route is hidden. With `leading`, the first switch of a series applies at once.
 */
export function useFollowedPlace({ leading }: { leading: boolean }): Place | undefined {
  const isFocused = useIsFocused();
  const [debouncedPlace] = useDebounce(usePlace(useShownPlaceId()), FOLLOW_DELAY_MS, { leading });
  const [followedPlace, setFollowedPlace] = useState(debouncedPlace);
  if (isFocused && followedPlace !== debouncedPlace) setFollowedPlace(debouncedPlace);
  return followedPlace;
}
