import { LinearGradient } from 'expo-linear-gradient';
import { router } from 'expo-router';
import { StyleSheet, View, type AccessibilityProps } from 'react-native';

import { CURRENT_PLACE_ID } from '@/core/places/types';
import { DOT_SEPARATOR, joinParts } from '@/core/text';
import { MISSING_VALUE } from '@/core/units';
import {
  useActiveAlerts,
  useLocalTime,
  usePlaceForecast,
  useSummary,
} from '@/state/forecasts/hooks';
import { usePlace, usePlaceLabel } from '@/state/places/hooks';
import { ON_SKY } from '@/theme/colors';
import { CARD_PADDING, CARD_RADIUS, HORIZONTAL_GRADIENT, MIN_TOUCH_SIZE } from '@/theme/layout';
import { getSkyColors, UNKNOWN_SKY } from '@/theme/skies';

import { AlertTag } from '../alerts/AlertTag';
import { ConditionIcon } from '../ConditionIcon';
import { Icon } from '../Icon';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { useSwitchPlace } from '../useSwitchPlace';

interface PlaceCardProps extends Pick<
  AccessibilityProps,
  'accessibilityActions' | 'onAccessibilityAction'
> {
  placeId: string;
}

/** A place in its own sky. Its right padding leaves room for the drag handle. */
export function PlaceCard({ placeId, ...accessibilityProps }: PlaceCardProps) {
  const place = usePlace(placeId);
  const label = usePlaceLabel(placeId);
  const localTime = useLocalTime(placeId);
  const { snapshot, areAlertsUnknown } = usePlaceForecast(placeId);
  const summary = useSummary(snapshot);
  const [topAlert] = useActiveAlerts(snapshot);
  const switchPlace = useSwitchPlace();

  const isCurrent = placeId === CURRENT_PLACE_ID;
  const title = isCurrent && place ? place.name : label;
  const subtitle = title === label ? summary?.conditionLabel : label;
  const alertNote = areAlertsUnknown && !topAlert && 'Alerts not checked';
  const [startColor, endColor] = getSkyColors(summary?.sky ?? UNKNOWN_SKY);

  function showForecast() {
    switchPlace(placeId);
    router.navigate('/');
  }

  return (
    <Touchable
      {...accessibilityProps}
      label={joinParts([
        title,
        title !== label && label,
        summary?.spokenConditions,
        summary?.spokenRange,
        localTime,
        topAlert?.headline ?? alertNote,
      ])}
      onPress={showForecast}
    >
      <LinearGradient {...HORIZONTAL_GRADIENT} colors={[startColor, endColor]} style={styles.card}>
        <View style={styles.names}>
          <View style={styles.titleRow}>
            {isCurrent && <Icon name="navigate" color={ON_SKY.text} size={15} />}
            <Text variant="subtitle" tone="onSky" numberOfLines={2} style={styles.title}>
              {title}
            </Text>
          </View>
          <Text variant="secondary" tone="onSky">
            {joinParts([subtitle, localTime], DOT_SEPARATOR)}
          </Text>
          {topAlert && <AlertTag alert={topAlert} />}
          {alertNote && (
            <Text variant="caption" tone="onSky">
              {alertNote}
            </Text>
          )}
        </View>
        {summary && <ConditionIcon name={summary.icon} size={34} background="sky" />}
        <View style={styles.temperatures}>
          <Text variant="display" tone="onSky" maxFontSizeMultiplier={1.3}>
            {summary?.temperature ?? MISSING_VALUE}
          </Text>
          {summary && (
            <Text variant="caption" tone="onSky" maxFontSizeMultiplier={1.5}>
              {`${summary.high} / ${summary.low}`}
            </Text>
          )}
        </View>
      </LinearGradient>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: {
    minHeight: 84,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingLeft: CARD_PADDING,
    paddingRight: MIN_TOUCH_SIZE,
    paddingVertical: 10,
    borderRadius: CARD_RADIUS,
  },
  names: { flex: 1 },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  title: { flexShrink: 1 },
  temperatures: { minWidth: 60, alignItems: 'flex-end' },
});
