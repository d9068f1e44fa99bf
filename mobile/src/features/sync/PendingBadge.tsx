import Clock from 'lucide-react-native/icons/clock';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '../../components/ui';

/** Marks a record that has a queued edit. */
export function PendingBadge(): ReactElement {
  const { t } = useTranslation();
  return <Badge icon={Clock} label={t('states.pending')} />;
}
