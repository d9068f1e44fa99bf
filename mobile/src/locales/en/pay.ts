import type * as tr from '../tr';

export const pay: typeof tr.pay = {};
