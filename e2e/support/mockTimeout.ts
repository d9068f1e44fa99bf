import type { Page } from '@playwright/test';

/** Answers the next request to `apiPath` with the `coach_timeout` error. */
export async function mockTimeout(page: Page, apiPath: string): Promise<void> {
  const json = { error: { code: 'coach_timeout', message: '' } };
  await page.route(`**${apiPath}`, (route) => route.fulfill({ status: 504, json }), { times: 1 });
}
