import { use } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import type { HourView } from '@/core/forecast/hours';
import { CARD_PADDING, GUTTER } from '@/theme/layout';

import { Text } from '../../Text';
import { useLayout } from '../../useLayout';
import { PageCompleteContext } from '../pager/pageState';
import { HourCell } from './HourCell';
import { HourScrollView } from './HourScrollView';

const CELL_WIDTH = 60;
const LEFT_MARGIN = 10;

/** Today opens at the current hour, and a later day at this hour of its morning. */
const MORNING_HOUR_INDEX = 7;

export function HourlyCells({ label, hours }: { label: string; hours: HourView[] }) {
  const isComplete = use(PageCompleteContext);
  const cellWidth = CELL_WIDTH * useWindowDimensions().fontScale;
  const stripWidth = useLayout().forecastWidth - 2 * GUTTER - LEFT_MARGIN;

  if (hours.length === 0) {
    return (
      <Text variant="secondary" tone="secondary" style={styles.empty}>
        No hourly forecast for this day
      </Text>
    );
  }

  const nowIndex = hours.findIndex((hour) => hour.isNow);
  const startIndex = nowIndex < 0 ? MORNING_HOUR_INDEX : nowIndex;
  const cells = hours.map((hour) => <HourCell key={hour.time} hour={hour} width={cellWidth} />);
  if (isComplete) {
    return (
      <HourScrollView label={label} startOffset={startIndex * cellWidth} style={styles.strip}>
        {cells}
      </HourScrollView>
    );
  }

  // An incomplete page has only the cells that the scroll view would show at its start.
  const visibleCount = Math.ceil(stripWidth / cellWidth);
  const isAtEnd = startIndex > 0 && startIndex + visibleCount > cells.length;
  return (
    <View style={[styles.strip, styles.staticStrip, isAtEnd && styles.staticStripEnd]}>
      {isAtEnd ? cells.slice(-visibleCount) : cells.slice(startIndex, startIndex + visibleCount)}
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { marginLeft: LEFT_MARGIN, marginBottom: 10 },
  staticStrip: { flexDirection: 'row', overflow: 'hidden' },
  staticStripEnd: { justifyContent: 'flex-end' },
  empty: { paddingHorizontal: CARD_PADDING, paddingBottom: 12 },
});
