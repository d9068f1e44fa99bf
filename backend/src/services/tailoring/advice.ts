import { TAILORING_MESSAGES } from '../../locales/tailoring.ts';
import { formatQuotes } from '../coach/quotes.ts';
import type { AtsScore } from '../cv-studio/atsScore.ts';
import { isWorkLine } from '../cv-studio/scoring/lineFacts.ts';
import { listGaps } from '../jobs/keywordMatch.ts';
import type { TailoringInput } from './tailoringInput.ts';

/** Names the largest gap that only the user can close, with its fix. */
export function composeAdvice({ lines, keywords, findMatches, language }: TailoringInput, score: AtsScore): string {
  const messages = TAILORING_MESSAGES[language];
  if (keywords.length === 0) return messages.noKeywords;

  const missingTerms = listGaps(keywords).map(([{ term }]) => term);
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
