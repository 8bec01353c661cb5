import type { ReactNode } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import type { ReadingView } from '@/core/forecast/readings';

import type { IconName } from '../Icon';
import { SpokenGroup } from '../SpokenGroup';
import { Text } from '../Text';
import { CardTitle } from './CardTitle';

interface MeasurementProps {
  reading: ReadingView;
  icon?: IconName;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

export function Measurement({ reading, icon, style, children }: MeasurementProps) {
  const { title, value, unit, note, spokenLabel } = reading;
  return (
    <SpokenGroup label={spokenLabel} style={[styles.measurement, style]}>
      <CardTitle title={title} icon={icon} />
      <Text variant="reading">
        {value}
        {unit && (
          <Text variant="secondary" tone="secondary">
            {unit === '%' ? unit : ` ${unit}`}
          </Text>
        )}
      </Text>
      {note && (
        <Text variant="secondary" tone="secondary">
          {note}
        </Text>
      )}
      {children}
    </SpokenGroup>
  );
}

const styles = StyleSheet.create({ measurement: { gap: 2 } });
