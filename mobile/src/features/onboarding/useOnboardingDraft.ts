import type { OnboardingAnswers } from '@kerteriz/shared/onboarding';
import { useDraft } from '../../services/storage/useDraft';

export type Question = keyof OnboardingAnswers;

export interface OnboardingDraft {
  step: Question | 'cv' | 'result';
  answers: Partial<OnboardingAnswers>;
}

/** The draft is null before the first answer and after the result has been closed. */
export function useOnboardingDraft(): ReturnType<typeof useDraft<OnboardingDraft | null>> {
  return useDraft<OnboardingDraft | null>('onboarding', null);
}
