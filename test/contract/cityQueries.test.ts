import { expect, test } from 'vitest';

import { createPlaceSearch } from '@/sources/cities/placeSearch';

import { readRecording } from './recordings';

const cases = readRecording('../reference/city-queries.tsv')
  .trimEnd()
  .split('\n')
  .slice(1)
  .map((line) => {
    const [query, name, countryCode, region, maxRank] = line.split('\t');
    return { query, name, countryCode, region, maxRank: Number(maxRank) };
  });

test.each(cases)(
  '$query finds $name in $region within rank $maxRank',
  async ({ query, maxRank, ...expectedCity }) => {
    const matches = await createPlaceSearch().searchCities(query);

    expect(matches.slice(0, maxRank).map((match) => match.city)).toContainEqual(
      expect.objectContaining(expectedCity),
    );
  },
);
