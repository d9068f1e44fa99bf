import { expect, type Page } from '@playwright/test';
import { createCvVersion, findActiveCv } from '../../backend/src/services/cv-studio/versions.ts';
import type { TestUser } from '../../backend/test/testBackend.ts';

export async function pressButton(page: Page, name: string | RegExp): Promise<void> {
  await page.getByRole('button', { name }).first().click();
}

/** Fills the text fields of the open sheet with `texts`, in order. */
export async function fillSheet(page: Page, texts: string[]): Promise<void> {
  for (const [index, text] of texts.entries())
    await page.getByRole('dialog').getByRole('textbox').nth(index).fill(text);
}

export async function submitSheet(page: Page, label: string): Promise<void> {
  await page.getByRole('dialog').getByRole('button', { name: label, exact: true }).click();
  await expect(page.getByRole('dialog')).toHaveCount(0);
}

/** Saves a child of the active CV with another name, as a second phone would. */
export async function saveRemoteName({ context }: TestUser, name: string): Promise<void> {
  const cv = await findActiveCv(context);
  if (!cv) throw new Error('user has no active CV');
  const lines = cv.lines.map((line) => (line.kind === 'name' ? { ...line, text: name } : line));
  await createCvVersion(context, { lines, title: cv.title, origin: 'edit', parentId: cv.id });
}
