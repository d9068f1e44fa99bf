import type { CvLine } from '@kerteriz/shared/cv';
import { versionLinesSchema } from '@kerteriz/shared/cv-studio';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { playHaptic, useToast } from '../../../components/ui';
import { useActiveCv, useCreateCvVersion } from '../../cv-studio/queries';
import { useOnboardingDraft } from '../../onboarding/useOnboardingDraft';

/** Returns a function that queues the CV and resumes onboarding or opens CV Studio. It returns false when refused. */
export function useSaveBuiltCv(): (title: string, lines: CvLine[]) => boolean {
  const { t } = useTranslation('cvEditor');
  const showToast = useToast();
  const createVersion = useCreateCvVersion();
  const parentId = useActiveCv().data?.id ?? null;
  const [onboardingDraft, setOnboardingDraft] = useOnboardingDraft();

  return (title, builtLines) => {
    const lines = versionLinesSchema.safeParse(builtLines).data;
    if (!lines) showToast(t('invalidCv'));
    if (!lines || !createVersion({ parentId, title, origin: 'builder', lines })) return false;

    playHaptic('accept');
    showToast(t('builder.saved'));
    const isOnboarding = onboardingDraft?.step === 'cv';
    if (isOnboarding) setOnboardingDraft({ ...onboardingDraft, step: 'result' });
    router.dismissTo(isOnboarding ? '/onboarding' : '/cv');
    return true;
  };
}
