import { LinearGradient } from 'expo-linear-gradient';
import { View } from 'react-native';

import type { TemperatureRange } from '@/core/forecast/days';
import { createThemedStyles } from '@/theme/appearance';
import { HORIZONTAL_GRADIENT } from '@/theme/layout';
import { getRangeColors } from '@/theme/temperatureColors';

const BAR_HEIGHT = 6;

/** One day's range on the scale of the whole week. */
export function TemperatureBar({ range }: { range?: TemperatureRange }) {
  const styles = useStyles();
  return (
    <View style={styles.track}>
      {range && (
        <>
          <View style={{ flexGrow: range.startFraction }} />
          <LinearGradient
            {...HORIZONTAL_GRADIENT}
            colors={getRangeColors(range.lowC, range.highC)}
            style={[styles.bar, { flexGrow: range.endFraction - range.startFraction }]}
          />
          <View style={{ flexGrow: 1 - range.endFraction }} />
        </>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((palette) => ({
  track: {
    flex: 1,
    height: BAR_HEIGHT,
    flexDirection: 'row',
    marginHorizontal: 2,
    borderRadius: BAR_HEIGHT / 2,
    backgroundColor: palette.track,
  },
  bar: { width: BAR_HEIGHT, borderRadius: BAR_HEIGHT / 2 },
}));
