import { StyleSheet, View } from 'react-native';

import { formatAlertExpiry, SEVERITY_LABELS } from '@/core/alerts/labels';
import type { Alert } from '@/core/alerts/types';
import type { ForecastSnapshot } from '@/core/forecast/types';
import { DOT_SEPARATOR, joinParts } from '@/core/text';
import { useActiveAlerts } from '@/state/forecasts/hooks';
import { useDisplayOptions, useNow } from '@/state/hooks';
import { SEVERITY_COLORS } from '@/theme/colors';
import { BANNER_ROW, MIN_TOUCH_SIZE } from '@/theme/layout';

import { Icon } from '../Icon';
import { openAlert } from '../navigation';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

/** With more alerts than this, banners shrink so that the temperature stays in view. */
const MAX_FULL_SIZE_BANNERS = 2;

export function AlertBanners({ snapshot }: { snapshot: ForecastSnapshot }) {
  const alerts = useActiveAlerts(snapshot);
  if (alerts.length === 0) return null;

  const isCompact = alerts.length > MAX_FULL_SIZE_BANNERS;
  return (
    <View style={isCompact ? styles.compactList : styles.list}>
      {alerts.map((alert) => (
        <AlertBanner
          key={alert.id}
          alert={alert}
          timezone={snapshot.timezone}
          isCompact={isCompact}
        />
      ))}
    </View>
  );
}

interface AlertBannerProps {
  alert: Alert;
  timezone: string;
  isCompact: boolean;
}

function AlertBanner({ alert, timezone, isCompact }: AlertBannerProps) {
  const expiry = formatAlertExpiry(alert, useNow(), timezone, useDisplayOptions());
  const { background, text: color } = SEVERITY_COLORS[alert.severity];

  return (
    <Touchable
      label={joinParts([alert.headline, SEVERITY_LABELS[alert.severity], alert.agency, expiry])}
      onPress={() => openAlert(alert)}
      style={[styles.banner, isCompact && styles.compactBanner, { backgroundColor: background }]}
    >
      <Icon name="warning" color={color} />
      <View style={styles.text}>
        <View style={styles.firstLine}>
          <Text
            variant={isCompact ? 'secondaryBold' : 'bodyBold'}
            numberOfLines={4}
            style={[styles.text, { color }]}
          >
            {alert.headline}
          </Text>
          {alert.severity !== 'unknown' && (
            <Text variant="tiny" maxFontSizeMultiplier={1.3} style={{ color }}>
              {SEVERITY_LABELS[alert.severity]}
            </Text>
          )}
        </View>
        <Text
          variant={isCompact ? 'caption' : 'secondary'}
          numberOfLines={isCompact ? 1 : 2}
          style={{ color }}
        >
          {joinParts([alert.agency, expiry], DOT_SEPARATOR)}
        </Text>
      </View>
      <Icon name="chevron-forward" color={color} size={16} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  list: { gap: 6 },
  compactList: { gap: 3 },
  banner: { ...BANNER_ROW, minHeight: MIN_TOUCH_SIZE },
  compactBanner: { paddingVertical: 4 },
  text: { flex: 1 },
  firstLine: { flexDirection: 'row', alignItems: 'center', gap: 6 },
});
