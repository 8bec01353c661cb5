import { Platform } from 'react-native';
import type { MapStyleElement, MapViewProps } from 'react-native-maps';

import { MAX_ZOOM, MIN_ZOOM } from '@/core/radar/viewport';
import { MAP_COLORS } from '@/theme/radar';

function createColorRule(featureType: string, elementType: string, color: string): MapStyleElement {
  return { featureType, elementType, stylers: [{ color }] };
}

function createHidingRule(featureType: string, elementType: string): MapStyleElement {
  return { featureType, elementType, stylers: [{ visibility: 'off' }] };
}

const GOOGLE_MAP_STYLE = [
  createColorRule('all', 'geometry', MAP_COLORS.land),
  createColorRule('all', 'labels.text.fill', MAP_COLORS.label),
  createColorRule('all', 'labels.text.stroke', MAP_COLORS.water),
  createColorRule('water', 'geometry', MAP_COLORS.water),
  createColorRule('road', 'geometry', MAP_COLORS.road),
  createColorRule('administrative.country', 'geometry.stroke', MAP_COLORS.countryBorder),
  createColorRule('administrative.province', 'geometry.stroke', MAP_COLORS.regionBorder),
  createColorRule('administrative.locality', 'labels.text.fill', MAP_COLORS.majorLabel),
  createHidingRule('road', 'labels'),
  createHidingRule('poi', 'all'),
  createHidingRule('transit', 'all'),
];

/** A muted dark style and the zoom limits, in the terms of each platform's map. */
export const PLATFORM_MAP_PROPS = Platform.select<MapViewProps>({
  ios: {
    mapType: 'mutedStandard',
    userInterfaceStyle: 'dark',
    showsPointsOfInterests: false,
    // In meters: roughly `MAX_ZOOM` and `MIN_ZOOM` on a phone.
    cameraZoomRange: {
      minCenterCoordinateDistance: 50_000,
      maxCenterCoordinateDistance: 20_000_000,
    },
  },
  android: {
    customMapStyle: GOOGLE_MAP_STYLE,
    toolbarEnabled: false,
    minZoomLevel: MIN_ZOOM,
    maxZoomLevel: MAX_ZOOM,
  },
});
