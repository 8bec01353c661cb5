import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { deriveReadings } from '@/core/forecast/readings';
import type { Conditions } from '@/core/forecast/types';
import { deriveWind } from '@/core/forecast/wind';
import type { Units } from '@/core/units';
import { CARD_PADDING } from '@/theme/layout';

import { Card, Divider } from '../../Card';
import { useLayout } from '../../useLayout';
import { Measurement } from '../Measurement';
import { Vane } from './Vane';

/** The page width, at the default text size, that fits wind and humidity side by side. */
const SIDE_BY_SIDE_MIN_WIDTH = 360;

export function WindCard({ conditions, units }: { conditions: Conditions; units: Units }) {
  const { fontScale } = useWindowDimensions();
  const isSideBySide = useLayout().forecastWidth >= SIDE_BY_SIDE_MIN_WIDTH * fontScale;
  const wind = deriveWind(conditions, units);
  const windReading = {
    title: wind.directionDeg === undefined ? 'Wind' : 'Wind from',
    value: wind.label,
    unit: wind.unit,
    note: wind.gustLabel,
    spokenLabel: wind.spokenLabel,
  };

  return (
    <Card style={[styles.card, isSideBySide && styles.sideBySideCard]}>
      <View style={styles.wind}>
        <Vane directionDeg={wind.directionDeg} gustExcessKph={wind.gustExcessKph} />
        <Measurement reading={windReading} style={styles.windReading} />
      </View>
      <Divider variant={isSideBySide ? 'vertical' : 'inset'} />
      <Measurement
        reading={deriveReadings(conditions, units).humidity}
        style={isSideBySide ? styles.humidityColumn : styles.humidityRow}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { rowGap: 10, paddingVertical: 12 },
  sideBySideCard: { flexDirection: 'row' },
  wind: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingLeft: 13,
  },
  windReading: { flex: 1 },
  humidityColumn: {
    minWidth: 104,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 10,
  },
  humidityRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: CARD_PADDING,
  },
});
