import maxBy from 'lodash/maxBy.js';
import type { Evidence } from '../evidence.ts';
import type { Sentence } from '../sentences.ts';
import { alignWords, type Counterparts } from './alignWords.ts';
import type { Word } from './words.ts';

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

function findSourceSentence({ text, terms }: Sentence, { sentences, findClauses }: Evidence): Sentence | undefined {
  if (sentences.length === 1) return sentences[0];
  const identicalSentence = sentences.find((source) => source.text === text);
  if (identicalSentence) return identicalSentence;

  const termCounts = new Map<Sentence, number>();
  for (const term of terms) {
    for (const source of new Set(findClauses(term).map(({ sentence }) => sentence))) {
      termCounts.set(source, (termCounts.get(source) ?? 0) + 1);
    }
  }
  return maxBy(sentences, (source) => termCounts.get(source) ?? 0);
}

/** Aligns `sentence` with the sentence of `evidence` that supports most of it. */
export function alignSentence(sentence: Sentence, evidence: Evidence): Alignment {
  const sourceSentence = findSourceSentence(sentence, evidence);
  const [sourceWords, words] = [sourceSentence?.getWords() ?? [], sentence.getWords()];
  const counterparts = alignWords(sourceWords, words);
  const pairs = words.flatMap((word) => {
    const source = counterparts.get(word);
    return source ? { source, word } : [];
  });
  const alignedTerms = new Set(pairs.map(({ word }) => word.term));
  const newWords = words.filter(
    ({ term }) =>
      term &&
      !alignedTerms.has(term) &&
      evidence.findMentions(term).every((mention) => mention.sentence === sourceSentence),
  );
  return { sourceWords, words, counterparts, pairs, newWords };
}
