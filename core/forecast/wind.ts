import { joinParts } from '../text';
import { MISSING_VALUE, roundSpeed, UNIT_LABELS, type Units } from '../units';
import type { Conditions } from './types';

export const COMPASS_POINTS = 'N NNE NE ENE E ESE SE SSE S SSW SW WSW W WNW NW NNW'.split(' ');
const CARDINAL_NAMES: Record<string, string> = { N: 'north', E: 'east', S: 'south', W: 'west' };

export interface WindView {
  /** "W 20", "Calm" or a dash. */
  label: string;
  /** Absent if `label` holds no speed. */
  unit?: string;
  /** "gust 35 km/h"; absent unless the gust exceeds the speed. */
  gustLabel?: string;
  /** The direction the wind comes from; absent if it is calm, variable or unknown. */
  directionDeg?: number;
  /** By how much gusts exceed the steady speed. */
  gustExcessKph: number;
  spokenLabel: string;
}

function getCompassPoint(directionDeg: number): string {
  const sectorDeg = 360 / COMPASS_POINTS.length;
  return COMPASS_POINTS[Math.round(directionDeg / sectorDeg) % COMPASS_POINTS.length] ?? '';
}

export function deriveWind(conditions: Conditions, units: Units): WindView {
  const { windSpeedKph, windGustKph = 0, windDirectionDeg: directionDeg } = conditions;
  if (windSpeedKph === undefined) {
    return { label: MISSING_VALUE, gustExcessKph: 0, spokenLabel: 'Wind not available' };
  }
  const speed = roundSpeed(windSpeedKph, units);
  if (speed === 0) return { label: 'Calm', gustExcessKph: 0, spokenLabel: 'Wind calm' };

  const unit = UNIT_LABELS[units].speed;
  const gust = roundSpeed(windGustKph, units);
  const gustLabel = gust > speed ? `gust ${gust} ${unit}` : undefined;
  const point = directionDeg === undefined ? '' : getCompassPoint(directionDeg);
  const origin = [...point].map((letter) => CARDINAL_NAMES[letter]).join('-');
  return {
    label: joinParts([point, String(speed)], ' '),
    unit,
    gustLabel,
    directionDeg,
    gustExcessKph: Math.max(0, windGustKph - windSpeedKph),
    spokenLabel: joinParts([
      origin ? `Wind from the ${origin}` : 'Wind',
      `${speed} ${unit}`,
      gustLabel,
    ]),
  };
}

/** The angle equivalent to `targetDeg` that is the shortest turn away from `currentDeg`. */
export function getNearestAngle(currentDeg: number, targetDeg: number): number {
  return targetDeg + 360 * Math.round((currentDeg - targetDeg) / 360);
}
