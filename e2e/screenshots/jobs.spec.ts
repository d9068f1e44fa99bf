import { createJob } from '../../backend/src/services/jobs/jobs.ts';
import { POSTING_TEXTS } from '../../backend/test/factories/postingText.ts';
import { seedJobs } from '../../dev/server/seed/jobs.ts';
import { expect, test } from '../support/fixtures.ts';
import { excludeInert } from '../support/locators.ts';
import { loadMessages } from '../support/messages.ts';
import { mockTimeout } from '../support/mockTimeout.ts';
import { captureLoadingStates, closeSheet } from '../support/screenStates.ts';

const LONG_POSTING_TEXT = `Kıdemli Uluslararası Finansal Raporlama ve Konsolidasyon Müdür Yardımcısı
Güneydoğu Anadolu Yenilenebilir Enerji Yatırımları Sanayi ve Ticaret Anonim Şirketi
Aranan Nitelikler
En az 12 yıl deneyimli, yüksek lisans mezunu
Uluslararası Finansal Raporlama Standartları, transfer fiyatlandırması ve enflasyon muhasebesi bilen
Netsis, Luca veya SAP kullanabilen
Çok iyi derecede Almanca bilen
Kahramanmaraş, Şanlıurfa veya Gaziantep'te ikamet eden
Tercihen B sınıfı ehliyeti olan
Erkek adaylar için askerliğini tamamlamış`;

test('new posting', async ({ app, page, language, capture, createUser }) => {
  const { jobs, common } = loadMessages(language);
  const analyzeButton = page.getByRole('button', { name: jobs.new.analyze, exact: true });
  await app.open('/jobs?pane=postings', await createUser());
  await expect(page.getByText(jobs.list.emptyTitle)).toBeVisible();
  await capture('jobs/list-empty');

  await page.getByRole('button', { name: jobs.list.add }).last().click();
  await expect(analyzeButton).toBeVisible();
  await capture('jobs/new-empty');

  await mockTimeout(page, '/jobs');
  await page
    .getByLabel(jobs.new.postingText)
    .fill(POSTING_TEXTS.budgetManager[language].split('\n').slice(2).join('\n'));
  await analyzeButton.click();
  await expect(page.getByText(common.errors.coach_timeout.title)).toBeVisible();
  await capture('jobs/new-timed-out');

  await page.getByRole('button', { name: common.actions.cancel }).click();
  await app.setOffline(true);
  await expect(excludeInert(page.getByText(common.states.needsConnection))).toBeVisible();
  await capture('jobs/new-offline');

  await app.setOffline(false);
  await analyzeButton.click();
  await expect(page.getByRole('button', { name: jobs.detail.addCv })).toBeVisible();
  await capture('jobs/result-no-cv');

  await page.getByRole('button', { name: jobs.detail.save }).click();
  await expect(page.getByText(jobs.detail.namesMissing)).toBeVisible();
  await capture('jobs/save-unnamed');
});

test('result and its sheets', async ({ app, page, language, capture, createUser }) => {
  const { jobs, common } = loadMessages(language);
  const clickButton = (name: string) => page.getByRole('button', { name }).first().click();
  const sharedText = `${POSTING_TEXTS.budgetManager[language]}\nhttps://jobs.example/42`;
  await app.open(`/?sharedText=${encodeURIComponent(sharedText)}`, await createUser({ seed: 'cv' }));
  await page.getByRole('button', { name: jobs.new.analyze, exact: true }).click();
  await expect(page.getByText(jobs.keywords.title)).toBeVisible();
  await capture('jobs/result');

  await clickButton(`Excel: ${jobs.keywords.matched}`);
  await capture('jobs/keyword-matched');
  await closeSheet(page);
  await clickButton(jobs.keywords.missing);
  await capture('jobs/keyword-missing');
  await closeSheet(page);

  await clickButton(jobs.detail.postingText);
  await capture('jobs/posting-text');
  await closeSheet(page);

  await clickButton(common.actions.more);
  await capture('jobs/menu');
  await clickButton(jobs.detail.edit);
  await expect(page.getByRole('textbox').first()).toBeVisible();
  await capture('jobs/edit');
  await closeSheet(page);
  await clickButton(common.actions.more);
  await clickButton(jobs.detail.delete);
  await expect(page.getByText(loadMessages(language).tracker.deleteJob.message)).toBeVisible();
  await capture('jobs/delete');
});

test('list and long content', async ({ app, page, language, capture, createUser }) => {
  const { jobs, common } = loadMessages(language);
  const user = await createUser({ seed: 'cv' });
  await seedJobs(user.context);
  const job = await createJob(user.context, { postingText: LONG_POSTING_TEXT });
  await app.open('/jobs?pane=postings', user);
  await expect(page.getByText(job.role)).toBeVisible();
  await capture('jobs/list');

  await page.getByText(job.role).click();
  await expect(page.getByRole('heading', { name: jobs.keywords.title, exact: true })).toBeVisible();
  await capture('jobs/result-long');

  await app.setOffline(true);
  await expect(page.getByText(common.sync.offline).last()).toBeVisible();
  await page.getByText(jobs.detail.conditions, { exact: true }).scrollIntoViewIfNeeded();
  await capture('jobs/result-long-offline');
});

test('read-only account and deleted posting', async ({ app, page, language, capture, createUser }) => {
  const { jobs, common } = loadMessages(language);
  await app.open('/postings/new', await createUser({ deletionRequestedAt: new Date().toISOString() }));
  await expect(page.getByRole('button', { name: jobs.new.analyze })).toBeDisabled();
  await capture('jobs/new-read-only');

  const id = crypto.randomUUID();
  await captureLoadingStates(
    { app, language, capture },
    {
      user: await createUser(),
      path: `/postings/${id}`,
      apiPath: `/jobs/${id}`,
      name: 'jobs/result',
    },
  );
  await expect(page.getByText(common.errors.not_found.title)).toBeVisible();
  await capture('jobs/result-not-found');
});
