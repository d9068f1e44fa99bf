import type { AxiosAdapter } from 'axios';
import { createContext, use, type ComponentType } from 'react';
import type { Billing, BillingAccount } from './billing/billing';
import type { CrashReporter } from './crash-reports/crashReporter';
import type { AuthPrompt } from './device/authPrompt';
import type { DatePickerProps } from './device/DatePicker';
import type { FileService } from './device/files';
import type { IncomingShare } from './device/incomingShare';
import type { NotificationService } from './device/notifications';
import type { SecureStore } from './device/secureStore';

/** Everything that the app reaches outside its own code. An entry point passes it to `<App>`. */
export interface Services {
  apiUrl: string;
  httpAdapter: AxiosAdapter | 'xhr';
  secureStore: SecureStore;
  files: FileService;
  notifications: NotificationService;
  incomingShare: IncomingShare;
  DatePicker: ComponentType<DatePickerProps>;
  promptAuthRequest: AuthPrompt;
  createBilling: (account: BillingAccount) => Billing;
  crashReporter: CrashReporter;
}

export const ServicesContext = createContext<Services | null>(null);

export function useServices(): Services {
  const services = use(ServicesContext);
  if (!services) throw new Error('useServices requires a ServicesContext');
  return services;
}
