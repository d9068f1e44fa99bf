import type * as tr from '../tr';

export const reminders: typeof tr.reminders = {
  title: 'Notifications',
  channel: 'Reminders',
  messages: {
    daily: 'Today’s step is ready.',
    interview: 'You have an appointment in one hour.',
    deadline: 'You have a deadline coming up.',
  },
  daily: {
    title: 'Today’s step',
    subtitle: 'Every day, at the time you choose',
    time: 'Reminder time',
  },
  interviews: {
    title: 'Interviews',
    subtitle: 'One hour before',
  },
  deadlines: {
    title: 'Deadlines',
    subtitle: 'The morning before and the morning of',
  },
  preview: {
    title: 'How it looks on your lock screen',
    note: 'A colleague may see it, so it never names a company or says you are job hunting.',
  },
  denied: {
    title: 'Notifications are not allowed',
    message: 'Allow them in your phone’s settings to get reminders.',
    openSettings: 'Open settings',
  },
};
