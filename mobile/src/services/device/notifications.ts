import * as Notifications from 'expo-notifications';

export interface NotificationService {
  /** Cancels scheduled notifications and removes delivered ones. */
  clearNotifications(): Promise<void>;
}

export const deviceNotifications: NotificationService = {
  async clearNotifications() {
    await Notifications.cancelAllScheduledNotificationsAsync();
    await Notifications.dismissAllNotificationsAsync();
  },
};
