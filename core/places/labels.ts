import { joinParts } from '../text';
import type { Place } from './types';

type PlaceNames = Pick<Place, 'name' | 'region' | 'country' | 'nearbyCityName'>;

/** "Manitoba, Canada", or "Near Yuba City, California, United States". */
export function formatArea({ nearbyCityName, region, country }: PlaceNames): string {
  return joinParts([nearbyCityName && `Near ${nearbyCityName}`, region, country]);
}

/** The name of `place`, qualified only as far as needed to tell it from others in `places`. */
export function formatDistinctName(place: PlaceNames, places: PlaceNames[]): string {
  const namesakes = places.filter((other) => other !== place && other.name === place.name);
  if (namesakes.length === 0) return place.name;

  const isRegionShared = namesakes.some((other) => other.region === place.region);
  if (isRegionShared && place.nearbyCityName) return `${place.name} near ${place.nearbyCityName}`;
  return joinParts([place.name, (!isRegionShared && place.region) || place.country]);
}
