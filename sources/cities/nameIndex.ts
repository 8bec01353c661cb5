/** The search index: sorted lines of key, score and city index. */
import { union } from 'es-toolkit/array';

import { findLines, listNextCharacters } from './sortedTable';

/** Split by score, so that a short prefix never reads thousands of villages that cannot rank. */
export interface NameIndex {
  majorNames: string;
  minorNames: string;
}

export interface NameEntry {
  key: string;
  /** The query-independent part of the rank. Every major score exceeds every minor score. */
  score: number;
  cityIndex: number;
}

export const MAX_RESULT_COUNT = 20;

/** Folding reduces Latin script to ASCII. */
export const isLatinScript = (foldedText: string) => /^[ -~]*$/.test(foldedText);

/** Other scripts have their own index, so that the Latin one is stored at 1 byte a character. */
export function loadNameIndex(foldedQuery: string): Promise<NameIndex> {
  return isLatinScript(foldedQuery) ? import('./data/latinNames') : import('./data/nonLatinNames');
}

export const formatNameEntry = ({ key, score, cityIndex }: NameEntry) =>
  [key, score, cityIndex].join('\t');

function parseNameEntry(line: string): NameEntry {
  const fields = line.split('\t');
  return { key: fields[0] ?? '', score: Number(fields[1]), cityIndex: Number(fields[2]) };
}

const readEntries = (table: string, prefix: string) => findLines(table, prefix).map(parseNameEntry);

/** Entries that start with `prefix`. Minor ones must equal it if major ones fill the results. */
export function findEntries({ majorNames, minorNames }: NameIndex, prefix: string): NameEntry[] {
  const majorEntries = readEntries(majorNames, prefix);
  const majorCityCount = new Set(majorEntries.map((entry) => entry.cityIndex)).size;
  const minorPrefix = majorCityCount >= MAX_RESULT_COUNT ? `${prefix}\t` : prefix;
  return majorEntries.concat(readEntries(minorNames, minorPrefix));
}

/** Major entries that start with `prefix`, and minor entries that equal it. */
export function findLikelyEntries({ majorNames, minorNames }: NameIndex, prefix: string) {
  return readEntries(majorNames, prefix).concat(readEntries(minorNames, `${prefix}\t`));
}

/** The distinct characters that follow `prefix` in any key. */
export function listNextKeyCharacters({ majorNames, minorNames }: NameIndex, prefix: string) {
  return union(listNextCharacters(majorNames, prefix), listNextCharacters(minorNames, prefix));
}
