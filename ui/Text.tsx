import { Text as NativeText, StyleSheet, type TextProps as NativeTextProps } from 'react-native';

import { createThemedStyles } from '@/theme/appearance';
import { ON_SKY } from '@/theme/colors';
import { TEXT_VARIANTS, type TextVariant } from '@/theme/typography';

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  tone?: keyof ReturnType<typeof useToneStyles>;
  /** Gives all digits one width, for numbers in columns. */
  isTabular?: boolean;
}

export function Text({ variant = 'body', tone = 'primary', isTabular, style, ...rest }: TextProps) {
  const toneStyles = useToneStyles();
  return (
    <NativeText
      {...rest}
      style={[styles[variant], toneStyles[tone], isTabular && styles.tabular, style]}
    />
  );
}

const styles = StyleSheet.create({ ...TEXT_VARIANTS, tabular: { fontVariant: ['tabular-nums'] } });

const useToneStyles = createThemedStyles((palette) => ({
  primary: { color: palette.text },
  secondary: { color: palette.secondary },
  action: { color: palette.action },
  onAction: { color: palette.onAction },
  high: { color: palette.high },
  low: { color: palette.low },
  chance: { color: palette.chance },
  onSky: { color: ON_SKY.text },
  onSkySecondary: { color: ON_SKY.secondary },
  onSkyAccent: { color: ON_SKY.accent },
}));
