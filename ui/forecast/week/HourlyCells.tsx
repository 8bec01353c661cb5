import { use, useCallback, useDeferredValue, useLayoutEffect, useRef } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { ScrollView } from 'react-native-gesture-handler';

import type { HourView } from '@/core/forecast/hours';
import { CARD_PADDING, GUTTER } from '@/theme/layout';

import { Text } from '../../Text';
import { useLayout } from '../../useLayout';
import { PageStateContext } from '../pager/pageState';
import { HourCell } from './HourCell';

const CELL_WIDTH = 60;

/** Today opens at the current hour, and a later day at this hour of its morning. */
const MORNING_HOUR_INDEX = 7;

export function HourlyCells({ label, hours }: { label: string; hours: HourView[] }) {
  const scrollRef = useRef<ScrollView>(null);
  const { isActive, isComplete } = use(PageStateContext);
  const cellWidth = CELL_WIDTH * useWindowDimensions().fontScale;
  const nowIndex = hours.findIndex((hour) => hour.isNow);
  const startIndex = nowIndex < 0 ? MORNING_HOUR_INDEX : nowIndex;
  const startOffset = startIndex * cellWidth;

  // Until the page is complete, padding takes the place of the cells that are out of view.
  const visibleCount = Math.ceil((useLayout().forecastWidth - 2 * GUTTER) / cellWidth);
  const renderedCount = useDeferredValue(isComplete) ? hours.length : visibleCount;
  const firstIndex = Math.max(0, Math.min(startIndex, hours.length - renderedCount));

  // A view without layout cannot scroll, so `onLayout` repeats this when the screen appears.
  const scrollToStart = useCallback(
    () => scrollRef.current?.scrollTo({ x: startOffset, animated: false }),
    [startOffset],
  );
  useLayoutEffect(scrollToStart, [isComplete, scrollToStart]);

  if (hours.length === 0) {
    return (
      <Text variant="secondary" tone="secondary" style={styles.empty}>
        No hourly forecast for this day
      </Text>
    );
  }
  // Gesture Handler's scroll view cancels the carousel's pan once it starts to scroll.
  return (
    <ScrollView
      ref={scrollRef}
      horizontal
      role="group"
      aria-label={label}
      tabIndex={isActive ? 0 : -1}
      showsHorizontalScrollIndicator={false}
      contentOffset={{ x: startOffset, y: 0 }}
      onLayout={scrollToStart}
      style={styles.scroller}
      contentContainerStyle={{ paddingLeft: firstIndex * cellWidth }}
    >
      {hours.slice(firstIndex, firstIndex + renderedCount).map((hour) => (
        <HourCell key={hour.time} hour={hour} width={cellWidth} />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scroller: { marginLeft: 10, marginBottom: 10 },
  empty: { paddingHorizontal: CARD_PADDING, paddingBottom: 12 },
});
