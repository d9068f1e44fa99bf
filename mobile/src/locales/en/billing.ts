import type * as tr from '../tr';

export const billing: typeof tr.billing = {};
