import type * as tr from '../tr';

export const tailoring: typeof tr.tailoring = {
  title: 'Tailored CV',
  noCv: {
    title: 'I need your CV first',
    message: 'I use only what your CV says. Add a CV that shows your jobs or your education.',
    action: 'Add a CV',
  },
  start: {
    title: 'Tailor your CV to this posting',
    message: 'I put what the posting asks for first, in its own terms. I add no new facts.',
    action: 'Tailor CV',
    progress: 'Comparing your CV with the posting, line by line.',
  },
  score: {
    label: 'ATS score for this posting',
    description: 'ATS score for this posting: {{before}} before, {{after}} after',
    nothingAdded: 'No new facts',
    updatesOnSave: 'The score is recalculated when you save.',
  },
  panes: { label: 'View', changes: 'Changes ({{total}})', document: 'Full CV' },
  kinds: {
    move: 'Moved up',
    reorder: 'Reordered',
    term: 'Uses the posting’s term',
    reword: 'Reworded',
    highlight: 'Highlighted',
  },
  removed: 'Removed: not in your CV',
  noChanges: {
    title: 'I found no line to tailor',
    message: 'Your CV is unchanged and nothing was counted.',
    action: 'Open my CV',
  },
  outdated: {
    title: 'Your CV changed after this tailoring',
    message: 'Tailoring the current one counts as one more tailored CV.',
    action: 'Tailor again',
  },
  save: 'Save version',
  saved: 'Version saved to this posting',
  export: 'Share as PDF or DOCX',
  letter: {
    title: 'Cover letter',
    subtitle: 'From your CV’s facts, for this posting',
    start: {
      title: 'Get a short cover letter',
      message: 'I pick the results that match the posting. It does not count as a tailored CV.',
      action: 'Write the letter',
      progress: 'Picking your strongest results for this posting.',
    },
    advice:
      'It does not say why you want this company, and I cannot invent that. Add one sentence to the first paragraph.',
    field: 'Cover letter text',
    hint_one: '{{count}} word · Your edits stay on this phone',
    hint_other: '{{count}} words · Your edits stay on this phone',
    rewrite: 'Write again',
    rewriteTitle: 'Write the letter again?',
    rewriteMessage: 'I write it afresh from your current CV. Your own edits are discarded.',
  },
};
