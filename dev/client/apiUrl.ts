import Constants from 'expo-constants';
import { Platform } from 'react-native';

/** End-to-end tests define this global, because each test process starts its own backend. */
export const { testApiUrl } = globalThis as { testApiUrl?: string };

/** The dev API runs on the machine that serves the bundle, so a phone that scans the QR code needs no address. */
export function getDevApiUrl(): string {
  const hostname = Platform.OS === 'web' ? location.hostname : Constants.expoConfig?.hostUri?.split(':')[0];
  return testApiUrl ?? `http://${hostname}:${process.env.EXPO_PUBLIC_DEV_API_PORT}`;
}
