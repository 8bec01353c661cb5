import { StyleSheet, View } from 'react-native';

import { MAP_COLORS } from '@/theme/radar';

/** A base map without features or gestures. It is always at its target, so it reports nothing. */
export function PlainGround() {
  return <View style={styles.ground} />;
}

const styles = StyleSheet.create({ ground: { flex: 1, backgroundColor: MAP_COLORS.land } });
