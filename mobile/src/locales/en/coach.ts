import type * as tr from '../tr';

export const coach: typeof tr.coach = {
  subtitle: 'Make your mistakes here first',
  interview: {
    voiceTitle: 'Voice mock',
    textTitle: 'Mock interview',
    counter: '{{used}} / {{limit}} this month',
    message: 'Answer the questions, and I will show you, in your own words, where you lose the thread.',
    upcoming: 'You meet {{company}} {{day}}. Rehearse here first.',
    days: { today: 'today', tomorrow: 'tomorrow', later: 'on {{date}}' },
    unfinished: 'You left a mock unfinished. Pick it up at the next question.',
    atLimit: 'This month’s voice mocks are used up until {{date}}. Text mocks are unlimited.',
    start: 'Start a mock',
    startText: 'Start a text mock',
    resume: 'Resume the mock',
    preview: 'See what you get',
  },
  tiles: {
    cases: { title: 'Case practice', hint: 'Solve and decide', lastGrade: 'Last grade {{grade}}' },
    negotiation: {
      title: 'Negotiation',
      hint: 'An offer or a raise',
      openOffers_one: '{{count}} open offer',
      openOffers_other: '{{count}} open offers',
    },
    profileAudit: {
      title: 'Profile audit',
      hint: 'Your LinkedIn text',
      weakSection: 'Weak: {{section}}',
      lowestScore: 'Lowest score {{score}}',
    },
    salary: {
      title: 'Salary lookup',
      hint: 'A role’s pay band',
      remaining_one: '{{count}} lookup left',
      remaining_other: '{{count}} lookups left',
      atLimit: 'None left this month',
    },
  },
  recent: {
    title: 'Recent work',
    empty: 'Nothing yet. Finish a mock or a case, and its grade appears here.',
    offline: 'Your work loads once you are back online.',
  },
};
