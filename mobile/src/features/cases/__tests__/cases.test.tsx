import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { buildCaseAttempt, buildPracticeCase } from '../../../../test/fixtures/cases';
import { createTestApp } from '../../../../test/testApp';
import { fillField, pressButton, pressControl } from '../../../../test/userActions';

const attempt = buildCaseAttempt();

async function openScreen(path, plan) {
  const app = await createTestApp({ plan });
  app.api.setResponse('GET /cases', { items: [buildPracticeCase()] });
  app.api.setResponse('GET /case-attempts', { items: [attempt] });
  app.api.setResponse('GET /case-attempts/attempt-1', attempt);
  app.api.setResponse('POST /case-attempts', attempt);
  await app.launch(path);
  return app;
}

async function submitAnswer(answer) {
  await fillField('Your answer', answer);
  await pressButton('Grade my answer');
}

it('shows a Standard user the plan needed', async () => {
  await openScreen('/cases', 'standard');

  expect(await screen.findByText('Needs the Pro plan')).toBeOnTheScreen();
});

it('shows the feedback after grading', async () => {
  await openScreen('/cases/bakery', 'pro');

  await submitAnswer(attempt.answer);

  expect(await screen.findByText('“2,000 lira” is wrong.')).toBeOnTheScreen();
});

it('keeps the answer after a timeout', async () => {
  const { api } = await openScreen('/cases/bakery', 'pro');
  api.setError('POST /case-attempts', 'coach_timeout');

  await submitAnswer(attempt.answer);

  expect(await screen.findByText('No answer within 30 seconds')).toBeOnTheScreen();
  expect(screen.getByLabelText('Your answer')).toHaveDisplayValue(attempt.answer);
});

it('does not send an answer over 6,000 characters', async () => {
  const { api } = await openScreen('/cases/bakery', 'pro');

  await submitAnswer('a'.repeat(6001));

  expect(await screen.findByText('Use at most 6,000 characters.')).toBeOnTheScreen();
  expect(api.getRequests('POST /case-attempts')).toEqual([]);
});

it('starts a revision from the graded answer', async () => {
  await openScreen('/case-attempts/attempt-1', 'pro');

  await pressButton('Revise my answer');

  expect(await screen.findByLabelText('Your answer')).toHaveDisplayValue(attempt.answer);
});

it('keeps the model answer readable after a downgrade', async () => {
  await openScreen('/case-attempts/attempt-1', 'free');

  await pressControl('tab', 'Solution');

  expect(screen.getByText('Raise the price.')).toBeOnTheScreen();
});

it('reports an unknown case', async () => {
  await openScreen('/cases/unknown', 'pro');

  expect(await screen.findByText('Record not found')).toBeOnTheScreen();
});

it('retries with the answer as it was edited after the timeout', async () => {
  const { api } = await openScreen('/cases/bakery', 'pro');
  api.setError('POST /case-attempts', 'coach_timeout');
  await submitAnswer('Raise the price.');
  const retryButton = await screen.findByRole('button', { name: 'Try again' });

  await fillField('Your answer', 'Raise the price by 5%.');
  await fireEvent.press(retryButton);

  await waitFor(() => expect(api.getRequests('POST /case-attempts')[1].body.answer).toBe('Raise the price by 5%.'));
});

it('deletes an attempt and returns to the history', async () => {
  const { api } = await openScreen('/cases', 'pro');
  api.setHandler('DELETE /case-attempts/attempt-1', () => api.setResponse('GET /case-attempts', { items: [] }));
  await pressControl('tab', 'History');
  await fireEvent.press(await screen.findByText(attempt.title));

  await pressButton('Delete answer');
  await pressButton('Delete');

  expect(await screen.findByText('No answers yet')).toBeOnTheScreen();
});
