/**
 * Far from towns, the nearest town can be in another zone or country, or too far away to count.
 * Zone points are the grid points that must be added for the nearest-point rule to agree with
 * geo-tz on all remote land (the condensed nearest neighbor algorithm).
 */
import { range, sortedIndexBy } from 'es-toolkit/compat';
import { find as findTimezones } from 'geo-tz/all';

import type { Coordinates } from '@/core/geo';
import { COUNTRY_RADIUS_KM, NAME_RADIUS_KM } from '@/sources/cities/describePosition';
import type { Nearby } from '@/sources/cities/nearby';

import { findNearbyPoints, type SourceCity } from './sourceCity';

const GRID_STEP_DEGREES = 0.25;
/** From Cape Horn to the north of Greenland. */
const MIN_LAT = -56;
const MAX_LAT = 84;
/** Leaves a margin for positions between grid points. */
const COVERAGE_RADIUS_KM = COUNTRY_RADIUS_KM - 30;

/** The countries of zones in which the city list has no town. */
const TOWNLESS_ZONE_COUNTRY_CODES: Record<string, string> = {
  'America/Adak': 'US',
  'America/Danmarkshavn': 'GL',
  'America/Resolute': 'CA',
  'America/Scoresbysund': 'GL',
  'America/Thule': 'GL',
  'Asia/Khandyga': 'RU',
  'Asia/Srednekolymsk': 'RU',
  'Asia/Ust-Nera': 'RU',
  'Australia/Eucla': 'AU',
  'Australia/Lord_Howe': 'AU',
};

export interface ZonePoint extends Coordinates {
  countryCode: string;
  timezone: string;
}

interface Sample {
  point: ZonePoint;
  nearestTown?: Nearby<ZonePoint>;
}

/** Cell centres, so that no grid point lies on a border such as the 49th parallel. */
const listGridDegrees = (min: number, max: number) =>
  range(min + GRID_STEP_DEGREES / 2, max, GRID_STEP_DEGREES);

/** Grid points on land with no town to name them. A zone with no country counts as sea. */
function listRemoteSamples(towns: ZonePoint[], countryCodes: Map<string, string>): Sample[] {
  return listGridDegrees(MIN_LAT, MAX_LAT).flatMap((lat) =>
    listGridDegrees(-180, 180).flatMap((lon) => {
      const [timezone = ''] = findTimezones(lat, lon);
      const countryCode = countryCodes.get(timezone) ?? TOWNLESS_ZONE_COUNTRY_CODES[timezone];
      if (!countryCode) return [];
      const point = { lat, lon, countryCode, timezone };
      const [nearestTown] = findNearbyPoints(towns, point, COVERAGE_RADIUS_KM);
      if (nearestTown && nearestTown.distanceKm <= NAME_RADIUS_KM) return [];
      return [{ point, nearestTown }];
    }),
  );
}

function isResolved({ point, nearestTown }: Sample, zonePoints: ZonePoint[]): boolean {
  const radiusKm = nearestTown?.distanceKm ?? COVERAGE_RADIUS_KM;
  const nearest = findNearbyPoints(zonePoints, point, radiusKm)[0] ?? nearestTown;
  return nearest?.item.timezone === point.timezone;
}

/** `cities` must be sorted by latitude, and so is the result. */
export function listZonePoints(
  cities: SourceCity[],
  countryCodesByTimezone: Map<string, string>,
): ZonePoint[] {
  const towns = cities
    .filter((city) => !city.isNeighborhood)
    .map(({ lat, lon, countryCode, timezone }) => ({ lat, lon, countryCode, timezone }));
  const samples = listRemoteSamples(towns, countryCodesByTimezone);
  const zonePoints: ZonePoint[] = [];
  let previousCount;
  // A new point can capture samples across a border, so passes repeat until none is added.
  do {
    previousCount = zonePoints.length;
    for (const sample of samples) {
      if (isResolved(sample, zonePoints)) continue;
      zonePoints.splice(sortedIndexBy(zonePoints, sample.point, 'lat'), 0, sample.point);
    }
  } while (zonePoints.length > previousCount);
  return zonePoints;
}
