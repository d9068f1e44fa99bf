import type { NotificationService } from '../src/services/device/notifications';

export function createFakeNotifications(): NotificationService {
  return { clearNotifications: jest.fn(async () => undefined) };
}
