/** Offline reverse geocoding: the town, country and zone of a position. */
import { minBy } from 'es-toolkit/array';

import type { Coordinates } from '@/core/geo';
import type { City, PositionDescription } from '@/core/places/types';

import {
  type CityList,
  createCity,
  findTimezoneCountryCode,
  getCountryName,
  loadCityList,
  splitLines,
} from './cityList';
import { parseCityRow, parseCoordinates } from './cityRow';
import { findNearby } from './nearby';

/** A town farther away than this does not name a position. */
export const NAME_RADIUS_KM = 30;
/** A position with no town and no zone point within this distance is at sea. */
export const COUNTRY_RADIUS_KM = 150;
/** The country of the device's zone is preferred if it has a town within this distance. */
const BORDER_RADIUS_KM = 10;
const MIN_TOWN_RADIUS_KM = 1;

interface NearbyTown {
  city: City;
  distanceKm: number;
  radiusKm: number;
}

/** The approximate radius of a built-up area: 10 km for a million people. */
export const estimateTownRadiusKm = (population: number) =>
  Math.max(MIN_TOWN_RADIUS_KM, Math.sqrt(population) / 100);

export async function describePosition(
  position: Coordinates,
  deviceTimezone: string,
): Promise<PositionDescription> {
  const cityList = await loadCityList();
  const towns = findTowns(cityList, position, NAME_RADIUS_KM);
  const deviceCountryCode = findTimezoneCountryCode(cityList, deviceTimezone);
  const city = selectTown(preferCountry(towns, deviceCountryCode))?.city;
  if (city) return { city, ...getCountryAndZone(city) };
  return (await describeRemotePosition(cityList, position)) ?? { timezone: deviceTimezone };
}

/** Nearest first, without neighborhoods. */
function findTowns(cityList: CityList, position: Coordinates, radiusKm: number): NearbyTown[] {
  return findNearby(cityList.cityLines, parseCoordinates, position, radiusKm)
    .map(({ item, distanceKm }) => ({ row: parseCityRow(item), distanceKm }))
    .filter(({ row }) => !row.isNeighborhood)
    .map(({ row, distanceKm }) => ({
      city: createCity(cityList, row),
      distanceKm,
      radiusKm: estimateTownRadiusKm(row.population),
    }));
}

/** At a border, the device's zone tells which side the position is on. */
function preferCountry(towns: NearbyTown[], countryCode: string | undefined): NearbyTown[] {
  const domesticTowns = towns.filter(({ city }) => city.countryCode === countryCode);
  const isInCountry = domesticTowns.some(({ distanceKm }) => distanceKm <= BORDER_RADIUS_KM);
  return isInCountry ? domesticTowns : towns;
}

/** Of the towns that cover the position, the most central; else the one whose edge is nearest. */
function selectTown(towns: NearbyTown[]): NearbyTown | undefined {
  const coveringTowns = towns.filter(({ distanceKm, radiusKm }) => distanceKm <= radiusKm);
  return (
    minBy(coveringTowns, ({ distanceKm, radiusKm }) => distanceKm / radiusKm) ??
    minBy(towns, ({ distanceKm, radiusKm }) => distanceKm - radiusKm)
  );
}

/** The country and zone of the nearest town or zone point. */
async function describeRemotePosition(cityList: CityList, position: Coordinates) {
  const { zonePoints } = await import('./data/zonePoints');
  const zonePointLines = splitLines(zonePoints);
  const [zonePoint] = findNearby(zonePointLines, parseCoordinates, position, COUNTRY_RADIUS_KM);
  const [town] = findTowns(cityList, position, zonePoint?.distanceKm ?? COUNTRY_RADIUS_KM);
  if (town) return getCountryAndZone(town.city);
  if (!zonePoint) return undefined;
  const [, , countryCode = '', timezone = ''] = zonePoint.item.split('\t');
  return { country: getCountryName(cityList, countryCode), countryCode, timezone };
}

function getCountryAndZone({ country, countryCode, timezone }: City) {
  return { country, countryCode, timezone };
}
