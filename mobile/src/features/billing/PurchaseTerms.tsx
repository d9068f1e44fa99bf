import { PRODUCTS, type PaidPlan } from '@kerteriz/shared/billing';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text } from '../../components/ui';
import { LegalLinks } from '../account/LegalLinks';
import { useBilling } from './queries';

/** The renewal terms and legal links that the stores require beside an offer. */
export function PurchaseTerms({ plan, onNavigate }: { plan: PaidPlan; onNavigate?: () => void }): ReactElement {
  const { t } = useTranslation('billing');
  const { store } = useBilling();
  return (
    <View className="-mb-3">
      <Text variant="caption" color="secondary" className="text-center">
        {t(`purchase.terms.${PRODUCTS[plan].period}`, { store: t(`stores.${store}`) })}
      </Text>
      <LegalLinks onNavigate={onNavigate} />
    </View>
  );
}
