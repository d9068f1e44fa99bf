import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '../../components/Screen';
import { Skeleton } from '../../components/ui';

export function CoachScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen isTab title={t('tabs.coach')}>
      <Skeleton />
    </Screen>
  );
}
