import { createApplication } from '../../backend/test/factories/tracker.ts';
import { dragCardOver } from '../support/board.ts';
import { expect, test } from '../support/fixtures.ts';
import { loadMessages } from '../support/messages.ts';
import { captureLoadingStates, closeSheet } from '../support/screenStates.ts';

test('board', async ({ app, page, language, capture, createUser }) => {
  const { tracker, common } = loadMessages(language);
  await app.open('/jobs?stage=applied', await createUser({ plan: 'pro', seed: 'history' }));
  const card = page.getByRole('button', { name: /Kuzey Sigorta/ });
  await expect(card).toBeInViewport();
  await capture('tracker/board');

  await app.setOffline(true);
  await dragCardOver(page, card, page.getByRole('tab', { name: tracker.shortStages.recruiter }));
  await capture('tracker/board-dragging');
  await page.mouse.up();
  await expect(page.getByText(tracker.card.pendingNote)).toBeInViewport();
  await capture('tracker/board-offline');
  await app.setOffline(false);

  await page.getByRole('tab', { name: tracker.shortStages.onsite }).click();
  await capture('tracker/board-empty-stage');

  await page.getByRole('button', { name: tracker.search.label }).click();
  await page.getByRole('textbox').fill('finan');
  await capture('tracker/search');
  await page.getByRole('textbox').fill('xyz');
  await capture('tracker/search-empty');
  await page.getByRole('button', { name: tracker.search.close }).click();

  await page.getByRole('button', { name: tracker.funnel.title }).click();
  await capture('tracker/funnel');
  await page.getByRole('dialog').getByRole('button', { name: tracker.closed.title }).click();
  await capture('tracker/closed');
  await page.getByRole('radio', { name: tracker.outcomes.accepted }).click();
  await capture('tracker/closed-empty');
  await page.getByRole('button', { name: common.actions.goBack }).click();

  await page.getByRole('button', { name: tracker.add.title, exact: true }).click();
  await capture('tracker/add');
  await page.getByRole('button', { name: tracker.add.manual }).click();
  // Focusing an input that is still below the screen would make the browser scroll the sheet's container.
  await expect(page.getByRole('button', { name: tracker.add.submit })).toBeInViewport({ ratio: 1 });
  await page.getByRole('textbox', { name: tracker.fields.company }).fill('Toros Kimya');
  await page.getByRole('button', { name: tracker.add.submit }).click();
  await capture('tracker/add-form');
});

test('detail', async ({ app, page, language, capture, createUser }) => {
  const { tracker, common } = loadMessages(language);
  await app.open('/jobs?stage=recruiter', await createUser({ plan: 'pro', seed: 'history' }));
  await page.getByRole('button', { name: /Boğaziçi Enerji/ }).click();
  await expect(page.getByRole('heading', { name: tracker.detail.history })).toBeVisible();
  await capture('tracker/detail');

  const buttonNamesBySheet = {
    stage: tracker.stagePicker.title,
    event: /14[.:]00/,
    cv: tracker.cv.title,
    contact: 'Selin Aydın',
    draft: tracker.draft.title,
    notes: tracker.notes.edit,
    menu: common.actions.more,
  };
  for (const [sheet, name] of Object.entries(buttonNamesBySheet)) {
    await page.getByRole('button', { name }).click();
    await capture(`tracker/detail-${sheet}`);
    await closeSheet(page);
  }
  await page.getByRole('button', { name: tracker.stagePicker.title }).click();
  await page.getByRole('radio', { name: tracker.outcomes.rejected }).click();
  await expect(page.getByRole('button', { name: tracker.nextStep.reopen })).toBeVisible();
  await capture('tracker/detail-closed');
  await page.getByRole('button', { name: common.actions.more }).click();
  await page.getByRole('dialog').getByRole('button', { name: common.actions.edit }).click();
  await capture('tracker/detail-edit');
});

test('states', async ({ app, page, language, capture, createUser }) => {
  const { tracker, common } = loadMessages(language);
  const user = await createUser();
  await captureLoadingStates(
    { app, language, capture },
    { user, path: '/jobs', apiPath: '/applications', name: 'tracker/state' },
  );
  await expect(page.getByText(tracker.empty.title)).toBeVisible();
  await capture('tracker/state-empty');

  await createApplication(user, {
    company: 'Güneydoğu Anadolu Yenilenebilir Enerji Üretim ve Dağıtım Sanayi Ticaret Anonim Şirketi',
    role: 'Bütçe, Raporlama ve Uluslararası Konsolidasyondan Sorumlu Kıdemli Finansal Planlama Yöneticisi',
    sourceUrl: `https://kariyer.example.com/ilan/${'finansal-planlama-'.repeat(8)}`,
    notes: 'Ekip dört kişi, haftada iki gün ofis. '.repeat(12),
  });
  await user.client.post('/account/deletion').send({}).expect(200);
  await page.reload();
  const card = page.getByRole('button', { name: /Güneydoğu/ });
  await expect(card).toBeVisible();
  await capture('tracker/state-long-read-only');
  await card.click();
  await capture('tracker/state-long-detail');

  await app.open('/applications/unknown');
  await expect(page.getByText(common.errors.not_found.title)).toBeVisible();
  await capture('tracker/state-not-found');
});

test('read-only board', async ({ app, page, language, capture, createUser }) => {
  const user = await createUser({ plan: 'pro', seed: 'history' });
  await user.client.post('/account/deletion').expect(200);
  await app.open('/jobs?stage=applied', user);
  await expect(page.getByRole('alert').getByText(loadMessages(language).account.deletion.bannerTitle)).toBeVisible();
  await expect(page.getByRole('button', { name: /Kuzey Sigorta/ })).toBeInViewport();
  await capture('tracker/board-read-only');
});
