import type * as tr from '../tr';

export const pay: typeof tr.pay = { invalidAmount: 'Write the amount like 85,000 or 85,000.50.' };
