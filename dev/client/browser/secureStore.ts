import type { SecureStore } from '@kerteriz/mobile/src/services/device/secureStore';

export const browserSecureStore: SecureStore = {
  getItem: async (key) => localStorage.getItem(key),
  setItem: async (key, value) => localStorage.setItem(key, value),
  deleteItem: async (key) => localStorage.removeItem(key),
};
