import { academyProgressEntity } from '@kerteriz/shared/academy';
import { screen, waitFor } from '@testing-library/react-native';
import { createTestApp } from '../../../../test/testApp';
import { pressButton, pressControl } from '../../../../test/userActions';
import { generateId } from '../../../services/generateId';

const WEEKS = [1, 2].map((week) => ({
  week,
  title: `Title ${week}`,
  lesson: { title: `Lesson ${week}`, readingMinutes: 3, sections: [], exercise: `Exercise ${week}` },
  tasks: ['a', 'b'].map((key) => ({
    id: `${week}${key}`,
    title: `Task ${week}${key}`,
    route: `/academy/${week}/lesson`,
  })),
}));

async function launchAcademy(url = '/academy') {
  const app = await createTestApp();
  app.api.setResponse('GET /academy-weeks', { items: WEEKS });
  app.api.setRecords(academyProgressEntity, [{ id: generateId(), week: 1, tasksDone: ['1a'] }]);
  await app.launch(url);
  return app;
}

it.each([
  ['Task 1a', { tasksUndone: ['1a'] }],
  ['Task 1b', { tasksDone: ['1b'] }],
])('sends only the toggled task for %s', async (name, expectedFields) => {
  const { api } = await launchAcademy();

  await pressControl('checkbox', name);

  await waitFor(() => expect(api.getSyncedFields()).toEqual([expectedFields]));
});

it('opens the route of a task', async () => {
  await launchAcademy();

  await pressButton('Task 1b');

  expect(await screen.findByText('Exercise 1')).toBeOnTheScreen();
});

it('names the current week on the Me tab', async () => {
  await launchAcademy('/me');

  expect(await screen.findByText('Week 1 · Title 1')).toBeOnTheScreen();
});
