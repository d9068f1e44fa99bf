import { MAX_CV_TITLE_LENGTH } from '@kerteriz/shared/cv-studio';
import { applyChanges, MAX_CHANGE_COUNT, type Tailoring } from '@kerteriz/shared/tailoring';
import { detectLanguage, truncateText } from '@kerteriz/shared/text';
import uniqBy from 'lodash/uniqBy.js';
import { getOnlyRow } from '../../db/connection.ts';
import { jobs } from '../../db/schema/jobs.ts';
import { tailorings } from '../../db/schema/tailoring.ts';
import type { UserContext } from '../../dependencies.ts';
import { TAILORING_MESSAGES } from '../../locales/tailoring.ts';
import { requireActiveCv } from '../coach/activeCv.ts';
import { removeLegalForm } from '../coach/names.ts';
import { createCvVersion, getCvVersion, type VersionRow } from '../cv-studio/versions.ts';
import type { JobRow } from '../jobs/jobs.ts';
import { createEvidenceFinder } from '../jobs/keywordMatch.ts';
import { getRecord } from '../sync/records.ts';
import { runMeteredAction } from '../usage/meteredAction.ts';
import { composeAdvice } from './advice.ts';
import { addHighlights } from './highlightChanges.ts';
import { requestSuggestions } from './modelSuggestions.ts';
import { proposeMoves } from './moveChanges.ts';
import { createPostingScorer } from './postingScore.ts';
import { createPostingMatcher } from './relevance.ts';
import type { TailoringInput } from './tailoringInput.ts';
import { proposeWordingChanges } from './wordingChanges.ts';

type Proposal = Omit<Tailoring, 'id' | 'cvVersion' | 'isOutdated'>;

async function proposeTailoring(context: UserContext, cv: VersionRow, job: JobRow): Promise<Proposal> {
  const input: TailoringInput = {
    lines: cv.lines,
    keywords: createEvidenceFinder(cv.lines)(job.keywords),
    findMatches: createPostingMatcher(job.keywords),
    cvLanguage: cv.language,
    postingLanguage: detectLanguage(job.postingText),
    language: context.user.language,
  };
  const { changes: modelChanges, removedSuggestions } = await requestSuggestions(context, input, job.role);
  const wordingChanges = uniqBy([...modelChanges, ...proposeWordingChanges(input)], 'lineId');
  const moves = proposeMoves({ ...input, lines: applyChanges(cv.lines, wordingChanges) });
  const changes = addHighlights([...moves, ...wordingChanges], input).slice(0, MAX_CHANGE_COUNT);

  const lines = applyChanges(cv.lines, changes);
  const scoreLines = createPostingScorer(job.keywords, cv.language);
  const tailoredScore = scoreLines(lines);
  return {
    sourceLines: cv.lines,
    changes,
    removedSuggestions,
    scoreBefore: scoreLines(cv.lines).score,
    scoreAfter: tailoredScore.score,
    advice: composeAdvice({ ...input, lines }, tailoredScore),
  };
}

async function storeTailoring(
  context: UserContext,
  proposal: Proposal,
  parentId: string,
  job: JobRow,
): Promise<Tailoring> {
  const title = TAILORING_MESSAGES[context.user.language].variantTitle(removeLegalForm(job.company) || job.role);
  const cvVersion = await createCvVersion(context, {
    lines: applyChanges(proposal.sourceLines, proposal.changes),
    title: truncateText(title, MAX_CV_TITLE_LENGTH),
    origin: 'tailoring',
    parentId,
    jobId: job.id,
  });
  const columns = { ...proposal, cvVersionId: cvVersion.id, createdAt: cvVersion.createdAt };
  const rows = await context.db
    .insert(tailorings)
    .values({ ...columns, userId: context.user.id, jobId: job.id })
    .onConflictDoUpdate({ target: tailorings.jobId, set: columns })
    .returning({ id: tailorings.id });
  return { ...proposal, id: getOnlyRow(rows).id, cvVersion, isOutdated: false };
}

/** Tailors the active CV to a job and stores the variant. A run that changes nothing stores and counts nothing. */
export async function tailorCv(context: UserContext, jobId: string): Promise<Tailoring> {
  const job = await getRecord(context, jobs, jobId);
  return runMeteredAction<Tailoring>(context, 'tailoredCvs', async (commitUsage) => {
    const cv = await requireActiveCv(context);
    const proposal = await proposeTailoring(context, cv, job);
    if (proposal.changes.length === 0) {
      return { ...proposal, id: null, cvVersion: await getCvVersion(context, cv.id), isOutdated: false };
    }
    return commitUsage((transaction) => storeTailoring(transaction, proposal, cv.id, job));
  });
}
