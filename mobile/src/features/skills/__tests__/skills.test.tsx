import { skillEntity } from '@kerteriz/shared/skills';
import { screen, waitFor } from '@testing-library/react-native';
import { buildSkill } from '../../../../test/fixtures/skills';
import { createTestApp } from '../../../../test/testApp';
import { fillField, pressButton } from '../../../../test/userActions';

async function launchSkills(skill, url = '/skills') {
  const app = await createTestApp();
  app.api.setRecords(skillEntity, [skill]);
  await app.launch(url);
  return app;
}

it('sends only the edited factor of a skill that a link opened', async () => {
  const skill = buildSkill();
  const app = await launchSkills(skill, `/skills?skillId=${skill.id}`);

  await fillField('Weeks', '3');
  await pressButton('Save');

  await waitFor(() => expect(app.api.getSyncedFields()).toEqual([{ weeksToBridge: 3 }]));
});

it('does not send back a field that another device changed while the form was open', async () => {
  const skill = buildSkill();
  const app = await launchSkills(skill);
  await screen.findByText(skill.name);
  app.api.setRecords(skillEntity, [{ ...skill, name: 'Tableau' }]);
  await app.setOnline(false);
  await app.launch(`/skills?skillId=${skill.id}`);
  await fillField('Weeks', '3');
  await app.setOnline(true);
  await screen.findByRole('heading', { name: 'Tableau' });

  await pressButton('Save');

  await waitFor(() => expect(app.api.getRequests('POST /sync')).toHaveLength(1));
  expect(app.api.getRecords(skillEntity)).toMatchObject([{ name: 'Tableau', weeksToBridge: 3 }]);
});

it('refuses a duplicate name', async () => {
  await launchSkills(buildSkill());

  await pressButton('Add a skill');
  await fillField('Skill name', 'POWER Bİ');
  await pressButton('Save');

  expect(await screen.findByText('This skill is already on your list.')).toBeOnTheScreen();
});

it('states a long unused period in years', async () => {
  await launchSkills(buildSkill({ name: 'VBA', isGap: false, lastUsed: '2020-03-01' }));

  expect(await screen.findByText(/^VBA: unused for \d+ years$/)).toBeOnTheScreen();
});

it('removes a skill from the decay list when it was used', async () => {
  await launchSkills(buildSkill({ name: 'VBA', isGap: false, lastUsed: '2020-03-01' }));

  await pressButton(/1 skill is fading/);
  await pressButton('I used this: VBA');

  expect(await screen.findByText('Nothing is fading')).toBeOnTheScreen();
});
