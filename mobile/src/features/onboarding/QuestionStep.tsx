import type { OnboardingAnswers } from '@kerteriz/shared/onboarding';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionError } from '../../components/ActionError';
import { CoachButton } from '../../components/OnlineButton';
import { Button, OptionList } from '../../components/ui';
import { useLanguage } from '../../locales';
import { useSession } from '../../services/session/SessionProvider';
import { CITY_CHOICES, getFunctionChoices } from '../pay/careerChoices';
import { findCompleteAnswers } from './completeAnswers';
import { FunctionGrid } from './FunctionGrid';
import { useSaveAnswers } from './queries';
import { StepLayout } from './StepLayout';
import { TargetOptions } from './TargetOptions';
import type { OnboardingDraft, Question } from './useOnboardingDraft';
import { YearsGrid } from './YearsGrid';

const QUESTIONS: Question[] = ['function', 'yearsExp', 'city', 'target', 'targetFunction'];

interface QuestionStepProps {
  question: Question;
  answers: Partial<OnboardingAnswers>;
  onChange: (draft: OnboardingDraft) => void;
}

/** An answer opens the next question. The last question stays open until the answers are saved. */
function QuestionOptions({ question, answers, onChange }: QuestionStepProps): ReactElement {
  const { t } = useTranslation('onboarding');
  const language = useLanguage();
  const label = t(`steps.${question}.title`);
  const setAnswer = (answer: Partial<OnboardingAnswers>, step: Question): void =>
    onChange({ step, answers: { ...answers, ...answer } });
  switch (question) {
    case 'function':
      return (
        <FunctionGrid
          label={label}
          options={getFunctionChoices(language)}
          value={answers.function}
          onChange={(jobFunction) => setAnswer({ function: jobFunction }, 'yearsExp')}
        />
      );
    case 'yearsExp':
      return (
        <YearsGrid label={label} value={answers.yearsExp} onChange={(yearsExp) => setAnswer({ yearsExp }, 'city')} />
      );
    case 'city':
      return (
        <OptionList
          label={label}
          options={CITY_CHOICES}
          value={answers.city}
          onChange={(city) => setAnswer({ city }, 'target')}
        />
      );
    case 'target':
      return (
        <TargetOptions
          label={label}
          value={answers.target}
          onChange={(target) => setAnswer({ target }, target === 'switch' ? 'targetFunction' : 'target')}
        />
      );
    case 'targetFunction':
      return (
        <FunctionGrid
          label={label}
          options={getFunctionChoices(language, answers.function)}
          value={answers.targetFunction}
          onChange={(targetFunction) => setAnswer({ targetFunction }, 'targetFunction')}
        />
      );
  }
}

export function QuestionStep(props: QuestionStepProps): ReactElement {
  const { question, answers, onChange } = props;
  const { t } = useTranslation(['onboarding', 'common']);
  const signOut = useSession((session) => session.signOut);
  const save = useSaveAnswers(() => onChange({ step: 'cv', answers }));
  const previousQuestion = QUESTIONS[QUESTIONS.indexOf(question) - 1];
  const completeAnswers = findCompleteAnswers(answers);
  const opensTargetFunction = question === 'target' && answers.target === 'switch';

  const continueOnboarding = (): void => {
    if (opensTargetFunction) onChange({ step: 'targetFunction', answers });
    else if (completeAnswers) save.run(completeAnswers);
  };
  const footer = (question === 'target' || question === 'targetFunction') && (
    <>
      <ActionError action={{ ...save, retry: continueOnboarding }} />
      <CoachButton
        label={t('common:actions.continue')}
        isDisabled={!completeAnswers && !opensTargetFunction}
        isLoading={save.isPending}
        onPress={continueOnboarding}
      />
    </>
  );
  return (
    <StepLayout
      step={question}
      onBack={previousQuestion && (() => onChange({ step: previousQuestion, answers }))}
      footer={footer}
    >
      <QuestionOptions {...props} />
      {!previousQuestion && <Button label={t('switchAccount')} variant="ghost" size="small" onPress={signOut} />}
    </StepLayout>
  );
}
