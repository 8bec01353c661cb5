import { useIsFocused } from 'expo-router';
import { useReducedMotion } from 'react-native-reanimated';

import { useIsForeground } from '@/state/hooks';

/** Whether something on this route may move by itself: only on screen, without Reduce Motion. */
export function useCanAnimate(): boolean {
  const isFocused = useIsFocused();
  const isForeground = useIsForeground();
  const isMotionReduced = useReducedMotion();
  return isFocused && isForeground && !isMotionReduced;
}
