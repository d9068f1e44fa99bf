import { Document, Packer, Paragraph } from 'docx';
import { CV_TEXTS } from '../../backend/test/factories/cvText.ts';
import { chooseFile } from '../support/chooseFile.ts';
import { expect, test } from '../support/fixtures.ts';
import { signInWithCode } from '../support/signIn.ts';

async function selectOptions(page, ...names) {
  for (const name of names) await page.getByRole('radio', { name, exact: true }).click();
}

async function uploadCv(page) {
  const children = CV_TEXTS.en.split('\n').map((line) => new Paragraph(line));
  const buffer = await Packer.toBuffer(new Document({ sections: [{ children }] }));
  await chooseFile(page, 'Choose a file', buffer, 'Elif_Kaya_CV.docx');
}

test('acceptance check 1: a new account gets a grade, a pay band and a daily action', async ({
  app,
  page,
  backend,
}) => {
  await app.open('/sign-in');
  await signInWithCode(page, backend, 'new.account@example.com');

  await selectOptions(page, 'Finance', '6 years', 'İstanbul', /New job/);
  await page.getByRole('button', { name: 'Continue' }).click();
  await uploadCv(page);
  await expect(page.getByText('Senior Specialist', { exact: true })).toBeVisible();
  const band = await page.getByText(/^₺[\d,]+ – ₺[\d,]+$/).innerText();
  await page.getByRole('button', { name: 'Go to today’s step' }).click();

  await expect(page.getByRole('tab', { name: 'Today', selected: true })).toBeVisible();
  await expect(page.getByText('G4').first()).toBeVisible();
  await expect(page.getByText(band)).toBeVisible();
  await expect(page.getByRole('button', { name: 'Fix the line' })).toBeVisible();
});

test('the first fix is accepted within 12 taps of signing in', async ({ app, page, createUser }) => {
  await app.open('/', await createUser({ seed: 'none' }));
  let tapCount = 0;
  await page.exposeFunction('countTap', () => (tapCount += 1));
  await page.evaluate(() => addEventListener('pointerdown', () => globalThis.countTap(), { capture: true }));

  await selectOptions(page, 'Finance', '6 years', 'İstanbul', /New job/);
  await page.getByRole('button', { name: 'Continue' }).click();
  await uploadCv(page);
  await page.getByRole('button', { name: 'Go to today’s step' }).click();
  await page.getByRole('button', { name: 'Fix the line' }).click();
  for (const [name, dayCount] of Object.entries({ Before: '9', After: '5' })) {
    await page.getByRole('textbox', { name }).click();
    await page.keyboard.type(dayCount);
  }
  await page.getByRole('button', { name: 'Accept' }).click();

  await expect(page.getByText('New version saved')).toBeVisible();
  expect(tapCount).toBeGreaterThan(0);
  expect(tapCount).toBeLessThanOrEqual(12);
});

test('a switcher’s answers survive a restart', async ({ app, page, createUser }) => {
  const user = await createUser({ seed: 'none' });
  await app.open('/', user);
  await selectOptions(page, 'Sales', '3 years');

  await app.open('/');
  await page.getByRole('textbox').fill('ESKISEHIR');
  await selectOptions(page, 'Eskişehir', /Career switch/, 'Data and analytics');
  await page.getByRole('button', { name: 'Continue' }).click();
  await page.getByRole('button', { name: 'Skip for now' }).click();
  await page.getByRole('button', { name: 'Go to today’s step' }).click();

  await expect(page.getByRole('tab', { name: 'Today', selected: true })).toBeVisible();
  expect((await user.client.get('/onboarding-profile')).body).toMatchObject({
    function: 'sales',
    yearsExp: 3,
    city: 'Eskişehir',
    targetFunction: 'data',
  });
});
