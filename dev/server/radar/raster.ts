import { colord } from 'colord';
import { PNG } from 'pngjs';

import type { Bounds, MercatorPoint } from '@/core/radar/mercator';
import type { Size } from '@/core/radar/viewport';

import { interpolate } from '../weather/math';

const MAX_SIDE_PX = 2048;

/** Flat colors compress well without filtering, and speed matters more than size here. */
const PNG_OPTIONS = { filterType: 0, deflateLevel: 1, deflateStrategy: 0 };

/** The image that a GetMap request asks for. */
export interface Raster extends Size {
  bounds: Bounds;
}

const isValidSide = (side: number) => Number.isInteger(side) && side > 0 && side <= MAX_SIDE_PX;

export function parseRaster(params: Record<string, string | undefined>): Raster | undefined {
  const [minX = NaN, minY = NaN, maxX = NaN, maxY = NaN] =
    params.BBOX?.split(',').map(Number) ?? [];
  const width = Number(params.WIDTH);
  const height = Number(params.HEIGHT);
  const isValid = minX < maxX && minY < maxY && isValidSide(width) && isValidSide(height);
  return isValid ? { bounds: { minX, minY, maxX, maxY }, width, height } : undefined;
}

export function getPixelCenter(raster: Raster, column: number, row: number): MercatorPoint {
  const { bounds, width, height } = raster;
  return {
    x: interpolate(bounds.minX, bounds.maxX, (column + 0.5) / width),
    y: interpolate(bounds.maxY, bounds.minY, (row + 0.5) / height),
  };
}

/** Packs a CSS color into one element of a `Uint32Array` of RGBA pixels. */
export function toPixel(color: string): number {
  const { r, g, b, a } = colord(color).toRgb();
  const [pixel = 0] = new Uint32Array(Uint8Array.of(r, g, b, Math.round(a * 255)).buffer);
  return pixel;
}

export function createPngResponse({ width, height }: Size, pixels: Uint32Array): Response {
  const png = Object.assign(new PNG(), { width, height, data: Buffer.from(pixels.buffer) });
  const body = new Uint8Array(PNG.sync.write(png, { ...PNG_OPTIONS }));
  return new Response(body, { headers: { 'Content-Type': 'image/png' } });
}
