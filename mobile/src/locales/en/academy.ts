import type * as tr from '../tr';

export const academy: typeof tr.academy = {};
