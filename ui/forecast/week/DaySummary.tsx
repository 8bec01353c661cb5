import { StyleSheet, useWindowDimensions, View } from 'react-native';

import type { DayView } from '@/core/forecast/days';
import { usePalette } from '@/theme/appearance';
import { CARD_PADDING } from '@/theme/layout';

import { ConditionIcon } from '../../ConditionIcon';
import { Icon } from '../../Icon';
import { Text } from '../../Text';
import { Touchable } from '../../Touchable';
import { ChanceText } from './ChanceText';
import { TemperatureBar } from './TemperatureBar';

/** At the default text size. With larger text, the temperatures wrap onto a second line. */
const COLUMN_WIDTHS = { date: 50, chance: 36, temperature: 38 };

interface DaySummaryProps {
  day: DayView;
  isExpanded: boolean;
  onPress(): void;
}

export function DaySummary({ day, isExpanded, onPress }: DaySummaryProps) {
  const palette = usePalette();
  const { fontScale } = useWindowDimensions();
  const temperatureColumn = { minWidth: COLUMN_WIDTHS.temperature * fontScale };

  return (
    <Touchable
      label={day.spokenLabel}
      aria-expanded={isExpanded}
      onPress={onPress}
      style={styles.row}
    >
      <View style={styles.group}>
        <View style={{ minWidth: COLUMN_WIDTHS.date * fontScale }}>
          <Text variant="bodyBold">{day.weekday}</Text>
          <Text variant="caption" tone="secondary">
            {day.monthAndDay}
          </Text>
        </View>
        <ConditionIcon name={day.icon} size={30} />
        <ChanceText chance={day.chance} style={{ minWidth: COLUMN_WIDTHS.chance * fontScale }} />
      </View>
      <View style={[styles.group, styles.temperatures]}>
        <Text variant="bodyBold" tone="low" isTabular style={[temperatureColumn, styles.low]}>
          {day.low}
        </Text>
        <TemperatureBar range={day.range} />
        <Text variant="bodyBold" tone="high" isTabular style={temperatureColumn}>
          {day.high}
        </Text>
        <Icon
          name={isExpanded ? 'chevron-up' : 'chevron-down'}
          color={palette.secondary}
          size={14}
        />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    paddingLeft: CARD_PADDING,
    paddingRight: 12,
    paddingVertical: 9,
  },
  group: { flexDirection: 'row', alignItems: 'center', gap: 5 },
  temperatures: { flexGrow: 1 },
  low: { textAlign: 'right' },
});
