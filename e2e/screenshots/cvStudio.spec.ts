import { CV_TEXTS } from '../../backend/test/factories/cvText.ts';
import { expect, test } from '../support/fixtures.ts';
import { loadMessages } from '../support/messages.ts';
import { captureLoadingStates, closeSheet } from '../support/screenStates.ts';

test('loading, error and read-only', async ({ app, page, language, capture, createUser }) => {
  const { cvStudio } = loadMessages(language);
  const user = await createUser({ seed: 'cv', deletionRequestedAt: new Date().toISOString() });
  await captureLoadingStates(
    { app, language, capture },
    { user, path: '/cv', apiPath: '/cv-versions', name: 'cv-studio/tab' },
  );
  await expect(page.getByRole('button', { name: cvStudio.fixNext })).toBeVisible();
  await capture('cv-studio/read-only');
});

test('tabs', async ({ app, page, language, capture, createUser }) => {
  const { tabs, fixNext, skim } = loadMessages(language).cvStudio;
  await app.open('/cv', await createUser({ seed: 'cv' }));
  await expect(page.getByRole('button', { name: fixNext })).toBeVisible();
  for (const tab of ['ats', 'numbers', 'versions', 'skim']) {
    await page.getByRole('tab', { name: tabs[tab] }).click();
    await capture(`cv-studio/tab-${tab}`);
  }

  await page.getByRole('button', { name: skim.play }).click();
  await expect(page.getByRole('button', { name: skim.stop })).toBeAttached();
  await expect(page.getByText(/^Excel, SAP FI/).first()).toBeInViewport();
  await capture('cv-studio/replay');
});

test('evidence', async ({ app, page, language, capture, createUser }) => {
  const { cvStudio } = loadMessages(language);
  await app.open('/cv', await createUser({ seed: 'cv' }));
  for (const [component, label] of Object.entries(cvStudio.score.components)) {
    await page.getByRole('button', { name: new RegExp(`^${label}: \\d`) }).click();
    await expect(page.getByRole('dialog')).toBeVisible();
    await capture(`cv-studio/evidence-${component}`);
    await closeSheet(page);
  }
});

test('number fix', async ({ app, page, language, capture, createUser }) => {
  const { fix, fixNext } = loadMessages(language).cvStudio;
  await app.open('/cv', await createUser({ seed: 'cv' }));
  await page.getByRole('button', { name: fixNext }).click();
  await page.getByRole('textbox', { name: fix.fields.before }).fill('9');
  await page.getByRole('button', { name: fix.accept }).click();
  await expect(page.getByText(fix.errors.required)).toBeVisible();
  await capture('cv-studio/fix-number-missing');

  await page.getByRole('textbox', { name: fix.fields.after }).fill('5');
  await capture('cv-studio/fix-number');

  await page.getByRole('button', { name: fix.unknown }).click();
  await app.setOffline(true);
  await capture('cv-studio/fix-number-unknown-offline');
});

const FIX_SELECTORS = {
  rewrite: (fix) => fix.kind === 'clarity' && fix.hasRewrite,
  reword: (fix) => fix.kind === 'clarity' && !fix.hasRewrite,
  move: (fix) => fix.kind === 'skim',
  keyword: (fix) => fix.kind === 'keyword',
};

test('other fixes', async ({ app, page, language, capture, createUser }) => {
  const user = await createUser({ seed: 'cv' });
  const { body: fixes } = await user.client.get('/cv-fixes');
  for (const [name, isSelected] of Object.entries(FIX_SELECTORS)) {
    await app.open(`/cv?fixId=${fixes.items.find(isSelected).id}`, user);
    await expect(page.getByRole('dialog')).toBeVisible();
    await capture(`cv-studio/fix-${name}`);
  }
  await page.getByRole('button', { name: loadMessages(language).cvStudio.fix.confirmSkill }).click();
  await capture('cv-studio/fix-keyword-placement');
});

test('stale fix', async ({ app, page, language, capture, createUser }) => {
  const { fix } = loadMessages(language).cvStudio;
  const user = await createUser({ seed: 'cv' });
  const { id } = (await user.client.get('/cv-fixes')).body.items.find(FIX_SELECTORS.rewrite);
  await app.open(`/cv?fixId=${id}`, user);
  await page.getByRole('button', { name: fix.editText }).click();
  await capture('cv-studio/fix-edited');

  await user.client.post(`/cv-fixes/${id}/accept`).send({ text: 'Reworded on another phone.' });
  await page.getByRole('button', { name: fix.accept }).click();
  await expect(page.getByText(fix.staleTitle)).toBeVisible();
  await capture('cv-studio/fix-stale');
  await page.getByRole('button', { name: fix.showCurrentCv }).click();
  await expect(page.getByRole('dialog')).toHaveCount(0);
});

test('version', async ({ app, page, language, capture, createUser }) => {
  const {
    cvStudio: { versions, unscored },
    common,
  } = loadMessages(language);
  await app.open('/cv?tab=versions', await createUser({ seed: 'cv' }));
  await page.getByRole('button', { name: `${versions.origins.edit} ·` }).click();
  await expect(page.getByRole('button', { name: versions.restore })).toBeVisible();
  await capture('cv-studio/version');

  await page.getByRole('tab', { name: versions.views.parent }).click();
  await capture('cv-studio/version-diff');

  await page.getByRole('button', { name: versions.rename }).click();
  await page
    .getByRole('textbox')
    .fill('Uluslararası bağımsız denetim ve danışmanlık şirketleri için hazırlanan uzun sürüm');
  await capture('cv-studio/version-rename');
  await page.getByRole('button', { name: common.actions.save }).click();

  await app.setOffline(true);
  await page.getByRole('button', { name: versions.restore }).click();
  await expect(page.getByText(unscored)).toBeVisible();
  await capture('cv-studio/restored-offline');
});

test('first CV', async ({ app, page, language, capture, createUser }) => {
  const { cvStudio, cvFiles, common } = loadMessages(language);
  await app.open('/cv', await createUser());
  await expect(page.getByText(cvStudio.noCv)).toBeVisible();
  await capture('cv-studio/empty');

  await page.getByRole('button', { name: cvFiles.panel.paste }).click();
  await page.getByRole('textbox').fill(`${CV_TEXTS[language]}\nKan grubu: A Rh+`);
  await page.getByRole('dialog').getByRole('button').last().click();
  await expect(page.getByText(cvStudio.fixNext)).toBeVisible();
  await expect(page.getByRole('textbox')).toBeHidden();
  await capture('cv-studio/first-import-notice');

  await page.getByRole('dialog').getByRole('button').last().click();
  await page.getByRole('button', { name: common.actions.edit, exact: true }).click();
  await capture('cv-studio/edit-menu');
});
