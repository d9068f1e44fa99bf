import { PAID_PLANS, type BillingStatus, type PaidPlan } from '@kerteriz/shared/billing';
import { isHigherPlan, type Plan } from '@kerteriz/shared/plans';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { QueryView } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { Card, Section } from '../../components/ui';
import { useUser } from '../../services/api/accountQueries';
import { BillingError } from './BillingError';
import { CurrentPlanCard } from './CurrentPlanCard';
import { PlanComparison } from './PlanComparison';
import { PlanPicker } from './PlanPicker';
import { PurchaseButton } from './PurchaseButton';
import { PurchaseTerms } from './PurchaseTerms';
import { useBillingStatus, usePurchase } from './queries';
import { SubscriptionActions } from './SubscriptionActions';
import { UsageMeters } from './UsageMeters';

function getNextPlan(currentPlan: Plan): PaidPlan {
  return PAID_PLANS.find((plan) => isHigherPlan(plan, currentPlan)) ?? 'premium';
}

/** A subscriber can switch plans or subscribe again. A plan that the operator granted can only be exceeded. */
function isPurchasable(plan: PaidPlan, status: BillingStatus): boolean {
  const { subscription } = status;
  if (subscription?.plan !== status.plan) return isHigherPlan(plan, status.plan);
  return plan !== subscription.plan || !subscription.willRenew;
}

export function PlanScreen(): ReactElement {
  const { t } = useTranslation('billing');
  const [selectedPlan, setSelectedPlan] = useState(getNextPlan(useUser().plan));
  const statusQuery = useBillingStatus();
  const purchase = usePurchase();
  function selectPlan(plan: PaidPlan): void {
    if (purchase.error) purchase.reset();
    setSelectedPlan(plan);
  }
  const footer = statusQuery.data && isPurchasable(selectedPlan, statusQuery.data) && (
    <>
      <BillingError action={purchase} />
      <PurchaseButton plan={selectedPlan} purchase={purchase} />
    </>
  );
  return (
    <Screen title={t('title')} footer={footer}>
      <QueryView query={statusQuery}>
        {(status) => (
          <>
            <CurrentPlanCard {...status} />
            <PlanPicker currentPlan={status.plan} selectedPlan={selectedPlan} onSelect={selectPlan} />
            <PurchaseTerms plan={selectedPlan} />
            <PlanComparison selectedPlan={selectedPlan} />
            <Section title={t('usage.title')}>
              <Card className="gap-3">
                <UsageMeters />
              </Card>
            </Section>
            <SubscriptionActions subscription={status.subscription} />
          </>
        )}
      </QueryView>
    </Screen>
  );
}
