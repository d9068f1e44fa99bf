import type { Language } from '@kerteriz/shared/locale';
import { expect, type Page } from '@playwright/test';
import type { TestUser } from '../../backend/test/testBackend.ts';
import type { AppDriver } from './appDriver.ts';
import { loadMessages } from './messages.ts';

interface CaptureFixtures {
  app: AppDriver;
  language: Language;
  capture: (name: string) => Promise<void>;
}

interface LoadingScreen {
  user: TestUser;
  path: string;
  apiPath: string;
  /** The prefix of both screenshot names. */
  name: string;
}

/** Closes the open sheet by its backdrop. */
export async function closeSheet(page: Page): Promise<void> {
  await page.mouse.click(8, 8);
  await expect(page.getByRole('dialog')).toHaveCount(0);
}

/** Opens `path`, captures it while `apiPath` loads and after it fails, then retries against the real backend. */
export async function captureLoadingStates(
  { app, language, capture }: CaptureFixtures,
  { user, path, apiPath, name }: LoadingScreen,
): Promise<void> {
  const failure = Promise.withResolvers<undefined>();
  await app.page.route(app.apiUrl + apiPath, (route) => failure.promise.then(() => route.abort()));
  await app.open(path, user);
  await expect(app.page.getByRole('heading').first()).toBeVisible();
  await capture(`${name}-loading`);

  failure.resolve(undefined);
  const retryButton = app.page.getByRole('button', { name: loadMessages(language).common?.actions?.retry });
  await expect(retryButton).toBeVisible();
  await capture(`${name}-error`);
  await app.page.unroute(app.apiUrl + apiPath);
  await retryButton.click();
}
