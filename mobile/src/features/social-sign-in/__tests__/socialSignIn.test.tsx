import { act, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';
import { createTestApp } from '../../../../test/testApp';
import { pressButton } from '../../../../test/userActions';

// The app's scheme comes from its native manifest, which Jest lacks.
jest.mock('expo-auth-session', () => ({
  ...jest.requireActual('expo-auth-session'),
  makeRedirectUri: ({ path }) => `kerteriz://${path}`,
}));

const findHomeTab = () => screen.findByRole('tab', { name: 'Today' });

async function pressGoogleButton(promptAuthRequest) {
  const app = await createTestApp({ isSignedOut: true });
  app.api.setResponse('GET /capabilities', { identityProviders: ['google'], stores: [] });
  app.api.setResponse('POST /auth/social', { token: 'new-token', user: app.user });
  app.services.promptAuthRequest.mockImplementation(promptAuthRequest);
  await app.launch();
  await pressButton('Continue with Google');
  await waitFor(() => expect(app.services.promptAuthRequest).toHaveBeenCalled());
  return { ...app, request: app.services.promptAuthRequest.mock.calls[0][0] };
}

const createRedirectPrompt = (params) => async (request) => ({
  type: 'success',
  params: { state: request.state, ...params },
});
const dismissPrompt = async () => ({ type: 'dismiss' });

it('offers only the configured providers', async () => {
  await pressGoogleButton(dismissPrompt);

  expect(screen.queryByRole('button', { name: 'Continue with Apple' })).toBeNull();
});

it('exchanges the code together with its PKCE verifier', async () => {
  const { api, request } = await pressGoogleButton(createRedirectPrompt({ code: 'code' }));

  expect(await findHomeTab()).toBeSelected();
  expect(api.getRequests('POST /auth/social')[0].body).toEqual({ code: 'code', codeVerifier: request.codeVerifier });
});

it('exchanges a code once when the redirect arrives twice', async () => {
  const { api, request } = await pressGoogleButton(dismissPrompt);
  const redirectUrl = `/social-sign-in?code=code&state=${request.state}`;

  await act(() => [redirectUrl, redirectUrl].forEach((url) => router.push(url)));

  expect(await findHomeTab()).toBeSelected();
  expect(api.getRequests('POST /auth/social')).toHaveLength(1);
});

it('finishes from a deep link after a cold start', async () => {
  const { launch, request } = await pressGoogleButton(dismissPrompt);

  await launch(`/social-sign-in?code=code&state=${request.state}`);

  expect(await findHomeTab()).toBeSelected();
});

it('ignores a redirect that this phone did not request', async () => {
  const { api } = await pressGoogleButton(createRedirectPrompt({ code: 'code', state: 'other-state' }));

  expect(await screen.findByText('Sign-in did not finish')).toBeOnTheScreen();
  expect(api.getRequests('POST /auth/social')).toEqual([]);
});

it('explains an unverified address', async () => {
  await pressGoogleButton(createRedirectPrompt({ error: 'email_unverified' }));

  expect(await screen.findByText('Your e-mail address is not verified')).toBeOnTheScreen();
});

it('returns to the welcome screen after a cancellation', async () => {
  const { launch } = await createTestApp({ isSignedOut: true });

  await launch('/social-sign-in?error=access_denied');

  expect(await screen.findByRole('link', { name: 'Privacy notice' })).toBeOnTheScreen();
});
