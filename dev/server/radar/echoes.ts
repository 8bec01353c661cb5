/**
 * Draws the sample weather as radar. The weather is sampled on a coarse grid and interpolated,
 * and a precomputed texture supplies the fine grain.
 */
import { memoize, range } from 'es-toolkit';

import { RADAR_BANDS } from '@/core/radar/legend';
import { toCoordinates } from '@/core/radar/mercator';
import type { RadarLayer } from '@/core/radar/types';
import type { Timestamp } from '@/core/time';

import { getWetness, toPrecipitationMmH } from '../weather/fields';
import { interpolate } from '../weather/math';
import { clearUncoveredPixels } from './coverage';
import { createGrain, MAX_GRAIN } from './grain';
import { getPixelCenter, toPixel, type Raster } from './raster';

const CELL_SIZE_PX = 6;
/** The color table has this many entries for wetness from 0 to 1. */
const COLOR_TABLE_SIZE = 1000;

/** The snow rate in cm/h that reflects as strongly as rain at `rainMmH`. */
const toSnowRate = (rainMmH: number) => Math.max(0.1, 0.25 * rainMmH ** 0.72);

const getColorTable = memoize((layer: RadarLayer) =>
  Uint32Array.from(range(COLOR_TABLE_SIZE), (index) => {
    const rainMmH = toPrecipitationMmH((index + 0.5) / COLOR_TABLE_SIZE);
    const rate = layer === 'rain' ? rainMmH : toSnowRate(rainMmH);
    const band = RADAR_BANDS.findLast((candidate) => rate >= candidate[layer]);
    return band ? toPixel(band.color) : 0;
  }),
);

/** The wetness at each cell corner of one pixel row. */
function sampleRow(raster: Raster, row: number, time: Timestamp, requestTime: Timestamp) {
  return range(0, raster.width + CELL_SIZE_PX, CELL_SIZE_PX).map((column) =>
    getWetness(toCoordinates(getPixelCenter(raster, column, row)), time, requestTime),
  );
}

export function drawEchoes(
  raster: Raster,
  layer: RadarLayer,
  time: Timestamp,
  requestTime: Timestamp,
): Uint32Array {
  const { width, height } = raster;
  const pixels = new Uint32Array(width * height);
  const colorTable = getColorTable(layer);
  const getGrain = createGrain(raster, time);
  const samples = range(0, height + CELL_SIZE_PX, CELL_SIZE_PX).map((row) =>
    sampleRow(raster, row, time, requestTime),
  );

  /** Interpolates down the left edge of the cells at `cellColumn`. */
  function getEdgeWetness(cellColumn: number, row: number): number {
    const cellRow = Math.floor(row / CELL_SIZE_PX);
    const above = samples[cellRow]?.[cellColumn] ?? 0;
    const below = samples[cellRow + 1]?.[cellColumn] ?? 0;
    return interpolate(above, below, row / CELL_SIZE_PX - cellRow);
  }

  function drawSpan(cellColumn: number, row: number) {
    const left = getEdgeWetness(cellColumn, row);
    const right = getEdgeWetness(cellColumn + 1, row);
    if (Math.max(left, right) < -MAX_GRAIN) return;

    const endColumn = Math.min(width, (cellColumn + 1) * CELL_SIZE_PX);
    for (let column = cellColumn * CELL_SIZE_PX; column < endColumn; column++) {
      const fraction = column / CELL_SIZE_PX - cellColumn;
      const wetness = interpolate(left, right, fraction) + getGrain(column, row);
      if (wetness <= 0) continue;
      pixels[row * width + column] = colorTable[Math.floor(wetness * COLOR_TABLE_SIZE)] ?? 0;
    }
  }

  for (let row = 0; row < height; row++) {
    for (let cellColumn = 0; cellColumn * CELL_SIZE_PX < width; cellColumn++) {
      drawSpan(cellColumn, row);
    }
  }
  clearUncoveredPixels(raster, pixels);
  return pixels;
}
