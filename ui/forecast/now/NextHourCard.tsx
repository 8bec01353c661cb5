import { StyleSheet, View } from 'react-native';

import { deriveNextHour } from '@/core/forecast/nextHour';
import type { MinuteForecast } from '@/core/forecast/types';
import { joinParts } from '@/core/text';
import type { Units } from '@/core/units';
import { useNow } from '@/state/hooks';
import { ON_SKY } from '@/theme/colors';
import { CARD_PADDING } from '@/theme/layout';

import { Card } from '../../Card';
import { SpokenGroup } from '../../SpokenGroup';
import { Text } from '../../Text';
import { CardTitle } from '../CardTitle';
import { MinuteChart } from './MinuteChart';

export function NextHourCard({ minutes, units }: { minutes?: MinuteForecast[]; units: Units }) {
  const nextHour = deriveNextHour(minutes, useNow(), units);
  if (!nextHour) return null;

  const { sentence, peakLabel, bars } = nextHour;
  return (
    <Card style={styles.card}>
      <SpokenGroup label={joinParts([sentence, peakLabel?.toLowerCase()])} style={styles.content}>
        <View style={styles.header}>
          <CardTitle title="Next hour" icon="umbrella" color={ON_SKY.accent} />
          {peakLabel && (
            <Text variant="caption" tone="onSkySecondary">
              {peakLabel}
            </Text>
          )}
        </View>
        <Text variant="subtitle" tone="onSky">
          {sentence}
        </Text>
        <MinuteChart bars={bars} />
      </SpokenGroup>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { backgroundColor: ON_SKY.panel },
  content: { gap: 5, paddingHorizontal: CARD_PADDING, paddingTop: 15, paddingBottom: 12 },
  header: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between' },
});
