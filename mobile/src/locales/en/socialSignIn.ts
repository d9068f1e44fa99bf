import type * as tr from '../tr';

export const socialSignIn: typeof tr.socialSignIn = {};
