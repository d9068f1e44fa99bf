import type { CvLine } from '@kerteriz/shared/cv';
import { KEYWORD_IMPORTANCES, type KeywordImportance, type PostingKeyword } from '@kerteriz/shared/jobs';
import { foldText } from '@kerteriz/shared/text';
import sortBy from 'lodash/sortBy.js';
import sumBy from 'lodash/sumBy.js';
import { findKeywordsAndParaphrases, getImpliedKeywordIds } from '../keywords/index.ts';

const WEIGHTS: Record<KeywordImportance, number> = { required: 3, preferred: 1, duty: 1, alternative: 0 };

export interface KeywordEvidence extends PostingKeyword {
  /** The CV line that shows the keyword; undefined when the CV lacks it. */
  line: CvLine | undefined;
}

function joinWords(text: string): string {
  return ` ${foldText(text).replace(/[^a-z\d]+/g, ' ')} `;
}

/** Scans a CV once and returns the function that finds keywords in it. A bullet is better evidence than a list. */
export function createEvidenceFinder(cvLines: CvLine[]): (keywords: PostingKeyword[]) => KeywordEvidence[] {
  const contentLines = cvLines.filter(({ kind }) => kind === 'bullet' || kind === 'text' || kind === 'title');
  const lines = sortBy(contentLines, [({ section }) => section !== 'experience', ({ kind }) => kind !== 'bullet']);
  const searchableTexts = lines.map(({ text }) => joinWords(text));
  const linesByKeywordId = new Map<string, CvLine>();
  for (const line of lines.toReversed()) {
    const ids = findKeywordsAndParaphrases(line.text).flatMap(({ keyword }) => getImpliedKeywordIds(keyword.id));
    for (const id of ids) linesByKeywordId.set(id, line);
  }

  function findLine({ id, term }: PostingKeyword): CvLine | undefined {
    if (id) return linesByKeywordId.get(id);
    const words = joinWords(term);
    return lines[searchableTexts.findIndex((text) => text.includes(words))];
  }

  function findEvidence(keyword: PostingKeyword): KeywordEvidence {
    const line = findLine(keyword);
    const isReplaced = !line && keyword.alternativeIds?.some((id) => linesByKeywordId.has(id));
    return { ...keyword, line, importance: isReplaced ? 'alternative' : keyword.importance };
  }

  return (keywords) => sortBy(keywords.map(findEvidence), ({ importance }) => KEYWORD_IMPORTANCES.indexOf(importance));
}

/** Returns the weighted share of the keywords that the CV shows, from 0 to 100. */
export function calculateMatchScore(keywords: KeywordEvidence[]): number {
  const totalWeight = sumBy(keywords, ({ importance }) => WEIGHTS[importance]);
  const matchedWeight = sumBy(keywords, ({ importance, line }) => (line ? WEIGHTS[importance] : 0));
  return totalWeight === 0 ? 0 : Math.round((100 * matchedWeight) / totalWeight);
}
