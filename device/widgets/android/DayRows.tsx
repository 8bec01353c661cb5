'use no memo';

import { FlexWidget, type ColorProp, type FlexWidgetStyle } from 'react-native-android-widget';

import type { HexColor, WidgetDay, WidgetRangeBar } from '@/core/widgets/format';
import { ON_SKY } from '@/theme/colors';

import { ConditionGlyphs, Label, Spacer } from './primitives';

const BAR_HEIGHT = 6;
const BAR_RADIUS = BAR_HEIGHT / 2;

function GradientSegment({ from, to }: { from: HexColor; to: HexColor }) {
  const backgroundGradient = { from, to, orientation: 'LEFT_RIGHT' } as const;
  return <FlexWidget style={{ ...styles.segment, backgroundGradient }} />;
}

/** A gradient has only two colors here, so the bar consists of two segments. */
function RangeBar({ bar }: { bar?: WidgetRangeBar }) {
  if (!bar) return <FlexWidget style={styles.track} />;
  const [lowColor, middleColor, highColor] = bar.colors;
  return (
    <FlexWidget style={styles.track}>
      <Spacer flex={bar.startPercent} />
      <FlexWidget
        style={{
          ...styles.bar,
          flex: bar.endPercent - bar.startPercent,
          backgroundColor: middleColor,
        }}
      >
        <GradientSegment from={lowColor} to={middleColor} />
        <GradientSegment from={middleColor} to={highColor} />
      </FlexWidget>
      <Spacer flex={100 - bar.endPercent} />
    </FlexWidget>
  );
}

export function DayRows({ days }: { days: WidgetDay[] }) {
  return (
    <FlexWidget style={styles.list}>
      <FlexWidget style={styles.divider} />
      {days.map((day) => (
        <FlexWidget key={day.weekday} style={styles.row}>
          <Label text={day.weekday} size={14} style={{ width: 48 }} />
          <ConditionGlyphs icon={day.icon} size={23} />
          <Label text={day.low} size={14} style={{ width: 50, textAlign: 'right' }} />
          <RangeBar bar={day.bar} />
          <Label text={day.high} size={14} style={{ width: 38, textAlign: 'right' }} />
        </FlexWidget>
      ))}
    </FlexWidget>
  );
}

const styles = {
  list: { width: 'match_parent', height: 0, flex: 1, marginTop: 12 },
  divider: {
    width: 'match_parent',
    height: 1,
    marginBottom: 6,
    backgroundColor: ON_SKY.line as ColorProp,
  },
  row: { width: 'match_parent', height: 0, flex: 1, flexDirection: 'row', alignItems: 'center' },
  track: {
    width: 0,
    height: BAR_HEIGHT,
    flex: 1,
    flexDirection: 'row',
    marginLeft: 12,
    borderRadius: BAR_RADIUS,
    backgroundColor: 'rgba(0, 0, 0, 0.26)',
  },
  bar: { width: BAR_HEIGHT, flexDirection: 'row', borderRadius: BAR_RADIUS, overflow: 'hidden' },
  segment: { width: 0, height: BAR_HEIGHT, flex: 1 },
} satisfies Record<string, FlexWidgetStyle>;
