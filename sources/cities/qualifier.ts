/** A qualifier is the words after a city's name: a region, a country, or both in that order. */
import type { AreaLabels } from './areaLabels';
import { isTypoOf } from './typos';

export const NO_MATCH_SCORE = -Infinity;
const PARTIAL_MATCH_SCORE = -10;

export type LabelScorer = (text: string, labels: string[]) => number;

export const scoreLabelPrefix: LabelScorer = (text, labels) => {
  if (text === '' || labels.includes(text)) return 0;
  return labels.some((label) => label.startsWith(text)) ? PARTIAL_MATCH_SCORE : NO_MATCH_SCORE;
};

export const scoreLabelWithTypo: LabelScorer = (text, labels) =>
  Math.max(
    scoreLabelPrefix(text, labels),
    labels.some((label) => isTypoOf(text, label)) ? PARTIAL_MATCH_SCORE : NO_MATCH_SCORE,
  );

/** Returns a function that gives an area 0 if `words` name it in full, and less otherwise. */
export function createQualifierScorer(words: string[], scoreLabel: LabelScorer) {
  const splits = Array.from({ length: words.length + 1 }, (_, regionWordCount) => ({
    regionText: words.slice(0, regionWordCount).join(''),
    countryText: words.slice(regionWordCount).join(''),
  }));

  return ({ regionLabels, countryLabels, countryCode }: AreaLabels): number =>
    splits.reduce((bestScore, { regionText, countryText }) => {
      // A country code counts as partial, so that "richmond ca" prefers California to Canada.
      const countryScore = Math.max(
        scoreLabel(countryText, countryLabels),
        countryText === countryCode ? PARTIAL_MATCH_SCORE : NO_MATCH_SCORE,
      );
      return Math.max(bestScore, scoreLabel(regionText, regionLabels) + countryScore);
    }, NO_MATCH_SCORE);
}
