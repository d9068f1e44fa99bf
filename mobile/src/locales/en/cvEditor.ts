import type * as tr from '../tr';

export const cvEditor: typeof tr.cvEditor = {};
