import { use, useLayoutEffect, useRef } from 'react';
import { useWindowDimensions } from 'react-native';
import { ScrollView } from 'react-native-gesture-handler';

import type { HourView } from '@/core/forecast/hours';
import { createThemedStyles } from '@/theme/appearance';
import { CARD_PADDING } from '@/theme/layout';

import { ConditionIcon } from '../../ConditionIcon';
import { SpokenGroup } from '../../SpokenGroup';
import { Text } from '../../Text';
import { PageVisibilityContext } from '../pager/pageVisibility';
import { ChanceText } from './ChanceText';

const CELL_WIDTH = 60;

/** Today opens at the current hour, and a later day at this hour of its morning. */
const MORNING_HOUR_INDEX = 7;

export function HourlyCells({ label, hours }: { label: string; hours: HourView[] }) {
  const styles = useStyles();
  const scrollRef = useRef<ScrollView>(null);
  const isLaidOut = use(PageVisibilityContext) !== 'hidden';
  const cellWidth = CELL_WIDTH * useWindowDimensions().fontScale;
  const nowIndex = hours.findIndex((hour) => hour.isNow);
  const startOffset = (nowIndex < 0 ? MORNING_HOUR_INDEX : nowIndex) * cellWidth;

  useLayoutEffect(() => {
    if (isLaidOut) scrollRef.current?.scrollTo({ x: startOffset, animated: false });
  }, [isLaidOut, startOffset]);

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
      tabIndex={0}
      showsHorizontalScrollIndicator={false}
      contentOffset={{ x: startOffset, y: 0 }}
      style={styles.scroller}
    >
      {hours.map((hour) => (
        <SpokenGroup
          key={hour.time}
          label={hour.spokenLabel}
          style={[styles.cell, hour.isNow && styles.nowCell, { minWidth: cellWidth }]}
        >
          <Text variant="secondary" tone="secondary">
            {hour.label}
          </Text>
          <ConditionIcon name={hour.icon} size={30} />
          <Text variant="bodyBold" isTabular>
            {hour.temperature}
          </Text>
          <ChanceText chance={hour.chance} />
          <Text variant="caption" tone="secondary">
            {hour.wind}
          </Text>
        </SpokenGroup>
      ))}
    </ScrollView>
  );
}

const useStyles = createThemedStyles((palette) => ({
  scroller: { marginLeft: 10, marginBottom: 10 },
  cell: { alignItems: 'center', gap: 2, paddingVertical: 7, borderRadius: 16 },
  nowCell: { backgroundColor: palette.selection },
  empty: { paddingHorizontal: CARD_PADDING, paddingBottom: 12 },
}));
