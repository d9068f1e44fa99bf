import { findKeywordsAndParaphrases } from './findParaphrases.ts';
import type { Keyword } from './taxonomy.ts';

type Line = Readonly<{ text: string }>;

const keywordsByLine = new WeakMap<Line, readonly Keyword[]>();

/** Returns the keywords that a CV line names or paraphrases. The analyses of one request share one scan of `line`. */
export function findLineKeywords(line: Line): readonly Keyword[] {
  const keywords = keywordsByLine.get(line) ?? findKeywordsAndParaphrases(line.text).map(({ keyword }) => keyword);
  keywordsByLine.set(line, keywords);
  return keywords;
}
