import { router } from 'expo-router';
import Compass from 'lucide-react-native/icons/compass';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, EmptyState, ScreenLayout } from '../../components/ui';

export function NotFoundScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <ScreenLayout>
      <EmptyState icon={Compass} title={t('notFound.title')} message={t('notFound.message')}>
        <Button label={t('notFound.goHome')} onPress={() => router.replace('/')} />
      </EmptyState>
    </ScreenLayout>
  );
}
