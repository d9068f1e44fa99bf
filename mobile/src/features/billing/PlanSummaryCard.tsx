import { router } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Badge, Card, Icon, Text } from '../../components/ui';
import { useUser } from '../../services/api/accountQueries';
import { UsageMeters } from './UsageMeters';

/** The plan and its meters. It opens the Plan screen. */
export function PlanSummaryCard(): ReactElement {
  const { t } = useTranslation(['billing', 'common']);
  const { plan } = useUser();
  return (
    <Card className="gap-3" onPress={() => router.push('/plan')}>
      <View className="flex-row items-center gap-2">
        <View className="flex-1 flex-row flex-wrap items-center gap-2">
          <Text weight="semibold">{t('usage.myPlan')}</Text>
          <Badge tone="dark" label={t(`common:plans.${plan}`)} />
        </View>
        <Icon icon={ChevronRight} size={18} color="inactive" />
      </View>
      <UsageMeters />
    </Card>
  );
}
