import type * as tr from '../tr';

export const cvStudio: typeof tr.cvStudio = {};
