/** Text normalization shared by the generator (index keys) and the search (queries). */
import { deburr } from 'es-toolkit/string';

/** Combining marks, apostrophes and zero-width characters: deleted without ending a word. */
const IGNORED_CHARACTERS = /[\p{M}\p{Cf}'`´‘’ʻʼʾʿ]/gu;
const SEPARATORS = /[^\p{L}\p{N}]+/gu;

/** Matches each word of an unfolded text, with the word boundaries that `foldText` gives it. */
export const WORD_PATTERN = /[\p{L}\p{N}][\p{L}\p{N}\p{M}\p{Cf}'`´‘’]*/gu;

const CANONICAL_WORDS = new Map([
  ['st', 'saint'],
  ['ste', 'saint'],
  ['sainte', 'saint'],
  ['ft', 'fort'],
  ['mt', 'mount'],
]);

/** Reduces `text` to lower-case, unaccented words with one space between them. */
export function foldText(text: string): string {
  // NFKD turns "´" into a space and a mark, so apostrophes are also deleted before it.
  const decomposed = text.replace(IGNORED_CHARACTERS, '').normalize('NFKD');
  return deburr(decomposed.toLowerCase().replace(IGNORED_CHARACTERS, ''))
    .replaceAll('ə', 'e')
    .replaceAll('ς', 'σ')
    .replace(SEPARATORS, ' ')
    .trim();
}

/** Expands "st", "ft" and the like. The last word is kept, since it may be an unfinished word. */
export function expandAbbreviations(foldedText: string): string {
  return foldedText
    .split(' ')
    .map((word, index, words) =>
      index < words.length - 1 ? (CANONICAL_WORDS.get(word) ?? word) : word,
    )
    .join(' ');
}

export const createSearchKey = (name: string) => expandAbbreviations(foldText(name));

/** "new york city" gives "nyc". */
export function getInitials(foldedText: string): string {
  return foldedText
    .split(' ')
    .map((word) => word.charAt(0))
    .join('');
}
