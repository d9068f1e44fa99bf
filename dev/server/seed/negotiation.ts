import type { UserContext } from '@kerteriz/backend/src/dependencies.ts';

export async function seedNegotiation(_context: UserContext): Promise<void> {}
