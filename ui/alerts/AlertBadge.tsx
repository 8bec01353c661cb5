import { StyleSheet, View } from 'react-native';

import type { AlertSeverity } from '@/core/alerts/types';
import { ON_SKY, SEVERITY_COLORS } from '@/theme/colors';
import { PILL_RADIUS } from '@/theme/layout';

import { Text } from '../Text';

export function AlertBadge({ severity }: { severity: AlertSeverity }) {
  const colors = SEVERITY_COLORS[severity];
  return (
    <View aria-hidden style={[styles.badge, { backgroundColor: colors.background }]}>
      <Text variant="tiny" allowFontScaling={false} style={{ color: colors.text }}>
        !
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    width: 19,
    height: 19,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1.5,
    borderColor: ON_SKY.text,
    borderRadius: PILL_RADIUS,
  },
});
