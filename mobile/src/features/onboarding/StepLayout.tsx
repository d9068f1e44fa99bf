import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AnimatedItem, PageIntro, ScreenLayout, StepProgress, Text } from '../../components/ui';
import { useHardwareBack } from '../../components/useHardwareBack';

const STEP_NUMBERS = { function: 1, yearsExp: 2, city: 3, target: 4, targetFunction: 4, cv: 5 };
const STEP_COUNT = STEP_NUMBERS.cv;

interface StepLayoutProps {
  step: keyof typeof STEP_NUMBERS;
  /** Also runs on Android back. */
  onBack?: () => void;
  footer?: ReactNode;
  children: ReactNode;
}

export function StepLayout({ step, onBack, footer, children }: StepLayoutProps): ReactElement {
  const { t } = useTranslation('onboarding');
  useHardwareBack(onBack);

  const stepNumber = STEP_NUMBERS[step];
  const progress = (
    <View className="flex-row items-center gap-3">
      <StepProgress
        stepCount={STEP_COUNT}
        completedCount={stepNumber}
        label={t('progress', { step: stepNumber, total: STEP_COUNT })}
        className="flex-1"
      />
      <Text aria-hidden variant="small" color="secondary">
        {stepNumber}/{STEP_COUNT}
      </Text>
    </View>
  );
  return (
    <ScreenLayout key={step} onBack={onBack} headerCenter={progress} footer={footer}>
      <AnimatedItem>
        <View className="gap-4">
          <PageIntro title={t(`steps.${step}.title`)} message={t(`steps.${step}.message`)} />
          {children}
        </View>
      </AnimatedItem>
    </ScreenLayout>
  );
}
