import type * as tr from '../tr';

export const home: typeof tr.home = {};
