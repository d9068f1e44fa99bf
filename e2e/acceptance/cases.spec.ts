import { CASE_ANSWERS } from '../../backend/test/factories/cases.ts';
import { expect, test } from '../support/fixtures.ts';

test('a Pro user answers a case, learns the wrong figure and revises the answer', async ({ app, page, createUser }) => {
  const answerField = page.getByRole('textbox', { name: 'Your answer' });
  const gradeButton = page.getByRole('button', { name: 'Grade my answer' });
  await app.open('/coach', await createUser({ plan: 'pro' }));
  await page.getByRole('button', { name: /^Case practice/ }).click();
  await page.getByRole('button', { name: 'Open the case' }).click();

  await answerField.fill(CASE_ANSWERS.wrong.en);
  await gradeButton.click();
  await expect(page.getByText('“138,800 TL” is wrong.')).toBeVisible();

  await page.getByRole('button', { name: 'Revise my answer' }).click();
  await expect(answerField).toHaveValue(CASE_ANSWERS.wrong.en);
  await answerField.fill(CASE_ANSWERS.strong.en);
  await gradeButton.click();
  await page.getByRole('button', { name: 'Choose another case' }).click();
  await expect(page.getByText('You have answered 1 of 12 cases.')).toBeVisible();
});

test('a case draft survives an offline restart', async ({ app, page, createUser }) => {
  const answerField = page.getByRole('textbox', { name: 'Your answer' });
  await app.open('/cases/kefir-launch', await createUser({ plan: 'pro' }));
  await answerField.fill('Volume is 1.44 million litres.');
  await expect.poll(app.readStorage).toContain('Shelf price per litre');

  await app.setOffline(true);
  await page.reload();

  await expect(answerField).toHaveValue('Volume is 1.44 million litres.');
  await expect(page.getByRole('button', { name: 'Needs connection' })).toBeDisabled();
});
