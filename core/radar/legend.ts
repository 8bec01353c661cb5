/** The bands of GeoMet's discrete 14-color styles, and the words for them. */
import { MM_PER_INCH, UNIT_LABELS, type Units } from '../units';
import type { RadarLayer } from './types';

/** `rain` (mm/h) and `snow` (cm/h) are the lower bounds of a band. */
export const RADAR_BANDS = [
  { color: '#99CCFF', rain: 0.1, snow: 0.1 },
  { color: '#0099FF', rain: 1, snow: 0.2 },
  { color: '#00FF66', rain: 2, snow: 0.3 },
  { color: '#00CC00', rain: 4, snow: 0.5 },
  { color: '#009900', rain: 8, snow: 0.75 },
  { color: '#006600', rain: 12, snow: 1 },
  { color: '#FFFF00', rain: 16, snow: 1.5 },
  { color: '#FFCC00', rain: 24, snow: 2 },
  { color: '#FF9900', rain: 32, snow: 3 },
  { color: '#FF6600', rain: 50, snow: 4 },
  { color: '#FF0000', rain: 64, snow: 5 },
  { color: '#FF0299', rain: 100, snow: 7.5 },
  { color: '#9933CC', rain: 125, snow: 10 },
  { color: '#660099', rain: 200, snow: 20 },
];

/** Consecutive groups of `RADAR_BANDS`. */
export const INTENSITY_LEVELS = [
  { label: 'Light', bandCount: 3 },
  { label: 'Moderate', bandCount: 3 },
  { label: 'Heavy', bandCount: 4 },
  { label: 'Extreme', bandCount: 4 },
];

const METRIC_UNITS = {
  rain: { label: UNIT_LABELS.metric.precip, sizeMm: 1 },
  snow: { label: 'cm/h', sizeMm: 10 },
};

/** "0.1 to 200 mm/h" or "0.004 to 7.9 in/h". */
export function formatLegendRange(layer: RadarLayer, units: Units): string {
  const rates = RADAR_BANDS.map((band) => band[layer]);
  const [minRate, maxRate] = [Math.min(...rates), Math.max(...rates)];
  const { label, sizeMm } = METRIC_UNITS[layer];
  if (units === 'metric') return `${minRate} to ${maxRate} ${label}`;

  const minInches = ((minRate * sizeMm) / MM_PER_INCH).toPrecision(1);
  const maxInches = ((maxRate * sizeMm) / MM_PER_INCH).toFixed(1);
  return `${minInches} to ${maxInches} ${UNIT_LABELS.imperial.precip}`;
}
