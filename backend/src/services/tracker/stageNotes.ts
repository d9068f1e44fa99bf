import { formatPercent, type Language } from '@kerteriz/shared/locale';
import { truncateText } from '@kerteriz/shared/text';
import { getLastBoardStage, getStageIndex, type Application } from '@kerteriz/shared/tracker';
import sortBy from 'lodash/sortBy.js';
import { STAGE_NOTE_MESSAGES, type NoteKey } from '../../locales/tracker.ts';
import { removeLegalForm } from '../coach/names.ts';
import {
  calculateMatchScore,
  getCategory,
  isGeneralSkill,
  listGaps,
  type KeywordEvidence,
} from '../jobs/keywordMatch.ts';
import { isPoorMatch } from '../jobs/verdict.ts';
import type { JobMatch } from './linkedJobs.ts';

const MAX_NAME_LENGTH = 60;

type NoteSubject = Pick<Application, 'company' | 'role' | 'stage' | 'outcome' | 'stageHistory'>;

interface NoteFacts {
  score: number;
  isPoor: boolean;
  matchedTerm: string | undefined;
  /** The first required keyword that the CV lacks; any missing keyword when the match is poor. */
  missingTerm: string | undefined;
  unmetCondition: string | undefined;
}

/** A note asks for examples of work, so it names no language and no sector. */
function isWorkKeyword(keyword: KeywordEvidence): boolean {
  const category = getCategory(keyword);
  return category !== 'language' && category !== 'field';
}

function collectNoteFacts({ stage }: NoteSubject, match: JobMatch | undefined, language: Language): NoteFacts {
  const keywords = match?.keywords ?? [];
  const workKeywords = sortBy(keywords.filter(isWorkKeyword), isGeneralSkill);
  const isPoor = isPoorMatch(keywords);
  return {
    score: calculateMatchScore(keywords),
    isPoor,
    matchedTerm: workKeywords.find(({ line }) => line)?.term,
    missingTerm: listGaps(workKeywords).find(([{ importance }]) => isPoor || importance === 'required')?.[0].term,
    unmetCondition: stage === 'saved' ? match?.findUnmetCondition(language)?.label : undefined,
  };
}

function selectSavedNote({ isPoor, matchedTerm, missingTerm, unmetCondition }: NoteFacts): NoteKey {
  if (isPoor && missingTerm) return 'savedWithLowMatch';
  if (unmetCondition) return 'savedWithUnmetCondition';
  if (missingTerm) return 'savedWithGap';
  return matchedTerm && !isPoor ? 'savedWithMatch' : 'saved';
}

function selectClosingNote(application: NoteSubject, hasGap: boolean): NoteKey {
  if (application.outcome !== 'rejected') return application.outcome ?? 'closed';
  if (getStageIndex(getLastBoardStage(application)) > getStageIndex('applied')) return 'rejectedAfterInterview';
  return hasGap ? 'rejectedWithGap' : 'rejected';
}

function selectNote(application: NoteSubject, facts: NoteFacts): NoteKey {
  const hasGap = facts.missingTerm !== undefined;
  const hasMatch = facts.matchedTerm !== undefined;
  switch (application.stage) {
    case 'saved':
      return selectSavedNote(facts);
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

/** Returns the note for the current stage. `match` is undefined without a posting or without a CV. */
export function renderStageNote(application: NoteSubject, match: JobMatch | undefined, language: Language): string {
  const messages = STAGE_NOTE_MESSAGES[language];
  const facts = collectNoteFacts(application, match, language);
  const note = messages.notes[selectNote(application, facts)]({
    company: truncateText(removeLegalForm(application.company), MAX_NAME_LENGTH) || messages.unknownCompany,
    role: messages.describeRole(truncateText(application.role, MAX_NAME_LENGTH)),
    match: formatPercent(facts.score, language),
    missing: `“${facts.missingTerm}”`,
    matched: `“${facts.matchedTerm}”`,
    condition: `“${facts.unmetCondition}”`,
  });
  const reversal = findReversal(application);
  return reversal ? `${messages[reversal]} ${note}` : note;
}
