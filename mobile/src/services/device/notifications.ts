import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

const CHANNEL_ID = 'reminders';

export type NotificationPermission = 'granted' | 'denied' | 'undetermined';

export interface Reminder {
  message: string;
  /** The app path that a tap opens. */
  path: string;
  /** Once at an ISO timestamp, or every day at a local time. */
  schedule: { at: string } | { hour: number; minute: number };
}

export interface NotificationService {
  getPermission(): Promise<NotificationPermission>;
  requestPermission(channelName: string): Promise<NotificationPermission>;
  /** Cancels every scheduled reminder and schedules these. */
  replaceReminders(reminders: Reminder[], channelName: string): Promise<void>;
  /** Reports each tap once, including the one that started the app. Returns the function that unsubscribes. */
  subscribeToTaps(onTap: (path: string) => void): () => void;
  /** Cancels scheduled notifications and removes delivered ones. */
  clearNotifications(): Promise<void>;
}

let lastChange: Promise<unknown> = Promise.resolve();

/** Runs changes one after another, so that a sign-out also cancels reminders that were still being scheduled. */
function enqueueChange(change: () => Promise<void>): Promise<void> {
  const result = lastChange.then(change, change);
  lastChange = result;
  return result;
}

/** Android shows the permission prompt only after a channel exists. */
async function createChannel(name: string): Promise<void> {
  if (Platform.OS !== 'android') return;
  await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name,
    importance: Notifications.AndroidImportance.DEFAULT,
  });
}

function buildTrigger(schedule: Reminder['schedule']): Notifications.NotificationTriggerInput {
  const { DATE, DAILY } = Notifications.SchedulableTriggerInputTypes;
  return 'at' in schedule
    ? { type: DATE, date: new Date(schedule.at), channelId: CHANNEL_ID }
    : { type: DAILY, ...schedule, channelId: CHANNEL_ID };
}

export const deviceNotifications: NotificationService = {
  async getPermission() {
    // Android reports "denied" before the first prompt too, so `canAskAgain` decides.
    const { granted, canAskAgain } = await Notifications.getPermissionsAsync();
    if (granted) return 'granted';
    return canAskAgain ? 'undetermined' : 'denied';
  },
  async requestPermission(channelName) {
    await createChannel(channelName);
    return (await Notifications.requestPermissionsAsync()).granted ? 'granted' : 'denied';
  },
  replaceReminders: (reminders, channelName) =>
    enqueueChange(async () => {
      await createChannel(channelName);
      await Notifications.cancelAllScheduledNotificationsAsync();
      for (const { message, path, schedule } of reminders) {
        await Notifications.scheduleNotificationAsync({
          content: { body: message, data: { path } },
          trigger: buildTrigger(schedule),
        });
      }
    }),
  subscribeToTaps(onTap) {
    Notifications.setNotificationHandler({
      handleNotification: async () => ({
        shouldShowBanner: true,
        shouldShowList: true,
        shouldPlaySound: false,
        shouldSetBadge: false,
      }),
    });
    function reportTap(response: Notifications.NotificationResponse | null): void {
      const path = response?.notification.request.content.data?.path;
      if (typeof path !== 'string') return;
      Notifications.clearLastNotificationResponse();
      onTap(path);
    }
    reportTap(Notifications.getLastNotificationResponse());
    const subscription = Notifications.addNotificationResponseReceivedListener(reportTap);
    return () => subscription.remove();
  },
  clearNotifications: () =>
    enqueueChange(async () => {
      await Notifications.cancelAllScheduledNotificationsAsync();
      await Notifications.dismissAllNotificationsAsync();
    }),
};
