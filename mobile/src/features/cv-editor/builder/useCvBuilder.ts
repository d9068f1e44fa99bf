import type { CvLine } from '@kerteriz/shared/cv';
import { buildCvLines, buildSummary, type BuilderAnswers, type EntryAnswers } from '@kerteriz/shared/cv-editor';
import { getIstanbulMonth } from '@kerteriz/shared/locale';
import { useState } from 'react';
import { playHaptic } from '../../../components/ui';
import { useUser } from '../../../services/api/accountQueries';
import { useOnboardingProfile } from '../../onboarding/queries';
import { useUpdatableDraft, type DraftUpdater } from '../useUpdatableDraft';
import { BUILDER_STEPS, isStepValid, type BuilderStep } from './steps';
import { useSaveBuiltCv } from './useSaveBuiltCv';

interface BuilderDraft extends BuilderAnswers {
  step: BuilderStep;
}

export interface CvBuilder {
  draft: BuilderDraft;
  lines: CvLine[];
  generatedSummary: string;
  /** True after the user tried to submit the current step with an invalid answer. */
  showsErrors: boolean;
  setFields: (fields: Partial<BuilderDraft>) => void;
  updateEntries: DraftUpdater<EntryAnswers[]>;
  submitStep: () => void;
  /** Undefined on the first step. */
  openPreviousStep: (() => void) | undefined;
}

export interface StepProps {
  builder: CvBuilder;
}

function useInitialDraft(): BuilderDraft {
  const { language, email, phone } = useUser();
  const city = useOnboardingProfile().data?.city ?? '';
  return {
    step: 'language',
    language,
    contact: { name: '', email, phone: phone ?? '', city, link: '' },
    entries: [],
    selectedSkills: [],
    typedSkills: '',
    selectedLanguages: [],
    typedLanguages: '',
    summary: null,
  };
}

export function useCvBuilder(): CvBuilder {
  const [storedDraft, updateDraft, clearDraft] = useUpdatableDraft('cvBuilder', useInitialDraft());
  // Keeps the last step on screen during the closing transition, after the stored draft is cleared.
  const [savedDraft, setSavedDraft] = useState<BuilderDraft | null>(null);
  const [rejectedStep, setRejectedStep] = useState<BuilderStep | null>(null);
  const saveCv = useSaveBuiltCv();
  const draft = savedDraft ?? storedDraft;
  const previousStep = BUILDER_STEPS[BUILDER_STEPS.indexOf(draft.step) - 1];
  const currentMonth = getIstanbulMonth(new Date());
  const lines = buildCvLines(draft, currentMonth);
  const setFields: CvBuilder['setFields'] = (fields) => updateDraft((current) => ({ ...current, ...fields }));

  function submitStep(): void {
    const nextStep = BUILDER_STEPS[BUILDER_STEPS.indexOf(draft.step) + 1];
    if (!isStepValid(draft.step, draft)) {
      setRejectedStep(draft.step);
      playHaptic('reject');
    } else if (nextStep) {
      setFields({ step: nextStep });
    } else if (!savedDraft && saveCv(`${draft.contact.name.trim()} CV`, lines)) {
      setSavedDraft(draft);
      clearDraft();
    }
  }

  return {
    draft,
    lines,
    generatedSummary: buildSummary(draft, currentMonth),
    showsErrors: rejectedStep === draft.step,
    setFields,
    updateEntries: (update) => updateDraft((current) => ({ ...current, entries: update(current.entries) })),
    submitStep,
    openPreviousStep: previousStep && (() => setFields({ step: previousStep })),
  };
}
