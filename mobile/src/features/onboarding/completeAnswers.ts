import { onboardingAnswersSchema, type OnboardingAnswers } from '@kerteriz/shared/onboarding';

/** Returns undefined while a question is unanswered. A switcher needs a target function other than the current one. */
export function findCompleteAnswers(answers: Partial<OnboardingAnswers>): OnboardingAnswers | undefined {
  const hasTargetFunction = Boolean(answers.targetFunction) && answers.targetFunction !== answers.function;
  if (answers.target === 'switch' && !hasTargetFunction) return undefined;
  return onboardingAnswersSchema.safeParse(answers).data;
}
