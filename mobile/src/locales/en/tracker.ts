import type * as tr from '../tr';

export const tracker: typeof tr.tracker = {};
