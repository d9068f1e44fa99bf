import type { Services } from '../services';
import { promptInSystemBrowser } from './authPrompt';
import { DeviceDatePicker } from './DatePicker';
import { deviceFiles } from './files';
import { deviceIncomingShare } from './incomingShare';
import { deviceNotifications } from './notifications';
import { deviceSecureStore } from './secureStore';

export function createDeviceServices(options: Pick<Services, 'apiUrl' | 'createBilling' | 'crashReporter'>): Services {
  return {
    ...options,
    httpAdapter: 'xhr',
    secureStore: deviceSecureStore,
    files: deviceFiles,
    notifications: deviceNotifications,
    incomingShare: deviceIncomingShare,
    DatePicker: DeviceDatePicker,
    promptAuthRequest: promptInSystemBrowser,
  };
}
