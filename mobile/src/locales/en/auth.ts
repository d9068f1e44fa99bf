import type * as tr from '../tr';

export const auth: typeof tr.auth = {
  welcome: {
    title: 'No flattery.\nOne clear step a day.',
    subtitle: 'Your career coach from CV to offer.',
    sampleLabel: 'A line in your CV',
    sampleLine: 'Responsible for month-end close.',
    coachLabel: 'Coach',
    coachLine: '“Responsible for” is not a result.\nWrite how many days you saved.',
    continueWithEmail: 'Continue with e-mail',
    otherLanguage: 'Türkçe',
    privacyNote: 'Your data is stored in Frankfurt.\nWe never ask for a national ID.',
  },
  email: {
    title: 'What is your e-mail address?',
    message: 'No password. We will send a six-digit code.',
    label: 'E-mail',
    hint: 'Use your personal address, not your work one.',
    send: 'Send the code',
  },
  code: {
    title: 'Enter the code',
    message: 'We sent it to {{email}}. It is valid for {{minutes}} minutes.',
    label: 'Sign-in code',
    wrong: 'The code is wrong or has expired. Check the latest e-mail.',
    resend: 'No code? Send it again',
    resent: 'A new code is on its way',
    signIn: 'Sign in',
  },
};
