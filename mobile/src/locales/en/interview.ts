import type * as tr from '../tr';

export const interview: typeof tr.interview = {};
