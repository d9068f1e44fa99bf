import maxBy from 'lodash/maxBy.js';
import { hasConceptOf } from '../concepts.ts';
import { findMentions, type Evidence } from '../evidence.ts';
import type { Sentence } from '../sentences.ts';
import { alignWords, type Counterparts } from './alignWords.ts';
import { listWords, type Word } from './words.ts';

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
