import { Redirect } from 'expo-router';
import type { ReactElement } from 'react';
import { CvStep } from './CvStep';
import { useOnboardingProfile } from './queries';
import { QuestionStep } from './QuestionStep';
import { ResultStep } from './ResultStep';
import { useOnboardingDraft, type OnboardingDraft } from './useOnboardingDraft';

const EMPTY_DRAFT: OnboardingDraft = { step: 'function', answers: {} };

export function OnboardingScreen(): ReactElement {
  const profile = useOnboardingProfile().data;
  const [draft, setDraft, clearDraft] = useOnboardingDraft();
  if (profile && !draft) return <Redirect href="/" />;

  const { step, answers } = draft ?? EMPTY_DRAFT;
  if (step === 'result') return <ResultStep onFinish={clearDraft} />;
  if (step === 'cv') {
    return (
      <CvStep
        onBack={() => setDraft({ step: 'target', answers })}
        onContinue={() => setDraft({ step: 'result', answers })}
      />
    );
  }
  return <QuestionStep question={step} answers={answers} onChange={setDraft} />;
}
