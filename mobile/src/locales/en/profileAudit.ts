import type * as tr from '../tr';

export const profileAudit: typeof tr.profileAudit = {};
