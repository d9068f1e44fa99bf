import { readFile } from 'node:fs/promises';
import { parseCvFile } from '../../backend/src/services/cv-files/parseCvFile.ts';
import { findActiveCv } from '../../backend/src/services/cv-studio/versions.ts';
import { buildPdf } from '../../backend/test/factories/cvFiles.ts';
import { CV_TEXTS } from '../../backend/test/factories/cvText.ts';
import { chooseFile } from '../support/chooseFile.ts';
import { expect, test } from '../support/fixtures.ts';

const CV_TEXT = CV_TEXTS.en.replace('Elif Kaya', 'Çağrı Işık\nNational ID: 10000000146');

test('an uploaded CV loses its national ID and exports with the same lines', async ({ app, page, createUser }) => {
  const user = await createUser();
  await app.open('/cv', user);

  await chooseFile(page, 'Choose a file', await buildPdf((document) => document.text(CV_TEXT)));
  await expect(page.getByText('National ID number')).toBeVisible();
  await page.getByRole('button', { name: 'Got it' }).click();
  await page.getByRole('button', { name: /export/i }).click();
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    page.getByRole('button', { name: 'Share the PDF' }).click(),
  ]);

  expect(download.suggestedFilename()).toBe('Çağrı_Işık_CV.pdf');
  const exportedCv = await parseCvFile(await readFile(await download.path()));
  expect(exportedCv).toEqual({ lines: (await findActiveCv(user.context))?.lines, removedData: [] });
});

test('cancelling an upload aborts the request', async ({ app, page, createUser }) => {
  await app.open('/cv-import', await createUser());
  await page.route('**/cv-versions/import', () => undefined);
  await chooseFile(page, 'Choose a file', Buffer.alloc(1000));

  await Promise.all([
    page.waitForEvent('requestfailed'),
    page.getByRole('button', { name: 'Cancel the upload' }).click(),
  ]);

  await expect(page.getByRole('button', { name: 'Choose a file' })).toBeVisible();
  await expect(page.getByRole('alert')).toHaveCount(0);
});
