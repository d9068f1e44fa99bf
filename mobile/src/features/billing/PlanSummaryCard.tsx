import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Badge, Card, Text } from '../../components/ui';
import { useUser } from '../../services/api/accountQueries';
import { UsageMeters } from './UsageMeters';
import { useResetText } from './useResetText';

/** The plan and its meters. It opens the Plan screen. */
export function PlanSummaryCard(): ReactElement {
  const { t } = useTranslation(['billing', 'common']);
  const { plan } = useUser();
  const resetText = useResetText();
  return (
    <Card className="gap-3" onPress={() => router.push('/plan')}>
      <View className="flex-row flex-wrap items-center justify-between gap-x-2 gap-y-1">
        <View className="flex-row items-center gap-2">
          <Text weight="semibold">{t('usage.myPlan')}</Text>
          <Badge tone="dark" label={t(`common:plans.${plan}`)} />
        </View>
        <Text variant="small" color="secondary">
          {resetText}
        </Text>
      </View>
      <UsageMeters />
    </Card>
  );
}
