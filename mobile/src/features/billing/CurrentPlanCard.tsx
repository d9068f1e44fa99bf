import type { BillingStatus, Subscription } from '@kerteriz/shared/billing';
import { formatDate } from '@kerteriz/shared/locale';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, Text } from '../../components/ui';
import { useLanguage } from '../../locales';

export function CurrentPlanCard({ plan, subscription }: BillingStatus): ReactElement {
  const { t } = useTranslation(['billing', 'common']);
  const language = useLanguage();
  const describeSubscription = ({ plan: paidPlan, store, expiresAt, willRenew }: Subscription): string =>
    t(willRenew ? 'current.renews' : 'current.ends', {
      plan: t(`common:plans.${paidPlan}`),
      store: t(`stores.${store}`),
      date: formatDate(expiresAt, language, 'dayMonthYear'),
    });
  return (
    <Card variant="hero" className="gap-1">
      <Text variant="small" color="inverse-secondary">
        {t('current.label')}
      </Text>
      <Text role="heading" variant="figure" color="primary" className="mb-1">
        {t(`common:plans.${plan}`)}
      </Text>
      {plan !== subscription?.plan && (
        <Text variant="small" color="inverse">
          {t(plan === 'free' ? 'current.free' : 'current.granted')}
        </Text>
      )}
      {subscription && (
        <Text variant="small" color="inverse">
          {describeSubscription(subscription)}
        </Text>
      )}
    </Card>
  );
}
