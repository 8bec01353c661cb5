import { useIsFocused } from 'expo-router';

import { useIsForeground, useIsMotionReduced } from '@/state/hooks';

/** Whether something on this route may move by itself: only on screen, without Reduce Motion. */
export function useCanAnimate(): boolean {
  const isFocused = useIsFocused();
  const isForeground = useIsForeground();
  const isMotionReduced = useIsMotionReduced();
  return isFocused && isForeground && !isMotionReduced;
}
