import { StyleSheet, View } from 'react-native';

import { FAILURE_TEXTS, type ReportedFailure } from '@/core/forecast/failureText';
import type { DisplayOptions } from '@/core/settings';
import type { Timestamp } from '@/core/time';
import { formatUpdateTime } from '@/core/timeFormat';
import { useNow } from '@/state/hooks';
import { ON_SKY } from '@/theme/colors';
import { BANNER_ROW } from '@/theme/layout';

import { Icon } from '../Icon';
import { Text } from '../Text';

interface StatusBannerProps {
  failure?: ReportedFailure;
  fetchedAt: Timestamp;
  options: DisplayOptions;
}

/** Says that alerts are unknown and, after a failed refresh, how old the forecast is. */
export function StatusBanner({ failure, fetchedAt, options }: StatusBannerProps) {
  const updateTime = formatUpdateTime(fetchedAt, useNow(), options);
  const prefix = failure && FAILURE_TEXTS[failure].bannerPrefix;
  const icon = prefix ? 'cloud-offline-outline' : 'information-circle-outline';
  return (
    <View aria-live="polite" style={styles.banner}>
      <Icon name={icon} color={ON_SKY.text} />
      <View style={styles.text}>
        {prefix && (
          <Text variant="secondaryBold" tone="onSky">{`${prefix}, updated ${updateTime}`}</Text>
        )}
        <Text variant="secondary" tone="onSky">
          Alerts could not be checked
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { ...BANNER_ROW, backgroundColor: ON_SKY.scrim },
  text: { flex: 1 },
});
