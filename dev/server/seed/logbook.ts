import type { UserContext } from '@kerteriz/backend/src/dependencies.ts';

export async function seedLogbook(_context: UserContext): Promise<void> {}
