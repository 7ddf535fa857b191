import { normalizeSearchText, splitSearchWords } from '../domain/searchText';
import {
  type Construction,
  type ConstructionCategory,
  type ConstructionEntry,
  listConstructionEntries,
} from './constructions';

export interface ConstructionFilter {
  category: ConstructionCategory;
  /** A label from `listConstructionGroups`. */
  group?: string;
  query: string;
}

/** Splits `text` into search words, in which "R-13", "r 13" and "2 x 4" are one word each. */
export function splitConstructionWords(text: string): string[] {
  return splitSearchWords(
    normalizeSearchText(text)
      .replace(/\br (?=\d)/g, 'r')
      .replace(/(\d) ?x ?(?=\d)/g, '$1x'),
  );
}

/** Returns the count of `words` that match a whole word, or undefined when the entry is no match. */
function getMatchScore(entry: ConstructionEntry, words: string[]): number | undefined {
  const numberQuery = words.join('');
  if (entry.numberKey === numberQuery) return words.length + 1;
  if (words.every((word) => entry.wordsKey.includes(` ${word}`))) {
    return words.filter((word) => entry.wordsKey.includes(` ${word} `)).length;
  }
  return entry.numberKey.startsWith(numberQuery) ? 0 : undefined;
}

/**
 * Finds constructions by number, or by the beginnings of words in any order. Whole words rank
 * first, so "r3" lists R-3 before R-30; after that, common constructions do.
 */
export function searchConstructions({
  category,
  group,
  query,
}: ConstructionFilter): Construction[] {
  const words = splitConstructionWords(query);
  const matches = listConstructionEntries().flatMap((entry, index) => {
    const { construction } = entry;
    if (construction.category !== category) return [];
    if (group !== undefined && construction.group !== group) return [];
    const score = getMatchScore(entry, words);
    return score === undefined ? [] : [{ construction, score, index }];
  });
  matches.sort((a, b) => b.score - a.score || a.index - b.index);
  return matches.map((match) => match.construction);
}
