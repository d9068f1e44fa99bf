import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionError } from '../../components/ActionError';
import { navigateBack } from '../../components/navigateBack';
import { ConfirmSheet, type SheetProps } from '../../components/ui';
import { useDeleteSession } from './queries';

export function DeleteSessionSheet({
  sessionId,
  ...sheet
}: { sessionId: string } & Pick<SheetProps, 'isOpen' | 'onClose'>): ReactElement {
  const { t } = useTranslation(['interview', 'common']);
  const deletion = useDeleteSession(sessionId, () => {
    sheet.onClose();
    navigateBack();
  });
  return (
    <ConfirmSheet
      {...sheet}
      title={t('deletion.title')}
      message={t('deletion.message')}
      confirmLabel={t('common:actions.delete')}
      isDestructive
      isLoading={deletion.isPending}
      onConfirm={deletion.run}
    >
      <ActionError action={deletion} />
    </ConfirmSheet>
  );
}
