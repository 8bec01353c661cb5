import { StyleSheet, View } from 'react-native';

import { deriveReadings } from '@/core/forecast/readings';
import { CARD_PADDING } from '@/theme/layout';

import { Card, Divider } from '../../Card';
import { Measurement } from '../Measurement';
import type { ForecastCardProps } from '../types';
import { DaylightRow } from './DaylightRow';
import { UvScale } from './UvScale';

export function DetailsCard({ snapshot, moment, options }: ForecastCardProps) {
  const { conditions } = moment;
  const readings = deriveReadings(conditions, options.units);
  return (
    <Card>
      <DaylightRow snapshot={snapshot} moment={moment} options={options} />
      <Divider variant="full" />
      <View style={styles.row}>
        <Measurement reading={readings.uvIndex} icon="sunny-outline" style={styles.cell}>
          {conditions.uvIndex !== undefined && <UvScale uvIndex={conditions.uvIndex} />}
        </Measurement>
        <Divider variant="vertical" />
        <Measurement reading={readings.pressure} icon="speedometer-outline" style={styles.cell} />
      </View>
      <Divider variant="full" />
      <View style={styles.row}>
        <Measurement reading={readings.visibility} icon="eye-outline" style={styles.cell} />
        <Divider variant="vertical" />
        <Measurement reading={readings.dewPoint} icon="water-outline" style={styles.cell} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  cell: { flex: 1, paddingHorizontal: CARD_PADDING, paddingVertical: 14 },
});
