import type * as tr from '../tr';

export const logbook: typeof tr.logbook = {};
