import type * as tr from '../tr';

export const onboarding: typeof tr.onboarding = {
  progress: 'Step {{step}} of {{total}}',
  switchAccount: 'Use another account',
  years_one: '{{count}} year',
  years_other: '{{count}} years',
  steps: {
    function: { title: 'Which function do you work in?', message: 'Not working yet? Choose where you want to start.' },
    yearsExp: { title: 'How many years have you worked?', message: 'Count full-time jobs, not internships.' },
    city: { title: 'Where will you work?', message: 'The pay band depends on the city.' },
    target: { title: 'What is your target?', message: 'I will choose your daily steps to match it.' },
    targetFunction: { title: 'Which function are you moving to?', message: 'I will measure your gaps against it.' },
    cv: { title: 'Let’s see your CV', message: 'I will read it line by line and tell you what to fix.' },
  },
  targets: {
    new_job: { title: 'New job', subtitle: 'Same function, better company' },
    promotion: { title: 'Promotion', subtitle: 'Move up one grade' },
    switch: { title: 'Career switch', subtitle: 'Move to another function' },
    first_job: { title: 'First job', subtitle: 'With the 12-week Academy' },
  },
  skipCv: 'Skip for now',
  result: {
    title: 'Where you stand today',
    grade: 'Estimated grade',
    ladder: 'Your grade from G1 to G8: {{grade}}',
    withCv: 'Your CV’s ATS score is {{score}}. {{verdict}}',
    withoutCv: 'This grade rests only on your years of experience. Employers read your CV, so add it first.',
    finish: 'Go to today’s step',
  },
  profile: {
    title: 'Career profile',
    yearsExp: 'Experience',
    target: 'Target',
    targetFunction: 'Target function',
    saved: 'Your profile is updated',
    recalculations_one:
      'A new function, grade or city recalculates the band. {{count}} recalculation is left this month.',
    recalculations_other:
      'A new function, grade or city recalculates the band. {{count}} recalculations are left this month.',
    limitTitle: 'The band was recalculated {{limit}} times this month',
    limitMessage: 'Your answers are still saved. The band updates on the 1st; until then it shows {{band}}.',
  },
};
