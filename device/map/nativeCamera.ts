/** Translates between a `Viewport` and the camera of react-native-maps. */
import { Platform } from 'react-native';
import type { default as MapView, Region } from 'react-native-maps';

import { getBoundsCenter, toCoordinates, type Bounds } from '@/core/radar/mercator';
import {
  deriveViewport,
  getViewBounds,
  type EdgeInsets,
  type Size,
  type Viewport,
} from '@/core/radar/viewport';

export function toRegion({ minX, minY, maxX, maxY }: Bounds): Region {
  const southWest = toCoordinates({ x: minX, y: minY });
  const northEast = toCoordinates({ x: maxX, y: maxY });
  return {
    latitude: (southWest.lat + northEast.lat) / 2,
    longitude: (southWest.lon + northEast.lon) / 2,
    latitudeDelta: northEast.lat - southWest.lat,
    longitudeDelta: northEast.lon - southWest.lon,
  };
}

/** Both platforms aim their camera at the area inside `padding`. */
export function jumpToViewport(map: MapView, viewport: Viewport, padding: EdgeInsets): void {
  const bounds = getViewBounds(viewport, padding);
  if (Platform.OS === 'ios') {
    // Apple's camera has no zoom level.
    map.animateToRegion(toRegion(bounds), 0);
  } else {
    // Google's map throws on a region if the padding leaves no room, as it can during a rotation.
    const { lat, lon } = toCoordinates(getBoundsCenter(bounds));
    map.setCamera({ center: { latitude: lat, longitude: lon }, zoom: viewport.zoom });
  }
}

/** The region in a map event depends on the padding and the safe area; the projection does not. */
export async function measureViewport(map: MapView, size: Size): Promise<Viewport | undefined> {
  const [center, rightEdge] = await Promise.all([
    map.coordinateForPoint({ x: size.width / 2, y: size.height / 2 }),
    map.coordinateForPoint({ x: size.width, y: size.height / 2 }),
  ]);
  return deriveViewport(
    { lat: center.latitude, lon: center.longitude },
    { lat: rightEdge.latitude, lon: rightEdge.longitude },
    size,
  );
}
