import type { Subscription } from '@kerteriz/shared/billing';
import { formatDate } from '@kerteriz/shared/locale';
import CircleX from 'lucide-react-native/icons/circle-x';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { OnlineRow } from '../../components/OnlineRow';
import { ConfirmSheet, ListGroup } from '../../components/ui';
import { useLanguage } from '../../locales';
import { useIsReadOnly } from '../../services/api/accountQueries';
import { BillingError } from './BillingError';
import { useCancelSubscription, useIsStoreConfigured, useRestorePurchases } from './queries';

function CancelSubscriptionRow({ subscription }: { subscription: Subscription }): ReactElement {
  const { t } = useTranslation('billing');
  const language = useLanguage();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const closeSheet = (): void => setIsSheetOpen(false);
  const cancellation = useCancelSubscription(closeSheet);
  return (
    <>
      {subscription.willRenew && (
        <OnlineRow
          icon={CircleX}
          title={t('manage.cancel')}
          subtitle={t('manage.cancelHint')}
          onPress={() => setIsSheetOpen(true)}
        />
      )}
      <ConfirmSheet
        isOpen={isSheetOpen}
        onClose={closeSheet}
        title={t('manage.cancelTitle')}
        message={t('manage.cancelMessage', { date: formatDate(subscription.expiresAt, language, 'dayMonthYear') })}
        confirmLabel={t('manage.cancelInStore', { store: t(`stores.${subscription.store}`) })}
        cancelLabel={t('manage.keep')}
        isDestructive
        isLoading={cancellation.isPending}
        onConfirm={() => cancellation.run(subscription.store)}
      >
        <BillingError action={cancellation} />
      </ConfirmSheet>
    </>
  );
}

export function SubscriptionActions({ subscription }: { subscription: Subscription | null }): ReactElement {
  const { t } = useTranslation('billing');
  const isStoreConfigured = useIsStoreConfigured();
  const isReadOnly = useIsReadOnly();
  const restoration = useRestorePurchases();
  return (
    <>
      <ListGroup>
        {isStoreConfigured && !isReadOnly && (
          <OnlineRow
            icon={RotateCcw}
            title={t('manage.restore')}
            subtitle={t('manage.restoreHint')}
            isLoading={restoration.isPending}
            onPress={restoration.run}
          />
        )}
        {subscription && <CancelSubscriptionRow subscription={subscription} />}
      </ListGroup>
      <BillingError action={restoration} />
    </>
  );
}
