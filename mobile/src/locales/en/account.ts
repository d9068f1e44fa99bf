import type * as tr from '../tr';

export const account: typeof tr.account = {};
