import type { UserContext } from '@kerteriz/backend/src/dependencies.ts';

export async function seedAccount(_context: UserContext): Promise<void> {}
