import type * as tr from '../tr';

export const speech: typeof tr.speech = {};
