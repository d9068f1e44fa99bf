import { planReminders } from '../reminderPlan';

const NOW = new Date(2027, 0, 8, 12);
const SETTINGS = { daily: false, dailyTime: { hour: 8, minute: 30 }, interviews: true, deadlines: true };
const INTERVIEW = {
  id: 'a1',
  stage: 'hm',
  nextEventType: 'interview',
  nextEventAt: new Date(2027, 0, 12, 14).toISOString(),
};
const OFFER = { id: 'o1', deadline: '2027-01-09', applicationId: 'a1' };

it('plans an interview reminder one hour before', () => {
  expect(planReminders(SETTINGS, { applications: [INTERVIEW], offers: [] }, NOW)).toEqual([
    { kind: 'interview', path: '/applications/a1', schedule: { at: new Date(2027, 0, 12, 13).toISOString() } },
  ]);
});

it('omits a deadline reminder whose time has passed', () => {
  expect(planReminders(SETTINGS, { applications: [], offers: [OFFER] }, NOW)).toEqual([
    { kind: 'deadline', path: '/negotiation/o1', schedule: { at: new Date(2027, 0, 9, 9).toISOString() } },
  ]);
});

it('omits a deadline reminder that would follow the deadline', () => {
  const application = { ...INTERVIEW, nextEventType: 'deadline', nextEventAt: new Date(2027, 0, 12, 8).toISOString() };

  expect(planReminders(SETTINGS, { applications: [application], offers: [] }, NOW)).toEqual([
    { kind: 'deadline', path: '/applications/a1', schedule: { at: new Date(2027, 0, 11, 9).toISOString() } },
  ]);
});

it('plans nothing for a closed application or its offer', () => {
  expect(planReminders(SETTINGS, { applications: [{ ...INTERVIEW, stage: 'closed' }], offers: [OFFER] }, NOW)).toEqual(
    [],
  );
});

it('plans nothing of a kind that is switched off', () => {
  expect(planReminders({ ...SETTINGS, interviews: false }, { applications: [INTERVIEW], offers: [] }, NOW)).toEqual([]);
});
