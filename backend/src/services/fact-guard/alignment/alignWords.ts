import { hasSameAmount, listAmountKeys } from '../amounts.ts';
import { listTermKeys, supportsTerm, type Concept } from '../concepts.ts';
import { createInvertedIndex } from '../invertedIndex.ts';
import type { Word } from './words.ts';

/** Maps a word of either text to the one word that restates it in the other. */
export type Counterparts = Map<Word | undefined, Word>;

interface Candidate {
  source: Word;
  sourceIndex: number;
  word: Word;
  index: number;
  score: number;
}

const MATCH_SCORES = { sameWord: 10, sameStem: 9, synonym: 6, samePrefix: 4, related: 3 };
const PREFIX_LENGTH = 5;
const NEIGHBOUR_OFFSETS = [-2, -1, 1, 2];
const NEIGHBOUR_WEIGHT = 0.25;

function hasSameStemOrAmount(source: Word, word: Word): boolean {
  if (source.figure && word.figure) return hasSameAmount(source.figure, word.figure);
  return source.stems.some((stem) => word.stems.includes(stem));
}

function scoreMatch(source: Word | undefined, word: Word | undefined): number {
  if (!source || !word) return 0;
  if (source.key === word.key) return MATCH_SCORES.sameWord;
  if (hasSameStemOrAmount(source, word)) return MATCH_SCORES.sameStem;
  if (!source.term || !word.term) return source.figure?.value === word.figure?.value ? MATCH_SCORES.related : 0;
  if (supportsTerm(source.term, word.term)) return MATCH_SCORES.synonym;
  if (source.key.slice(0, PREFIX_LENGTH) === word.key.slice(0, PREFIX_LENGTH)) return MATCH_SCORES.samePrefix;
  return supportsTerm(word.term, source.term) ? MATCH_SCORES.related : 0;
}

/** `scoreMatch` is zero for two words that share none of these keys. */
function listMatchKeys({ key, term, figure }: Word): (Concept | number)[] {
  return [key.slice(0, PREFIX_LENGTH), ...(term ? listTermKeys(term) : []), ...(figure ? listAmountKeys(figure) : [])];
}

function listCandidates(sourceWords: Word[], words: Word[]): Candidate[] {
  const findSources = createInvertedIndex([...sourceWords.entries()], ([, source]) => listMatchKeys(source));
  const candidates: Candidate[] = [];
  for (const [index, word] of words.entries()) {
    for (const [sourceIndex, source] of findSources(listMatchKeys(word))) {
      const score = scoreMatch(source, word);
      if (score === 0) continue;
      let neighbourScore = 0;
      for (const offset of NEIGHBOUR_OFFSETS) {
        neighbourScore += scoreMatch(sourceWords[sourceIndex + offset], words[index + offset]) / offset ** 2;
      }
      candidates.push({ source, sourceIndex, word, index, score: score + NEIGHBOUR_WEIGHT * neighbourScore });
    }
  }
  return candidates;
}

function compareCandidates(first: Candidate, second: Candidate): number {
  return second.score - first.score || first.index - second.index || first.sourceIndex - second.sourceIndex;
}

/** Pairs the closest matches first. Matching neighbours decide between similar ones. */
export function alignWords(sourceWords: Word[], words: Word[]): Counterparts {
  const counterparts: Counterparts = new Map();
  for (const { source, word } of listCandidates(sourceWords, words).sort(compareCandidates)) {
    if (!counterparts.has(source) && !counterparts.has(word)) counterparts.set(source, word).set(word, source);
  }
  return counterparts;
}

/** Returns the `sourceWords` that have no counterpart, and whose stem or amount no word of `words` repeats. */
export function listMissingWords(sourceWords: Word[], words: Word[], counterparts: Counterparts): Word[] {
  const listKeys = ({ stems, figure }: Word): (string | number)[] => (figure ? listAmountKeys(figure) : stems);
  const findWords = createInvertedIndex(words, listKeys);
  return sourceWords.filter(
    (source) =>
      !counterparts.has(source) && !findWords(listKeys(source)).some((word) => hasSameStemOrAmount(source, word)),
  );
}
