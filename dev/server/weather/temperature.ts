/** Sample temperatures: a rough climate by latitude and season, air masses and the daily cycle. */
import { getDistanceKm, type Coordinates } from '@/core/geo';
import { DAY_MS, HOUR_MS, type Timestamp } from '@/core/time';

import { getSlowField, getStagedWeight, getStorminess } from './fields';
import { interpolate, smoothStep } from './math';

/** Precipitation falls as snow below this temperature. */
export const SNOW_THRESHOLD_C = 0.5;

const YEAR_MS = 365.2425 * DAY_MS;
const NORTHERN_SUMMER_PEAK_MS = 202 * DAY_MS;
const WARMEST_SOLAR_HOUR = 15.5;
/** Keeps the staged band above `SNOW_THRESHOLD_C` on a winter night. */
const STAGED_MIN_TEMPERATURE_C = 4;

/** Western Europe and the Pacific coast of North America. */
const MARITIME_REGIONS = [
  { lat: 57, lon: -2, innerRadiusKm: 1700, outerRadiusKm: 3000 },
  { lat: 45, lon: -135, innerRadiusKm: 1150, outerRadiusKm: 1800 },
];

function getMaritimeWeight(position: Coordinates): number {
  const weights = MARITIME_REGIONS.map((region) =>
    smoothStep(region.outerRadiusKm, region.innerRadiusKm, getDistanceKm(position, region)),
  );
  return position.lat < 0 ? 0.6 : Math.max(...weights);
}

function getSeasonalMeanC(position: Coordinates, time: Timestamp): number {
  const maritimeWeight = getMaritimeWeight(position);
  const latSquared = Math.min(Math.abs(position.lat), 72) ** 2;
  const annualMeanC = 27 - latSquared * interpolate(0.009, 0.0059, maritimeWeight);
  const amplitudeC = Math.min(19, 0.0076 * latSquared) * interpolate(1, 0.4, maritimeWeight);
  const season = Math.cos((2 * Math.PI * (time - NORTHERN_SUMMER_PEAK_MS)) / YEAR_MS);
  return annualMeanC + Math.sign(position.lat) * amplitudeC * season;
}

/** From -1 before dawn to 1 in mid-afternoon. */
export function getDailyCycle({ lon }: Coordinates, time: Timestamp): number {
  const solarHour = time / HOUR_MS + lon / 15;
  return Math.cos((2 * Math.PI * (solarHour - WARMEST_SOLAR_HOUR)) / 24);
}

export function getTemperatureC(
  position: Coordinates,
  time: Timestamp,
  requestTime: Timestamp,
): number {
  const latitude = Math.abs(position.lat);
  const airMassRangeC = interpolate(1.5, 5.5, smoothStep(10, 45, latitude));
  const dailyRangeC =
    (3.6 - 1.8 * getStorminess(position, time)) * interpolate(1, 0.3, smoothStep(50, 72, latitude));
  const temperatureC =
    getSeasonalMeanC(position, time) +
    airMassRangeC * getSlowField('airMass', position, time) +
    dailyRangeC * getDailyCycle(position, time);

  const stagedFloorC = STAGED_MIN_TEMPERATURE_C + 1.5 * (1 + getDailyCycle(position, time));
  const stagedWeight = getStagedWeight(position, time, requestTime);
  return interpolate(temperatureC, Math.max(temperatureC, stagedFloorC), stagedWeight);
}
