import { StyleSheet, View } from 'react-native';
import Animated, { css } from 'react-native-reanimated';

import type { Place } from '@/core/places/types';
import { toMercator } from '@/core/radar/mercator';
import { toViewPoint, type Viewport } from '@/core/radar/viewport';
import { PILL_RADIUS } from '@/theme/layout';
import { MAP_COLORS } from '@/theme/radar';

import { SpokenGroup } from '../../SpokenGroup';
import { useCanAnimate } from '../../motion/useCanAnimate';

const HALO_SIZE = 38;
const DOT_SIZE = 18;

export function PlacePin({ place, viewport }: { place: Place; viewport: Viewport }) {
  const canAnimate = useCanAnimate();
  return (
    <SpokenGroup
      label={`Map pin, ${place.name}`}
      style={[styles.pin, toViewPoint(toMercator(place), viewport)]}
    >
      <Animated.View style={[styles.halo, canAnimate && animations.pulse]} />
      <View style={styles.dot} />
    </SpokenGroup>
  );
}

const styles = StyleSheet.create({
  pin: {
    position: 'absolute',
    width: HALO_SIZE,
    height: HALO_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    margin: -HALO_SIZE / 2,
  },
  halo: {
    position: 'absolute',
    inset: 0,
    borderRadius: PILL_RADIUS,
    backgroundColor: MAP_COLORS.pinRing,
    opacity: 0.25,
  },
  dot: {
    width: DOT_SIZE,
    height: DOT_SIZE,
    borderWidth: 3,
    borderRadius: PILL_RADIUS,
    borderColor: MAP_COLORS.pinRing,
    backgroundColor: MAP_COLORS.pin,
    boxShadow: MAP_COLORS.pinShadow,
  },
});

const animations = css.create({
  pulse: {
    animationName: {
      from: { opacity: 0.55, transform: [{ scale: 0.45 }] },
      to: { opacity: 0, transform: [{ scale: 1.4 }] },
    },
    animationDuration: 2200,
    animationIterationCount: 'infinite',
    animationTimingFunction: 'ease-out',
  },
});
