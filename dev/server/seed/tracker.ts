import type { UserContext } from '@kerteriz/backend/src/dependencies.ts';

export async function seedTracker(_context: UserContext): Promise<void> {}
