import type * as tr from '../tr';

export const jobs: typeof tr.jobs = {};
