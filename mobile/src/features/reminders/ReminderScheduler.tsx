import { offerEntity } from '@kerteriz/shared/negotiation';
import { router } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../services/services';
import { useRecords } from '../../services/sync/useRecords';
import { useApplications } from '../tracker/queries';
import { planReminders } from './reminderPlan';
import { useNotificationPermission } from './useNotificationPermission';
import { useReminderSettings } from './useReminderSettings';

/** Keeps the phone's scheduled notifications equal to the plan, and opens the screen of a tapped one. */
export function ReminderScheduler(): null {
  const { t } = useTranslation('reminders');
  const { notifications } = useServices();
  const [settings] = useReminderSettings();
  const [permission, requestPermission] = useNotificationPermission();
  const sources = { applications: useApplications().data ?? [], offers: useRecords(offerEntity).data ?? [] };
  const reminders = planReminders(settings, sources, new Date()).map(({ kind, ...reminder }) => ({
    ...reminder,
    message: t(`messages.${kind}`),
  }));

  const needsPermission = permission === 'undetermined' && reminders.length > 0;
  useEffect(() => {
    if (needsPermission) void requestPermission();
  }, [needsPermission, requestPermission]);

  const scheduleReminders = useEffectEvent(() => notifications.replaceReminders(reminders, t('channel')));
  const remindersJson = JSON.stringify(reminders);
  useEffect(() => {
    if (permission === 'granted') void scheduleReminders();
  }, [permission, remindersJson]);

  useEffect(() => notifications.subscribeToTaps((path) => router.navigate(path)), [notifications]);
  return null;
}
