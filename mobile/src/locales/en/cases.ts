import type * as tr from '../tr';

export const cases: typeof tr.cases = {};
