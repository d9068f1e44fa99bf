import type { Job } from '@kerteriz/shared/jobs';
import { formatPercent, type Language } from '@kerteriz/shared/locale';
import { truncateText } from '@kerteriz/shared/text';
import { getLastBoardStage, getStageIndex, type Application } from '@kerteriz/shared/tracker';
import { STAGE_NOTE_MESSAGES, type NoteKey } from '../../locales/tracker.ts';

const LOW_MATCH_SCORE = 40;
const MAX_NAME_LENGTH = 60;

type NoteSubject = Pick<Application, 'company' | 'role' | 'stage' | 'outcome' | 'stageHistory'>;
type JobMatch = Pick<Job, 'isScored' | 'matchScore' | 'matchedKeywords' | 'missingKeywords'>;

const UNSCORED_MATCH: JobMatch = { isScored: false, matchScore: 0, matchedKeywords: [], missingKeywords: [] };

function selectClosingNote(application: NoteSubject, hasGap: boolean): NoteKey {
  if (application.outcome !== 'rejected') return application.outcome ?? 'closed';
  if (getStageIndex(getLastBoardStage(application)) > getStageIndex('applied')) return 'rejectedAfterInterview';
  return hasGap ? 'rejectedWithGap' : 'rejected';
}

function selectNote(application: NoteSubject, match: JobMatch): NoteKey {
  const hasGap = match.missingKeywords.length > 0;
  const hasMatch = match.matchedKeywords.length > 0;
  switch (application.stage) {
    case 'saved':
      if (hasGap) return match.matchScore < LOW_MATCH_SCORE ? 'savedWithLowMatch' : 'savedWithGap';
      return hasMatch ? 'savedWithMatch' : 'saved';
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
export function renderStageNote(application: NoteSubject, job: JobMatch | undefined, language: Language): string {
  const messages = STAGE_NOTE_MESSAGES[language];
  const match = job?.isScored ? job : UNSCORED_MATCH;
  const note = messages.notes[selectNote(application, match)]({
    company: truncateText(application.company, MAX_NAME_LENGTH) || messages.unknownCompany,
    role: messages.describeRole(truncateText(application.role, MAX_NAME_LENGTH)),
    match: formatPercent(match.matchScore, language),
    missing: match.missingKeywords[0] ?? '',
    matched: match.matchedKeywords[0] ?? '',
  });
  const reversal = findReversal(application);
  return reversal ? `${messages[reversal]} ${note}` : note;
}
