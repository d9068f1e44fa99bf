import { screen } from '@testing-library/react-native';
import { buildProfileAudit } from '../../../../test/fixtures/profileAudit';
import { createTestApp } from '../../../../test/testApp';
import { fillField, pressButton, pressControl } from '../../../../test/userActions';

async function openAudit(plan, items) {
  const app = await createTestApp({ plan });
  app.api.setResponse('GET /profile-audits', { items });
  await app.launch('/profile-audit');
  return app;
}

it('shows a Free user the plan needed', async () => {
  await openAudit('free', []);

  expect(await screen.findByText('Needs the Standard plan')).toBeOnTheScreen();
});

it('keeps an audit readable after a downgrade', async () => {
  await openAudit('free', [buildProfileAudit()]);

  expect(await screen.findByText('Finance Specialist | Budgeting')).toBeOnTheScreen();
});

it('shows the rewrite of the selected section', async () => {
  await openAudit('standard', [buildProfileAudit()]);

  await pressControl('tab', /About/);

  expect(screen.getByText('I prepare budgets.')).toBeOnTheScreen();
});

it('keeps the typed text after a timeout', async () => {
  const { api } = await openAudit('standard', []);
  api.setError('POST /profile-audits', 'coach_timeout');

  await fillField('Headline', 'Open to work');
  await pressButton('Audit my profile');

  expect(await screen.findByRole('button', { name: 'Try again' })).toBeOnTheScreen();
  expect(screen.getByLabelText('Headline')).toHaveDisplayValue('Open to work');
});

it('starts a new audit from the texts of the last one', async () => {
  await openAudit('standard', [buildProfileAudit()]);

  await pressButton('Audit again');

  expect(await screen.findByLabelText('Headline')).toHaveDisplayValue('Open to work');
});
