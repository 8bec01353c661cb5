'use no memo';

import { FlexWidget, type FlexWidgetStyle } from 'react-native-android-widget';

import type { WidgetAlert, WidgetCredit } from '@/core/widgets/format';
import type { WidgetFrame } from '@/core/widgets/frame';

import { Glyph, Label, ShrinkingLabel } from './primitives';

export function PlaceTitle({ frame }: { frame: WidgetFrame }) {
  return (
    <FlexWidget style={styles.row}>
      <ShrinkingLabel text={frame.placeName} size={15} weight="bold" />
      {frame.isCurrentLocation && frame.weather && (
        <Glyph name="navigate" size={12} style={{ marginLeft: 4 }} />
      )}
    </FlexWidget>
  );
}

/** An alert takes the line of the condition, which the icon still shows. */
export function ConditionLine({ condition, alert }: { condition: string; alert?: WidgetAlert }) {
  if (!alert) return <Label text={condition} size={13} />;
  const { background, text: color } = alert.colors;
  return (
    <FlexWidget style={{ ...styles.row, ...styles.alert, backgroundColor: background }}>
      <Glyph name="warning" size={11} style={{ color, marginRight: 3 }} />
      <ShrinkingLabel text={alert.headline} size={11} weight="bold" style={{ color }} />
    </FlexWidget>
  );
}

export function SourceNote({ credit, age }: { credit?: WidgetCredit; age?: string }) {
  return (
    <FlexWidget style={styles.note}>
      {credit && (
        <FlexWidget style={styles.row}>
          {credit.hasAppleLogo && <Glyph name="logo-apple" size={10} style={{ marginRight: 1 }} />}
          <Label text={credit.text} size={10} weight="medium" />
        </FlexWidget>
      )}
      {age && <Label text={age} size={10} weight="bold" />}
    </FlexWidget>
  );
}

const styles = {
  row: { flexDirection: 'row', alignItems: 'center' },
  alert: { height: 17, paddingHorizontal: 6, borderRadius: 8 },
  note: { alignItems: 'flex-end' },
} satisfies Record<string, FlexWidgetStyle>;
