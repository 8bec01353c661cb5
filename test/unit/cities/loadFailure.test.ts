import { expect, test, vi } from 'vitest';

import { createPlaceSearch } from '@/sources/cities/placeSearch';

const DATA_MODULE = '@/sources/cities/data/cities';

test('the search after a failed load imports the city list again', async () => {
  const { searchCities } = createPlaceSearch();
  vi.doMock(DATA_MODULE, () => Promise.reject(new Error('Chunk request failed')));
  await expect(searchCities('Regina')).rejects.toThrow();
  vi.doUnmock(DATA_MODULE);

  const [match] = await searchCities('Regina');

  expect(match.city.name).toBe('Regina');
});
