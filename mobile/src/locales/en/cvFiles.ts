import type * as tr from '../tr';

export const cvFiles: typeof tr.cvFiles = {};
