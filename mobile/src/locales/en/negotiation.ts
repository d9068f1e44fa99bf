import type * as tr from '../tr';

export const negotiation: typeof tr.negotiation = {};
