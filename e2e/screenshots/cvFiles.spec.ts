import { buildScannedPdf } from '../../backend/test/factories/cvFiles.ts';
import { CV_TEXTS } from '../../backend/test/factories/cvText.ts';
import { chooseFile } from '../support/chooseFile.ts';
import { expect, test } from '../support/fixtures.ts';
import { loadMessages } from '../support/messages.ts';

test('import', async ({ app, page, language, capture, createUser }) => {
  const { cvFiles } = loadMessages(language);
  await app.open('/cv-import', await createUser());
  await expect(page.getByText(cvFiles.screen.firstTitle)).toBeVisible();
  await capture('cv-files/import');

  await chooseFile(page, cvFiles.panel.chooseFile, await buildScannedPdf());
  await expect(page.getByText(cvFiles.refusals.scanned.title)).toBeVisible();
  await capture('cv-files/refused');

  await page.getByRole('button', { name: cvFiles.pasteInstead }).click();
  await page.getByRole('button', { name: cvFiles.paste.submit }).click();
  await capture('cv-files/paste-empty');

  await page.getByRole('textbox').fill(`${CV_TEXTS[language]}TCKN: 10000000146\nKan grubu: A Rh+`);
  await capture('cv-files/paste');

  await page.getByRole('button', { name: cvFiles.paste.submit }).click();
  await expect(page.getByText(cvFiles.removed.kinds.blood_group, { exact: true })).toBeVisible();
  await capture('cv-files/removed-data');
});

test('replace', async ({ app, page, language, capture, createUser }) => {
  const { cvFiles } = loadMessages(language);
  await app.open('/cv-import', await createUser({ seed: 'cv' }));
  await expect(page.getByText(cvFiles.screen.replaceTitle)).toBeVisible();
  const devTools = await page.context().newCDPSession(page);
  await devTools.send('Network.emulateNetworkConditions', {
    offline: false,
    latency: 0,
    downloadThroughput: -1,
    uploadThroughput: 40_000,
  });

  await chooseFile(
    page,
    cvFiles.panel.chooseFile,
    Buffer.alloc(2_000_000),
    'Elif_Kaya_Kıdemli_Finans_Uzmanı_Özgeçmiş_son_hali.pdf',
  );
  await expect(page.getByText(/^(%[1-9]\d|[1-9]\d%)$/)).toBeVisible({ timeout: 15_000 });
  await capture('cv-files/uploading');

  await page.getByRole('button', { name: cvFiles.upload.cancel }).click();
  await app.setOffline(true);
  await capture('cv-files/offline');
});

test('read-only', async ({ app, page, language, capture, createUser }) => {
  await app.open('/cv-import', await createUser({ deletionRequestedAt: new Date().toISOString() }));
  await expect(page.getByRole('button', { name: loadMessages(language).cvFiles.panel.chooseFile })).toBeDisabled();
  await capture('cv-files/read-only');
});

test('export', async ({ app, page, language, capture, createUser }) => {
  const { cvFiles } = loadMessages(language);
  await app.open('/cv', await createUser({ seed: 'cv' }));
  await page.getByRole('button', { name: /export|dışa aktar/i }).click();
  await capture('cv-files/export');

  await page.route('**/file?*', (route) => route.abort());
  await page.getByRole('button', { name: cvFiles.export.pdf.share }).click();
  await expect(page.getByRole('dialog').getByRole('alert')).toBeVisible();
  await capture('cv-files/export-failed');
});
