import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ON_SKY, PALETTES } from '@/theme/colors';
import { BANNER_RADIUS } from '@/theme/layout';

import { Text } from '../Text';
import { Touchable } from '../Touchable';

export interface ChipProps {
  title: string;
  spokenLabel: string;
  isSelected: boolean;
  /** Over a map, an unselected chip needs a solid background. */
  isOpaque: boolean;
  onPress(): void;
  onWidthChange(width: number): void;
  badge?: ReactNode;
  /** The second line. */
  children: ReactNode;
}

export const getChipTextColor = (isSelected: boolean) =>
  isSelected ? PALETTES.light.text : ON_SKY.text;

export function Chip(props: ChipProps) {
  const { title, spokenLabel, isSelected, isOpaque, onPress, onWidthChange, badge, children } =
    props;
  return (
    <Touchable
      role="tab"
      aria-selected={isSelected}
      label={spokenLabel}
      onPress={onPress}
      onLayout={({ nativeEvent }) => onWidthChange(nativeEvent.layout.width)}
      style={[styles.chip, isOpaque && styles.opaque, isSelected && styles.selected]}
    >
      <Text variant="label" numberOfLines={1} style={{ color: getChipTextColor(isSelected) }}>
        {title}
      </Text>
      <View style={styles.secondLine}>{children}</View>
      {badge && <View style={styles.badge}>{badge}</View>}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  chip: {
    minWidth: 66,
    maxWidth: 220,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 10,
    paddingVertical: 8,
    borderRadius: BANNER_RADIUS,
    backgroundColor: ON_SKY.chip,
  },
  opaque: { backgroundColor: PALETTES.dark.card },
  selected: { backgroundColor: PALETTES.light.card },
  secondLine: { minHeight: 20, flexDirection: 'row', alignItems: 'center', gap: 4 },
  badge: { position: 'absolute', top: -5, right: -3 },
});
