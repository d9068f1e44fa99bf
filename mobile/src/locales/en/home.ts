import type * as tr from '../tr';

export const home: typeof tr.home = {
  greetings: {
    morning: 'Good morning',
    afternoon: 'Good afternoon',
    evening: 'Good evening',
  },
  signals: 'Company signals',
  unseenSignals: 'Company signals: {{unseenCount}} new',
  action: {
    open: 'Today’s step',
    done: 'Today’s step is done',
    skipped: 'You skipped today’s step',
    nextTomorrow: 'Your next step will be here tomorrow.',
    markDone: 'Done',
    skip: 'Skip',
    remindDaily: 'Remind me daily',
    earlier: 'Step for {{date}}',
    buttons: {
      offerDeadline: 'Open the offer',
      interview: 'Prepare',
      applicationDeadline: 'Open the card',
      companyRisk: 'Open the signal',
      uploadCv: 'Add a CV',
      followUp: 'Open the draft',
      cvFix: 'Fix the line',
      sendApplication: 'Open the card',
      analysePosting: 'Analyse a posting',
      updateLogbook: 'Open the logbook',
    },
  },
  ats: {
    title: 'ATS score',
    openFixes_one: '{{count}} fix waiting',
    openFixes_other: '{{count}} fixes waiting',
    noFixes: 'No fixes waiting',
    weeklyChange: '{{change}} this week',
    unscored: 'Calculated once your last edit syncs',
    noCvTitle: 'Upload your CV',
    noCvMessage: 'See your ATS score and the lines to fix.',
  },
  pipeline: {
    title: 'Applications',
    openCount: '{{openCount}} open',
  },
  map: {
    title: 'Career map',
    current: 'Now',
    target: 'Target',
    gaps: 'Gaps',
  },
};
