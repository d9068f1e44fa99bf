import type * as tr from '../tr';

export const skills: typeof tr.skills = {};
