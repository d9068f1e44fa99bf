import type { UserContext } from '@kerteriz/backend/src/dependencies.ts';

export async function seedJobs(_context: UserContext): Promise<void> {}
