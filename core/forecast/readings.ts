/** The single measurements of the details and humidity cards, each with a plain-language note. */
import { joinParts } from '../text';
import {
  formatDistance,
  formatPressure,
  formatTemperature,
  MISSING_VALUE,
  roundPercent,
  UNIT_LABELS,
  type Units,
} from '../units';
import type { Conditions } from './types';

export interface ReadingView {
  title: string;
  value: string;
  unit?: string;
  note?: string;
  spokenLabel: string;
}

/** Ascending pairs of an exclusive upper bound and the label for values below it. */
type Scale = [upperBound: number, label: string][];

const UV_SCALE: Scale = [
  [3, 'Low'],
  [6, 'Moderate'],
  [8, 'High'],
  [11, 'Very high'],
  [Infinity, 'Extreme'],
];
const HUMIDITY_SCALE: Scale = [
  [0.3, 'Dry'],
  [0.65, 'Comfortable'],
  [Infinity, 'Humid'],
];
const VISIBILITY_SCALE_KM: Scale = [
  [1, 'Very poor'],
  [4, 'Poor'],
  [10, 'Reduced'],
  [Infinity, 'Clear view'],
];
const DEW_POINT_SCALE_C: Scale = [
  [5, 'Dry air'],
  [16, 'Pleasant'],
  [21, 'Muggy'],
  [Infinity, 'Oppressive'],
];
const TREND_LABELS = { rising: 'Rising', falling: 'Falling', steady: 'Steady' };

function getScaleLabel(scale: Scale, value: number): string | undefined {
  return scale.find(([upperBound]) => value < upperBound)?.[1];
}

function createReading(
  title: string,
  measurement: number | undefined,
  formatMeasurement: (measurement: number) => Pick<ReadingView, 'value' | 'unit' | 'note'>,
): ReadingView {
  if (measurement === undefined) {
    return { title, value: MISSING_VALUE, spokenLabel: `${title} not available` };
  }
  const { value, unit, note } = formatMeasurement(measurement);
  const spokenLabel = joinParts([joinParts([title, value, unit], ' '), note]);
  return { title, value, unit, note, spokenLabel };
}

export function deriveReadings(conditions: Conditions, units: Units) {
  const { pressureTrend } = conditions;
  return {
    humidity: createReading('Humidity', conditions.humidity, (fraction) => ({
      value: String(roundPercent(fraction)),
      unit: '%',
      note: getScaleLabel(HUMIDITY_SCALE, fraction),
    })),
    uvIndex: createReading('UV index', conditions.uvIndex, (index) => ({
      value: String(Math.round(index)),
      unit: getScaleLabel(UV_SCALE, Math.round(index)),
    })),
    pressure: createReading('Pressure', conditions.pressureHpa, (hpa) => ({
      value: formatPressure(hpa, units),
      unit: UNIT_LABELS[units].pressure,
      note: pressureTrend && TREND_LABELS[pressureTrend],
    })),
    visibility: createReading('Visibility', conditions.visibilityKm, (km) => ({
      value: formatDistance(km, units),
      unit: UNIT_LABELS[units].distance,
      note: getScaleLabel(VISIBILITY_SCALE_KM, km),
    })),
    dewPoint: createReading('Dew point', conditions.dewPointC, (celsius) => ({
      value: formatTemperature(celsius, units),
      note: getScaleLabel(DEW_POINT_SCALE_C, celsius),
    })),
  };
}
