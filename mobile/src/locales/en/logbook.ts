import type * as tr from '../tr';

export const logbook: typeof tr.logbook = {
  title: 'Logbook',
  add: 'Add an entry',
  edit: 'Edit entry',
  delete: 'Delete entry',
  deleted: 'Entry deleted',
  filter: 'Entries shown',
  types: { all: 'All', persona: 'Role', salary: 'Salary', course: 'Course', cert: 'Certificate' },
  netAmount: '{{amount}} net',
  empty: {
    title: 'Your logbook is empty',
    filteredTitle: 'No entries of this type',
    message:
      'Do not negotiate from memory. Record your salaries, promotions, courses and certificates with their dates.',
  },
  form: {
    type: 'Type of entry',
    titles: {
      persona: 'Your new role',
      salary: 'Description (optional)',
      course: 'Name of the course',
      cert: 'Name of the certificate',
    },
    amount: 'Monthly net salary',
    amountHint: 'What reaches your account',
    date: 'Date',
  },
  salary: {
    title: 'Monthly net salary',
    real: 'Real {{percent}}',
    partialReal: 'Real {{percent}}*',
    nominalLegend: 'Paid',
    realLegend: 'In {{month}} prices',
    source: 'Inflation: TurkStat CPI, up to {{month}}.',
    partialSource: '* TurkStat CPI data ends in {{month}}. Later inflation is not counted.',
    indexMissing: 'Real values appear once the inflation data has downloaded.',
    addPrevious: 'One salary says little. Add the one before it, and I will show whether your raise beat inflation.',
    belowInflation: 'Your pay fell behind inflation. Ask for at least {{amount}}.',
  },
};
