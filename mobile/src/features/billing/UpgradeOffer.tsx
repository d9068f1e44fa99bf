import type { PaidPlan } from '@kerteriz/shared/billing';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../components/ui';
import { closeUpgradePrompt } from '../../stores/upgradePrompt';
import { BillingError } from './BillingError';
import { PlanOfferCard } from './PlanOfferCard';
import { PurchaseButton } from './PurchaseButton';
import { PurchaseTerms } from './PurchaseTerms';
import { usePurchase } from './queries';

function openPlanScreen(): void {
  closeUpgradePrompt();
  router.push('/plan');
}

/** The part of the upgrade sheet that sells `plan`. */
export function UpgradeOffer({ plan }: { plan: PaidPlan }): ReactElement {
  const { t } = useTranslation('billing');
  const purchase = usePurchase(closeUpgradePrompt);
  return (
    <>
      <PlanOfferCard plan={plan} />
      <BillingError action={purchase} />
      <View className="gap-1">
        <PurchaseButton plan={plan} purchase={purchase} />
        <View className="-mx-4 flex-row flex-wrap justify-between">
          <Button label={t('upgrade.compare')} variant="ghost" size="small" onPress={openPlanScreen} />
          <Button label={t('upgrade.notNow')} variant="ghost" size="small" onPress={closeUpgradePrompt} />
        </View>
        <PurchaseTerms plan={plan} onNavigate={closeUpgradePrompt} />
      </View>
    </>
  );
}
