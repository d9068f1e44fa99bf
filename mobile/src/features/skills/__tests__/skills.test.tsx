import { skillEntity } from '@kerteriz/shared/skills';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { buildSkill } from '../../../../test/fixtures/skills';
import { createTestApp } from '../../../../test/testApp';
import { typedFactorsSchema } from '../formSchema';

async function launchSkills(skill, url = '/skills') {
  const app = await createTestApp();
  app.api.setRecords(skillEntity, [skill]);
  await app.launch(url);
  return app;
}

it.each([
  ['0,8', 0.8],
  [' 0.80 ', 0.8],
  [',5', 0.5],
  ['0', 0],
])('reads the premium %j as %s', (text, expectedValue) => {
  expect(typedFactorsSchema.shape.premium.parse(text)).toBe(expectedValue);
});

it.each(['80', '%80', '-0,2', '0x1', '0,5,5'])('rejects the premium %j', (text) => {
  expect(typedFactorsSchema.shape.premium.safeParse(text).success).toBe(false);
});

it('opens a linked skill and sends only the edited factor', async () => {
  const skill = buildSkill();
  const app = await launchSkills(skill, `/skills?skillId=${skill.id}`);

  await fireEvent.changeText(await screen.findByLabelText('Weeks'), '3');
  await fireEvent.press(screen.getByRole('button', { name: 'Save' }));

  await waitFor(() => expect(app.api.getRequests('POST /sync')).toHaveLength(1));
  expect(app.api.getRequests('POST /sync')[0].body.mutations[0].fields).toEqual({ weeksToBridge: 3 });
});

it('does not send back a field that another device changed while the form was open', async () => {
  const skill = buildSkill();
  const app = await launchSkills(skill);
  await screen.findByText(skill.name);
  app.api.setRecords(skillEntity, [{ ...skill, name: 'Tableau' }]);
  await app.setOnline(false);
  await app.launch(`/skills?skillId=${skill.id}`);
  await fireEvent.changeText(await screen.findByLabelText('Weeks'), '3');
  await app.setOnline(true);
  await screen.findByRole('heading', { name: 'Tableau' });

  await fireEvent.press(screen.getByRole('button', { name: 'Save' }));

  await waitFor(() => expect(app.api.getRequests('POST /sync')).toHaveLength(1));
  expect(app.api.getRecords(skillEntity)).toMatchObject([{ name: 'Tableau', weeksToBridge: 3 }]);
});

it('refuses a duplicate name', async () => {
  await launchSkills(buildSkill());

  await fireEvent.press(await screen.findByRole('button', { name: 'Add a skill' }));
  await fireEvent.changeText(await screen.findByLabelText('Skill name'), 'POWER Bİ');
  await fireEvent.press(screen.getByRole('button', { name: 'Save' }));

  expect(await screen.findByText('This skill is already on your list.')).toBeOnTheScreen();
});

it('states a long unused period in years', async () => {
  await launchSkills(buildSkill({ name: 'VBA', isGap: false, lastUsed: '2020-03-01' }));

  expect(await screen.findByText(/^VBA: unused for \d+ years$/)).toBeOnTheScreen();
});

it('removes a skill from the decay list when it was used', async () => {
  await launchSkills(buildSkill({ name: 'VBA', isGap: false, lastUsed: '2020-03-01' }));

  await fireEvent.press(await screen.findByRole('button', { name: /1 skill is fading/ }));
  await fireEvent.press(await screen.findByRole('button', { name: 'I used this: VBA' }));

  expect(await screen.findByText('Nothing is fading')).toBeOnTheScreen();
});
