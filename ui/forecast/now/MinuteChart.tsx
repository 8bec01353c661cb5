import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import type { MinuteBar } from '@/core/forecast/nextHour';
import { ON_SKY } from '@/theme/colors';

import { Text } from '../../Text';

const BAR_PITCH = 5;
const BAR_WIDTH = 3.2;
const CHART_WIDTH = 60 * BAR_PITCH;
const CHART_HEIGHT = 50;
const BASELINE_Y = CHART_HEIGHT - BAR_WIDTH / 2;

const GRID_PATH = `M0 0.5H${CHART_WIDTH}M0 ${CHART_HEIGHT / 2}H${CHART_WIDTH}`;
const TIME_LABELS = ['Now', '15 min', '30 min', '45 min', '1 h'];

/** All `bars` as one path, which is far cheaper than a native view for each of 60 minutes. */
function Bars({ bars, color }: { bars: MinuteBar[]; color: string }) {
  const segments = bars.map(({ minuteOffset, height }) => {
    const length = Math.max(0.1, height * (CHART_HEIGHT - BAR_WIDTH));
    return `M${(minuteOffset + 0.5) * BAR_PITCH} ${BASELINE_Y}v-${length.toFixed(1)}`;
  });
  return (
    <Path d={segments.join('')} stroke={color} strokeWidth={BAR_WIDTH} strokeLinecap="round" />
  );
}

function AxisLabel({ text }: { text: string }) {
  return (
    <Text variant="caption" tone="onSkySecondary" maxFontSizeMultiplier={1.2}>
      {text}
    </Text>
  );
}

export function MinuteChart({ bars }: { bars: MinuteBar[] }) {
  return (
    <View style={styles.chart}>
      <View style={styles.plot}>
        <Svg
          width="100%"
          height={CHART_HEIGHT}
          viewBox={`0 0 ${CHART_WIDTH} ${CHART_HEIGHT}`}
          preserveAspectRatio="none"
        >
          <Path d={GRID_PATH} stroke={ON_SKY.line} strokeWidth={0.7} strokeDasharray="2 4" />
          <Bars bars={bars.filter(({ height }) => height === 0)} color={ON_SKY.line} />
          <Bars bars={bars.filter(({ height }) => height > 0)} color={ON_SKY.precipitation} />
        </Svg>
        <View style={styles.timeAxis}>
          {TIME_LABELS.map((label) => (
            <AxisLabel key={label} text={label} />
          ))}
        </View>
      </View>
      <View style={styles.intensityAxis}>
        <AxisLabel text="Heavy" />
        <AxisLabel text="Light" />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { flexDirection: 'row', gap: 8, marginTop: 3 },
  plot: { flex: 1, gap: 4 },
  timeAxis: { flexDirection: 'row', justifyContent: 'space-between' },
  intensityAxis: { height: CHART_HEIGHT, alignItems: 'flex-end', justifyContent: 'space-around' },
});
