import { addLogEntry } from '../../backend/src/services/logbook/logEntries.ts';
import { seedLogbook } from '../../dev/server/seed/logbook.ts';
import { expect, test } from '../support/fixtures.ts';
import { loadMessages } from '../support/messages.ts';
import { captureLoadingStates, closeSheet } from '../support/screenStates.ts';

test('logbook', async ({ app, page, language, capture, createUser }) => {
  const { logbook, common } = loadMessages(language);
  const user = await createUser();
  await seedLogbook(user.context);
  await app.open('/logbook', user);
  await page.getByRole('button', { name: /₺99/ }).click();
  await capture('logbook/edit');
  await closeSheet(page);
  await capture('logbook/timeline');

  await app.setOffline(true);
  await page.getByRole('button', { name: logbook.add }).click();
  await page.getByRole('textbox', { name: logbook.form.amount }).fill('85.00.0');
  await page.getByRole('button', { name: common.actions.save }).click();
  await capture('logbook/add-invalid');
  await page.getByRole('tab', { name: logbook.types.course }).click();
  await page.getByLabel(logbook.form.titles.course).fill('Power BI');
  await page.getByRole('button', { name: common.actions.save }).click();
  await expect(page.getByText(common.states.pending)).toBeVisible();
  await capture('logbook/offline');

  await user.client.post('/account/deletion').send({}).expect(200);
  await app.setOffline(false);
  await expect(page.getByRole('button', { name: common.sync.review })).toBeVisible();
  await capture('logbook/read-only-rejected');
  await page.getByRole('button', { name: common.sync.review }).click();
  await capture('logbook/rejected-edit');
});

test('states', async ({ app, page, language, capture, createUser }) => {
  const { logbook } = loadMessages(language);
  const user = await createUser();
  await captureLoadingStates(
    { app, language, capture },
    { user, path: '/logbook', apiPath: '/log-entries', name: 'logbook/state' },
  );
  await expect(page.getByText(logbook.empty.title)).toBeVisible();
  await capture('logbook/state-empty');

  const title = 'Uluslararası Konsolidasyondan Sorumlu Kıdemli Finansal Planlama Yöneticiliğine terfi';
  await addLogEntry(user.context, { type: 'salary', title, amount: 1_250_000, date: '2026-03-15' });
  await page.reload();
  await expect(page.getByText(title)).toBeVisible();
  await capture('logbook/state-long');
  await page.getByRole('radio', { name: logbook.types.course }).click();
  await capture('logbook/state-empty-filter');
});
