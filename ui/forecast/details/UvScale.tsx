import { LinearGradient } from 'expo-linear-gradient';
import { View } from 'react-native';

import { createThemedStyles } from '@/theme/appearance';
import { HORIZONTAL_GRADIENT, PILL_RADIUS } from '@/theme/layout';
import { UV_SCALE_COLORS } from '@/theme/temperatureColors';

const MAX_UV_INDEX = 11;

export function UvScale({ uvIndex }: { uvIndex: number }) {
  const styles = useStyles();
  const fraction = Math.min(1, uvIndex / MAX_UV_INDEX);
  return (
    <View style={styles.scale}>
      <LinearGradient {...HORIZONTAL_GRADIENT} colors={UV_SCALE_COLORS} style={styles.gradient} />
      <View style={{ flexGrow: fraction }} />
      <View style={styles.marker} />
      <View style={{ flexGrow: 1 - fraction }} />
    </View>
  );
}

const useStyles = createThemedStyles((palette) => ({
  scale: { flexDirection: 'row', marginTop: 2 },
  gradient: { position: 'absolute', inset: 4, borderRadius: PILL_RADIUS },
  marker: {
    width: 14,
    height: 14,
    borderWidth: 2,
    borderColor: palette.card,
    borderRadius: PILL_RADIUS,
    backgroundColor: palette.text,
  },
}));
