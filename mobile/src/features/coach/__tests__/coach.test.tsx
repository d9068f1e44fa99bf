import { applicationEntity } from '@kerteriz/shared/tracker';
import { screen } from '@testing-library/react-native';
import { addDays } from 'date-fns/addDays';
import { buildCaseAttempt } from '../../../../test/fixtures/cases';
import { buildApplication } from '../../../../test/fixtures/tracker';
import { createTestApp } from '../../../../test/testApp';

function buildInterview(company, dayCount) {
  const nextEventAt = addDays(new Date(), dayCount).toISOString();
  return buildApplication({ id: company, company, stage: 'hm', nextEventType: 'interview', nextEventAt });
}

it('names the plan that each locked entry needs', async () => {
  const app = await createTestApp({ plan: 'free' });
  await app.launch('/coach');

  expect(await screen.findAllByLabelText('Needs the Pro plan')).toHaveLength(3);
  expect(screen.getAllByLabelText('Needs the Standard plan')).toHaveLength(2);
});

it('names the nearest interview that is still ahead', async () => {
  const app = await createTestApp({ plan: 'pro' });
  app.api.setRecords(applicationEntity, [
    buildInterview('Ege', -1),
    buildInterview('Toros', 4),
    buildInterview('Kuzey', 1),
  ]);
  await app.launch('/coach');

  expect(await screen.findByText('You meet Kuzey tomorrow. Rehearse here first.')).toBeOnTheScreen();
});

it('offers a text mock at the monthly limit', async () => {
  const app = await createTestApp({ plan: 'pro' });
  app.api.setResponse('GET /usage', { voiceMocks: 8, salaryLookups: 6, tailoredCvs: 0, resetDate: '2026-02-01' });
  await app.launch('/coach');

  expect(await screen.findByRole('button', { name: 'Start a text mock' })).toBeOnTheScreen();
  expect(screen.getByText('8 / 8 this month')).toBeOnTheScreen();
});

it('shows the last case in its tile and in the recent work', async () => {
  const app = await createTestApp({ plan: 'pro' });
  app.api.setResponse('GET /mock-sessions', { items: [] });
  app.api.setResponse('GET /case-attempts', { items: [buildCaseAttempt()] });
  await app.launch('/coach');

  expect(await screen.findByText('A price rise at a bakery')).toBeOnTheScreen();
  expect(screen.getByText('Last grade 41')).toBeOnTheScreen();
});
