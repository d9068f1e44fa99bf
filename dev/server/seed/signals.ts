import type { UserContext } from '@kerteriz/backend/src/dependencies.ts';

export async function seedSignals(_context: UserContext): Promise<void> {}
