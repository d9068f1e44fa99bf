import { editAcademyTasks } from '../../backend/src/services/academy/syncHandlers.ts';
import { ACADEMY_WEEKS } from '../../backend/src/services/academy/weeks.ts';
import { seedAcademy } from '../../dev/server/seed/academy.ts';
import { expect, test } from '../support/fixtures.ts';
import { loadMessages } from '../support/messages.ts';
import { captureLoadingStates } from '../support/screenStates.ts';

test('academy', async ({ app, page, language, capture, createUser }) => {
  const { academy } = loadMessages(language);
  const weeks = ACADEMY_WEEKS[language];
  const user = await createUser();
  await seedAcademy(user.context);
  const state = { path: '/academy', apiPath: '/academy-weeks', name: 'academy/state' };
  await captureLoadingStates({ app, language, capture }, { ...state, user });
  const lessonButton = page.getByRole('button', { name: weeks[3].lesson.title });
  await expect(lessonButton).toBeVisible();
  await capture('academy/overview');

  await lessonButton.click();
  await capture('academy/lesson');
  await page.getByRole('checkbox').last().click();
  await capture('academy/lesson-exercise');

  await page.goBack();
  await app.setOffline(true);
  await page.getByRole('button', { name: weeks[6].title }).click();
  await page.getByRole('checkbox', { name: weeks[6].tasks[0].title }).click();
  await capture('academy/week-offline');

  await app.setOffline(false);
  await editAcademyTasks(user.context, { tasksDone: weeks.flatMap(({ tasks }) => tasks.map(({ id }) => id)) });
  await app.open('/academy', user);
  await expect(page.getByText(academy.finished.title)).toBeVisible();
  await capture('academy/finished');
});
