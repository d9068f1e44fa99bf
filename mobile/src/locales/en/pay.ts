import type * as tr from '../tr';

export const pay: typeof tr.pay = {
  invalidAmount: 'Write the amount like 85,000 or 85,000.50.',
  query: { function: 'Function', grade: 'Grade', city: 'City' },
  band: {
    title: 'Monthly net pay band',
    grossTitle: 'Monthly gross equivalent',
    points: { low: 'Low', typical: 'Typical', high: 'High' },
    description: 'Monthly net band: low {{low}}, typical {{typical}}, high {{high}}.',
    markerDescription: 'Marked amount: {{amount}}.',
  },
  source: {
    title: 'Where this band comes from',
    open: '{{basis}}: show the source and date',
    basis: { estimate: 'Estimate', survey: 'Survey' },
    method: {
      estimate:
        'We have no salary survey for this function. We took official mean earnings, updated them for inflation and applied multipliers that we assume for grade, function and city.',
      survey:
        'The middle half of the respondents earn within this range. We updated the amounts for inflation and adjusted them for your city. Respondents may not represent the whole market.',
    },
    name: 'Source',
    period: 'Date of the data',
    sampleSize: 'Respondents',
    smallSample: 'A small sample; read it with caution.',
    priceMonth: 'In prices of',
    payrollYear: 'Payroll year',
    caveat: 'Net amounts are a 12-month average, without bonus or benefits. Sector and company size change the result.',
  },
  payroll: {
    current: 'Calculated with the {{year}} tax brackets and SGK ceiling.',
    outdated: 'This calculation has no {{currentYear}} figures; it uses the {{year}} tax brackets and SGK ceiling.',
  },
  lookup: {
    title: 'Salary lookup',
    submit: 'Show the band',
    usage: 'Lookups this month',
    intro: 'What does the market pay for this role?',
    history: 'Earlier lookups',
    historyDetail: 'Free to reopen',
    lastSalary: 'Your last salary ({{date}})',
    position: {
      below: 'Your salary is {{gap}} below the band. For this role, open at {{typical}} net and stay above {{low}}.',
      lowerHalf: 'You are in the band, but {{gap}} below typical pay. Ask for at least {{typical}} net for this role.',
      upperHalf: 'You are in the upper half of the band. To ask for {{high}} net, bring two results with numbers.',
      above: 'Your salary is above this band. This role will not pay you more; negotiate for a bigger one.',
    },
    addSalary: 'Add your salary to the logbook',
    addSalaryDetail: 'See where you stand in the band',
  },
  locked: {
    title: 'See the band before you name a figure',
    coverage: { title: 'Every function, grade and city', subtitle: '{{limit}} lookups a month' },
    amounts: { title: 'Net and gross side by side', subtitle: 'With the source and its date' },
    position: { title: 'Where you stand', subtitle: 'Your last salary against the band' },
  },
};
