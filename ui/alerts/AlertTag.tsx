import { StyleSheet, View } from 'react-native';

import type { Alert } from '@/core/alerts/types';
import { SEVERITY_COLORS } from '@/theme/colors';
import { PILL_RADIUS } from '@/theme/layout';

import { Icon } from '../Icon';
import { Text } from '../Text';

export function AlertTag({ alert }: { alert: Alert }) {
  const { background: backgroundColor, text: color } = SEVERITY_COLORS[alert.severity];
  return (
    <View style={[styles.tag, { backgroundColor }]}>
      <Icon name="warning" color={color} size={12} />
      <Text variant="tiny" numberOfLines={1} style={[styles.headline, { color }]}>
        {alert.headline}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  tag: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-start',
    gap: 4,
    marginTop: 3,
    paddingHorizontal: 8,
    paddingVertical: 2,
    borderRadius: PILL_RADIUS,
  },
  headline: { flexShrink: 1 },
});
