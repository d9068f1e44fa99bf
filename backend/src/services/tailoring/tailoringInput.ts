import type { CvLine } from '@kerteriz/shared/cv';
import type { Language } from '@kerteriz/shared/locale';
import { isBodyLine, isWorkLine } from '../cv-studio/scoring/lineFacts.ts';
import type { KeywordEvidence } from '../jobs/keywordMatch.ts';
import type { PostingMatcher } from './relevance.ts';

export interface TailoringInput {
  lines: CvLine[];
  keywords: KeywordEvidence[];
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
