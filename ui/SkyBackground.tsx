import { isEqual } from 'es-toolkit/predicate';
import { LinearGradient } from 'expo-linear-gradient';
import { useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import type { Sky } from '@/core/forecast/conditions';
import { TRANSITION_MS } from '@/theme/layout';
import { getSkyGradient } from '@/theme/skies';

import { MotionView } from './motion/MotionView';

/** In a shorter window the gradient is cropped, which keeps white text off its light end. */
const MIN_GRADIENT_HEIGHT = 844;

function SkyGradient({ sky }: { sky: Sky }) {
  const minHeight = MIN_GRADIENT_HEIGHT * useWindowDimensions().fontScale;
  return (
    <LinearGradient {...getSkyGradient(sky)} style={[StyleSheet.absoluteFill, { minHeight }]} />
  );
}

/** Fills its parent with `sky`. A new sky goes on the hidden one of two layers, which then fade. */
export function SkyBackground({ sky }: { sky: Sky }) {
  const [layers, setLayers] = useState({ back: sky, front: sky, isFrontShown: false });
  const { back, front, isFrontShown } = layers;
  if (!isEqual(sky, isFrontShown ? front : back)) {
    const hiddenLayer = isFrontShown ? { back: sky } : { front: sky };
    setLayers({ ...layers, ...hiddenLayer, isFrontShown: !isFrontShown });
  }

  return (
    <View style={styles.container}>
      <SkyGradient sky={back} />
      <MotionView
        motion={motions.fade}
        style={[StyleSheet.absoluteFill, { opacity: isFrontShown ? 1 : 0 }]}
      >
        <SkyGradient sky={front} />
      </MotionView>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { position: 'absolute', inset: 0, overflow: 'hidden' },
});

const motions = {
  fade: {
    transitionProperty: 'opacity',
    transitionDuration: TRANSITION_MS,
    transitionTimingFunction: 'ease-out',
  },
} as const;
