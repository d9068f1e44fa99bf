import type * as tr from '../tr';

export const expertSession: typeof tr.expertSession = {
  title: 'Expert session',
  locked: {
    title: 'Talk your hardest decision through with an expert',
    topic: { title: 'You choose the topic', subtitle: 'An offer, a promotion or a switch' },
    time: { title: 'At a time that suits you', subtitle: 'Online and one to one' },
    allowance: { title: 'Once per subscription year', subtitle: 'Cancelling does not use it up' },
  },
  form: {
    title: 'What do you need to settle?',
    message: 'You have one session this subscription year.',
    advice: '“My career” is not a topic. Name the one decision you face and its deadline.',
    topic: 'Topic',
    topicPlaceholder: 'I must choose between two offers by the end of the month.',
    preferredTimes: 'Preferred times',
    preferredTimesPlaceholder: 'Tuesday or Thursday, after 19:00',
    preferredTimesHint: 'Use Türkiye time. The expert receives your e-mail address and these two fields.',
    submit: 'Request the session',
  },
  statuses: {
    requested: 'Awaiting a time',
    scheduled: 'Scheduled',
    completed: 'Used',
    cancelled: 'Cancelled',
  },
  requestedTitle: 'We have your request',
  requestedMessage: 'We will e-mail you once the time is set. The link will appear here.',
  preparation: 'Bring three written questions. Ask the hardest one first.',
  join: 'Open the meeting link',
  nextAvailable: 'Your next session is available from {{date}}.',
  history: 'Earlier requests',
  cancel: 'Cancel the session',
  cancelTitle: 'Cancel this session?',
  cancelMessage: 'It is not used up. You can send a new request while you are on Premium.',
  keep: 'Keep the session',
  cancelConfirm: 'Yes, cancel it',
};
