import { POSTING_TEXTS } from '../../backend/test/factories/postingText.ts';
import { expect, test } from '../support/fixtures.ts';

test('acceptance check 5: a 500-character posting gives a score, keywords and three questions', async ({
  app,
  page,
  createUser,
}) => {
  const postingText = POSTING_TEXTS.budgetManager.en.padEnd(500, '\nApply with a recent CV by the end of the month.');
  await app.open('/postings/new', await createUser({ seed: 'cv' }));

  await page.getByLabel('Posting text').fill(postingText);
  await page.getByRole('button', { name: 'Analyse' }).click();

  expect(postingText).toHaveLength(500);
  await expect(page.getByRole('img', { name: /^CV match: [1-9]\d%$/ })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Excel: In your CV' })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Consolidation: Not in your CV' })).toBeVisible();
  await expect(page.getByRole('list', { name: 'Ask before you apply' }).getByRole('listitem').nth(2)).toBeVisible();
});

test('saving a posting that names no company asks for it first', async ({ app, page, createUser }) => {
  const user = await createUser();
  const postingText = 'Five years of experience with Excel and Power BI are required for this position.';
  const { body: job } = await user.client.post('/jobs').send({ postingText });
  await app.open(`/postings/${job.id}`, user);

  await page.getByRole('button', { name: 'Save to tracker' }).click();
  await page.getByRole('textbox', { name: 'Company' }).fill('Trakya Un');
  await page.getByRole('button', { name: 'Save', exact: true }).click();

  await expect
    .poll(async () => (await user.client.get('/applications')).body.items)
    .toMatchObject([{ jobId: job.id, company: 'Trakya Un' }]);
});
