import type { Coordinates } from '../geo';

/** A row of the city list. Its coordinates have at most 3 decimals. */
export interface City extends Coordinates {
  name: string;
  region?: string;
  /** English country name. */
  country: string;
  /** ISO 3166-1 alpha-2, upper case. */
  countryCode: string;
  /** IANA zone name. */
  timezone: string;
  /** A larger town nearby; set only if another city has the same name, region and country. */
  nearbyCityName?: string;
}

/** The id of the place that follows the device's position. */
export const CURRENT_PLACE_ID = 'current';

/** Anything that has a forecast. Only a position far out at sea has no country. */
export interface Place extends Omit<City, 'country' | 'countryCode'> {
  /** A UUID, or `CURRENT_PLACE_ID`. */
  id: string;
  country?: string;
  countryCode?: string;
}

/** A place that the user opened from Search. It is temporary until it is starred. */
export interface SavedPlace extends City {
  id: string;
  isStarred: boolean;
  /** ISO 8601. */
  createdAt: string;
}

export interface CurrentPlace extends Place {
  /** The town that names the position, at the city list's coordinates. */
  city?: City;
}

export interface CityMatch {
  city: City;
  /** The UTF-16 range of `city.name` that the query matched; absent if an alias matched. */
  matchedRange?: { start: number; end: number };
}

export interface PositionDescription {
  /** Absent if no city is close enough to name the position. */
  city?: City;
  country?: string;
  countryCode?: string;
  timezone: string;
}

export interface PlaceSearch {
  /** Best match first. Resolves to an empty array for any `query` that matches nothing. */
  searchCities(query: string): Promise<CityMatch[]>;
  describePosition(position: Coordinates, deviceTimezone: string): Promise<PositionDescription>;
}
