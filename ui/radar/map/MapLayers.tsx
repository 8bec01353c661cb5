/**
 * The base map, with the mask, the echoes and the pin in a view above it. Every frame stays
 * mounted and playback changes only opacities, so nothing reloads or flashes.
 */
import { Suspense } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { css } from 'react-native-reanimated';

import type { Place } from '@/core/places/types';
import type { EdgeInsets } from '@/core/radar/viewport';
import type { Timestamp } from '@/core/time';
import type { MapCamera } from '@/state/radar/useMapCamera';
import type { RadarLoop } from '@/state/radar/useRadarLoop';
import { useServices } from '@/state/services';
import { TRANSITION_MS } from '@/theme/layout';
import { ECHO_OPACITY, MASK_OPACITY } from '@/theme/radar';

import { PlacePin } from './PlacePin';
import { SlotImages } from './SlotImages';

interface MapLayersProps {
  place?: Place;
  camera: MapCamera;
  padding: EdgeInsets;
  loop: RadarLoop;
  shownTime?: Timestamp;
}

export function MapLayers({ place, camera, padding, loop, shownTime }: MapLayersProps) {
  const { BaseMap } = useServices();
  const { target, viewport, isMoving, onMoveStart, onViewportChange } = camera;
  if (!target || !viewport) return null;

  const imageProps = { viewport, onLoad: loop.onImageLoad, onError: loop.onImageError };
  return (
    <View style={StyleSheet.absoluteFill}>
      <Suspense>
        <BaseMap
          target={target}
          padding={padding}
          onMoveStart={onMoveStart}
          onViewportChange={onViewportChange}
        />
      </Suspense>
      <Animated.View style={[styles.overlay, animations.fade, { opacity: isMoving ? 0 : 1 }]}>
        <SlotImages {...imageProps} slot={loop.mask} opacity={MASK_OPACITY} />
        {loop.frames.map((frame) => (
          <SlotImages
            key={frame.time}
            {...imageProps}
            slot={frame}
            opacity={frame.time === shownTime ? ECHO_OPACITY : 0}
          />
        ))}
        {place && <PlacePin place={place} viewport={viewport} />}
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: { position: 'absolute', inset: 0, overflow: 'hidden', pointerEvents: 'none' },
});

const animations = css.create({
  fade: { transitionProperty: 'opacity', transitionDuration: TRANSITION_MS },
});
