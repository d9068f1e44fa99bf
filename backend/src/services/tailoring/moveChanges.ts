import type { CvLine } from '@kerteriz/shared/cv';
import type { Language } from '@kerteriz/shared/locale';
import type { TailoringChange } from '@kerteriz/shared/tailoring';
import orderBy from 'lodash/orderBy.js';
import { TAILORING_MESSAGES } from '../../locales/tailoring.ts';
import { createChange } from './createChange.ts';
import { calculateRankingScore, quoteCvTerms, quotePostingTerms, type PostingMatch } from './relevance.ts';
import { isEditableLine, type TailoringInput } from './tailoringInput.ts';

/** A recruiter reads the first lines of each job, so only these positions change. */
const TOP_LINE_COUNT = 2;

function isMovableLine(line: CvLine): boolean {
  return isEditableLine(line) && line.kind === 'bullet' && !line.text.endsWith(':');
}

/** Returns each run of consecutive bullets of one job or section. A line never leaves its run. */
function groupMovableLines(lines: CvLine[]): CvLine[][] {
  const runs: CvLine[][] = [];
  for (const [index, line] of lines.entries()) {
    if (!isMovableLine(line)) continue;
    const previous = lines[index - 1];
    const continuesRun =
      previous && isMovableLine(previous) && previous.entryId === line.entryId && previous.section === line.section;
    if (continuesRun) runs.at(-1)?.push(line);
    else runs.push([line]);
  }
  return runs;
}

function explainMove(matches: PostingMatch[], language: Language): string {
  const messages = TAILORING_MESSAGES[language];
  const directMatches = matches.filter(({ isImplied }) => !isImplied);
  return directMatches.length > 0
    ? messages.move(quotePostingTerms(directMatches, language))
    : messages.moveByImplication(quotePostingTerms(matches, language), quoteCvTerms(matches, language));
}

/** Moves the highest-scoring bullets that match the posting to the top of their job. */
export function proposeMoves({ lines, findMatches, language }: TailoringInput): TailoringChange[] {
  const isRelevant = ({ text }: CvLine): boolean => findMatches(text).length > 0;
  return groupMovableLines(lines).flatMap((run) => {
    const candidates = run.filter((line, index) => index < TOP_LINE_COUNT || isRelevant(line));
    const topLines = orderBy(candidates, ({ text }) => calculateRankingScore(text, findMatches), 'desc').slice(
      0,
      TOP_LINE_COUNT,
    );
    return topLines.flatMap((line, topIndex) => {
      const displacedLine = run.find((other) => !topLines.slice(0, topIndex).includes(other));
      if (!displacedLine || displacedLine === line || !isRelevant(line)) return [];
      const reason = explainMove(findMatches(line.text), language);
      return createChange('move', line, { beforeLineId: displacedLine.id, reason });
    });
  });
}
