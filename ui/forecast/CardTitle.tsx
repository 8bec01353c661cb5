import { StyleSheet, View } from 'react-native';

import { usePalette } from '@/theme/appearance';

import { Icon, type IconName } from '../Icon';
import { Text } from '../Text';

interface CardTitleProps {
  title: string;
  icon?: IconName;
  color?: string;
}

export function CardTitle({ title, icon, color: customColor }: CardTitleProps) {
  const palette = usePalette();
  const color = customColor ?? palette.secondary;
  return (
    <View style={styles.row}>
      {icon && <Icon name={icon} color={color} size={14} />}
      <Text variant="smallCaps" style={[styles.title, { color }]}>
        {title}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  title: { flexShrink: 1 },
});
