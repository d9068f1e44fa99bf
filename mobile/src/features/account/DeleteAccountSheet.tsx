import { getDeletionDeadlines } from '@kerteriz/shared/account';
import { formatDate } from '@kerteriz/shared/locale';
import CreditCard from 'lucide-react-native/icons/credit-card';
import Lock from 'lucide-react-native/icons/lock';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ActionError } from '../../components/ActionError';
import { Button, ConfirmSheet, InlineAlert, TimelineItem } from '../../components/ui';
import { useLanguage } from '../../locales';
import { BillingError } from '../billing/BillingError';
import { useBillingStatus, useCancelSubscription } from '../billing/queries';
import { useRequestDeletion } from './queries';

function DeletionTimeline(): ReactElement {
  const { t } = useTranslation('account');
  const language = useLanguage();
  const now = new Date();
  const { cancellationDeadline, completionDeadline } = getDeletionDeadlines(now.toISOString());
  const steps = [
    { name: 'lockStep', icon: Lock, date: now },
    { name: 'cancelStep', icon: RotateCcw, date: cancellationDeadline },
    { name: 'purgeStep', icon: Trash, date: completionDeadline },
  ] as const;
  return (
    <View className="-mb-4">
      {steps.map(({ name, icon, date }, index) => (
        <TimelineItem
          key={name}
          icon={icon}
          iconTone="neutral"
          title={t(`deletion.${name}`, { date: formatDate(date, language) })}
          subtitle={t(`deletion.${name}Detail`)}
          isLast={index === steps.length - 1}
        />
      ))}
    </View>
  );
}

function SubscriptionWarning(): ReactElement {
  const { t } = useTranslation(['account', 'billing']);
  const subscription = useBillingStatus().data?.subscription;
  const cancellation = useCancelSubscription();
  return (
    <>
      <InlineAlert
        icon={CreditCard}
        title={t('deletion.subscriptionTitle')}
        message={t('deletion.subscriptionMessage')}
      >
        {subscription?.willRenew && (
          <Button
            label={t('billing:manage.cancelInStore', { store: t(`billing:stores.${subscription.store}`) })}
            variant="dark"
            size="small"
            className="grow"
            isLoading={cancellation.isPending}
            onPress={() => cancellation.run(subscription.store)}
          />
        )}
      </InlineAlert>
      <BillingError action={cancellation} />
    </>
  );
}

interface DeleteAccountSheetProps {
  isOpen: boolean;
  onClose: () => void;
  onRequested: () => void;
}

export function DeleteAccountSheet({ isOpen, onClose, onRequested }: DeleteAccountSheetProps): ReactElement {
  const { t } = useTranslation('account');
  const deletion = useRequestDeletion(() => {
    onClose();
    onRequested();
  });
  return (
    <ConfirmSheet
      isOpen={isOpen}
      onClose={onClose}
      title={t('deletion.confirmTitle')}
      confirmLabel={t('deletion.confirm')}
      isDestructive
      isLoading={deletion.isPending}
      onConfirm={deletion.run}
    >
      <DeletionTimeline />
      <SubscriptionWarning />
      <ActionError action={deletion} />
    </ConfirmSheet>
  );
}
