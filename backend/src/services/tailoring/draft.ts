import type { CvLine } from '@kerteriz/shared/cv';
import type { PostingKeyword } from '@kerteriz/shared/jobs';
import type { Language } from '@kerteriz/shared/locale';
import type { TailoringChange } from '@kerteriz/shared/tailoring';
import { formatQuotes } from '../coach/quotes.ts';
import { isBodyLine, isWorkLine } from '../cv-studio/scoring/lineFacts.ts';
import type { PostingMatch, PostingMatcher } from './relevance.ts';

export interface TailoringInput {
  lines: CvLine[];
  keywords: PostingKeyword[];
  findMatches: PostingMatcher;
  cvLanguage: Language;
  postingLanguage: Language;
  /** The language of reasons and advice. */
  language: Language;
}

/** Names, contacts, employers, titles, dates, degrees, certificates and language levels never change. */
export function isEditableLine(line: CvLine): boolean {
  return isBodyLine(line) && (isWorkLine(line) || line.section === 'summary' || line.section === 'skills');
}

export function createChange(
  kind: TailoringChange['kind'],
  line: CvLine,
  fields: Pick<TailoringChange, 'reason'> & Partial<Pick<TailoringChange, 'after' | 'beforeLineId' | 'highlights'>>,
): TailoringChange {
  return {
    id: `${kind}:${line.id}`,
    kind,
    lineId: line.id,
    before: line.text,
    after: line.text,
    highlights: [],
    isSelected: true,
    ...fields,
  };
}

export function quotePostingTerms(matches: PostingMatch[], language: Language): string {
  return formatQuotes(
    matches.map(({ keyword }) => keyword.term),
    language,
  );
}
