import { LinearGradient } from 'expo-linear-gradient';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { css } from 'react-native-reanimated';

import type { Sky } from '@/core/forecast/conditions';
import { TRANSITION_MS } from '@/theme/layout';
import { getSkyGradient } from '@/theme/skies';

/** In a shorter window the gradient is cropped, which keeps white text off its light end. */
const MIN_GRADIENT_HEIGHT = 844;

const getSkyKey = ({ group, isDimmed }: Sky) => `${group} ${isDimmed}`;

/** Fills its parent with `sky`, which fades in over the previous one. */
export function SkyBackground({ sky }: { sky: Sky }) {
  const [layers, setLayers] = useState<{ previous?: Sky; current: Sky }>({ current: sky });
  if (getSkyKey(sky) !== getSkyKey(layers.current)) {
    setLayers({ previous: layers.current, current: sky });
  }

  return (
    <View style={styles.container}>
      {layers.previous && (
        <LinearGradient {...getSkyGradient(layers.previous)} style={styles.gradient} />
      )}
      <Animated.View
        key={getSkyKey(layers.current)}
        style={[StyleSheet.absoluteFill, layers.previous && animations.fadeIn]}
      >
        <LinearGradient {...getSkyGradient(layers.current)} style={styles.gradient} />
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { position: 'absolute', inset: 0, overflow: 'hidden' },
  gradient: { position: 'absolute', inset: 0, minHeight: MIN_GRADIENT_HEIGHT },
});

const animations = css.create({
  fadeIn: {
    animationName: css.keyframes({ from: { opacity: 0 }, to: { opacity: 1 } }),
    animationDuration: TRANSITION_MS,
    animationTimingFunction: 'ease-out',
  },
});
