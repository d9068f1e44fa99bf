import orderBy from 'lodash/orderBy.js';
import sortBy from 'lodash/sortBy.js';
import sumBy from 'lodash/sumBy.js';
import uniqBy from 'lodash/uniqBy.js';
import { hasSameAmount } from '../amounts.ts';
import { supportsTerm } from '../concepts.ts';
import type { TermClass } from '../lexicon.ts';
import type { Word } from './words.ts';

/** Maps a word of either text to the one word that restates it in the other. */
export type Counterparts = Map<Word | undefined, Word>;

const MATCH_SCORES = { sameWord: 10, sameStem: 9, synonym: 6, samePrefix: 4, related: 3 };
const PREFIX_LENGTH = 5;
const FIGURE_KEY = '#';
const NEIGHBOUR_OFFSETS = [-2, -1, 1, 2];
const NEIGHBOUR_WEIGHT = 0.25;

export function sharesStem(source: Word, word: Word): boolean {
  if (source.figure && word.figure) return hasSameAmount(source.figure, word.figure);
  return source.stems.some((stem) => word.stems.includes(stem));
}

function scoreMatch(source: Word | undefined, word: Word | undefined): number {
  if (!source || !word) return 0;
  if (source.key === word.key) return MATCH_SCORES.sameWord;
  if (sharesStem(source, word)) return MATCH_SCORES.sameStem;
  if (!source.term || !word.term) return source.figure?.value === word.figure?.value ? MATCH_SCORES.related : 0;
  if (supportsTerm(source.term, word.term)) return MATCH_SCORES.synonym;
  if (source.key.slice(0, PREFIX_LENGTH) === word.key.slice(0, PREFIX_LENGTH)) return MATCH_SCORES.samePrefix;
  return supportsTerm(word.term, source.term) ? MATCH_SCORES.related : 0;
}

/** `scoreMatch` is zero for two words that share none of these keys. */
function listMatchKeys({ key, term }: Word): (string | TermClass)[] {
  const keys = term ? [...term.stems, ...term.providedClasses, ...term.acceptedClasses] : [FIGURE_KEY];
  return [key.slice(0, PREFIX_LENGTH), ...keys];
}

/** Pairs the closest matches first. Matching neighbours decide between similar ones. */
export function alignWords(sourceWords: Word[], words: Word[]): Counterparts {
  const sourcesByKey = Map.groupBy(
    sourceWords.flatMap((source, sourceIndex) => listMatchKeys(source).map((key) => ({ key, source, sourceIndex }))),
    ({ key }) => key,
  );
  const candidates = words.flatMap((word, index) => {
    const sources = listMatchKeys(word).flatMap((key) => sourcesByKey.get(key) ?? []);
    return sortBy(uniqBy(sources, 'source'), 'sourceIndex').flatMap(({ source, sourceIndex }) => {
      const score = scoreMatch(source, word);
      if (score === 0) return [];
      const neighbourScore = sumBy(
        NEIGHBOUR_OFFSETS,
        (offset) => scoreMatch(sourceWords[sourceIndex + offset], words[index + offset]) / offset ** 2,
      );
      return { source, word, score: score + NEIGHBOUR_WEIGHT * neighbourScore };
    });
  });
  const counterparts: Counterparts = new Map();
  for (const { source, word } of orderBy(candidates, 'score', 'desc')) {
    if (!counterparts.has(source) && !counterparts.has(word)) counterparts.set(source, word).set(word, source);
  }
  return counterparts;
}
