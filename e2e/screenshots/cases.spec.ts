import { CASE_ANSWERS, SAMPLE_CASE_ID } from '../../backend/test/factories/cases.ts';
import { seedCases } from '../../dev/server/seed/cases.ts';
import { loadMessages } from '../support/messages.ts';
import { test } from '../support/modelFixtures.ts';
import { captureLoadingStates, closeSheet } from '../support/screenStates.ts';

test('case list and history', async ({ app, page, language, capture, createUser }) => {
  const { cases } = loadMessages(language);
  const user = await createUser({ plan: 'pro' });
  await seedCases(user.context);
  await captureLoadingStates(
    { app, language, capture },
    { user, path: '/cases', apiPath: '/cases', name: 'cases/list' },
  );
  await page.getByText(cases.list.next).waitFor();
  await capture('cases/list');

  await page.getByRole('tab', { name: cases.list.panes.history }).click();
  await capture('cases/history');

  await page.getByRole('button', { name: cases.title }).nth(1).click();
  await page.getByText(cases.result.strengths).waitFor();
  await capture('cases/result-strong');
  await page.getByRole('button', { name: cases.deletion.action }).click();
  await capture('cases/delete');
});

test('case answer and result', async ({ app, page, model, language, capture, createUser }) => {
  const { cases, common } = loadMessages(language);
  model.setReplies({ isHanging: true }, { json: { fixes: [] } });
  await app.open(`/cases/${SAMPLE_CASE_ID}`, await createUser({ plan: 'pro' }));
  await page.getByText(cases.answer.fictional).waitFor();
  await capture('cases/answer');

  await page.getByRole('button', { name: cases.answer.showExhibit }).click();
  await capture('cases/exhibit');
  await closeSheet(page);

  await page.getByRole('textbox', { name: cases.answer.label }).fill(CASE_ANSWERS.wrong[language]);
  await page.getByRole('button', { name: cases.answer.submit }).click();
  await page.getByRole('alert').waitFor();
  await capture('cases/timed-out');

  await page.getByRole('button', { name: common.actions.retry }).click();
  for (const [pane, name] of Object.entries(cases.result.panes)) {
    await page.getByRole('tab', { name }).click();
    await capture(`cases/result-${pane}`);
  }
});

test('empty case history offline', async ({ app, page, language, capture, createUser }) => {
  const { list } = loadMessages(language).cases;
  await app.open('/cases', await createUser({ plan: 'pro' }));
  await page.getByRole('tab', { name: list.panes.history }).click();
  await page.getByText(list.emptyTitle).waitFor();
  await app.setOffline(true);
  await capture('cases/empty-offline');
});

test('locked cases', async ({ app, page, language, capture, createUser }) => {
  await app.open('/cases', await createUser());
  await page.getByText(loadMessages(language).cases.locked.title).waitFor();
  await capture('cases/locked');
});

test('case of a read-only account', async ({ app, page, language, capture, createUser }) => {
  await app.open(
    `/cases/${SAMPLE_CASE_ID}`,
    await createUser({ plan: 'pro', deletionRequestedAt: new Date().toISOString() }),
  );
  await page.getByText(loadMessages(language).cases.answer.fictional).waitFor();
  await capture('cases/read-only');
});
