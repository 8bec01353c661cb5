/** Standard formulas for the values that GeoMet does not supply. */
import type { ConditionCode } from '@/core/forecast/conditions';
import type { Conditions } from '@/core/forecast/types';

const WIND_CHILL_MAX_C = 10;
const WIND_CHILL_MIN_KPH = 5;
const HEAT_INDEX_MIN_C = 26.7;

/** The Magnus approximation over water. */
function computeSaturationPressureHpa(temperatureC: number): number {
  return 6.112 * Math.exp((17.62 * temperatureC) / (243.12 + temperatureC));
}

/** Relative humidity, 0 to 1. */
export function computeHumidity(temperatureC: number, dewPointC: number): number {
  const vaporPressureHpa = computeSaturationPressureHpa(dewPointC);
  return Math.min(1, vaporPressureHpa / computeSaturationPressureHpa(temperatureC));
}

/** The Rothfusz regression, with its coefficients for degrees Celsius. */
function computeHeatIndexC(temperatureC: number, humidityPercent: number): number {
  const constantTerm = -8.7847 + 1.61139 * temperatureC - 0.0123081 * temperatureC ** 2;
  const linearTerm = 2.338549 - 0.14611605 * temperatureC + 0.002211732 * temperatureC ** 2;
  const squareTerm = -0.01642483 + 0.00072546 * temperatureC - 0.000003582 * temperatureC ** 2;
  return constantTerm + linearTerm * humidityPercent + squareTerm * humidityPercent ** 2;
}

/**
 * The wind chill index in the cold, the heat index in the heat, and otherwise the air temperature.
 * Returns `undefined` if the applicable formula lacks an input.
 */
export function computeFeelsLikeC({
  temperatureC,
  windSpeedKph,
  humidity,
}: Pick<Conditions, 'temperatureC' | 'windSpeedKph' | 'humidity'>): number | undefined {
  if (temperatureC <= WIND_CHILL_MAX_C) {
    if (windSpeedKph === undefined) return undefined;
    if (windSpeedKph < WIND_CHILL_MIN_KPH) return temperatureC;
    return 13.12 + 0.6215 * temperatureC + (0.3965 * temperatureC - 11.37) * windSpeedKph ** 0.16;
  }
  if (temperatureC >= HEAT_INDEX_MIN_C) {
    if (humidity === undefined) return undefined;
    return computeHeatIndexC(temperatureC, 100 * humidity);
  }
  return temperatureC;
}

/** The condition of a dry sky, by eighths of `cloudCover` (0 to 1). */
export function getCloudCondition(cloudCover: number): ConditionCode {
  if (cloudCover < 1 / 8) return 'Clear';
  if (cloudCover < 3 / 8) return 'MostlyClear';
  if (cloudCover < 5 / 8) return 'PartlyCloudy';
  return cloudCover < 7 / 8 ? 'MostlyCloudy' : 'Cloudy';
}
