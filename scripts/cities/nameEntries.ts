/** Lists the search keys of a city, each with the query-independent part of its rank. */
import { orderBy, uniqBy } from 'es-toolkit';

import type { NameEntry } from '@/sources/cities/nameIndex';
import { createSearchKey, getInitials } from '@/sources/cities/searchKey';

import { HOME_COUNTRY_CODES } from './readGeoNames';
import type { SourceCity } from './sourceCity';

const SCORE_PER_POPULATION_DECADE = 6;
/** Stands in for the population of places that GeoNames lists with none. */
const MIN_SCORED_POPULATION = 100;
const HOME_COUNTRY_BONUS = 2;
const NEIGHBORHOOD_PENALTY = 3;
const LATER_WORD_PENALTY = 8;
const ALIAS_PENALTY = 11;
/** For an alias that is the name's initials, such as "LA". */
const INITIALS_PENALTY = 5;

const MIN_LATER_WORD_POPULATION = 5000;
const MIN_ALIAS_POPULATION = 100_000;
const MIN_CODE_ALIAS_POPULATION = 500_000;
const MACHINE_TRANSLITERATION = /^[a-z]/;
const CODE_ALIAS = /^[A-Z]{2,4}$/;
/** Nobody starts a search at the "de" of "Rio de Janeiro". */
const LEADING_PARTICLE = /^(\S{1,2}|and|the|del|der|des|dos|das|les|sur) /;

function scoreCity({ population, countryCode, isNeighborhood }: SourceCity): number {
  const decades = Math.log10(Math.max(population, MIN_SCORED_POPULATION));
  return (
    Math.round(SCORE_PER_POPULATION_DECADE * decades) +
    (HOME_COUNTRY_CODES.includes(countryCode) ? HOME_COUNTRY_BONUS : 0) -
    (isNeighborhood ? NEIGHBORHOOD_PENALTY : 0)
  );
}

function listAliases({ alternateNames, population, featureCode }: SourceCity): string[] {
  if (population < MIN_ALIAS_POPULATION && featureCode !== 'PPLC') return [];
  return alternateNames
    .filter((alias) => !MACHINE_TRANSLITERATION.test(alias))
    .filter((alias) => population >= MIN_CODE_ALIAS_POPULATION || !CODE_ALIAS.test(alias));
}

/** "new york city" gives "york city" and "city". */
function listWordSuffixes(foldedText: string): string[] {
  const words = foldedText.split(' ');
  return words.slice(1).map((_, index) => words.slice(index + 1).join(' '));
}

function listLaterWordKeys({ population, countryCode }: SourceCity, nameKeys: string[]): string[] {
  if (population < MIN_LATER_WORD_POPULATION && !HOME_COUNTRY_CODES.includes(countryCode))
    return [];
  return nameKeys.flatMap(listWordSuffixes).filter((key) => !LEADING_PARTICLE.test(key));
}

export function listNameEntries(city: SourceCity, cityIndex: number): NameEntry[] {
  const cityScore = scoreCity(city);
  const createEntry = (key: string, penalty: number) => ({
    key,
    score: cityScore - penalty,
    cityIndex,
  });
  const initials = getInitials(createSearchKey(city.name));
  const nameKeys = [city.name, ...city.spellings].map(createSearchKey);
  const entries = [
    ...nameKeys.map((key) => createEntry(key, 0)),
    ...listLaterWordKeys(city, nameKeys).map((key) => createEntry(key, LATER_WORD_PENALTY)),
    ...listAliases(city)
      .map(createSearchKey)
      .map((key) => createEntry(key, key === initials ? INITIALS_PENALTY : ALIAS_PENALTY)),
  ].filter(({ key }) => key.length > 1);
  return uniqBy(orderBy(entries, ['score'], ['desc']), ({ key }) => key);
}
