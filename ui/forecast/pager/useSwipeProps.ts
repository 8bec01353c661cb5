import { useState } from 'react';
import type { CarouselProps } from 'react-native-reanimated-carousel';
import { scheduleOnRN } from 'react-native-worklets';

import { TRANSITION_MS } from '@/theme/layout';

/** All pages that are out of view share one offset, so a switch or a swipe moves only two. */
const OFFSCREEN_OFFSET = 10_000;

/** The carousel props that define how pages of `width` follow a finger and come to rest. */
export function useSwipeProps(width: number, onSnap: (index: number) => void) {
  const [isPastHalfway, setIsPastHalfway] = useState(false);

  return {
    itemSize: width,
    animation: { type: 'timing', duration: TRANSITION_MS },
    // In `page` mode, a finger that stops before it lifts goes back however far it has dragged.
    snapMode: isPastHalfway ? 'nearest' : 'page',
    snapMomentum: 0,
    overscrollEnabled: false,

    onSnapToItem: (index) => {
      if (isPastHalfway) setIsPastHalfway(false);
      onSnap(index);
    },

    onConfigurePanGesture: (gesture) => {
      // The horizontal threshold exceeds a scroll view's, so the hourly cells claim a drag first.
      gesture.activeOffsetX([-20, 20]).failOffsetY([-14, 14]);
      gesture.onUpdate(({ translationX }) => {
        'worklet';
        scheduleOnRN(setIsPastHalfway, Math.abs(translationX) > width / 2);
      });
    },

    itemAnimation: (relativeProgress) => {
      'worklet';
      const isInView = Math.abs(relativeProgress) < 1;
      return {
        transform: [{ translateX: isInView ? relativeProgress * width : OFFSCREEN_OFFSET }],
      };
    },
  } satisfies Partial<CarouselProps<string>>;
}
