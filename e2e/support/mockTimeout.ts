import type { Page } from '@playwright/test';

/** Answers the next POST to `apiPath` with the `coach_timeout` error. */
export async function mockTimeout(page: Page, apiPath: string): Promise<void> {
  let hasTimedOut = false;
  await page.route(`**${apiPath}`, (route) => {
    if (hasTimedOut || route.request().method() !== 'POST') return route.fallback();
    hasTimedOut = true;
    return route.fulfill({ status: 504, json: { error: { code: 'coach_timeout', message: '' } } });
  });
}
