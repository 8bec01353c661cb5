/** A set of circles that roughly matches the real radar coverage. */
import { clamp } from 'es-toolkit';

import { toMercator } from '@/core/radar/mercator';

import { getPixelCenter, toPixel, type Raster } from './raster';

const MASK_COLOR = 'rgba(181, 181, 181, 0.5)';

const COVERED_CIRCLES: [lat: number, lon: number, radiusKm: number][] = [
  // The lower 48 states
  [44, -119, 800],
  [36, -116, 800],
  [43, -104, 900],
  [33, -101, 850],
  [42.5, -90, 900],
  [33, -88, 850],
  [41, -76, 900],
  [28, -81, 650],
  // Southern Canada
  [49.5, -124, 330],
  [53.6, -123, 330],
  [55.5, -119, 330],
  [56, -111.5, 330],
  [52, -113, 330],
  [52.5, -107, 330],
  [50.5, -101, 330],
  [50, -97.5, 330],
  [49, -82, 330],
  [48.5, -68, 330],
  [45, -64, 330],
  [48.5, -58, 330],
  [47.5, -53, 330],
  // Alaska, Hawaii and Puerto Rico
  [60.5, -151, 460],
  [64.5, -148, 300],
  [57, -135.5, 330],
  [21, -157, 460],
  [18, -66, 300],
];

export function drawMask(raster: Raster): Uint32Array {
  const { bounds, width, height } = raster;
  const pixels = new Uint32Array(width * height).fill(toPixel(MASK_COLOR));
  const toColumn = (x: number) =>
    clamp(Math.round(((x - bounds.minX) / (bounds.maxX - bounds.minX)) * width), 0, width);

  for (const [lat, lon, radiusKm] of COVERED_CIRCLES) {
    const { x, y } = toMercator({ lat, lon });
    const radiusM = (radiusKm * 1000) / Math.cos((lat * Math.PI) / 180);
    for (let row = 0; row < height; row++) {
      const offsetM = Math.abs(getPixelCenter(raster, 0, row).y - y);
      if (offsetM >= radiusM) continue;
      const halfChordM = Math.sqrt(radiusM ** 2 - offsetM ** 2);
      const rowStart = row * width;
      pixels.fill(0, rowStart + toColumn(x - halfChordM), rowStart + toColumn(x + halfChordM));
    }
  }
  return pixels;
}

/** Makes `pixels` transparent wherever no radar reaches. */
export function clearUncoveredPixels(raster: Raster, pixels: Uint32Array): void {
  const mask = drawMask(raster);
  for (let index = 0; index < pixels.length; index++) {
    if (mask[index]) pixels[index] = 0;
  }
}
