import { expect, test } from '../support/fixtures.ts';
import { previewUrl } from '../support/preview.ts';

test.use({ backendOptions: { environment: { APP_REDIRECT_URIS: `${previewUrl}/social-sign-in` } } });

for (const provider of ['Apple', 'Google']) {
  test(`${provider} signs in to the account of its verified address`, async ({ app, page, createUser }) => {
    const { email } = await createUser({ email: `${provider.toLowerCase()}@kerteriz.test` });
    await app.open();

    await page.getByRole('button', { name: `Continue with ${provider}` }).click();
    await page.getByRole('tab', { name: 'Me', exact: true }).click();

    await expect(page.getByText(email)).toBeVisible();
  });
}
