import { StyleSheet, View } from 'react-native';

import { joinParts } from '@/core/text';
import { usePalette } from '@/theme/appearance';
import { CARD_PADDING } from '@/theme/layout';

import { Icon, type IconName } from '../Icon';
import { SpokenGroup } from '../SpokenGroup';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

interface RowLabelProps {
  icon: IconName;
  title: string;
  subtitle?: string;
}

function RowLabel({ icon, title, subtitle }: RowLabelProps) {
  return (
    <>
      <Icon name={icon} color={usePalette().action} />
      <View style={styles.text}>
        <Text variant="bodyStrong">{title}</Text>
        {subtitle && (
          <Text variant="secondary" tone="secondary">
            {subtitle}
          </Text>
        )}
      </View>
    </>
  );
}

export function SettingsValue({ value, ...label }: RowLabelProps & { value: string }) {
  return (
    <SpokenGroup label={joinParts([label.title, value])} style={styles.row}>
      <RowLabel {...label} />
      <Text tone="secondary">{value}</Text>
    </SpokenGroup>
  );
}

/** A row that leads out of the app. */
export function SettingsLink({ onPress, ...label }: RowLabelProps & { onPress(): void }) {
  const palette = usePalette();
  return (
    <Touchable
      label={joinParts([label.title, label.subtitle])}
      onPress={onPress}
      style={styles.row}
    >
      <RowLabel {...label} />
      <Icon name="open-outline" color={palette.secondary} size={17} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: CARD_PADDING,
    paddingVertical: 10,
  },
  text: { flex: 1 },
});
