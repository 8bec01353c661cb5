/** Namesakes are cities whose rows would read the same: equal name, region and country. */
import { groupBy, maxBy, orderBy } from 'es-toolkit';

import { getDistanceKm } from '@/core/geo';
import { createSearchKey } from '@/sources/cities/searchKey';

import { findNearbyPoints, sortByLatitude, type SourceCity } from './sourceCity';

const MERGE_RADIUS_KM = 10;
const NEARBY_CITY_RADIUS_KM = 100;
/** Added to each distance, so that an adjacent suburb does not outweigh a well-known city. */
const DISTANCE_OFFSET_KM = 10;

/** Each group has its towns before its neighborhoods, and then the largest first. */
function groupNamesakes(cities: SourceCity[]): SourceCity[][] {
  const groups = groupBy(cities, ({ name, regionName, countryCode }) =>
    [createSearchKey(name), regionName, countryCode].join('\t'),
  );
  return Object.values(groups).map((group) =>
    orderBy(group, ['isNeighborhood', 'population'], ['asc', 'desc']),
  );
}

/** Keeps the first of the namesakes within `MERGE_RADIUS_KM`, and sorts by latitude. */
export function mergeNamesakes(cities: SourceCity[]): SourceCity[] {
  const mergedCities = groupNamesakes(cities).flatMap((group) => {
    const keptCities: SourceCity[] = [];
    for (const city of group) {
      const isDuplicate = keptCities.some((kept) => getDistanceKm(kept, city) <= MERGE_RADIUS_KM);
      if (!isDuplicate) keptCities.push(city);
    }
    return keptCities;
  });
  return sortByLatitude(mergedCities);
}

/** Sets a `nearbyCityName` that is unique in its group. `cities` must be sorted by latitude. */
export function labelNamesakes(cities: SourceCity[]): SourceCity[] {
  const towns = cities.filter((city) => !city.isNeighborhood);
  const labels = new Map<SourceCity, string | undefined>();
  for (const group of groupNamesakes(cities).filter(({ length }) => length > 1)) {
    for (const city of group) {
      const usedNames = group.flatMap((namesake) => [namesake.name, labels.get(namesake)]);
      labels.set(city, findNearbyCityName(city, group, towns, usedNames));
    }
  }
  return cities.map((city) => ({ ...city, nearbyCityName: labels.get(city) }));
}

/** The most prominent town that is closer to `city` than to any of its namesakes. */
function findNearbyCityName(
  city: SourceCity,
  group: SourceCity[],
  towns: SourceCity[],
  usedNames: (string | undefined)[],
): string | undefined {
  const candidates = findNearbyPoints(towns, city, NEARBY_CITY_RADIUS_KM).filter(
    ({ item, distanceKm }) =>
      item.countryCode === city.countryCode &&
      !usedNames.includes(item.name) &&
      group.every((other) => other === city || getDistanceKm(other, item) > distanceKm),
  );
  const largerTowns = candidates.filter(({ item }) => item.population > city.population);
  // Without a larger town, the group's first city stays unlabelled and the rest take a smaller one.
  const eligibleTowns = largerTowns.length > 0 || city === group[0] ? largerTowns : candidates;
  return maxBy(
    eligibleTowns,
    ({ item, distanceKm }) => item.population / (distanceKm + DISTANCE_OFFSET_KM) ** 3,
  )?.item.name;
}
