import { screen } from '@testing-library/react-native';
import { createTestApp } from '../../../../test/testApp';
import { fillField, pressButton } from '../../../../test/userActions';

async function openCodeScreen() {
  const app = await createTestApp({ isSignedOut: true });
  app.api.setResponse('POST /auth/code', undefined);
  await app.launch();
  await pressButton('Continue with e-mail');
  await fillField('E-mail', ' Elif@Example.com');
  await pressButton('Send the code');
  await screen.findByLabelText('Sign-in code');
  return app;
}

it('signs in as soon as a code is pasted', async () => {
  const { api, user } = await openCodeScreen();
  api.setResponse('POST /auth/verify', { token: 'new-token', user });

  await fillField('Sign-in code', 'Code: 123 456');

  expect(await screen.findByRole('tab', { name: 'Today' })).toBeSelected();
  expect(api.getRequests('POST /auth/verify')[0].body).toEqual({
    email: 'elif@example.com',
    code: '123456',
    language: 'en',
  });
});

it('explains a wrong code and clears the field', async () => {
  const { api } = await openCodeScreen();
  api.setError('POST /auth/verify', 'unauthenticated');

  await fillField('Sign-in code', '000000');

  expect(await screen.findByText(/wrong or has expired/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Sign-in code')).toHaveDisplayValue('');
});

it('says how long to wait after too many attempts', async () => {
  const { api } = await openCodeScreen();
  api.setError('POST /auth/verify', 'rate_limited', { retryAfterSeconds: 1500 });

  await fillField('Sign-in code', '000000');

  expect(await screen.findByText('Try again in 25 min.')).toBeOnTheScreen();
});

it('sends no code to a malformed address', async () => {
  const app = await createTestApp({ isSignedOut: true });
  await app.launch('/sign-in');

  await fillField('E-mail', 'elif@');
  await pressButton('Send the code');

  expect(await screen.findByText(/like name@example.com/)).toBeOnTheScreen();
  expect(app.api.getRequests('POST /auth/code')).toEqual([]);
});

it('returns to the welcome screen when the server refuses the token', async () => {
  const app = await createTestApp();
  app.api.setError('GET /me', 'unauthenticated');

  await app.launch();

  expect(await screen.findByRole('button', { name: 'Continue with e-mail' })).toBeOnTheScreen();
});
