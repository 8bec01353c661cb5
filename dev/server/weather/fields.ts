/**
 * The moving noise fields behind the sample weather. The forecast and the radar read the same
 * fields, so they agree. A rain band is staged relative to `requestTime`, so that it is always
 * about to reach `SAMPLE_POSITION`.
 */
import { memoize } from 'es-toolkit';

import type { Coordinates } from '@/core/geo';
import { HOUR_MS, MINUTE_MS, type Timestamp } from '@/core/time';

import { SAMPLE_POSITION } from '../../scenario';
import { getNoise, interpolate, smoothStep } from './math';

const KM_PER_DEGREE_LAT = 111;
/** True at latitude 40. A constant keeps the fields free of shear. */
const KM_PER_DEGREE_LON = 85;
const DRIFT_EAST_KPH = 40;
const DRIFT_NORTH_KPH = 12;
const CELL_AMPLITUDE = 0.17;

/** The onset is fixed for each half hour, so that it counts down from 42 to 12 minutes. */
const ONSET_STEP_MS = 30 * MINUTE_MS;
const ONSET_DELAY_MS = 42 * MINUTE_MS;
const STAGED_BAND_WIDTH_KM = 150;
const STAGED_INNER_RADIUS_KM = 170;
const STAGED_OUTER_RADIUS_KM = 560;

/** Kilometers east and north in a frame that drifts with the weather. */
interface AirPoint {
  x: number;
  y: number;
  /** Since the Unix epoch. */
  hours: number;
}

function toAirPoint({ lat, lon }: Coordinates, time: Timestamp): AirPoint {
  const hours = time / HOUR_MS;
  return {
    x: lon * KM_PER_DEGREE_LON - DRIFT_EAST_KPH * hours,
    y: lat * KM_PER_DEGREE_LAT - DRIFT_NORTH_KPH * hours,
    hours,
  };
}

/** The part of the band's leading edge that will cross `SAMPLE_POSITION`. */
const getStagedEdge = memoize((stepIndex: number) =>
  toAirPoint(SAMPLE_POSITION, stepIndex * ONSET_STEP_MS + ONSET_DELAY_MS),
);

function getStagedOffset(point: AirPoint, requestTime: Timestamp) {
  const edge = getStagedEdge(Math.floor(requestTime / ONSET_STEP_MS));
  const eastKm = point.x - edge.x;
  const northKm = point.y - edge.y;
  const distanceKm = Math.sqrt(eastKm * eastKm + northKm * northKm);
  const weight = smoothStep(STAGED_OUTER_RADIUS_KM, STAGED_INNER_RADIUS_KM, distanceKm);
  return { eastKm, northKm, distanceKm, weight };
}

/** 1 in the air around the staged band, falling to 0 far from it. */
export function getStagedWeight(position: Coordinates, time: Timestamp, requestTime: Timestamp) {
  return getStagedOffset(toAirPoint(position, time), requestTime).weight;
}

/** Offsets along the noise's third axis, which make the fields independent of each other. */
const FIELD_OFFSETS = { airMass: 100, windEast: 200, windNorth: 300 };

/** A continent-sized field from -1 to 1 that changes over days. */
export function getSlowField(
  name: keyof typeof FIELD_OFFSETS,
  position: Coordinates,
  time: Timestamp,
): number {
  const { x, y } = toAirPoint(position, time);
  return getNoise(x / 3600, y / 2600, FIELD_OFFSETS[name]);
}

const getSystemNoise = ({ x, y, hours }: AirPoint) => getNoise(x / 1700, y / 1500, hours / 200);

/** From -1 in a high to 1 in a low. */
export function getStorminess(position: Coordinates, time: Timestamp): number {
  return getSystemNoise(toAirPoint(position, time));
}

/** Rain cells and their ragged edges, from `-CELL_AMPLITUDE` to `CELL_AMPLITUDE`. */
function getCellNoise({ x, y, hours }: AirPoint): number {
  const noise =
    0.6 * getNoise(x / 62, y / 74, hours / 4) +
    0.28 * getNoise(x / 21, y / 24, hours / 2) +
    0.12 * getNoise(x / 7, y / 8, hours);
  return CELL_AMPLITUDE * noise;
}

/** The wetness before cells are added, and the factor (0 to 1) to add them with. */
function getBands(point: AirPoint, requestTime: Timestamp) {
  const { x, y, hours } = point;
  const bandNoise = 0.2 * getNoise((x - 0.6 * y) / 260, (y + 0.6 * x) / 720, hours / 20);
  const naturalWetness = 0.55 * getSystemNoise(point) - 0.35 + bandNoise;

  const { eastKm, northKm, distanceKm, weight } = getStagedOffset(point, requestTime);
  if (weight === 0) return { wetness: naturalWetness, cellFactor: 1 };

  // A bowed band from southwest to northeast. Noise fades near the edge, so the onset is exact.
  const depthKm = 0.45 * northKm - eastKm - (northKm * northKm) / 1400;
  const profile = Math.min(0.008 * depthKm, 0.27, 0.004 * (STAGED_BAND_WIDTH_KM - depthKm));
  const stagedWetness = Math.max(profile, -0.26) + bandNoise * smoothStep(0, 220, distanceKm);
  return {
    wetness: interpolate(naturalWetness, stagedWetness, weight),
    cellFactor: smoothStep(0, 45, distanceKm),
  };
}

/** Positive where precipitation falls; about -0.2 is overcast and -0.6 is clear. */
export function getWetness(position: Coordinates, time: Timestamp, requestTime: Timestamp): number {
  const point = toAirPoint(position, time);
  const { wetness, cellFactor } = getBands(point, requestTime);
  // Cells fade out in dry air, where skipping their noise makes a radar image cheaper.
  const cellWeight = cellFactor * smoothStep(-0.2, -0.06, wetness);
  return cellWeight === 0 ? wetness : wetness + cellWeight * getCellNoise(point);
}

export function toPrecipitationMmH(wetness: number): number {
  return wetness > 0 ? 0.1 + 0.5 * Math.expm1(8 * wetness) : 0;
}

/** Liquid-equivalent intensity: 0, or 0.1 and up. Cheap enough to call for each radar pixel. */
export function getPrecipitationMmH(
  position: Coordinates,
  time: Timestamp,
  requestTime: Timestamp,
): number {
  return toPrecipitationMmH(getWetness(position, time, requestTime));
}
