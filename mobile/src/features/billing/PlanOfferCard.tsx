import type { PaidPlan } from '@kerteriz/shared/billing';
import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card, Icon, Text } from '../../components/ui';
import { listPlanBenefits } from './planBenefits';
import { PlanPrice } from './PlanPrice';

export function PlanOfferCard({ plan }: { plan: PaidPlan }): ReactElement {
  const { t } = useTranslation(['billing', 'common']);
  return (
    <Card variant="selected" className="gap-2">
      <View className="flex-row flex-wrap items-center justify-between gap-x-3">
        <Text variant="heading">{t(`common:plans.${plan}`)}</Text>
        <PlanPrice plan={plan} />
      </View>
      {listPlanBenefits(plan, t).map((benefit) => (
        <View key={benefit} className="flex-row gap-2">
          <Icon icon={Check} color="success" />
          <Text variant="small" className="flex-1">
            {benefit}
          </Text>
        </View>
      ))}
    </Card>
  );
}
