import { randomUUID } from 'node:crypto';
import { userSchema } from '@kerteriz/shared/auth';
import type { CDPSession, Page } from '@playwright/test';
import type { TestUser } from '../../backend/test/testBackend.ts';
import { PHONES } from './preview.ts';

const SESSION_KEY = 'kerteriz.session.1';

/** Logged by Chromium for any 4xx or offline request, or by a library only in a browser. */
const BROWSER_ONLY_MESSAGES = [
  /^Failed to load resource/,
  /^could not find scrollable ref/,
  /^props\.pointerEvents is deprecated/,
  /^"shadow\*" style props are deprecated/,
  /^Animated: `useNativeDriver` is not supported/,
  /^BackHandler is not supported on web/,
  /^\[expo-notifications\] Listening to push token changes/,
  /^\[Reanimated\] Reduced motion setting is enabled/,
  /GL Driver Message|software WebGL/,
];

export interface AppDriver {
  page: Page;
  apiUrl: string;
  /** Console errors, warnings and uncaught exceptions. A test fails when it ends with any. */
  loggedProblems: string[];
  /** Loads the app at `path`. With `user`, the phone is wiped and signed in first. */
  open(path?: string, user?: TestUser): Promise<void>;
  /** Returns everything that the phone has stored, as JSON text. */
  readStorage(): Promise<string>;
  setPhone(phone: typeof PHONES.regular): Promise<void>;
  /** Cuts the API and reports no network. The app's own files still load, so `page.reload()` is a cold start. */
  setOffline(isOffline: boolean): Promise<void>;
}

async function installTestGlobals(page: Page, apiUrl: string): Promise<void> {
  await page.addInitScript((testApiUrl) => {
    Object.assign(globalThis, { testApiUrl });
    Object.defineProperty(navigator, 'onLine', { get: () => sessionStorage.getItem('isOffline') !== 'true' });
  }, apiUrl);
  // Metro's sockets would reload the page whenever a file changes.
  await page.routeWebSocket(/\/(hot|message)/, () => undefined);
}

export async function createAppDriver(page: Page, apiUrl: string): Promise<AppDriver> {
  const loggedProblems: string[] = [];
  page.on('pageerror', (error) => loggedProblems.push(error.stack ?? error.message));
  page.on('console', (message) => {
    const isProblem = message.type() === 'error' || message.type() === 'warning';
    if (isProblem && !BROWSER_ONLY_MESSAGES.some((pattern) => pattern.test(message.text())))
      loggedProblems.push(message.text());
  });
  await installTestGlobals(page, apiUrl);
  const devTools: CDPSession = await page.context().newCDPSession(page);

  const driver: AppDriver = {
    page,
    apiUrl,
    loggedProblems,
    async open(path = '/', user) {
      if (user) {
        const session = JSON.stringify({ token: user.token, user: userSchema.parse(user), deviceId: randomUUID() });
        await page.goto('/blank.html');
        await page.evaluate(
          ([key, value]) => {
            localStorage.clear();
            localStorage.setItem(key, value);
          },
          [SESSION_KEY, session] as const,
        );
      }
      await page.goto(path);
    },
    readStorage: () => page.evaluate(() => JSON.stringify(localStorage)),
    async setPhone({ viewport, insets }) {
      await page.setViewportSize(viewport);
      await devTools.send('Emulation.setSafeAreaInsetsOverride', { insets });
    },
    async setOffline(isOffline) {
      if (isOffline) await page.route(`${apiUrl}/**`, (route) => route.abort('internetdisconnected'));
      else await page.unroute(`${apiUrl}/**`);
      await page.evaluate((value) => {
        sessionStorage.setItem('isOffline', String(value));
        window.dispatchEvent(new Event(value ? 'offline' : 'online'));
      }, isOffline);
    },
  };
  await driver.setPhone(PHONES.regular);
  return driver;
}
