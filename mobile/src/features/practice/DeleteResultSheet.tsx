import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionError } from '../../components/ActionError';
import { navigateBack } from '../../components/navigateBack';
import { ConfirmSheet, type SheetProps } from '../../components/ui';
import { useOnlineAction } from '../../services/api/useOnlineAction';

interface DeleteResultSheetProps extends Omit<SheetProps, 'children'> {
  /** The API path of the record that the screen shows. */
  path: string;
  onDeleted?: () => void;
}

/** Deletes the record from the server and the phone's cache, and closes its screen. */
export function DeleteResultSheet({ path, onDeleted, ...sheet }: DeleteResultSheetProps): ReactElement {
  const { t } = useTranslation();
  const queryClient = useQueryClient();
  const isDeleted = useRef(false);
  const deletion = useOnlineAction<unknown>(
    (api) => api.delete(path),
    () => {
      isDeleted.current = true;
      onDeleted?.();
      sheet.onClose();
      navigateBack();
    },
  );

  // The screen draws the record until its exit transition ends, so the cache entry is removed on unmount.
  useEffect(() => {
    return () => {
      if (isDeleted.current) queryClient.removeQueries({ queryKey: [path] });
    };
  }, [queryClient, path]);

  return (
    <ConfirmSheet
      {...sheet}
      confirmLabel={t('actions.delete')}
      isDestructive
      isLoading={deletion.isPending}
      onConfirm={deletion.run}
    >
      <ActionError action={deletion} />
    </ConfirmSheet>
  );
}
