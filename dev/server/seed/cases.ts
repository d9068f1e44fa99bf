import type { UserContext } from '@kerteriz/backend/src/dependencies.ts';

export async function seedCases(_context: UserContext): Promise<void> {}
