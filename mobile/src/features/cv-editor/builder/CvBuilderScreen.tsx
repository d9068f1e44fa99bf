import type { ComponentType, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Screen } from '../../../components/Screen';
import { Button, PageIntro, Section, StepProgress } from '../../../components/ui';
import { CvDocument } from '../../cv-studio/CvDocument';
import { ContactStep } from './ContactStep';
import { EntriesStep } from './EntriesStep';
import { LanguageStep } from './LanguageStep';
import { ReviewStep } from './ReviewStep';
import { SkillsStep } from './SkillsStep';
import { SpokenLanguagesStep } from './SpokenLanguagesStep';
import { BUILDER_STEPS, isStepValid, STEP_SECTIONS, type BuilderStep } from './steps';
import { useCvBuilder, type StepProps } from './useCvBuilder';

const STEP_COMPONENTS: Record<BuilderStep, ComponentType<StepProps>> = {
  language: LanguageStep,
  contact: ContactStep,
  education: EntriesStep,
  experience: EntriesStep,
  skills: SkillsStep,
  languages: SpokenLanguagesStep,
  review: ReviewStep,
};

function StepButtons({ builder, isSkippable }: StepProps & { isSkippable: boolean }): ReactElement {
  const { t } = useTranslation(['cvEditor', 'common']);
  const { step } = builder.draft;
  const submitLabel = t(step === 'review' ? 'builder.finish' : 'common:actions.continue');
  return (
    <View className="flex-row gap-2">
      {builder.openPreviousStep && (
        <Button
          label={t('common:actions.back')}
          variant="secondary"
          className="min-w-24"
          onPress={builder.openPreviousStep}
        />
      )}
      <Button
        label={isSkippable ? t('builder.skip') : submitLabel}
        variant={isSkippable ? 'secondary' : 'primary'}
        className="flex-1"
        onPress={builder.submitStep}
      />
    </View>
  );
}

export function CvBuilderScreen(): ReactElement {
  const { t } = useTranslation('cvEditor');
  const builder = useCvBuilder();
  const { step } = builder.draft;
  const StepContent = STEP_COMPONENTS[step];
  const stepNumber = BUILDER_STEPS.indexOf(step) + 1;
  const previewLines = builder.lines.filter(({ section }) => STEP_SECTIONS[step]?.includes(section));
  const preview = previewLines.length > 0 && (
    <Section title={t('builder.livePreview')}>
      <CvDocument lines={previewLines} />
    </Section>
  );
  const isSkippable = step in STEP_SECTIONS && previewLines.length === 0 && isStepValid(step, builder.draft);
  return (
    <Screen
      key={step}
      backIcon="close"
      onHardwareBack={builder.openPreviousStep}
      headerCenter={
        <StepProgress
          stepCount={BUILDER_STEPS.length}
          completedCount={stepNumber}
          label={t('builder.progress', { step: stepNumber, total: BUILDER_STEPS.length })}
        />
      }
      footer={<StepButtons builder={builder} isSkippable={isSkippable} />}
    >
      <PageIntro title={t(`builder.steps.${step}.title`)} message={t(`builder.steps.${step}.message`)} />
      {step === 'contact' && preview}
      <StepContent builder={builder} />
      {step !== 'contact' && preview}
    </Screen>
  );
}
