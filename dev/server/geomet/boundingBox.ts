import type { Coordinates } from '@/core/geo';

/** Returns `undefined` unless `bbox` is a non-empty box on the globe. */
export function parseBoxCenter(
  bbox: string | undefined,
  axisOrder: 'lat-first' | 'lon-first',
): Coordinates | undefined {
  const [minA = NaN, minB = NaN, maxA = NaN, maxB = NaN] = bbox?.split(',').map(Number) ?? [];
  const [south, west, north, east] =
    axisOrder === 'lat-first' ? [minA, minB, maxA, maxB] : [minB, minA, maxB, maxA];
  const isValid =
    -90 <= south && south < north && north <= 90 && -180 <= west && west < east && east <= 180;
  return isValid ? { lat: (south + north) / 2, lon: (west + east) / 2 } : undefined;
}
