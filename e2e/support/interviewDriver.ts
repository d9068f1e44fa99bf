import type { Language } from '@kerteriz/shared/locale';
import { expect, type Page } from '@playwright/test';
import { loadMessages } from './messages.ts';

/** Records from Chromium's fake microphone until the answer can be finished. */
export async function startRecording(page: Page, language: Language): Promise<void> {
  const labels = loadMessages(language).interview?.question;
  await page.getByRole('button', { name: labels?.record, exact: true }).click();
  await expect(page.getByRole('button', { name: labels?.finish })).toBeEnabled();
}
