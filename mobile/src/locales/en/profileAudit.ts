import type * as tr from '../tr';

export const profileAudit: typeof tr.profileAudit = {
  title: 'Profile audit',
  sections: { headline: 'Headline', about: 'About', activity: 'Activity' },
  form: {
    intro: 'Paste three sections of your LinkedIn profile. Leave one empty and I write its first draft.',
    placeholders: {
      headline: 'The line under your name',
      about: 'The text of your About section',
      activity: 'Your recent posts and comments',
    },
    submit: 'Audit my profile',
  },
  result: {
    auditedOn: 'Last audit: {{date}}',
    score: '{{section}} score',
    noProblem: 'Nothing is missing. Update it when your job changes.',
    rewrite: 'Suggested text',
    firstDraft: 'First draft',
    kept: 'Keep your own text',
    rewriteScore: 'Score {{score}}',
    blanks: 'Fill in the square brackets; I do not write what I do not know.',
    copy: 'Copy the {{section}} text',
    reasons: 'Reasons',
    confidentiality: 'Your profile is public. Check that company figures are not confidential before you post them.',
    auditAgain: 'Audit again',
  },
  noCv: { title: 'Drafts have gaps without one', action: 'Add a CV' },
  locked: {
    scores: { title: 'Three sections, three scores', subtitle: 'Headline, About and Activity, with reasons' },
    rewrites: { title: 'Rewrites ready to copy', subtitle: 'Within LinkedIn’s length limits' },
    facts: { title: 'Nothing invented', subtitle: 'Only your own text and your CV' },
  },
  heading: 'Do recruiters find you when they search?',
};
