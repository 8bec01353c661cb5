/** Converts stored metric values to display text. A missing value becomes a dash. */

export const UNIT_SYSTEMS = ['metric', 'imperial'] as const;
export type Units = (typeof UNIT_SYSTEMS)[number];

export const MISSING_VALUE = '—';

const MINUS_SIGN = '−';
const MILES_PER_KM = 0.621371;
const INHG_PER_HPA = 0.02953;
export const MM_PER_INCH = 25.4;

export const UNIT_LABELS = {
  metric: { temperature: '°C', speed: 'km/h', pressure: 'hPa', distance: 'km', precip: 'mm/h' },
  imperial: { temperature: '°F', speed: 'mph', pressure: 'inHg', distance: 'mi', precip: 'in/h' },
} as const;

/** Whole degrees in `units`; never negative zero. */
export function roundTemperature(celsius: number, units: Units): number {
  return Math.round(units === 'imperial' ? (celsius * 9) / 5 + 32 : celsius) || 0;
}

export function formatTemperature(celsius: number | undefined, units: Units): string {
  if (celsius === undefined) return MISSING_VALUE;
  return `${roundTemperature(celsius, units)}°`.replace('-', MINUS_SIGN);
}

export function roundSpeed(kph: number, units: Units): number {
  return Math.round(units === 'imperial' ? kph * MILES_PER_KM : kph);
}

export function formatPressure(hpa: number, units: Units): string {
  return units === 'imperial' ? (hpa * INHG_PER_HPA).toFixed(2) : hpa.toFixed(0);
}

/** Keeps one decimal for short distances, so that dense fog does not read as 0. */
export function formatDistance(km: number, units: Units): string {
  const distance = units === 'imperial' ? km * MILES_PER_KM : km;
  return String(Number(distance.toFixed(distance < 3 ? 1 : 0)));
}

export function formatPrecipRate(mmPerHour: number, units: Units): string {
  return units === 'imperial' ? (mmPerHour / MM_PER_INCH).toFixed(2) : mmPerHour.toFixed(1);
}

export function roundPercent(fraction: number): number {
  return Math.round(fraction * 100);
}

export function formatPercent(fraction: number | undefined): string {
  return fraction === undefined ? MISSING_VALUE : `${roundPercent(fraction)}%`;
}
