/** The preview's base map. It reports every step of a gesture, so the echoes never fade. */
import * as L from 'leaflet';
import { useEffectEvent, useLayoutEffect, useRef } from 'react';

import type { BaseMapProps } from '@/core/radar/baseMap';
import { toCoordinates, toMercator } from '@/core/radar/mercator';
import { MAX_ZOOM, MIN_ZOOM, type Viewport } from '@/core/radar/viewport';

import { addCityLabels } from './cityLabels';
import { MAP_CSS } from './mapCss';
import { createOutlineLayers } from './outlines';

function getViewport(map: L.Map): Viewport {
  const size = map.getSize();
  const { lat, lng } = map.containerPointToLatLng(size.divideBy(2));
  const center = toMercator({ lat, lon: lng });
  return { center, zoom: map.getZoom(), width: size.x, height: size.y };
}

function createMap(container: HTMLElement): L.Map {
  return L.map(container, {
    layers: createOutlineLayers(),
    renderer: L.canvas({ padding: 0.5 }),
    minZoom: MIN_ZOOM,
    maxZoom: MAX_ZOOM,
    maxBounds: L.latLngBounds([-80, -200], [85, 200]),
    zoomSnap: 0,
    // Leaflet reports no steps during a zoom animation.
    zoomAnimation: false,
    zoomControl: false,
    attributionControl: false,
    // Each change of size comes with a new target.
    trackResize: false,
  });
}

export default function LeafletMap({ target, padding, onViewportChange }: BaseMapProps) {
  const containerRef = useRef<HTMLDivElement>(null);
  const mapRef = useRef<L.Map>(null);
  const reportViewport = useEffectEvent((map: L.Map) => onViewportChange(getViewport(map)));

  useLayoutEffect(() => {
    if (!containerRef.current) return;
    const map = createMap(containerRef.current);
    map.on('move', () => reportViewport(map));
    const removeCityLabels = addCityLabels(map);
    mapRef.current = map;
    return () => {
      removeCityLabels();
      map.remove();
    };
  }, []);

  useLayoutEffect(() => {
    const { lat, lon } = toCoordinates(target.center);
    mapRef.current
      ?.invalidateSize({ pan: false })
      .setView([lat, lon], target.zoom, { animate: false });
  }, [target]);

  return (
    <>
      <style>{MAP_CSS}</style>
      <div ref={containerRef} role="application" aria-label="Map" />
      <span className="map-credit" style={{ left: padding.left, bottom: padding.bottom }}>
        Natural Earth · GeoNames
      </span>
    </>
  );
}
