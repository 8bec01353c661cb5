/** Where radar is requested at all. Within that, the mask shows what no radar reaches. */
import type { Place } from '../places/types';
import { intersectsBounds, type Bounds } from './mercator';

/** Puerto Rico and the US Virgin Islands have their own codes, and a US radar. */
const COVERED_COUNTRY_CODES = new Set<string | undefined>(['US', 'CA', 'PR', 'VI']);

/** Longitude -180 to -50, and from latitude 17 northward. */
const COVERED_BOUNDS: Bounds = {
  minX: -20_037_508,
  minY: 1_920_825,
  maxX: -5_565_975,
  maxY: 20_037_508,
};

export const isPlaceCovered = ({ countryCode }: Pick<Place, 'countryCode'>) =>
  COVERED_COUNTRY_CODES.has(countryCode);

export const intersectsCoverage = (bounds: Bounds) => intersectsBounds(bounds, COVERED_BOUNDS);
