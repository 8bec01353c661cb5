/** The speckle of real radar: a repeating texture of 1 km texels that drifts with the weather. */
import { once, range } from 'es-toolkit';

import { HOUR_MS, type Timestamp } from '@/core/time';

import { getNoise } from '../weather/math';
import { getPixelCenter, type Raster } from './raster';

/** The most that the grain adds to or takes from the wetness. */
export const MAX_GRAIN = 0.06;

/** A power of two, so that a bit mask wraps an index. */
const TEXTURE_SIZE = 256;
/** Lengths are in Mercator meters, of which 1,300 make a kilometer at latitude 40. */
const TEXEL_SIZE_M = 1300;
const DRIFT_M_PER_HOUR = { x: 52_000, y: 16_000 };

const getTexture = once(() =>
  Float32Array.from(range(TEXTURE_SIZE ** 2), (index) => {
    const x = index % TEXTURE_SIZE;
    const y = Math.floor(index / TEXTURE_SIZE);
    const streaks = getNoise((x - 0.6 * y) / 7, (y + 0.6 * x) / 15, 0);
    return (
      MAX_GRAIN * (0.4 * streaks + 0.3 * getNoise(x / 3, y / 3, 9) + 0.3 * getNoise(x, y, 20.5))
    );
  }),
);

const toTexelIndex = (meters: number) => Math.floor(meters / TEXEL_SIZE_M) & (TEXTURE_SIZE - 1);

/** Returns a function that gives the grain at a pixel of `raster`. */
export function createGrain(raster: Raster, time: Timestamp) {
  const texture = getTexture();
  const hours = time / HOUR_MS;
  const texelColumns = range(raster.width).map((column) =>
    toTexelIndex(getPixelCenter(raster, column, 0).x - DRIFT_M_PER_HOUR.x * hours),
  );
  const texelRows = range(raster.height).map((row) =>
    toTexelIndex(getPixelCenter(raster, 0, row).y - DRIFT_M_PER_HOUR.y * hours),
  );
  return (column: number, row: number) =>
    texture[(texelRows[row] ?? 0) * TEXTURE_SIZE + (texelColumns[column] ?? 0)] ?? 0;
}
