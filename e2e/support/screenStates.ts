import { expect, type Page } from '@playwright/test';
import type { TestUser } from '../../backend/test/testBackend.ts';
import type { AppDriver } from './appDriver.ts';

interface CaptureFixtures {
  app: AppDriver;
  capture: (name: string) => Promise<void>;
}

/** Closes the open sheet by its backdrop. */
export async function closeSheet(page: Page): Promise<void> {
  await page.mouse.click(8, 8);
  await expect(page.getByRole('dialog')).toHaveCount(0);
}

/** Opens `path`, captures it while `apiPath` loads and after it fails, then retries against the real backend. */
export async function captureLoadingStates(
  { app, capture }: CaptureFixtures,
  {
    user,
    path,
    apiPath,
    name,
    retryLabel,
  }: { user: TestUser } & Record<'path' | 'apiPath' | 'name' | 'retryLabel', string>,
): Promise<void> {
  const failure = Promise.withResolvers<undefined>();
  await app.page.route(`**${apiPath}`, (route) => failure.promise.then(() => route.abort()));
  await app.open(path, user);
  await expect(app.page.getByRole('heading').first()).toBeVisible();
  await capture(`${name}-loading`);

  failure.resolve(undefined);
  const retryButton = app.page.getByRole('button', { name: retryLabel });
  await expect(retryButton).toBeVisible();
  await capture(`${name}-error`);
  await app.page.unroute(`**${apiPath}`);
  await retryButton.click();
}
