import type * as tr from '../tr';

export const reminders: typeof tr.reminders = {};
