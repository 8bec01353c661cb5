import { View } from 'react-native';

import { createThemedStyles, usePalette } from '@/theme/appearance';
import { PILL_RADIUS } from '@/theme/layout';

import { Button } from './Button';
import { Card } from './Card';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface MessageProps {
  icon: IconName;
  title: string;
  advice: string;
  action?: { label: string; onPress(): void };
}

/** An empty or failed state: what happened, and what to do next. */
export function Message({ icon, title, advice, action }: MessageProps) {
  const styles = useStyles();
  const palette = usePalette();
  return (
    <Card aria-live="polite" style={styles.card}>
      <View style={styles.icon}>
        <Icon name={icon} color={palette.action} size={28} />
      </View>
      <Text variant="subtitle" style={styles.text}>
        {title}
      </Text>
      <Text tone="secondary" style={styles.text}>
        {advice}
      </Text>
      {action && (
        <View style={styles.action}>
          <Button {...action} />
        </View>
      )}
    </Card>
  );
}

const useStyles = createThemedStyles((palette) => ({
  card: { alignItems: 'center', gap: 6, paddingHorizontal: 24, paddingVertical: 28 },
  icon: {
    width: 60,
    height: 60,
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: 8,
    borderRadius: PILL_RADIUS,
    backgroundColor: palette.selection,
  },
  text: { maxWidth: 340, textAlign: 'center' },
  action: { minWidth: 160, marginTop: 14 },
}));
