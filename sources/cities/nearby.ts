/** Radius queries over a list that is sorted by latitude. */
import { type Coordinates, getDistanceKm } from '@/core/geo';

/** Rounded down, so that the bounding box never cuts the circle. */
const KM_PER_DEGREE = 111;

export interface Nearby<Item> {
  item: Item;
  distanceKm: number;
}

/** The `items` within `radiusKm` of `center`, nearest first. */
export function findNearby<Item>(
  items: readonly Item[],
  getCoordinates: (item: Item) => Coordinates,
  center: Coordinates,
  radiusKm: number,
): Nearby<Item>[] {
  const findFirstIndexFrom = (lat: number) => {
    let low = 0;
    let high = items.length;
    while (low < high) {
      const middle = (low + high) >>> 1;
      if (getCoordinates(items[middle] as Item).lat < lat) low = middle + 1;
      else high = middle;
    }
    return low;
  };

  const latRadius = radiusKm / KM_PER_DEGREE;
  const polewardLat = Math.min(90, Math.abs(center.lat) + latRadius);
  const lonRadius = latRadius / Math.cos((polewardLat * Math.PI) / 180);
  const latitudeBand = items.slice(
    findFirstIndexFrom(center.lat - latRadius),
    findFirstIndexFrom(center.lat + latRadius),
  );

  const nearbyItems: Nearby<Item>[] = [];
  for (const item of latitudeBand) {
    const coordinates = getCoordinates(item);
    const lonDifference = Math.abs(coordinates.lon - center.lon);
    if (Math.min(lonDifference, 360 - lonDifference) > lonRadius) continue;
    const distanceKm = getDistanceKm(center, coordinates);
    if (distanceKm <= radiusKm) nearbyItems.push({ item, distanceKm });
  }
  return nearbyItems.sort((first, second) => first.distanceKm - second.distanceKm);
}
