import type { Capabilities } from '@kerteriz/shared/api';
import type { User } from '@kerteriz/shared/auth';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { notifyManager, onlineManager } from '@tanstack/react-query';
import { act, cleanup } from '@testing-library/react-native';
import { renderRouter, type RenderRouterResult } from 'expo-router/testing-library';
import { setAppLanguage } from '../src/locales';
import { ServicesContext, type Services } from '../src/services/services';
import { replaceSession } from '../src/services/session/storedSession';
import { closeUpgradePrompt } from '../src/stores/upgradePrompt';
import { FakeApi } from './fakeApi';
import { createFakeServices } from './fakeServices';
import { buildUser } from './fixtures/auth';
import { buildOnboardingProfile } from './fixtures/onboarding';

const CAPABILITIES: Capabilities = {
  identityProviders: [],
  stores: ['apple', 'google'],
  hasLanguageModel: false,
  hasTranscription: true,
  hasSpeechSynthesis: true,
};

export interface TestApp {
  api: FakeApi;
  services: Services;
  user: User;
  /** Starts the real routes at `url`. A second call is a cold start that keeps the phone's storage. */
  launch(url?: string): Promise<RenderRouterResult>;
  setOnline(isOnline: boolean): Promise<void>;
}

/** Prepares a phone with empty storage and, unless `isSignedOut`, the session of an onboarded English user. */
export async function createTestApp({
  isSignedOut,
  ...userFields
}: Partial<User> & { isSignedOut?: boolean } = {}): Promise<TestApp> {
  await AsyncStorage.clear();
  onlineManager.setOnline(true);
  notifyManager.setScheduler((notify) => void Promise.resolve().then(notify));
  setAppLanguage('en');
  closeUpgradePrompt();

  const user = buildUser(userFields);
  const api = new FakeApi();
  api.setResponse('GET /me', user);
  api.setResponse('GET /capabilities', CAPABILITIES);
  api.setResponse('GET /onboarding-profile', buildOnboardingProfile());
  api.setResponse('GET /usage', {
    userId: user.id,
    month: '2027-01',
    tailoredCvs: 0,
    salaryLookups: 0,
    voiceMocks: 0,
    resetDate: '2027-02-01',
  });
  const services = createFakeServices(api);
  if (!isSignedOut) await replaceSession(services, { token: 'test-token', user });
  jest.clearAllMocks();

  return {
    api,
    services,
    user,
    async launch(initialUrl = '/') {
      await cleanup();
      return renderRouter('./app', {
        initialUrl,
        wrapper: ({ children }) => <ServicesContext value={services}>{children}</ServicesContext>,
      });
    },
    async setOnline(isOnline) {
      api.isReachable = isOnline;
      await act(() => onlineManager.setOnline(isOnline));
    },
  };
}
