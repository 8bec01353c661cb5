import { StyleSheet, View } from 'react-native';

import type { ForecastSummary } from '@/core/forecast/summary';
import { DOT_SEPARATOR, joinParts } from '@/core/text';
import { UNIT_LABELS, type Units } from '@/core/units';
import { ON_SKY } from '@/theme/colors';
import { FONTS } from '@/theme/typography';

import { ConditionIcon } from '../../ConditionIcon';
import { Icon, type IconName } from '../../Icon';
import { SpokenGroup } from '../../SpokenGroup';
import { Text } from '../../Text';
import { useLayout } from '../../useLayout';

/** Below this page width, the row shrinks so that "−40°" and its range still fit whole. */
const FULL_SIZE_MIN_WIDTH = 375;

export function CurrentConditions({ summary, units }: { summary: ForecastSummary; units: Units }) {
  const isNarrow = useLayout().forecastWidth < FULL_SIZE_MIN_WIDTH;
  const { spokenConditions, spokenFeelsLike, spokenRange } = summary;

  return (
    <SpokenGroup
      label={joinParts([spokenConditions, spokenFeelsLike, spokenRange])}
      style={styles.container}
    >
      <View style={styles.row}>
        <View>
          <Text
            variant="temperature"
            tone="onSky"
            allowFontScaling={false}
            style={isNarrow && styles.narrowTemperature}
          >
            {summary.temperature}
          </Text>
          <Text
            tone="onSky"
            allowFontScaling={false}
            style={[styles.unit, isNarrow && styles.narrowUnit]}
          >
            {UNIT_LABELS[units].temperature.replace('°', '')}
          </Text>
        </View>
        <View style={styles.range}>
          <RangeBound icon="caret-up" color={ON_SKY.high} temperature={summary.high} />
          <RangeBound icon="caret-down" color={ON_SKY.low} temperature={summary.low} />
        </View>
        <ConditionIcon name={summary.icon} size={isNarrow ? 54 : 84} background="sky" />
      </View>
      <View style={styles.description}>
        <Text variant="lead" tone="onSky" style={styles.condition}>
          {summary.conditionLabel + DOT_SEPARATOR}
        </Text>
        <Text variant="lead" tone="onSky">{`Feels like ${summary.feelsLike}`}</Text>
      </View>
    </SpokenGroup>
  );
}

function RangeBound(props: { icon: IconName; color: string; temperature: string }) {
  return (
    <View style={styles.bound}>
      <Icon name={props.icon} color={props.color} size={13} />
      <Text variant="subtitle" tone="onSky" maxFontSizeMultiplier={1.2}>
        {props.temperature}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { marginTop: -10, marginBottom: 4, paddingLeft: 8, paddingRight: 4 },
  row: { flexDirection: 'row', alignItems: 'center' },
  narrowTemperature: { fontSize: 72 },
  unit: {
    position: 'absolute',
    right: 3,
    bottom: 14,
    fontFamily: FONTS.medium,
    fontSize: 25,
    lineHeight: 28,
  },
  narrowUnit: { bottom: 18, fontSize: 21 },
  range: { flexGrow: 1, gap: 4, marginLeft: 12 },
  bound: { flexDirection: 'row', alignItems: 'center', gap: 5 },
  description: { flexDirection: 'row', flexWrap: 'wrap' },
  condition: { flexShrink: 1, fontFamily: FONTS.semibold },
});
