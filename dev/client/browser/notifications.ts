import type { NotificationService } from '@kerteriz/mobile/src/services/device/notifications';

/** A browser cannot schedule local notifications, so the reminders are printed to its console. */
export const browserNotifications: NotificationService = {
  // Screenshots define this global to draw the denied state.
  getPermission: async () => ('testNotificationsDenied' in globalThis ? 'denied' : 'granted'),
  requestPermission: async () => 'granted',
  replaceReminders: async (reminders) => console.debug('Scheduled reminders', reminders),
  subscribeToTaps: () => () => undefined,
  clearNotifications: async () => console.debug('Cleared reminders'),
};
