import type { CvEntry, CvLine } from '@kerteriz/shared/cv';
import { CV_ADVICE } from '../../../locales/cvStudio.ts';
import { isInternship } from '../../jobs/roles.ts';
import { createFixDraft, formatQuote, formatRoleName, type FixDraft, type ScoredCv } from './fixDraft.ts';
import { COUNT_RANK, rankResult } from './resultRank.ts';
import { findBestResult } from './summary.ts';

/** A skim reaches the first bullet of this many roles. */
export const SKIMMED_ROLE_COUNT = 2;
/** A section this short does not push experience out of sight. */
const MAX_LINES_BEFORE_EXPERIENCE = 3;

interface Move {
  rule: string;
  advice: string;
  lines: CvLine[];
  beforeLine: CvLine | undefined;
}

function draftMove(cv: ScoredCv, { rule, advice, lines, beforeLine }: Move): FixDraft[] {
  const [line] = lines;
  if (!line || !beforeLine) return [];
  const operation = { type: 'move' as const, lineIds: lines.map(({ id }) => id), beforeLineId: beforeLine.id };
  return [createFixDraft(cv, line, { rule, kind: 'skim', advice, suggestion: line.text, operation })];
}

function draftResultMove(cv: ScoredCv, role: CvEntry): FixDraft[] {
  const firstBullet = cv.facts.find(
    ({ line, isBullet }) => isBullet && line.kind === 'bullet' && line.entryId === role.id,
  );
  const result = findBestResult(cv, role.id)?.line;
  if (result?.kind !== 'bullet' || firstBullet?.quantifiedSentenceCount !== 0) return [];
  const { buriedResult, buriedNumber } = CV_ADVICE[cv.adviceLanguage];
  const advice =
    role === cv.roles[0] && rankResult(result.text) > COUNT_RANK
      ? buriedResult(formatQuote(result.text, cv.language))
      : buriedNumber(formatRoleName(role));
  return draftMove(cv, { rule: 'buriedResult', advice, lines: [result], beforeLine: firstBullet.line });
}

function draftLatestJobMove(cv: ScoredCv): FixDraft[] {
  const {
    latestJob,
    roles: [firstRole],
  } = cv;
  if (!latestJob || !firstRole?.period || latestJob === firstRole) return [];
  const advice = CV_ADVICE[cv.adviceLanguage].buriedRole(formatRoleName(latestJob));
  return draftMove(cv, { rule: 'buriedRole', advice, lines: latestJob.lines, beforeLine: firstRole.lines[0] });
}

/** A graduate's CV rightly opens with education, so this needs at least two jobs that are not internships. */
function draftExperienceMove(cv: ScoredCv): FixDraft[] {
  const jobs = cv.roles.filter((role) => role.section === 'experience' && !isInternship(role));
  const beforeLine = cv.lines.find(
    ({ section, kind }) => kind === 'heading' && section !== 'header' && section !== 'summary',
  );
  if (jobs.length < 2 || beforeLine?.section === 'experience') return [];
  const lines = cv.lines.filter(({ section }) => section === 'experience');
  const isBuried =
    beforeLine && lines[0] && cv.lines.indexOf(lines[0]) - cv.lines.indexOf(beforeLine) > MAX_LINES_BEFORE_EXPERIENCE;
  return isBuried
    ? draftMove(cv, {
        rule: 'buriedExperience',
        advice: CV_ADVICE[cv.adviceLanguage].buriedExperience,
        lines,
        beforeLine,
      })
    : [];
}

/** Returns a fix for each thing that a skim misses because it stands too low. */
export function draftOrderFixes(cv: ScoredCv): FixDraft[] {
  const resultMoves = cv.roles.slice(0, SKIMMED_ROLE_COUNT).flatMap((role) => draftResultMove(cv, role));
  return [...resultMoves, ...draftLatestJobMove(cv), ...draftExperienceMove(cv)];
}
