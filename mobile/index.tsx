import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import { nativeStoreModule } from './modules/store-billing';
import { App } from './src/App';
import { createStoreBilling } from './src/services/billing/createStoreBilling';
import { startSentryReporter } from './src/services/crash-reports/startSentryReporter';
import { createDeviceServices } from './src/services/device/createDeviceServices';
import { deviceSecureStore } from './src/services/device/secureStore';

const apiUrl = process.env.EXPO_PUBLIC_API_URL?.replace(/\/$/, '');
if (!apiUrl) throw new Error('EXPO_PUBLIC_API_URL must be set when the app is built');
const services = createDeviceServices({
  apiUrl,
  createBilling: (account) => createStoreBilling(nativeStoreModule, account),
  crashReporter: startSentryReporter(process.env.EXPO_PUBLIC_SENTRY_DSN, deviceSecureStore),
});

registerRootComponent(() => <App services={services} />);
