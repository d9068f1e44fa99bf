import { View } from 'react-native';
import { createStoreBilling } from '../src/services/billing/createStoreBilling';
import type { SecureStore } from '../src/services/device/secureStore';
import type { Services } from '../src/services/services';
import type { FakeApi } from './fakeApi';
import { createFakeNotifications } from './fakeNotifications';
import { createFakeStoreModule } from './fakeStoreModule';

export function createMemorySecureStore(): SecureStore {
  const values = new Map<string, string>();
  return {
    getItem: async (key) => values.get(key) ?? null,
    setItem: async (key, value) => void values.set(key, value),
    deleteItem: async (key) => void values.delete(key),
  };
}

/** Device functions are Jest mocks. Pick a date with `fireEvent(screen.getByTestId('date-picker'), 'confirm', date)`. */
export function createFakeServices(api: FakeApi): Services {
  return {
    apiUrl: 'https://api.kerteriz.example',
    httpAdapter: api.adapter,
    secureStore: createMemorySecureStore(),
    files: {
      pickDocument: jest.fn(async () => null),
      createUploadBody: jest.fn(async () => new FormData()),
      shareFile: jest.fn(async () => undefined),
      persistFile: jest.fn(async (file) => file),
      deleteFile: jest.fn(async () => undefined),
      deleteAllFiles: jest.fn(async () => undefined),
    },
    notifications: createFakeNotifications(),
    incomingShare: { takeSharedText: jest.fn(() => null) },
    DatePicker: (props) => (props.isOpen ? <View testID="date-picker" {...props} /> : null),
    promptAuthRequest: jest.fn(async () => ({ type: 'cancel' as const })),
    createBilling: (account) => createStoreBilling(createFakeStoreModule(), account),
    crashReporter: { setEnabled: jest.fn(), reportError: jest.fn() },
  };
}
