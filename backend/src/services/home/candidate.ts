import type { OnboardingAnswers } from '@kerteriz/shared/onboarding';
import type { UserContext } from '../../dependencies.ts';

/** Something that could be today's action. */
export interface Candidate {
  subjectKey: string;
  text: string;
  target: string;
}

export interface CandidateContext extends UserContext {
  /** `YYYY-MM-DD` in Europe/Istanbul. */
  today: string;
  profile: OnboardingAnswers | undefined;
}

/** Returns the candidates of one kind, most urgent first. */
export type CandidateFinder = (context: CandidateContext) => Promise<Candidate[]>;
