import type { CvLine } from '@kerteriz/shared/cv';
import type { PostingKeyword } from '@kerteriz/shared/jobs';
import type { Language } from '@kerteriz/shared/locale';
import { scoreLineFacts, type AtsScore } from '../cv-studio/atsScore.ts';
import { createLineAnalyzer } from '../cv-studio/scoring/lineFacts.ts';

/** Returns the function that gives a CV's ATS score against `keywords`. It analyzes a shared line once. */
export function createPostingScorer(keywords: PostingKeyword[], cvLanguage: Language): (lines: CvLine[]) => AtsScore {
  const target = { keywordIds: keywords.flatMap(({ id }) => id ?? []) };
  const analyzeLine = createLineAnalyzer(cvLanguage);
  return (lines) => scoreLineFacts(lines.map(analyzeLine), target, cvLanguage);
}
