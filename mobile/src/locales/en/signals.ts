import type * as tr from '../tr';

export const signals: typeof tr.signals = {};
