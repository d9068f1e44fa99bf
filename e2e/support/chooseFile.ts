import type { Page } from '@playwright/test';

/** Presses the button named `buttonName` and answers its file picker with `content`. */
export async function chooseFile(
  page: Page,
  buttonName: string,
  content: Buffer,
  fileName = 'Elif_Kaya_CV.pdf',
): Promise<void> {
  const [fileChooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    page.getByRole('button', { name: buttonName }).click(),
  ]);
  await fileChooser.setFiles({ name: fileName, mimeType: 'application/octet-stream', buffer: content });
}
