import { expect, test } from '../support/fixtures.ts';
import { loadMessages } from '../support/messages.ts';
import { captureLoadingStates, closeSheet } from '../support/screenStates.ts';

test('skills', async ({ app, page, language, capture, createUser }) => {
  const { skills } = loadMessages(language);
  await app.open('/skills', await createUser({ seed: 'history', plan: 'premium' }));
  const topGap = page.getByRole('button', { name: /Power BI/ });
  await expect(topGap).toBeVisible();
  await capture('skills/gaps');
  await topGap.click();
  await capture('skills/edit');
  await closeSheet(page);
  await page.getByRole('button', { name: skills.formula.open }).click();
  await capture('skills/formula');
  await closeSheet(page);
  await page
    .getByRole('button', { name: /\d (more|tane daha)/ })
    .last()
    .click();
  await capture('skills/owned');
  for (const tab of ['decay', 'market']) {
    await page.getByRole('tab', { name: skills.tabs[tab] }).click();
    await capture(`skills/${tab}`);
  }
});

test('states', async ({ app, page, language, capture, createUser }) => {
  const { skills, common } = loadMessages(language);
  const state = { path: '/skills', apiPath: '/skills', name: 'skills/state' };
  await captureLoadingStates({ app, language, capture }, { ...state, user: await createUser() });
  await expect(page.getByText(skills.empty.noCv.title)).toBeVisible();
  await capture('skills/state-empty');
  await page.getByRole('tab', { name: skills.tabs.decay }).click();
  await capture('skills/state-no-decay');

  await app.setOffline(true);
  await page.getByRole('button', { name: skills.add }).click();
  const premiumField = page.getByRole('textbox', { name: skills.factors.premium });
  const saveButton = page.getByRole('button', { name: common.actions.save });
  await premiumField.fill('80');
  await saveButton.click();
  await capture('skills/add-invalid');
  await premiumField.fill('0,8');
  await page
    .getByRole('textbox', { name: skills.form.name })
    .fill('Uluslararası sürdürülebilirlik raporlamasında bağımsız güvence denetimi');
  await saveButton.click();
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await capture('skills/state-offline-long');
});
