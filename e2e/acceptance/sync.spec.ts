import { addLogEntry } from '../../backend/src/services/logbook/logEntries.ts';
import { COURSE_FIELDS } from '../../backend/test/factories/logbook.ts';
import { createApplication } from '../../backend/test/factories/tracker.ts';
import { expect, test } from '../support/fixtures.ts';
import { signInWithCode } from '../support/signIn.ts';

test('acceptance check 11: the next user sees none of the previous records', async ({
  app,
  page,
  backend,
  createUser,
}) => {
  const [firstUser, secondUser] = [await createUser(), await createUser()];
  await createApplication(firstUser);
  await addLogEntry(firstUser.context, COURSE_FIELDS);
  await app.open('/settings', firstUser);
  await expect.poll(app.readStorage).toContain('Boğaziçi Enerji');

  await page.getByRole('button', { name: /^Sign out/ }).click();
  await page.getByRole('button', { name: 'Yes, sign out' }).click();
  await page.getByRole('button', { name: 'Continue with e-mail' }).click();
  await signInWithCode(page, backend, secondUser.email);
  await page.getByRole('tab', { name: 'Jobs' }).click();

  await expect(page.getByRole('heading', { name: 'No applications yet' })).toBeVisible();
  expect(await app.readStorage()).not.toMatch(new RegExp(`Boğaziçi Enerji|${firstUser.id}|${firstUser.email}`));
});

test('acceptance check 12: an offline logbook entry survives a restart and reaches a second device', async ({
  app,
  page,
  secondApp,
  createUser,
}) => {
  const user = await createUser();
  await app.open('/logbook', user);
  await expect(page.getByText('Your logbook is empty')).toBeVisible();
  await app.setOffline(true);

  await page.getByRole('button', { name: 'Add an entry' }).first().click();
  await page.getByRole('tab', { name: 'Course' }).click();
  await page.getByLabel('Name of the course').fill('Reporting with Power BI');
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(page.getByText(/Offline · 1 /)).toBeVisible();
  await page.reload();
  await expect(page.getByRole('button', { name: /Reporting with Power BI/ })).toContainText('Pending');
  await app.setOffline(false);
  await expect(page.getByText('Pending')).toBeHidden();

  await secondApp.open('/logbook', user);
  await expect(secondApp.page.getByText('Reporting with Power BI')).toBeVisible();
});
