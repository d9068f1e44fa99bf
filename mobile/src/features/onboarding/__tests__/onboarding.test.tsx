import { screen } from '@testing-library/react-native';
import { buildOnboardingProfile } from '../../../../test/fixtures/onboarding';
import { createTestApp } from '../../../../test/testApp';
import { pressButton, pressControl } from '../../../../test/userActions';

async function startOnboarding(...answers) {
  const app = await createTestApp();
  app.api.setError('GET /onboarding-profile', 'not_found');
  app.api.setHandler('PUT /onboarding-profile', ({ body }) => {
    app.api.setResponse('GET /onboarding-profile', buildOnboardingProfile(body));
    return buildOnboardingProfile(body);
  });
  await app.launch();
  for (const name of ['Finance', '6 years', ...answers]) await pressControl('radio', name);
  return app;
}

it('leads a new user through the questions and the result to Home', async () => {
  const { api } = await startOnboarding('İstanbul', /New job/);

  await pressButton('Continue');
  await pressButton('Skip for now');
  expect(await screen.findByText('₺98,000 – ₺140,000')).toBeOnTheScreen();
  await pressButton('Go to today’s step');

  expect(await screen.findByRole('tab', { name: 'Today' })).toBeSelected();
  expect(api.getRequests('PUT /onboarding-profile')[0].body).toEqual({
    function: 'finance',
    yearsExp: 6,
    city: 'İstanbul',
    target: 'new_job',
  });
});

it('keeps the step and the answers after a restart', async () => {
  const app = await startOnboarding();

  await app.launch();
  await pressButton('Back');

  expect(screen.getByRole('radio', { name: '6 years' })).toBeChecked();
});

it('returns to the CV step after a restart', async () => {
  const app = await startOnboarding('Ankara', /Promotion/);
  await pressButton('Continue');
  await screen.findByText('Let’s see your CV');

  await app.launch();

  expect(await screen.findByText('Let’s see your CV')).toBeOnTheScreen();
});

it('requires a switcher to choose another function', async () => {
  await startOnboarding('Ankara', /Career switch/);

  expect(screen.getByRole('button', { name: 'Continue' })).toBeDisabled();
  expect(screen.queryByRole('radio', { name: 'Finance' })).toBeNull();
});

it('draws the tabs from the cache while the profile request is pending', async () => {
  const app = await createTestApp();
  await app.launch();
  await screen.findByRole('tab', { name: 'Today' });
  app.api.setResponse('GET /onboarding-profile', new Promise(() => undefined));

  await app.launch();

  expect(await screen.findByRole('tab', { name: 'Today' })).toBeOnTheScreen();
});

it('saves an edited answer with the unchanged ones', async () => {
  const app = await createTestApp();
  app.api.setResponse('PUT /onboarding-profile', buildOnboardingProfile({ target: 'promotion' }));
  await app.launch('/settings/profile');

  await pressButton('Target: New job');
  await pressControl('radio', 'Promotion');
  await pressButton('Save');

  await screen.findByText('Your profile is updated');
  expect(app.api.getRequests('PUT /onboarding-profile')[0].body).toMatchObject({ yearsExp: 6, target: 'promotion' });
});
