import { createApplicant } from '../../backend/test/factories/tailoring.ts';
import { expect } from '../support/fixtures.ts';
import { test } from '../support/modelFixtures.ts';

test('acceptance check 3: a suggestion with a new employer is removed', async ({ app, page, model, createUser }) => {
  const user = await createApplicant(await createUser({ plan: 'standard' }));
  const invention = 'Reconciled bank and customer accounts at Anadolu Denetim.';
  const rewording = 'Cut overdue receivables by 27% within eight months.';
  const suggestions = [
    { lineId: user.getLineId('Reconciled'), text: invention },
    { lineId: user.getLineId('overdue'), text: rewording },
  ];
  model.setReplies({ json: { suggestions } });
  await app.open(`/postings/${user.jobId}`, user);

  await page.getByRole('button', { name: 'Tailor CV' }).click();

  await expect(page.getByText(invention).locator('..')).toContainText('Removed: not in your CV');
  await expect(page.getByRole('switch', { name: `Reworded: ${rewording}` })).toBeChecked();
  const { body } = await user.client.get(`/jobs/${user.jobId}/tailoring`);
  expect(JSON.stringify(body.cvVersion.lines)).toContain(rewording);
  expect(JSON.stringify(body.cvVersion.lines)).not.toContain('Anadolu');
});

test('acceptance check 4: the 31st tailoring opens the upgrade sheet', async ({ app, page, createUser }) => {
  const user = await createApplicant(await createUser({ plan: 'standard', usage: { tailoredCvs: 30 } }));
  await app.open(`/postings/${user.jobId}`, user);

  await page.getByRole('button', { name: 'Tailor CV' }).click();

  await expect(page.getByText('No tailored CVs left this month')).toBeVisible();
  await expect(page.getByText('30 / 30')).toBeVisible();
  expect((await user.client.get('/usage')).body.tailoredCvs).toBe(30);
});

test('a timeout counts nothing and the retry counts once', async ({ app, page, model, createUser }) => {
  const user = await createApplicant(await createUser());
  model.setReplies({ isHanging: true }, { json: { suggestions: [] } });
  await app.open(`/postings/${user.jobId}/tailor`, user);
  await page.getByText('No answer within 30 seconds').waitFor();
  expect((await user.client.get('/usage')).body.tailoredCvs).toBe(0);

  await page.getByRole('button', { name: 'Try again' }).click();

  await expect(page.getByRole('button', { name: 'Save version' })).toBeVisible();
  expect((await user.client.get('/usage')).body.tailoredCvs).toBe(1);
});
