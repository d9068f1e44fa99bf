import type { JobDetail } from '@kerteriz/shared/jobs';
import { formatPercent, type Language } from '@kerteriz/shared/locale';
import { truncateText } from '@kerteriz/shared/text';
import { getLastBoardStage, getStageIndex, type Application } from '@kerteriz/shared/tracker';
import { STAGE_NOTE_MESSAGES, type NoteKey } from '../../locales/tracker.ts';
import { getKeyword } from '../keywords/index.ts';

/** Below this score the posting analysis also advises against applying. */
const LOW_MATCH_SCORE = 35;
const MAX_NAME_LENGTH = 60;

type NoteSubject = Pick<Application, 'company' | 'role' | 'stage' | 'outcome' | 'stageHistory'>;
type ScoredJob = Pick<JobDetail, 'isScored' | 'matchScore' | 'keywords'>;

interface JobMatch {
  matchScore: number;
  matchedTerm: string | undefined;
  missingTerm: string | undefined;
}

/** A note asks for examples of work, so it names no language and no field of study. */
function isWorkKeyword({ id }: { id: string | null }): boolean {
  const category = id === null ? undefined : getKeyword(id)?.category;
  return category !== 'language' && category !== 'field';
}

function summarizeMatch(job: ScoredJob | undefined): JobMatch {
  const keywords = job?.isScored ? job.keywords.filter(isWorkKeyword) : [];
  return {
    matchScore: job?.matchScore ?? 0,
    matchedTerm: keywords.find((keyword) => keyword.isMatched)?.term,
    missingTerm: keywords.find((keyword) => !keyword.isMatched)?.term,
  };
}

function selectClosingNote(application: NoteSubject, hasGap: boolean): NoteKey {
  if (application.outcome !== 'rejected') return application.outcome ?? 'closed';
  if (getStageIndex(getLastBoardStage(application)) > getStageIndex('applied')) return 'rejectedAfterInterview';
  return hasGap ? 'rejectedWithGap' : 'rejected';
}

function selectNote(application: NoteSubject, match: JobMatch): NoteKey {
  const hasGap = match.missingTerm !== undefined;
  const hasMatch = match.matchedTerm !== undefined;
  switch (application.stage) {
    case 'saved':
      if (hasGap) return match.matchScore < LOW_MATCH_SCORE ? 'savedWithLowMatch' : 'savedWithGap';
      return hasMatch && match.matchScore >= LOW_MATCH_SCORE ? 'savedWithMatch' : 'saved';
    case 'applied':
      return hasMatch ? 'appliedWithMatch' : 'applied';
    case 'recruiter':
      return hasGap ? 'recruiterWithGap' : 'recruiter';
    case 'hm':
      return hasMatch ? 'hmWithMatch' : 'hm';
    case 'onsite':
      return hasGap ? 'onsiteWithGap' : 'onsite';
    case 'offer':
      return 'offer';
    case 'closed':
      return selectClosingNote(application, hasGap);
  }
}

function findReversal({ stage, stageHistory }: NoteSubject): 'reopened' | 'movedBack' | undefined {
  const previousStage = stageHistory.at(-2)?.stage;
  if (!previousStage || stage === 'closed') return undefined;
  if (previousStage === 'closed') return 'reopened';
  return getStageIndex(stage) < getStageIndex(previousStage) ? 'movedBack' : undefined;
}

/** Returns the note for the current stage. Keywords are named only when `job` was scored against a CV. */
export function renderStageNote(application: NoteSubject, job: ScoredJob | undefined, language: Language): string {
  const messages = STAGE_NOTE_MESSAGES[language];
  const match = summarizeMatch(job);
  const note = messages.notes[selectNote(application, match)]({
    company: truncateText(application.company, MAX_NAME_LENGTH) || messages.unknownCompany,
    role: messages.describeRole(truncateText(application.role, MAX_NAME_LENGTH)),
    match: formatPercent(match.matchScore, language),
    missing: `“${match.missingTerm}”`,
    matched: `“${match.matchedTerm}”`,
  });
  const reversal = findReversal(application);
  return reversal ? `${messages[reversal]} ${note}` : note;
}
