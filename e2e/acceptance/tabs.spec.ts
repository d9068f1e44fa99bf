import { expect, test } from '../support/fixtures.ts';

/** Long enough for the other tabs to mount. */
const PRELOAD_DURATION_MS = 2000;

test('a tab keeps its error state, and the other tabs preload after a retry', async ({ app, page, createUser }) => {
  const applicationsUrl = `${app.apiUrl}/applications`;
  const retryButton = page.getByRole('button', { name: 'Try again' });
  const meTabRow = page.getByText('Logbook', { exact: true });
  let requestCount = 0;
  await page.route(applicationsUrl, (route) => {
    requestCount += 1;
    return route.abort();
  });
  await app.open('/jobs', await createUser());
  await expect(retryButton).toBeVisible();
  const requestCountAtError = requestCount;

  await page.waitForTimeout(PRELOAD_DURATION_MS);

  expect(requestCount).toBe(requestCountAtError);
  await expect(meTabRow).not.toBeAttached();
  await page.unroute(applicationsUrl);
  await retryButton.click();
  await expect(meTabRow).toBeAttached();
});
