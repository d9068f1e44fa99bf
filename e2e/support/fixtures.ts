import type { Language } from '@kerteriz/shared/locale';
import { test as baseTest, expect } from '@playwright/test';
import {
  startTestBackend,
  type TestBackend,
  type TestBackendOptions,
  type TestUser,
  type TestUserOptions,
} from '../../backend/test/testBackend.ts';
import { createDevApp } from '../../dev/server/createDevApp.ts';
import { seedCvStudio } from '../../dev/server/seed/cvStudio.ts';
import { seedOnboarding } from '../../dev/server/seed/onboarding.ts';
import { seedHistory } from '../../dev/server/seed/seedHistory.ts';
import { startStandIns } from '../../dev/server/standIns/startStandIns.ts';
import { createAppDriver, type AppDriver } from './appDriver.ts';
import { captureScreen } from './captureScreen.ts';
import { previewPort } from './preview.ts';

export { expect };

const SEEDERS = { none: [], profile: [seedOnboarding], cv: [seedOnboarding, seedCvStudio], history: [seedHistory] };

export interface TestOptions {
  language: Language;
}

interface TestFixtures extends TestOptions {
  app: AppDriver;
  /** A second phone, with its own storage. */
  secondApp: AppDriver;
  /** Creates a user in the project's language. `seed` defaults to `profile`: onboarded, with no CV. */
  createUser: (options?: TestUserOptions & { seed?: keyof typeof SEEDERS }) => Promise<TestUser>;
  /** Saves `screenshots/<name>.<language>.<size>.png`. */
  capture: (name: string) => Promise<void>;
}

interface WorkerFixtures {
  /** Set with `test.use` at the top of a file. */
  backendOptions: Pick<TestBackendOptions, 'environment' | 'overrides'>;
  /** The real backend with the dev entry's stand-ins, in the test's process. */
  backend: TestBackend;
}

export const test = baseTest.extend<TestFixtures, WorkerFixtures>({
  language: ['en', { option: true }],
  backendOptions: [{}, { option: true, scope: 'worker' }],
  backend: [
    async ({ backendOptions }, use) => {
      const standIns = await startStandIns(backendOptions.environment ?? {});
      const backend = await startTestBackend({
        environment: standIns.environment,
        overrides: { ...standIns.overrides, ...backendOptions.overrides },
        createListener: (dependencies, smtpServer) =>
          createDevApp(dependencies, { smtpServer, previewPort, standInRoutes: standIns.routes }),
      });
      await use(backend);
      await backend.close();
      await standIns.close();
    },
    { scope: 'worker' },
  ],
  async app({ page, backend }, use) {
    const app = await createAppDriver(page, backend.url);
    await use(app);
    backend.setNow(null);
    expect(app.loggedProblems).toEqual([]);
  },
  async secondApp({ browser, backend }, use) {
    const context = await browser.newContext();
    const app = await createAppDriver(await context.newPage(), backend.url);
    await use(app);
    await context.close();
    expect(app.loggedProblems).toEqual([]);
  },
  async createUser({ backend, language }, use) {
    await use(async ({ seed = 'profile', ...options } = {}) => {
      const user = await backend.createUser({ language, ...options });
      for (const seedFeature of SEEDERS[seed]) await seedFeature(user.context);
      return user;
    });
  },
  async capture({ app, language }, use) {
    await use((name) => captureScreen(app, name, language));
  },
});
