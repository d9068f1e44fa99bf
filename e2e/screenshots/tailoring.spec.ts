import { CV_TEXTS } from '../../backend/test/factories/cvText.ts';
import { createApplicant } from '../../backend/test/factories/tailoring.ts';
import { POSTING_TEXTS } from '../../backend/test/factories/postingText.ts';
import { expect } from '../support/fixtures.ts';
import { loadMessages } from '../support/messages.ts';
import { test } from '../support/modelFixtures.ts';

const INVENTIONS = { tr: 'Anadolu Denetim’de 12 kişilik ekip yönettim.', en: 'Led a team of 12 at Anadolu Denetim.' };
const UNRELATED_POSTINGS = {
  tr: 'Aranan nitelikler: Python, Kubernetes ve Docker konularında deneyimli.',
  en: 'Requirements: hands-on experience with Python, Kubernetes and Docker.',
};

test('tailored variant', async ({ app, page, model, language, capture, createUser }) => {
  const { tailoring } = loadMessages(language);
  const user = await createApplicant(await createUser({ plan: 'standard' }));
  model.setReplies({ json: { suggestions: [{ lineId: user.getLineId('SAP FI'), text: INVENTIONS[language] }] } });
  await app.open(`/postings/${user.jobId}/tailor`, user);
  await expect(page.getByText(INVENTIONS[language])).toBeVisible();
  await capture('tailoring/changes');

  await page.getByRole('switch', { name: tailoring.kinds.reword }).first().click();
  await capture('tailoring/change-off');
  await page.getByText(tailoring.panes.document).click();
  await capture('tailoring/document');

  await createApplicant(user, { cvText: CV_TEXTS[language].replace('Logo', 'Power BI') });
  await page.reload();
  await expect(page.getByText(tailoring.outdated.title)).toBeVisible();
  await app.setOffline(true);
  await capture('tailoring/outdated-offline');
});

test('tailoring without a result', async ({ app, page, model, language, capture, createUser }) => {
  const { tailoring, common } = loadMessages(language);
  const user = await createApplicant(await createUser(), { postingText: UNRELATED_POSTINGS[language] });
  model.setReplies({ isHanging: true }, { json: { suggestions: [] } });
  await app.open(`/postings/${user.jobId}/tailor`, user);
  await expect(page.getByText(tailoring.start.progress)).toBeVisible();
  await capture('tailoring/loading');

  await page.getByText(common.errors.coach_timeout.title).waitFor();
  await capture('tailoring/timed-out');

  await page.getByRole('button', { name: common.actions.retry }).click();
  await expect(page.getByText(tailoring.noChanges.title)).toBeVisible();
  await capture('tailoring/no-changes');
});

test('tailoring at the limit', async ({ app, page, capture, createUser }) => {
  const user = await createApplicant(await createUser({ usage: { tailoredCvs: 1 } }));
  await app.open(`/postings/${user.jobId}/tailor`, user);
  await expect(page.getByText('1 / 1')).toBeVisible();
  await capture('tailoring/at-limit');
});

test('tailoring without a CV, then read-only', async ({ app, page, language, capture, createUser }) => {
  const { tailoring } = loadMessages(language);
  const user = await createUser();
  const { body: job } = await user.client.post('/jobs').send({ postingText: POSTING_TEXTS.budgetManager[language] });
  await app.open(`/postings/${job.id}/tailor`, user);
  await expect(page.getByText(tailoring.noCv.title)).toBeVisible();
  await capture('tailoring/no-cv');

  const { body: lockedUser } = await user.client.post('/account/deletion').send({});
  await app.open(`/postings/${job.id}/tailor`, { ...user, ...lockedUser });
  await expect(page.getByRole('button', { name: tailoring.start.action })).toBeDisabled();
  await capture('tailoring/read-only');
});

test('cover letter', async ({ app, page, model, language, capture, createUser }) => {
  const { tailoring, common } = loadMessages(language);
  const { letter } = tailoring;
  const user = await createApplicant(await createUser());
  model.setReplies({ isHanging: true }, { json: { paragraphs: [] } });
  await app.open(`/postings/${user.jobId}/cover-letter`, user);
  await page.getByText(common.errors.coach_timeout.title).waitFor();
  await capture('tailoring/letter-timed-out');
  await page.getByRole('button', { name: common.actions.retry }).click();
  await expect(page.getByText(letter.advice)).toBeVisible();
  await capture('tailoring/letter');

  await page.getByRole('button', { name: letter.rewrite }).click();
  await expect(page.getByText(letter.rewriteTitle)).toBeVisible();
  await capture('tailoring/letter-rewrite');
});
