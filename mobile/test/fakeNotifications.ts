import type { NotificationPermission, NotificationService } from '../src/services/device/notifications';

/** Starts with no permission and grants it when asked. */
export function createFakeNotifications(): NotificationService {
  let permission: NotificationPermission = 'undetermined';
  return {
    getPermission: jest.fn(async () => permission),
    requestPermission: jest.fn(async (): Promise<NotificationPermission> => (permission = 'granted')),
    replaceReminders: jest.fn(async () => undefined),
    subscribeToTaps: jest.fn(() => jest.fn()),
    clearNotifications: jest.fn(async () => undefined),
  };
}
