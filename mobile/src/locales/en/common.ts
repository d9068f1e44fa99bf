import type * as tr from '../tr';

export const common: typeof tr.common = {
  tabs: {
    index: 'Today',
    cv: 'CV',
    jobs: 'Jobs',
    coach: 'Coach',
    me: 'Me',
  },
  actions: {
    add: 'Add',
    back: 'Back',
    cancel: 'Cancel',
    choose: 'Choose',
    close: 'Close',
    continue: 'Continue',
    copy: 'Copy',
    delete: 'Delete',
    done: 'Done',
    edit: 'Edit',
    goBack: 'Go back',
    more: 'More actions',
    retry: 'Try again',
    save: 'Save',
    search: 'Search',
    showMoreRows: 'Show {{rowCount}} more',
    undo: 'Undo',
  },
  plans: {
    free: 'Free',
    standard: 'Standard',
    pro: 'Pro',
    premium: 'Premium',
  },
  languages: {
    tr: 'Türkçe',
    en: 'English',
  },
  locked: {
    planNeeded: 'Needs the {{plan}} plan',
    unlock: 'Unlock with {{plan}}',
  },
  states: {
    loading: 'Loading',
    pending: 'Pending',
    today: 'Today',
    copied: 'Copied',
    copyFailed: 'Could not copy. Try again.',
    linkFailed: 'No app on this phone can open that link.',
    noMatch: 'Nothing matches. Check the spelling.',
    needsConnection: 'Needs connection',
    offlineTitle: 'No connection',
    offlineMessage: 'This screen is not on your phone yet. It opens by itself once you are back online.',
    errorTitle: 'Could not load',
    errorMessage: 'The server did not respond. Your records are safe.',
  },
  sync: {
    offline: 'Offline',
    serverUnreachable: 'Server unreachable',
    queued_one: '{{count}} change queued',
    queued_other: '{{count}} changes queued',
    rejected_one: '{{count}} change was not saved',
    rejected_other: '{{count}} changes were not saved',
    review: 'See why',
    rejectedTitle: 'Changes that were not saved',
    rejectedMessage: 'What you typed stays here until you discard it.',
    discard: 'Discard change',
    storageFull: 'Your phone is out of space. Keep the app open until you are back online.',
  },
  validation: {
    required: 'Fill in this field.',
    invalid: 'This value is not valid.',
    email: 'Write the address like name@example.com.',
    url: 'The link must start with http:// or https://.',
    tooShort: 'Write at least {{limit}} characters.',
    tooLong: 'Use at most {{limit}} characters.',
    tooSmall: 'Must be at least {{limit}}.',
    tooBig: 'Must be at most {{limit}}.',
    nationalId: 'An 11-digit number looks like a national ID. We never store those; remove it.',
  },
  errors: {
    validation_failed: {
      title: 'The details were not accepted',
      message: 'A field is missing or invalid. Check it and send again.',
    },
    national_id_detected: {
      title: 'The text contains a national ID',
      message: 'Remove the 11-digit number and send again.',
    },
    unauthenticated: {
      title: 'You were signed out',
      message: 'Sign in again to continue.',
    },
    plan_required: {
      title: 'Your plan does not include this',
      message: 'Compare the plans on the Me tab.',
    },
    account_locked: {
      title: 'Your account is read-only',
      message: 'Nothing can change while your deletion request stands.',
    },
    not_found: {
      title: 'Record not found',
      message: 'It may have been deleted. Go back to the list and choose again.',
    },
    conflict: {
      title: 'The record has changed',
      message: 'Refresh the screen and try again.',
    },
    payload_too_large: {
      title: 'Over the limit',
      message: 'Shorten the content or delete a few old records.',
    },
    unreadable_document: {
      title: 'The file could not be read',
      message: 'Choose another file or paste the text.',
    },
    quota_exceeded: {
      title: 'This month’s allowance is used up',
      message: 'Allowances reset on the 1st.',
    },
    rate_limited: {
      title: 'Too many attempts',
      message: 'Try again in {{minutes}} min.',
    },
    internal_error: {
      title: 'That did not go through',
      message: 'The fault is ours. What you typed is still here.',
    },
    coach_unavailable: {
      title: 'The coach is unavailable',
      message: 'What you entered is still here and nothing was counted.',
    },
    service_unavailable: {
      title: 'The server is not responding',
      message: 'What you typed is still here. Try again shortly.',
    },
    coach_timeout: {
      title: 'No answer within 30 seconds',
      message: 'What you entered is still here and nothing was counted.',
    },
    network_error: {
      title: 'Could not reach the server',
      message: 'Check your connection. Nothing was lost.',
    },
  },
  notFound: {
    title: 'You are off course',
    message: 'This link leads nowhere in the app.',
    goHome: 'Back to Today',
  },
  crash: {
    title: 'This screen failed to open',
    message: 'The fault is ours. Your records and queued changes are safe.',
    restart: 'Restart the app',
  },
};
