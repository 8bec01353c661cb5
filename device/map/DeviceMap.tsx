/** Apple Maps on iOS and Google Maps on Android, flat and north up like the radar images. */
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import MapView from 'react-native-maps';

import type { BaseMapProps } from '@/core/radar/baseMap';
import { getViewBounds } from '@/core/radar/viewport';

import { jumpToViewport, measureViewport, toRegion } from './nativeCamera';
import { PLATFORM_MAP_PROPS } from './platformProps';

export default function DeviceMap(props: BaseMapProps) {
  const { target, padding, onMoveStart, onViewportChange } = props;
  const mapRef = useRef<MapView>(null);
  const moveCount = useRef(0);
  const [isReady, setIsReady] = useState(false);
  const [initialRegion] = useState(() => toRegion(getViewBounds(target)));

  function handleMoveStart() {
    // Before it is ready, Apple's map reports the start of a move but not the end.
    if (!isReady) return;
    moveCount.current += 1;
    onMoveStart();
  }

  async function reportViewport() {
    if (!mapRef.current) return;
    const moveCountAtStart = moveCount.current;
    // A map that has left the screen rejects the measurement.
    const viewport = await measureViewport(mapRef.current, target).catch(() => undefined);
    if (viewport && moveCount.current === moveCountAtStart) onViewportChange(viewport);
  }

  const jumpToTarget = useEffectEvent(() => {
    if (mapRef.current) jumpToViewport(mapRef.current, target, padding);
    // A map that is already there, or at its zoom limit, sends no event.
    void reportViewport();
  });

  useEffect(() => {
    if (isReady) jumpToTarget();
  }, [isReady, target]);

  return (
    <MapView
      ref={mapRef}
      {...PLATFORM_MAP_PROPS}
      initialRegion={initialRegion}
      // Android applies padding to its map without checking that the map exists yet.
      mapPadding={isReady ? padding : undefined}
      rotateEnabled={false}
      pitchEnabled={false}
      onMapReady={() => setIsReady(true)}
      onRegionChangeStart={handleMoveStart}
      onRegionChangeComplete={reportViewport}
      style={StyleSheet.absoluteFill}
    />
  );
}
