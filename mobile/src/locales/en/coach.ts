import type * as tr from '../tr';

export const coach: typeof tr.coach = {};
