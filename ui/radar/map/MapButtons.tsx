import { StyleSheet, View } from 'react-native';

import { ON_SKY, PALETTES } from '@/theme/colors';
import { PILL_RADIUS } from '@/theme/layout';

import { IconButton } from '../../IconButton';

const ICON_PROPS = { color: ON_SKY.text, size: 21 };

interface MapButtonsProps {
  onZoom(zoomDelta: number): void;
  onRecenter(): void;
}

/** Navy in both appearances, like the chips, so that they recede into the map. */
export function MapButtons({ onZoom, onRecenter }: MapButtonsProps) {
  return (
    <View style={styles.buttons}>
      <View style={styles.capsule}>
        <IconButton {...ICON_PROPS} label="Zoom in" icon="add" onPress={() => onZoom(1)} />
        <IconButton {...ICON_PROPS} label="Zoom out" icon="remove" onPress={() => onZoom(-1)} />
      </View>
      <View style={styles.capsule}>
        <IconButton {...ICON_PROPS} label="Recenter" icon="locate" onPress={onRecenter} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  buttons: { gap: 8 },
  capsule: {
    borderRadius: PILL_RADIUS,
    backgroundColor: PALETTES.dark.card,
    boxShadow: PALETTES.dark.floatingShadow,
  },
});
