import { foldText, splitWords } from '@kerteriz/shared/text';
import { z } from 'zod';

export interface Word {
  /** Folded, with no apostrophe and no letter more than twice in a row. */
  key: string;
  start: number;
  end: number;
}

/** A run of words, by inclusive word indexes. */
export interface Span {
  first: number;
  last: number;
  key: string;
}

type TermMatcher = (words: Word[]) => Span[];

const STEM_LENGTH = 5;

function getWordKey(word: string): string {
  return foldText(word)
    .replace(/['’]/g, '')
    .replace(/([a-z])\1{2,}/g, '$1$1');
}

export function locateWords(text: string): Word[] {
  let end = 0;
  return splitWords(text).map((word) => {
    const start = text.indexOf(word, end);
    end = start + word.length;
    return { key: getWordKey(word), start, end };
  });
}

/** A fixed-length prefix approximates the stem in both languages. */
export function getStem({ key }: { key: string }): string {
  return key.slice(0, STEM_LENGTH);
}

export function collectStems(text: string): Set<string> {
  return new Set(locateWords(text).map(getStem));
}

export function listTrigrams(words: Word[]): string[] {
  return words.slice(2).map((word, index) => `${words[index]?.key} ${words[index + 1]?.key} ${word.key}`);
}

export function countDistinct(spans: Span[]): number {
  return new Set(spans.map(getStem)).size;
}

export function isNear(span: Span, others: Span[], maxDistance: number): boolean {
  return others.some((other) => other.first - span.last <= maxDistance && span.first - other.last <= maxDistance);
}

export function collectIndexes(spans: Span[]): Set<number> {
  const indexes = new Set<number>();
  for (const { first, last } of spans) for (let index = first; index <= last; index += 1) indexes.add(index);
  return indexes;
}

function matchesWord(pattern: string, word: Word | undefined): boolean {
  return pattern.endsWith('*') ? Boolean(word?.key.startsWith(pattern.slice(0, -1))) : word?.key === pattern;
}

function compileTerms(termList: string): TermMatcher {
  const terms = termList
    .split(',')
    .map((term) => getWordKey(term.trim()))
    .sort((first, second) => second.length - first.length)
    .map((term) => ({ isException: term.startsWith('!'), patterns: term.replace('!', '').split(' ') }));
  const termsByPrefix = Map.groupBy(terms, ({ patterns }) => patterns[0]?.slice(0, 2));

  return (words) => {
    const spans: Span[] = [];
    let nextIndex = 0;
    words.forEach((word, first) => {
      if (first < nextIndex) return;
      const term = termsByPrefix
        .get(word.key.slice(0, 2))
        ?.find(({ patterns }) => patterns.every((pattern, offset) => matchesWord(pattern, words[first + offset])));
      if (!term) return;
      nextIndex = first + term.patterns.length;
      if (!term.isException) spans.push({ first, last: nextIndex - 1, key: term.patterns.join('') });
    });
    return spans;
  };
}

/** A comma-separated list in the syntax of content/interview/lexicon/tr.yaml. */
export const termListSchema = z.string().transform(compileTerms);
