import type * as tr from '../tr';

export const tailoring: typeof tr.tailoring = {};
