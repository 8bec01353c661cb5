import { View, type StyleProp, type ViewStyle } from 'react-native';

import { createThemedStyles } from '@/theme/appearance';
import { MIN_TOUCH_SIZE, PILL_RADIUS } from '@/theme/layout';

import { playSelectionHaptic } from './haptics';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface SegmentedControlProps<TValue extends string> {
  label: string;
  options: { value: TValue; label: string }[];
  value: TValue;
  onChange(value: TValue): void;
  style?: StyleProp<ViewStyle>;
}

export function SegmentedControl<TValue extends string>(props: SegmentedControlProps<TValue>) {
  const { label, options, value, onChange, style } = props;
  const styles = useStyles();

  function selectValue(nextValue: TValue) {
    playSelectionHaptic();
    onChange(nextValue);
  }

  return (
    <View role="radiogroup" aria-label={label} style={[styles.track, style]}>
      {options.map((option) => {
        const isChecked = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={isChecked}
            label={option.label}
            onPress={() => selectValue(option.value)}
            style={styles.segment}
          >
            <View style={[styles.pill, isChecked && styles.checkedPill]}>
              <Text variant="bodyStrong" tone={isChecked ? 'onAction' : 'secondary'}>
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles((palette) => ({
  track: { flexDirection: 'row', borderRadius: PILL_RADIUS, backgroundColor: palette.page },
  segment: { flexGrow: 1, minHeight: MIN_TOUCH_SIZE, padding: 3, borderRadius: PILL_RADIUS },
  pill: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 14,
    borderRadius: PILL_RADIUS,
  },
  checkedPill: { backgroundColor: palette.action },
}));
