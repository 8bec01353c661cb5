import { minBy } from 'es-toolkit';

import { getDistanceKm } from '@/core/geo';
import type { PlaceSearch } from '@/core/places/types';

import { CITIES } from './cities';

const cities = Object.values(CITIES);

export const fakePlaceSearch: PlaceSearch = {
  async searchCities(query) {
    const prefix = query.toLowerCase();
    return cities
      .filter(({ name }) => name.toLowerCase().startsWith(prefix))
      .map((city) => ({ city }));
  },

  async describePosition(position) {
    const city = minBy(cities, (candidate) => getDistanceKm(candidate, position));
    return { city, country: city.country, countryCode: city.countryCode, timezone: city.timezone };
  },
};
