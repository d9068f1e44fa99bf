import { truncateText } from '@kerteriz/shared/text';
import type { Span } from '../../grading/terms.ts';
import type { AnswerAnalysis } from './analyzeAnswer.ts';

const MAX_QUOTE_WORD_COUNT = 18;
const MAX_QUOTE_LENGTH = 200;

export function getSpanText({ text, words }: AnswerAnalysis, { first, last }: Pick<Span, 'first' | 'last'>): string {
  const start = words[first]?.start ?? 0;
  const end = words[last]?.end ?? text.length;
  const prefix = /[%₺$€]/.test(text.charAt(start - 1)) ? text.charAt(start - 1) : '';
  const suffix = text.charAt(end) === '%' ? '%' : '';
  return truncateText(prefix + text.slice(start, end).replace(/\s+/g, ' ') + suffix, MAX_QUOTE_LENGTH);
}

/** Returns the sentence around `span`, with an ellipsis on each side where it is cut. */
export function quoteSpan(analysis: AnswerAnalysis, span: Span): string {
  const { text, words } = analysis;
  const endsSentence = (index: number): boolean => {
    const [word, nextWord] = [words[index], words[index + 1]];
    return !word || !nextWord || /[.!?;]\s|\n/.test(text.slice(word.end, nextWord.start));
  };

  let { first, last } = span;
  while (last - first + 1 < MAX_QUOTE_WORD_COUNT && !(endsSentence(first - 1) && endsSentence(last))) {
    if (!endsSentence(first - 1)) first -= 1;
    if (!endsSentence(last)) last += 1;
  }
  return `${endsSentence(first - 1) ? '' : '…'}${getSpanText(analysis, { first, last })}${endsSentence(last) ? '' : '…'}`;
}
