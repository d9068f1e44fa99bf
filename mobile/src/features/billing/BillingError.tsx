import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { InlineAlert } from '../../components/ui';
import type { ActionStatus } from '../../services/api/useOnlineAction';

const KNOWN_REASONS = ['purchase_unconfirmed', 'purchase_invalid', 'purchase_of_other_account'] as const;

/** Explains a failed store action. Unlike ActionError it offers no retry, which could be a second payment. */
export function BillingError({ action }: { action: ActionStatus }): ReactElement | null {
  const { t } = useTranslation('billing');
  const { error } = action;
  if (!error) return null;
  const reason = KNOWN_REASONS.find((knownReason) => knownReason === error.details.reason) ?? 'store_failed';
  return (
    <InlineAlert icon={TriangleAlert} title={t(`errors.${reason}.title`)} message={t(`errors.${reason}.message`)} />
  );
}
