import { POSTING_SET_ID, type QuestionSet } from '@kerteriz/shared/interview';
import type { Application } from '@kerteriz/shared/tracker';
import { getTargetFunction } from '@kerteriz/shared/onboarding';
import sortBy from 'lodash/sortBy';
import { useTranslation } from 'react-i18next';
import type { Choice } from '../../components/ui';
import { useLanguage } from '../../locales';
import { useOnboardingProfile } from '../onboarding/queries';

/** Orders the sets as the posting, the general sets, the user's own function and the other functions. */
export function useQuestionSetChoices(
  sets: QuestionSet[],
  application?: Application,
): { choices: Choice<string>[]; defaultId: string } {
  const { t } = useTranslation('interview');
  const language = useLanguage();
  const profile = useOnboardingProfile().data;
  const ownFunction = profile && getTargetFunction(profile);
  const choices = sortBy(sets, (set) => set.function !== null && set.function !== ownFunction).map(({ id, title }) => ({
    value: id,
    label: title[language],
  }));
  if (!application) return { choices, defaultId: profile?.target === 'first_job' ? 'graduate' : 'competency' };

  const postingChoice = { value: POSTING_SET_ID, label: t('setup.postingSet', { company: application.company }) };
  return { choices: [postingChoice, ...choices], defaultId: POSTING_SET_ID };
}
