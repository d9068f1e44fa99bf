import type { NotificationService } from '@kerteriz/mobile/src/services/device/notifications';

export const browserNotifications: NotificationService = {
  clearNotifications: async () => undefined,
};
