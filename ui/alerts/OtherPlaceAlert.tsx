import { StyleSheet } from 'react-native';

import type { Alert } from '@/core/alerts/types';
import { DOT_SEPARATOR, joinParts } from '@/core/text';
import { usePlaceLabel } from '@/state/places/hooks';
import { ON_SKY } from '@/theme/colors';
import { BANNER_ROW, MIN_TOUCH_SIZE } from '@/theme/layout';

import { Icon } from '../Icon';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { useSwitchPlace } from '../useSwitchPlace';
import { AlertBadge } from './AlertBadge';

/** One line for an urgent alert at another place. A tap switches to that place. */
export function OtherPlaceAlert({ alert }: { alert: Alert }) {
  const placeLabel = usePlaceLabel(alert.placeId);
  const switchPlace = useSwitchPlace();
  return (
    <Touchable
      label={joinParts([placeLabel, alert.headline])}
      onPress={() => switchPlace(alert.placeId)}
      style={styles.line}
    >
      <AlertBadge severity={alert.severity} />
      <Text variant="secondary" tone="onSky" numberOfLines={1} style={styles.text}>
        <Text variant="secondaryBold" tone="onSky">
          {placeLabel}
        </Text>
        {DOT_SEPARATOR + alert.headline}
      </Text>
      <Icon name="chevron-forward" color={ON_SKY.text} size={16} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  line: { ...BANNER_ROW, minHeight: MIN_TOUCH_SIZE, gap: 8, backgroundColor: ON_SKY.scrim },
  text: { flex: 1 },
});
