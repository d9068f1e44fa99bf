import type { Page } from '@playwright/test';
import type { TestBackend } from '../../backend/test/testBackend.ts';

/** Requests a code on the open e-mail screen, in English, and enters the one that `backend` mailed. */
export async function signInWithCode(page: Page, backend: TestBackend, email: string): Promise<void> {
  await page.getByRole('textbox').fill(email);
  await page.getByRole('button', { name: 'Send the code' }).click();
  const codeField = page.getByLabel('Sign-in code');
  await codeField.waitFor();
  const code = backend.smtpServer.findSignInCode(email);
  if (!code) throw new Error(`No sign-in code was mailed to ${email}`);
  await codeField.fill(code);
}
