import { fillSheet, pressButton, saveRemoteName, submitSheet } from '../support/cvEditorDriver.ts';
import { expect, test } from '../support/fixtures.ts';
import { loadMessages } from '../support/messages.ts';
import { captureLoadingStates, closeSheet } from '../support/screenStates.ts';

const SCHOOL = {
  tr: ['İktisat', 'Ege Üniversitesi', '2021 – 2025'],
  en: ['Economics', 'Ege University', '2021 – 2025'],
};
const INTERNSHIP = {
  tr: ['Finans Stajyeri', 'Toros Ambalaj', 'Haz 2024 – Ağu 2024', 'Tedarikçi faturalarını kontrol ettim.'],
  en: ['Finance Intern', 'Toros Ambalaj', 'Jun 2024 – Aug 2024', 'Checked supplier invoices.'],
};

test('editor without a CV', async ({ app, page, language, capture, createUser }) => {
  const { cvEditor } = loadMessages(language);
  const user = await createUser();
  await captureLoadingStates(
    { app, language, capture },
    { user, path: '/cv-editor', apiPath: '/cv-versions', name: 'cv-editor/editor' },
  );
  await expect(page.getByText(cvEditor.empty.title)).toBeVisible();
  await capture('cv-editor/editor-empty');
});

test('editor', async ({ app, page, language, capture, createUser }) => {
  const { cvEditor } = loadMessages(language);
  const user = await createUser({ seed: 'cv' });
  await app.open('/cv-editor', user);
  for (const mode of ['reorder', 'preview', 'edit']) {
    await page.getByRole('tab', { name: cvEditor.modes[mode] }).click();
    await page
      .getByText(/Marmara Gıda/)
      .first()
      .evaluate((element) => element.scrollIntoView({ block: 'center' }));
    await capture(`cv-editor/mode-${mode}`);
  }
  await pressButton(page, /420/);
  await capture('cv-editor/sheet-line');
  await pressButton(page, cvEditor.line.correct);
  await fillSheet(page, ['10000000146']);
  await capture('cv-editor/sheet-line-placement');
  await closeSheet(page);
  await pressButton(page, cvEditor.addSection);
  await capture('cv-editor/sheet-section');
  await closeSheet(page);
  await pressButton(page, cvEditor.deleteEntry.replace('{{label}}', ''));
  await capture('cv-editor/mode-edit-undo');
  await pressButton(page, cvEditor.discard.action);
  await capture('cv-editor/sheet-discard');
  await closeSheet(page);

  await saveRemoteName(user, 'Elif Kaya Demir');
  await pressButton(page, cvEditor.save);
  await expect(page.getByText(cvEditor.conflict.merge)).toBeVisible();
  await capture('cv-editor/sheet-conflict');
  await closeSheet(page);
  await app.setOffline(true);
  await page.getByText(cvEditor.conflict.notice).scrollIntoViewIfNeeded();
  await capture('cv-editor/mode-edit-outdated');
});

test('builder', async ({ app, page, language, capture, createUser }) => {
  const { cvEditor, cvStudio, common } = loadMessages(language);
  const captureStep = async (name) => {
    await expect(page.getByRole('heading', { name: cvEditor.builder.steps[name].title })).toBeVisible();
    await capture(`cv-editor/builder-${name}`);
    await pressButton(page, name === 'review' ? cvEditor.builder.finish : common.actions.continue);
  };
  const captureEntry = async (type, texts) => {
    await pressButton(page, cvEditor.entryTypes[type].add);
    await fillSheet(page, texts);
    await capture(`cv-editor/builder-sheet-${type}`);
    await submitSheet(page, common.actions.done);
  };

  await app.open('/cv-builder', await createUser({ email: `cagri.isik.${language}@example.com` }));
  await captureStep('language');
  await page.getByLabel(cvEditor.builder.contact.name).fill('Çağrı Işık');
  await captureStep('contact');
  await captureEntry('education', SCHOOL[language]);
  await captureStep('education');
  await captureEntry('internship', INTERNSHIP[language]);
  await captureStep('experience');
  for (const name of ['Excel', 'Power BI']) await page.getByRole('checkbox', { name }).click();
  await captureStep('skills');
  await page.getByRole('checkbox').first().click();
  await page.getByRole('radio', { name: 'B2' }).click();
  await captureStep('languages');
  await captureStep('review');
  await expect(page.getByRole('heading', { name: cvStudio.title })).toBeVisible();
});
