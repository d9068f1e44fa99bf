import type * as tr from '../tr';

export const expertSession: typeof tr.expertSession = {};
