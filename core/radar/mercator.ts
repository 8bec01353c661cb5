/** Web Mercator (EPSG:3857), the projection of the base maps and the radar images. */
import { SphericalMercator } from '@mapbox/sphericalmercator';

import type { Coordinates } from '../geo';

/** Meters east and north of latitude 0, longitude 0. */
export interface MercatorPoint {
  x: number;
  y: number;
}

/** In Mercator meters. */
export interface Bounds {
  minX: number;
  minY: number;
  maxX: number;
  maxY: number;
}

export const WORLD_SIZE_M = 40_075_016;

const projection = new SphericalMercator();

export function toMercator({ lat, lon }: Coordinates): MercatorPoint {
  const [x, y] = projection.forward([lon, lat]);
  return { x, y };
}

export function toCoordinates({ x, y }: MercatorPoint): Coordinates {
  const [lon, lat] = projection.inverse([x, y]);
  return { lat, lon };
}

export function getBoundsCenter({ minX, minY, maxX, maxY }: Bounds): MercatorPoint {
  return { x: (minX + maxX) / 2, y: (minY + maxY) / 2 };
}

export function containsBounds(outer: Bounds, inner: Bounds): boolean {
  return (
    outer.minX <= inner.minX &&
    outer.minY <= inner.minY &&
    outer.maxX >= inner.maxX &&
    outer.maxY >= inner.maxY
  );
}

export function intersectsBounds(first: Bounds, second: Bounds): boolean {
  return (
    first.minX < second.maxX &&
    first.minY < second.maxY &&
    first.maxX > second.minX &&
    first.maxY > second.minY
  );
}
