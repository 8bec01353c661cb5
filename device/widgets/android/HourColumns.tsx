'use no memo';

import { FlexWidget, type FlexWidgetStyle } from 'react-native-android-widget';

import type { WidgetHour } from '@/core/widgets/format';

import { ConditionGlyphs, Label } from './primitives';

export function HourColumns({ hours }: { hours: WidgetHour[] }) {
  return (
    <FlexWidget style={styles.row}>
      {hours.map((hour, index) => (
        <FlexWidget key={index} style={styles.hour}>
          <Label text={hour.label} size={12} />
          <ConditionGlyphs icon={hour.icon} size={23} />
          <Label text={hour.temperature} size={14} weight="bold" />
        </FlexWidget>
      ))}
    </FlexWidget>
  );
}

const styles = {
  row: { width: 'match_parent', flexDirection: 'row', justifyContent: 'space-between' },
  hour: { alignItems: 'center', flexGap: 2 },
} satisfies Record<string, FlexWidgetStyle>;
