import { createDeviceServices } from '@kerteriz/mobile/src/services/device/createDeviceServices';
import type { Services } from '@kerteriz/mobile/src/services/services';
import { Platform } from 'react-native';
import { getDevApiUrl } from './apiUrl';
import { promptInSameWindow } from './browser/authPrompt';
import { BrowserDatePicker } from './browser/DatePicker';
import { browserFiles } from './browser/files';
import { browserIncomingShare } from './browser/incomingShare';
import { browserNotifications } from './browser/notifications';
import { browserSecureStore } from './browser/secureStore';
import { createFakeBilling } from './fakeBilling';

/** A phone keeps the real device services. A browser gets stand-ins for what it lacks. */
export function createDevServices(): Services {
  const deviceServices = createDeviceServices({
    apiUrl: getDevApiUrl(),
    createBilling: createFakeBilling,
    crashReporter: { setEnabled: () => undefined, reportError: console.error },
  });
  if (Platform.OS !== 'web') return deviceServices;
  return {
    ...deviceServices,
    secureStore: browserSecureStore,
    files: browserFiles,
    notifications: browserNotifications,
    incomingShare: browserIncomingShare,
    DatePicker: BrowserDatePicker,
    promptAuthRequest: promptInSameWindow,
  };
}
