/** Flags the neighborhoods that GeoNames does not code as such, like Vancouver's West End. */
import { estimateTownRadiusKm, NAME_RADIUS_KM } from '@/sources/cities/describePosition';

import { findNearbyPoints, type SourceCity } from './sourceCity';

const MIN_PARENT_POPULATION = 20_000;
const MIN_PARENT_POPULATION_RATIO = 10;
const METROPOLIS_POPULATION = 500_000;
const DOWNTOWN_RADIUS_KM = 5;
/** How far suburbs reach, as a multiple of `estimateTownRadiusKm`. */
const SUBURB_RADIUS_FACTOR = 2.5;

function isPartOf(city: SourceCity, parent: SourceCity, distanceKm: number): boolean {
  if (parent.regionId !== city.regionId) return false;
  if (parent.population < city.population * MIN_PARENT_POPULATION_RATIO) return false;
  if (city.featureCode === undefined) {
    return distanceKm <= estimateTownRadiusKm(parent.population) * SUBURB_RADIUS_FACTOR;
  }
  return parent.population >= METROPOLIS_POPULATION && distanceKm <= DOWNTOWN_RADIUS_KM;
}

/** `cities` must be sorted by latitude. */
export function flagNeighborhoods(cities: SourceCity[]): SourceCity[] {
  const parents = cities.filter(
    (city) => city.population >= MIN_PARENT_POPULATION && !city.isNeighborhood,
  );
  return cities.map((city) => {
    const hasParent = findNearbyPoints(parents, city, NAME_RADIUS_KM).some(({ item, distanceKm }) =>
      isPartOf(city, item, distanceKm),
    );
    return hasParent ? { ...city, isNeighborhood: true } : city;
  });
}
