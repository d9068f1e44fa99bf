import { expect, test } from '../support/fixtures.ts';
import { loadMessages } from '../support/messages.ts';

test('social sign-in', async ({ app, page, language, capture }) => {
  const { socialSignIn } = loadMessages(language);
  await app.open();
  await expect(page.getByRole('button', { name: socialSignIn.google })).toBeVisible();
  await capture('social-sign-in/buttons');

  await app.open('/social-sign-in?error=email_unverified');
  await expect(page.getByText(socialSignIn.emailUnverified.title)).toBeVisible();
  await capture('social-sign-in/email-unverified');
});
