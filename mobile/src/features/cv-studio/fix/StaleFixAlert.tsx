import { useQueryClient } from '@tanstack/react-query';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, InlineAlert } from '../../../components/ui';
import { refreshQueries } from '../../../services/api/queryClient';

/** Replaces the actions of a fix whose line has changed on the server, and refetches the CV. */
export function StaleFixAlert({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation('cvStudio');
  const queryClient = useQueryClient();
  useEffect(() => void refreshQueries(queryClient), [queryClient]);
  return (
    <>
      <InlineAlert icon={TriangleAlert} title={t('fix.staleTitle')} message={t('fix.staleMessage')} />
      <Button label={t('fix.showCurrentCv')} onPress={onClose} />
    </>
  );
}
