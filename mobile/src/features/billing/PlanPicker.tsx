import { PAID_PLANS, type PaidPlan } from '@kerteriz/shared/billing';
import type { Plan } from '@kerteriz/shared/plans';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { CheckMark, playHaptic, ScalePressable, Section, Text } from '../../components/ui';
import { PlanPrice } from './PlanPrice';

interface PlanPickerProps {
  currentPlan: Plan;
  selectedPlan: PaidPlan;
  onSelect: (plan: PaidPlan) => void;
}

export function PlanPicker({ currentPlan, selectedPlan, onSelect }: PlanPickerProps): ReactElement {
  const { t } = useTranslation(['billing', 'common']);
  function selectPlan(plan: PaidPlan): void {
    playHaptic('select');
    onSelect(plan);
  }
  return (
    <Section title={t('picker.title')}>
      <View role="radiogroup" aria-label={t('picker.title')} className="gap-2">
        {PAID_PLANS.map((plan) => (
          <ScalePressable
            key={plan}
            role="radio"
            aria-checked={plan === selectedPlan}
            onPress={() => selectPlan(plan)}
            className={`flex-row items-center gap-3 rounded-card border-2 p-3.5 ${plan === selectedPlan ? 'border-foreground bg-primary-tint' : 'border-surface bg-surface'}`}
          >
            <CheckMark isChecked={plan === selectedPlan} />
            <View className="flex-1">
              <View className="flex-row flex-wrap justify-between gap-x-3">
                <Text weight="semibold">{t(`common:plans.${plan}`)}</Text>
                <PlanPrice plan={plan} />
              </View>
              <Text variant="small" color="secondary">
                {t(plan === currentPlan ? 'current.label' : `picker.${plan}`)}
              </Text>
            </View>
          </ScalePressable>
        ))}
      </View>
    </Section>
  );
}
