/** Maps a matched key prefix back to offsets in the display name, which folding has shifted. */
import { memoize } from 'es-toolkit/function';

import type { CityMatch } from '@/core/places/types';

import { createSearchKey, foldText, WORD_PATTERN } from './searchKey';

const getFoldedLength = memoize((character: string) => foldText(character).length);

/** The UTF-16 length of the start of `word` that folds to `foldedLength` characters. */
function getUnfoldedLength(word: string, foldedLength: number): number {
  let length = 0;
  let remainingLength = foldedLength;
  for (const character of word) {
    const characterLength = getFoldedLength(character);
    // A combining mark folds to nothing and stays with its letter.
    if (remainingLength <= 0 && characterLength > 0) break;
    remainingLength -= characterLength;
    length += character.length;
  }
  return length;
}

/** Undefined if `keyPrefix` starts at no word of `name`, which is the case for an alias. */
export function findMatchedRange(name: string, keyPrefix: string): CityMatch['matchedRange'] {
  const key = createSearchKey(name);
  const keyOffset = ` ${key}`.indexOf(` ${keyPrefix}`);
  if (keyOffset < 0) return undefined;

  const nameWords = [...name.matchAll(WORD_PATTERN)];
  const prefixWords = keyPrefix.trimEnd().split(' ');
  const firstWordIndex = key.slice(0, keyOffset).split(' ').length - 1;
  const firstWord = nameWords[firstWordIndex];
  const lastWord = nameWords[firstWordIndex + prefixWords.length - 1];
  if (!firstWord || !lastWord) return undefined;

  const unfinishedWord = keyPrefix.slice(keyPrefix.lastIndexOf(' ') + 1);
  const lastWordLength = unfinishedWord
    ? getUnfoldedLength(lastWord[0], unfinishedWord.length)
    : lastWord[0].length;
  return { start: firstWord.index, end: lastWord.index + lastWordLength };
}
