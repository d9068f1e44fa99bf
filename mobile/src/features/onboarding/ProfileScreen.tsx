import { CAREER_TARGETS } from '@kerteriz/shared/career';
import type { OnboardingAnswers } from '@kerteriz/shared/onboarding';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ActionError } from '../../components/ActionError';
import { CoachButton } from '../../components/OnlineButton';
import { QueryView } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { playHaptic, SelectField, Text, useIsLargeText, useToast } from '../../components/ui';
import { useLanguage } from '../../locales';
import { useDraft } from '../../services/storage/useDraft';
import { CITY_CHOICES, getFunctionChoices } from '../pay/careerChoices';
import { PayBandCard } from '../pay/PayBandCard';
import { BandLimitAlert } from './BandLimitAlert';
import { findCompleteAnswers } from './completeAnswers';
import { GradeCard } from './GradeCard';
import { useOnboardingProfile, useSaveAnswers } from './queries';
import { useYearChoices } from './YearsGrid';

interface AnswerFieldsProps {
  answers: Partial<OnboardingAnswers>;
  onChange: (answer: Partial<OnboardingAnswers>) => void;
}

function AnswerFields({ answers, onChange }: AnswerFieldsProps): ReactElement {
  const { t } = useTranslation(['onboarding', 'pay', 'common']);
  const language = useLanguage();
  const isLargeText = useIsLargeText();
  const yearChoices = useYearChoices();
  return (
    <View className="flex-row flex-wrap gap-x-2 gap-y-3">
      <SelectField
        label={t('pay:query.function')}
        className="w-full"
        options={getFunctionChoices(language)}
        value={answers.function}
        onChange={(jobFunction) => onChange({ function: jobFunction })}
      />
      <SelectField
        label={t('profile.yearsExp')}
        className="grow basis-32"
        options={yearChoices}
        value={answers.yearsExp}
        onChange={(yearsExp) => onChange({ yearsExp })}
      />
      <SelectField
        label={t('pay:query.city')}
        className={isLargeText ? 'w-full' : 'grow basis-48'}
        options={CITY_CHOICES}
        value={answers.city}
        onChange={(city) => onChange({ city })}
      />
      <SelectField
        label={t('profile.target')}
        className="w-full"
        options={CAREER_TARGETS.map((value) => ({ value, label: t(`targets.${value}.title`) }))}
        value={answers.target}
        onChange={(target) => onChange({ target })}
      />
      {answers.target === 'switch' && (
        <SelectField
          label={t('profile.targetFunction')}
          className="w-full"
          error={findCompleteAnswers(answers) ? undefined : t('common:validation.required')}
          options={getFunctionChoices(language, answers.function)}
          value={answers.targetFunction}
          onChange={(targetFunction) => onChange({ targetFunction })}
        />
      )}
    </View>
  );
}

export function ProfileScreen(): ReactElement {
  const { t } = useTranslation(['onboarding', 'common']);
  const showToast = useToast();
  const profileQuery = useOnboardingProfile();
  const [edits, setEdits, clearEdits] = useDraft<Partial<OnboardingAnswers> | null>('profileEdits', null);
  const save = useSaveAnswers(() => {
    clearEdits();
    playHaptic('accept');
    showToast(t('profile.saved'));
  });
  const answers = { ...profileQuery.data, ...edits };
  const completeAnswers = findCompleteAnswers(answers);

  const saveAnswers = (): void => completeAnswers && save.run(completeAnswers);
  const footer = edits && (
    <>
      <ActionError action={{ ...save, retry: saveAnswers }} />
      <CoachButton
        label={t('common:actions.save')}
        isDisabled={!completeAnswers}
        isLoading={save.isPending}
        onPress={saveAnswers}
      />
    </>
  );
  return (
    <Screen title={t('profile.title')} footer={footer}>
      <QueryView query={profileQuery}>
        {(profile) => (
          <>
            <AnswerFields answers={answers} onChange={(answer) => setEdits({ ...edits, ...answer })} />
            {profile && (
              <>
                {profile.remainingBandRecalculations > 0 && (
                  <Text variant="small" color="secondary">
                    {t('profile.recalculations', { count: profile.remainingBandRecalculations })}
                  </Text>
                )}
                <BandLimitAlert profile={profile} />
                <PayBandCard band={profile.payBand} />
                <GradeCard profile={profile} />
              </>
            )}
          </>
        )}
      </QueryView>
    </Screen>
  );
}
