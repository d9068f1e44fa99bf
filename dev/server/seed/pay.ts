import type { UserContext } from '@kerteriz/backend/src/dependencies.ts';

export async function seedPay(_context: UserContext): Promise<void> {}
