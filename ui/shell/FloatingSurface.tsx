import { GlassView, isLiquidGlassAvailable } from 'expo-glass-effect';
import { View, type ViewProps } from 'react-native';

import { createThemedStyles } from '@/theme/appearance';
import { PILL_RADIUS } from '@/theme/layout';

/** A capsule over the content: Liquid Glass on iOS 26 and later, solid elsewhere. */
export function FloatingSurface({ style, ...rest }: ViewProps) {
  const styles = useStyles();
  return isLiquidGlassAvailable() ? (
    <GlassView {...rest} style={[styles.capsule, style]} />
  ) : (
    <View {...rest} style={[styles.capsule, styles.solid, style]} />
  );
}

const useStyles = createThemedStyles((palette) => ({
  capsule: { borderRadius: PILL_RADIUS },
  solid: { backgroundColor: palette.floating, boxShadow: palette.floatingShadow },
}));
