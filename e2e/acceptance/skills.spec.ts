import { expect, test } from '../support/fixtures.ts';

async function addGap(page, [name, premium, outlook, weeks]) {
  await page.getByRole('button', { name: 'Add a skill' }).click();
  for (const [label, text] of Object.entries({
    'Skill name': name,
    Premium: premium,
    Outlook: outlook,
    Weeks: weeks,
  })) {
    await page.getByRole('textbox', { name: label }).fill(text);
  }
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(page.getByRole('dialog')).toHaveCount(0);
}

test('acceptance check 7: skill B ranks above skill A, offline and after the sync', async ({
  app,
  page,
  createUser,
}) => {
  const user = await createUser();
  const rows = page.getByRole('button', { name: /Skill [AB]/ });
  const expectedRows = [/Skill B.*0\.27/, /Skill A.*0\.10/];
  await app.open('/skills', user);
  await expect(page.getByText('Your gaps come from your CV')).toBeVisible();

  await addGap(page, ['Skill A', '0.8', '0.5', '4']);
  await app.setOffline(true);
  await addGap(page, ['Skill B', '0,6', '0,9', '2']);
  await expect(rows).toHaveText(expectedRows);

  await app.setOffline(false);
  await expect.poll(async () => (await user.client.get('/skills')).body.items.length).toBe(2);
  await app.open('/skills', user);
  await expect(rows).toHaveText(expectedRows);
});

test.describe('with a known skill name typed', () => {
  test.beforeEach(async ({ app, page, createUser }) => {
    await app.open('/skills', await createUser());
    await page.getByRole('button', { name: 'Add a skill' }).click();
    await page.getByRole('textbox', { name: 'Skill name' }).fill('sql');
  });

  test('the form prefills its estimates', async ({ page }) => {
    await expect(page.getByRole('textbox', { name: 'Premium' })).toHaveValue('0.7');
  });

  test('the saved skill is ranked with an added market skill', async ({ page }) => {
    await page.getByRole('button', { name: 'Save' }).click();
    await page.getByRole('tab', { name: 'Market' }).click();
    await page.getByRole('button', { name: /Power BI.*Add/ }).click();
    await page.getByRole('tab', { name: 'Gaps' }).click();

    await expect(page.getByRole('button', { name: /Premium/ })).toHaveText([/Power BI/, /sql/]);
  });
});
