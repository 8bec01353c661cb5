import type { PlaceSearch } from '@/core/places/types';

import { describePosition } from './describePosition';
import { searchCities } from './searchCities';

/** Answers from the bundled city list, which loads on the first call. */
export function createPlaceSearch(): PlaceSearch {
  return { searchCities, describePosition };
}
