import { PRODUCTS, type PaidPlan } from '@kerteriz/shared/billing';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Text } from '../../components/ui';
import { usePrices } from './queries';

/** The store's price and its period. Draws nothing until the store has answered. */
export function PlanPrice({ plan }: { plan: PaidPlan }): ReactElement | null {
  const { t } = useTranslation('billing');
  const price = usePrices().data?.[plan];
  if (!price) return null;
  return (
    <Text weight="semibold">
      {price}{' '}
      <Text variant="small" weight="regular" color="secondary">
        {t(`periods.${PRODUCTS[plan].period}`)}
      </Text>
    </Text>
  );
}
