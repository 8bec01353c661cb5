import * as v from 'valibot';

import { roundCoordinates, type Coordinates } from '@/core/geo';
import { numberInRange } from '@/core/schema';

/** A GeoJSON point, which lists the longitude first and can have a third coordinate. */
export const PointSchema = v.pipe(
  v.object({ coordinates: v.tuple([numberInRange(-180, 180), numberInRange(-90, 90)]) }),
  v.transform(({ coordinates: [lon, lat] }): Coordinates => ({ lat, lon })),
);

/** The edges are rounded, so that no request carries more than 3 decimals. */
export function getBoundingBox({ lat, lon }: Coordinates, radiusDeg: number) {
  const southWest = roundCoordinates({ lat: lat - radiusDeg, lon: lon - radiusDeg });
  const northEast = roundCoordinates({ lat: lat + radiusDeg, lon: lon + radiusDeg });
  return { south: southWest.lat, west: southWest.lon, north: northEast.lat, east: northEast.lon };
}
