'use no memo';

import { FlexWidget, type FlexWidgetStyle } from 'react-native-android-widget';

import type { WidgetWeather } from '@/core/widgets/format';
import type { WidgetFrame } from '@/core/widgets/frame';

import { ConditionGlyphs, Glyph, Label, Spacer } from './primitives';
import { ConditionLine, PlaceTitle, SourceNote } from './summaryParts';

interface SummaryProps {
  frame: WidgetFrame;
  weather: WidgetWeather;
}

function Temperature({ text, size = 44 }: { text: string; size?: number }) {
  return <Label text={text} size={size} style={{ letterSpacing: -1 }} />;
}

export function NarrowSummary({
  frame,
  weather,
  isCompact,
}: SummaryProps & { isCompact: boolean }) {
  return (
    <FlexWidget style={styles.fill}>
      <PlaceTitle frame={frame} />
      <Temperature text={weather.temperature} size={isCompact ? 22 : undefined} />
      <Spacer />
      <FlexWidget style={{ ...styles.iconRow, width: 'match_parent' }}>
        <ConditionGlyphs icon={weather.icon} size={26} />
        <Spacer />
        <SourceNote credit={frame.credit} age={weather.age} />
      </FlexWidget>
      <ConditionLine condition={weather.condition} alert={frame.alert} />
      {!isCompact && <Label text={weather.range} size={13} style={styles.range} />}
    </FlexWidget>
  );
}

export function WideSummary({ frame, weather }: SummaryProps) {
  return (
    <FlexWidget style={styles.columns}>
      <FlexWidget style={styles.column}>
        <PlaceTitle frame={frame} />
        <Temperature text={weather.temperature} />
      </FlexWidget>
      <FlexWidget style={{ ...styles.column, alignItems: 'flex-end' }}>
        <FlexWidget style={{ ...styles.iconRow, flexGap: 10 }}>
          <SourceNote credit={frame.credit} age={weather.age} />
          <ConditionGlyphs icon={weather.icon} size={28} />
        </FlexWidget>
        <ConditionLine condition={weather.condition} alert={frame.alert} />
        <Label text={weather.range} size={13} style={styles.range} />
      </FlexWidget>
    </FlexWidget>
  );
}

export function MessageSummary({ frame, isCompact }: { frame: WidgetFrame; isCompact: boolean }) {
  return (
    <FlexWidget style={styles.fill}>
      <PlaceTitle frame={frame} />
      <FlexWidget style={styles.message}>
        {!isCompact && <Glyph name="open-outline" size={26} />}
        {frame.message && (
          <Label text={frame.message} size={14} maxLines={4} style={{ textAlign: 'center' }} />
        )}
      </FlexWidget>
    </FlexWidget>
  );
}

const styles = {
  fill: { width: 'match_parent', height: 'match_parent' },
  columns: { width: 'match_parent', flexDirection: 'row' },
  column: { width: 0, flex: 1 },
  iconRow: { flexDirection: 'row', alignItems: 'center', marginBottom: 3 },
  range: { marginTop: 1 },
  message: {
    width: 'match_parent',
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    flexGap: 8,
  },
} satisfies Record<string, FlexWidgetStyle>;
