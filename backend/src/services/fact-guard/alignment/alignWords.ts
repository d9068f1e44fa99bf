import maxBy from 'lodash/maxBy.js';
import orderBy from 'lodash/orderBy.js';
import sortBy from 'lodash/sortBy.js';
import sumBy from 'lodash/sumBy.js';
import uniqBy from 'lodash/uniqBy.js';
import { hasSameAmount } from '../amounts.ts';
import type { Sentence } from '../clauses.ts';
import { findMentions, hasConceptOf, supportsTerm, type Evidence } from '../evidence.ts';
import type { TermClass } from '../lexicon.ts';
import { listWords, type Word } from './words.ts';

/** Maps a word of either text to the one word that restates it in the other. */
export type Counterparts = Map<Word | undefined, Word>;

export interface WordPair {
  source: Word;
  word: Word;
}

export interface Alignment {
  sourceWords: Word[];
  words: Word[];
  counterparts: Counterparts;
  /** In the order of the rewrite. */
  pairs: WordPair[];
  /** The words of the rewrite whose term has no counterpart, and comes from no other sentence of the evidence. */
  newWords: Word[];
}

const RATINGS = { sameWord: 10, sameStem: 9, synonym: 6, samePrefix: 4, related: 3 };
const PREFIX_LENGTH = 5;
const FIGURE_KEY = '#';
const NEIGHBOUR_OFFSETS = [-2, -1, 1, 2];
const NEIGHBOUR_WEIGHT = 0.25;

export function sharesStem(source: Word, word: Word): boolean {
  if (source.figure && word.figure) return hasSameAmount(source.figure, word.figure);
  return source.stems.some((stem) => word.stems.includes(stem));
}

function rateMatch(source: Word | undefined, word: Word | undefined): number {
  if (!source || !word) return 0;
  if (source.key === word.key) return RATINGS.sameWord;
  if (sharesStem(source, word)) return RATINGS.sameStem;
  if (!source.term || !word.term) return source.figure?.value === word.figure?.value ? RATINGS.related : 0;
  if (supportsTerm(source.term, word.term)) return RATINGS.synonym;
  if (source.key.slice(0, PREFIX_LENGTH) === word.key.slice(0, PREFIX_LENGTH)) return RATINGS.samePrefix;
  return supportsTerm(word.term, source.term) ? RATINGS.related : 0;
}

/** `rateMatch` is zero for two words that share none of these keys. */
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
      const rating = rateMatch(source, word);
      if (rating === 0) return [];
      const neighbourRating = sumBy(
        NEIGHBOUR_OFFSETS,
        (offset) => rateMatch(sourceWords[sourceIndex + offset], words[index + offset]) / offset ** 2,
      );
      return { source, word, rating: rating + NEIGHBOUR_WEIGHT * neighbourRating };
    });
  });
  const counterparts: Counterparts = new Map();
  for (const { source, word } of orderBy(candidates, 'rating', 'desc')) {
    if (!counterparts.has(source) && !counterparts.has(word)) counterparts.set(source, word).set(word, source);
  }
  return counterparts;
}

function findSourceSentence(sentence: Sentence, { sentences, clauses }: Evidence): Sentence | undefined {
  const clausesBySentence = Map.groupBy(clauses, (clause) => clause.sentence);
  const countSupportedTerms = (source: Sentence): number =>
    sentence.terms.filter((term) => clausesBySentence.get(source)?.some(({ concepts }) => hasConceptOf(concepts, term)))
      .length;
  return sentences.find(({ text }) => text === sentence.text) ?? maxBy(sentences, countSupportedTerms);
}

/** Aligns `sentence` with the sentence of `evidence` that supports most of it. */
export function alignSentence(sentence: Sentence, evidence: Evidence): Alignment {
  const sourceSentence = findSourceSentence(sentence, evidence);
  const [sourceWords, words] = [sourceSentence ? listWords(sourceSentence) : [], listWords(sentence)];
  const counterparts = alignWords(sourceWords, words);
  const pairs = words.flatMap((word) => {
    const source = counterparts.get(word);
    return source ? { source, word } : [];
  });
  const newWords = words.filter(
    ({ term }) =>
      term &&
      !pairs.some(({ word }) => word.term === term) &&
      findMentions(term, evidence).every((mention) => mention.sentence === sourceSentence),
  );
  return { sourceWords, words, counterparts, pairs, newWords };
}
