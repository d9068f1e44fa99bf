import type { UserContext } from '@kerteriz/backend/src/dependencies.ts';

export async function seedTailoring(_context: UserContext): Promise<void> {}
