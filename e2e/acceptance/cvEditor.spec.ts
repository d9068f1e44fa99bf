import { findActiveCv } from '../../backend/src/services/cv-studio/versions.ts';
import { fillSheet, pressButton, saveRemoteName, submitSheet } from '../support/cvEditorDriver.ts';
import { expect, test } from '../support/fixtures.ts';

const WEAK_BULLET = 'Responsible for the month-end close.';
const STRONG_BULLET = 'Cut the month-end close from 9 days to 5.';

async function completeForm(page, buttonName, texts) {
  await pressButton(page, buttonName);
  await fillSheet(page, texts);
  await submitSheet(page, 'Done');
}

async function listActiveTexts(user, section) {
  const cv = await findActiveCv(user.context);
  return cv.lines.filter((line) => line.section === section).map(({ text }) => text);
}

test('offline edits survive a restart and become a child version', async ({ app, page, createUser }) => {
  const user = await createUser({ seed: 'cv' });
  const parent = await findActiveCv(user.context);
  await app.open('/cv-editor', user);
  await completeForm(page, WEAK_BULLET, [STRONG_BULLET]);
  await app.setOffline(true);
  await pressButton(page, 'Add a section');
  await completeForm(page, 'Certifications', ['SPL Level 1']);
  await pressButton(page, 'Helped with the budgeting process.');
  await pressButton(page, 'Change kind or section');
  await page
    .getByRole('dialog')
    .getByRole('button', { name: /^Section/ })
    .click();
  await page.getByRole('radio', { name: 'Additional information' }).click();
  await submitSheet(page, 'Done');
  await page.getByRole('tab', { name: 'Reorder' }).click();
  await pressButton(page, 'Move up: Finance Specialist · Ege');

  await page.reload();
  await pressButton(page, 'Save as a new version');
  await app.setOffline(false);

  await expect.poll(async () => (await findActiveCv(user.context)).parentId).toBe(parent.id);
  const experience = await listActiveTexts(user, 'experience');
  expect(experience[1]).toBe('Finance Specialist');
  expect(experience).toContain(STRONG_BULLET);
  expect(await listActiveTexts(user, 'certifications')).toEqual(['CERTIFICATIONS', 'SPL Level 1']);
  expect(await listActiveTexts(user, 'other')).toEqual([
    'ADDITIONAL INFORMATION',
    'Helped with the budgeting process.',
  ]);
});

test('a draft is merged with a version from another phone', async ({ app, page, createUser }) => {
  const user = await createUser({ seed: 'cv' });
  await app.open('/cv-editor', user);
  await completeForm(page, WEAK_BULLET, [STRONG_BULLET]);
  await saveRemoteName(user, 'Elif Kaya Demir');

  await pressButton(page, 'Save as a new version');
  await submitSheet(page, 'Keep both and save');

  await expect.poll(() => listActiveTexts(user, 'experience')).toContain(STRONG_BULLET);
  expect(await listActiveTexts(user, 'header')).toContain('Elif Kaya Demir');
});

test('a graduate builds a first CV during onboarding', async ({ app, page, createUser }) => {
  const user = await createUser({ seed: 'none' });
  await app.open('/', user);
  await page.getByRole('radio', { name: 'Finance', exact: true }).click();
  for (const name of [/^0 years/, 'İstanbul', 'First job']) await page.getByRole('radio', { name }).click();
  await pressButton(page, 'Continue');
  await pressButton(page, 'No CV yet?');

  await page.getByRole('radio', { name: /^English/ }).click();
  await page.getByLabel('Full name').fill('Çağrı Işık');
  await page.getByLabel('Phone').fill('0532 000 00 00');
  await pressButton(page, 'Continue');
  await completeForm(page, 'Add a school', ['Economics', 'Ege University', '2021-2025']);
  await pressButton(page, 'Continue');
  await completeForm(page, 'Add an internship', [
    'Finance Intern',
    'Toros Ambalaj',
    '06/2024 - 08/2024',
    'Checked 40 invoices a week in Excel.',
  ]);
  await app.open('/');
  await pressButton(page, 'No CV yet?');
  await pressButton(page, 'Continue');
  await page.getByRole('checkbox', { name: 'Excel' }).click();
  await pressButton(page, 'Continue');
  await page.getByRole('checkbox', { name: 'English' }).click();
  await page.getByRole('radio', { name: 'B2' }).click();
  await pressButton(page, 'Continue');
  await pressButton(page, 'Save my CV');

  await expect(page.getByText(/Your CV’s ATS score is \d+/)).toBeVisible();
  const cv = await findActiveCv(user.context);
  expect(cv).toMatchObject({
    origin: 'builder',
    language: 'en',
    title: 'Çağrı Işık CV',
    report: { points: { structure: 20 } },
  });
  expect(await listActiveTexts(user, 'summary')).toContain(
    'Studied Economics at Ege University. Interned at Toros Ambalaj. Skills include Excel.',
  );
  await pressButton(page, 'Go to today’s step');
  await expect(page.getByRole('tab', { name: 'Today', selected: true })).toBeVisible();
});
