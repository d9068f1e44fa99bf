import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';
import { createTestApp } from '../../../../test/testApp';
import { fillField, pressButton } from '../../../../test/userActions';

const LETTER_URL = '/postings/job-1/cover-letter';
const STORED_ROUTE = 'GET /jobs/job-1/cover-letter';
const REWRITE_ROUTE = 'POST /jobs/job-1/cover-letter';

async function editStoredLetter() {
  const app = await createTestApp();
  app.api.setResponse(STORED_ROUTE, { text: 'Dear Hiring Manager,' });
  await app.launch(LETTER_URL);
  await fillField('Cover letter text', 'Dear Ms Demir,');
  return app;
}

it('keeps an edit after a cold start', async () => {
  const { launch } = await editStoredLetter();

  await launch(LETTER_URL);

  expect(await screen.findByLabelText('Cover letter text')).toHaveDisplayValue('Dear Ms Demir,');
});

it('replaces an edit with a rewrite that ends after the screen has closed', async () => {
  const { api } = await editStoredLetter();
  const response = Promise.withResolvers();
  api.setResponse(REWRITE_ROUTE, response.promise);
  await pressButton('Write again');
  await screen.findByText('Write the letter again?');
  await fireEvent.press(screen.getByText('Write again'));
  await waitFor(() => expect(api.getRequests(REWRITE_ROUTE)).toHaveLength(1));
  await act(() => router.replace('/settings'));

  api.setResponse(STORED_ROUTE, { text: 'Dear Recruiter,' });
  response.resolve({ text: 'Dear Recruiter,' });
  await act(() => router.replace(LETTER_URL));

  expect(await screen.findByDisplayValue('Dear Recruiter,')).toBeOnTheScreen();
});
