import { focusManager } from '@tanstack/react-query';
import { useCallback, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { NotificationPermission } from '../../services/device/notifications';
import { useServices } from '../../services/services';
import { useDraft } from '../../services/storage/useDraft';

/** Returns the permission, read again on foreground. One refusal counts as denied, so the user is asked only once. */
export function useNotificationPermission(): [
  NotificationPermission | undefined,
  requestPermission: () => Promise<void>,
] {
  const { t } = useTranslation('reminders');
  const { notifications } = useServices();
  const [permission, setPermission] = useState<NotificationPermission>();
  const [wasRequested, setWasRequested] = useDraft('reminders.wasRequested', false);

  useEffect(() => {
    const readPermission = (): void => void notifications.getPermission().then(setPermission);
    readPermission();
    return focusManager.subscribe(readPermission);
  }, [notifications, wasRequested]);

  const requestPermission = useCallback(async () => {
    setPermission(await notifications.requestPermission(t('channel')));
    setWasRequested(true);
  }, [notifications, setWasRequested, t]);

  return [permission === 'undetermined' && wasRequested ? 'denied' : permission, requestPermission];
}
