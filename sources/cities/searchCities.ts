/** Reads a query as a name followed by an optional qualifier, and ranks the cities that fit. */
import { uniq } from 'es-toolkit/array';
import { memoize } from 'es-toolkit/function';

import type { CityMatch } from '@/core/places/types';

import { getAreaLabels } from './areaLabels';
import { type CityList, createCity, getCityLine, loadCityList } from './cityList';
import { parseCityRow, parseRegionId } from './cityRow';
import { findMatchedRange } from './matchedRange';
import {
  findEntries,
  findLikelyEntries,
  loadNameIndex,
  MAX_RESULT_COUNT,
  type NameEntry,
  type NameIndex,
} from './nameIndex';
import {
  createQualifierScorer,
  type LabelScorer,
  NO_MATCH_SCORE,
  scoreLabelPrefix,
  scoreLabelWithTypo,
} from './qualifier';
import { expandAbbreviations, foldText } from './searchKey';
import { listCorrections } from './typos';

const MIN_NAME_LENGTH = 2;
const MAX_QUERY_LENGTH = 200;
const EXACT_MATCH_BONUS = 9;

interface QuerySplit {
  name: string;
  qualifierWords: string[];
}

interface Candidate {
  cityIndex: number;
  score: number;
  keyPrefix: string;
  isExact: boolean;
}

type NameFinder = (nameIndex: NameIndex, name: string) => Candidate[];

export async function searchCities(query: string): Promise<CityMatch[]> {
  if (query.trim().length > MAX_QUERY_LENGTH) return [];
  const foldedQuery = foldText(query);
  if (foldedQuery.length < MIN_NAME_LENGTH) return [];

  const [cityList, nameIndex] = await Promise.all([loadCityList(), loadNameIndex(foldedQuery)]);
  const findCandidates = (findByName: NameFinder, scoreLabel: LabelScorer) =>
    listQuerySplits(foldedQuery).flatMap(({ name, qualifierWords }) =>
      applyQualifier(cityList, findByName(nameIndex, name), qualifierWords, scoreLabel),
    );

  let candidates = findCandidates(findByPrefix, scoreLabelPrefix);
  if (candidates.length === 0) {
    // One typo is allowed: in the name, or else in the qualifier.
    candidates = [
      ...findCandidates(findByPrefixWithTypo, scoreLabelPrefix),
      ...findCandidates(findByPrefix, scoreLabelWithTypo),
    ];
  }

  return createMatches(cityList, selectBestCandidates(candidates));
}

/** A match on part of an alias looks unrelated to the query, so it goes last unless it is best. */
function createMatches(cityList: CityList, bestCandidates: Candidate[]): CityMatch[] {
  const matches: CityMatch[] = [];
  const partialAliasMatches: CityMatch[] = [];
  bestCandidates.forEach(({ cityIndex, keyPrefix, isExact }, rank) => {
    const city = createCity(cityList, parseCityRow(getCityLine(cityList, cityIndex)));
    const matchedRange = findMatchedRange(city.name, keyPrefix);
    if (matchedRange || isExact || rank === 0) matches.push({ city, matchedRange });
    else partialAliasMatches.push({ city });
  });
  return [...matches, ...partialAliasMatches];
}

/** Every division of `foldedQuery` into a name and a qualifier, longest name first. */
function listQuerySplits(foldedQuery: string): QuerySplit[] {
  const words = foldedQuery.split(' ');
  return words
    .map((_, qualifierWordCount) => ({
      name: words.slice(0, words.length - qualifierWordCount).join(' '),
      qualifierWords: words.slice(words.length - qualifierWordCount),
    }))
    .filter(({ name }) => name.length >= MIN_NAME_LENGTH);
}

/** A last word such as "st" is either unfinished (Stockholm) or an abbreviation (St. Louis). */
function listKeyPrefixes(name: string): string[] {
  const unfinished = expandAbbreviations(name);
  const finished = expandAbbreviations(`${name} `);
  return finished.trimEnd() === unfinished ? [unfinished] : [unfinished, finished];
}

function findByPrefix(nameIndex: NameIndex, name: string): Candidate[] {
  return listKeyPrefixes(name).flatMap((keyPrefix) =>
    scoreEntries(findEntries(nameIndex, keyPrefix), keyPrefix),
  );
}

function findByPrefixWithTypo(nameIndex: NameIndex, name: string): Candidate[] {
  const corrections = listCorrections(nameIndex, expandAbbreviations(name));
  // A correction can itself form an abbreviation: "stlouis" becomes "st louis".
  return uniq(corrections.map(expandAbbreviations)).flatMap((keyPrefix) =>
    scoreEntries(findLikelyEntries(nameIndex, keyPrefix), keyPrefix),
  );
}

function scoreEntries(entries: NameEntry[], keyPrefix: string): Candidate[] {
  return entries.map(({ key, score, cityIndex }) => ({
    cityIndex,
    score: key === keyPrefix ? score + EXACT_MATCH_BONUS : score,
    keyPrefix,
    isExact: key === keyPrefix,
  }));
}

function applyQualifier(
  cityList: CityList,
  candidates: Candidate[],
  qualifierWords: string[],
  scoreLabel: LabelScorer,
): Candidate[] {
  if (qualifierWords.length === 0 || candidates.length === 0) return candidates;
  const scoreArea = createQualifierScorer(qualifierWords, scoreLabel);
  const scoreRegion = memoize((regionId: string) => scoreArea(getAreaLabels(cityList, regionId)));
  return candidates
    .map((candidate) => ({
      ...candidate,
      score:
        candidate.score + scoreRegion(parseRegionId(getCityLine(cityList, candidate.cityIndex))),
    }))
    .filter(({ score }) => score > NO_MATCH_SCORE);
}

/** One candidate for each of the best `MAX_RESULT_COUNT` cities. Sorts `candidates` in place. */
function selectBestCandidates(candidates: Candidate[]): Candidate[] {
  const bestByCityIndex = new Map<number, Candidate>();
  for (const candidate of candidates.sort((first, second) => second.score - first.score)) {
    if (bestByCityIndex.size === MAX_RESULT_COUNT) break;
    if (!bestByCityIndex.has(candidate.cityIndex)) {
      bestByCityIndex.set(candidate.cityIndex, candidate);
    }
  }
  return [...bestByCityIndex.values()];
}
