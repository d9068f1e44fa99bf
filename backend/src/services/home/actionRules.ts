import type { CareerTarget } from '@kerteriz/shared/career';
import type { DailyActionKind } from '@kerteriz/shared/home';
import { ACTIVE_FIX_SOURCES, SKILL_SOURCES } from '../result-cache/sources.ts';
import { cacheCandidates, type CandidateContext, type CandidateFinder } from './candidate.ts';
import { findCvFixes, findLogbookUpdate, findMissingCv, findPostingToAnalyze } from './growthCandidates.ts';
import { findNextAcademyTask, findTopGap, isAcademyTaskDone, isGapClosed } from './learningCandidates.ts';
import {
  findApplicationDeadlines,
  findCompanyRisks,
  findFollowUps,
  findInterviews,
  findOfferDeadlines,
  findUnsentApplications,
} from './pipelineCandidates.ts';

interface ActionRule {
  findCandidates: CandidateFinder;
  priority: number;
  /** Applies from the second day. The first day continues with the CV fix that onboarding named. */
  priorityByTarget?: Partial<Record<CareerTarget, number>>;
  /** The number of days after which the same subject may return. */
  repeatAfterDays: number;
  /** True when the subject disappears because the user did the action. Otherwise another action replaces it. */
  isDoneWhenGone?: boolean;
  /** For a subject that can also disappear for other reasons: returns true when the user did the action. */
  isSubjectDone?(context: CandidateContext, subjectKey: string): Promise<boolean>;
}

export const ACTION_RULES: Record<DailyActionKind, ActionRule> = {
  offerDeadline: { findCandidates: findOfferDeadlines, priority: 200, repeatAfterDays: 2 },
  interview: { findCandidates: findInterviews, priority: 180, repeatAfterDays: 2 },
  applicationDeadline: { findCandidates: findApplicationDeadlines, priority: 160, repeatAfterDays: 2 },
  companyRisk: { findCandidates: findCompanyRisks, priority: 110, repeatAfterDays: 31 },
  uploadCv: { findCandidates: findMissingCv, priority: 100, repeatAfterDays: 2 },
  followUp: { findCandidates: findFollowUps, priority: 80, repeatAfterDays: 5, isDoneWhenGone: true },
  cvFix: {
    findCandidates: cacheCandidates('cvFixCandidates', ACTIVE_FIX_SOURCES, findCvFixes),
    priority: 60,
    repeatAfterDays: 14,
    isDoneWhenGone: true,
  },
  sendApplication: {
    findCandidates: findUnsentApplications,
    priority: 50,
    priorityByTarget: { new_job: 65, promotion: 25 },
    repeatAfterDays: 5,
    isDoneWhenGone: true,
  },
  analysePosting: {
    findCandidates: findPostingToAnalyze,
    priority: 40,
    priorityByTarget: { new_job: 50, promotion: 20 },
    repeatAfterDays: 2,
    isDoneWhenGone: true,
  },
  skillGap: {
    findCandidates: cacheCandidates('skillGapCandidates', SKILL_SOURCES, findTopGap),
    priority: 42,
    priorityByTarget: { switch: 75, promotion: 75 },
    repeatAfterDays: 4,
    isSubjectDone: isGapClosed,
  },
  academyTask: {
    findCandidates: findNextAcademyTask,
    priority: 38,
    priorityByTarget: { first_job: 95 },
    repeatAfterDays: 2,
    isSubjectDone: isAcademyTaskDone,
  },
  updateLogbook: {
    findCandidates: findLogbookUpdate,
    priority: 15,
    priorityByTarget: { promotion: 65 },
    repeatAfterDays: 14,
    isDoneWhenGone: true,
  },
};
