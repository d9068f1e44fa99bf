import type { UserContext } from '@kerteriz/backend/src/dependencies.ts';

export async function seedCvStudio(_context: UserContext): Promise<void> {}
