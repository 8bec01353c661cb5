import { createThemedStyles } from '@/theme/appearance';
import { PILL_RADIUS } from '@/theme/layout';

import { Text } from './Text';
import { Touchable } from './Touchable';

interface ButtonProps {
  label: string;
  onPress(): void;
  variant?: 'filled' | 'plain';
}

export function Button({ label, onPress, variant = 'filled' }: ButtonProps) {
  const styles = useStyles();
  const isFilled = variant === 'filled';
  return (
    <Touchable label={label} onPress={onPress} style={[styles.button, isFilled && styles.filled]}>
      <Text variant="bodyBold" tone={isFilled ? 'onAction' : 'action'} style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = createThemedStyles((palette) => ({
  button: { minHeight: 50, justifyContent: 'center', padding: 6, borderRadius: PILL_RADIUS },
  filled: { paddingHorizontal: 28, backgroundColor: palette.action },
  label: { textAlign: 'center' },
}));
