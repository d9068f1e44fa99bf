import { getRequiredPlan, type PlanFeature } from '@kerteriz/shared/plans';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Badge } from '../../components/ui';
import { useHasFeature } from '../../services/api/accountQueries';

/** Names the plan that `feature` needs. Draws nothing when the user's plan has it. */
export function PlanBadge({ feature }: { feature: PlanFeature }): ReactElement | null {
  const { t } = useTranslation();
  if (useHasFeature(feature)) return null;
  const plan = t(`plans.${getRequiredPlan(feature)}`);
  return (
    <View accessible role="img" aria-label={t('locked.planNeeded', { plan })}>
      <Badge icon={Lock} tone="dark" label={plan} />
    </View>
  );
}
