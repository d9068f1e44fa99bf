import escapeRegExp from 'lodash/escapeRegExp.js';

export interface TextRun {
  text: string;
  isHighlighted: boolean;
}

/** Splits `text` into runs, so that each occurrence of one of `highlights` can be drawn in bold. */
export function splitHighlightedText(text: string, highlights: readonly string[] = []): TextRun[] {
  const alternatives = highlights.filter(Boolean).sort((first, second) => second.length - first.length);
  if (alternatives.length === 0) return [{ text, isHighlighted: false }];
  return text
    .split(new RegExp(`(${alternatives.map(escapeRegExp).join('|')})`))
    .map((part, index) => ({ text: part, isHighlighted: index % 2 === 1 }))
    .filter((run) => run.text !== '');
}
