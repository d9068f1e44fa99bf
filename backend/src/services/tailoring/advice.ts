import type { CvLine } from '@kerteriz/shared/cv';
import type { JobKeyword, PostingKeyword } from '@kerteriz/shared/jobs';
import { TAILORING_MESSAGES } from '../../locales/tailoring.ts';
import { formatQuotes } from '../coach/quotes.ts';
import { calculateAtsScore, type AtsScore } from '../cv-studio/atsScore.ts';
import { isWorkLine } from '../cv-studio/scoring/lineFacts.ts';
import type { TailoringInput } from './draft.ts';

export function scoreForPosting(lines: CvLine[], keywords: PostingKeyword[]): AtsScore {
  return calculateAtsScore(lines, { keywordIds: keywords.flatMap(({ id }) => id ?? []) });
}

/** Names the largest gap that only the user can close, with its fix. */
export function composeAdvice(
  { lines, findMatches, language }: TailoringInput,
  keywords: JobKeyword[],
  score: AtsScore,
): string {
  const messages = TAILORING_MESSAGES[language];
  if (keywords.length === 0) return messages.noKeywords;

  const missingTerms = keywords
    .filter(({ isMatched, importance }) => !isMatched && importance !== 'alternative')
    .map(({ term }) => term);
  if (missingTerms.length > 0) return messages.missingKeywords(formatQuotes(missingTerms, language));

  const listedTerms = score.keywords.items.filter(({ status }) => status === 'listed').map(({ label }) => label);
  if (listedTerms.length > 0) return messages.listedKeywords(formatQuotes(listedTerms, language));

  const unquantifiedLine = lines
    .filter((line) => isWorkLine(line) && line.kind === 'bullet' && findMatches(line.text).length > 0)
    .find(({ id }) => !score.quantification.quantifiedLineIds.includes(id));
  return unquantifiedLine
    ? messages.unquantifiedLine(formatQuotes([unquantifiedLine.text], language))
    : messages.readyToSend;
}
