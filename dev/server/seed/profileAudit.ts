import type { UserContext } from '@kerteriz/backend/src/dependencies.ts';

export async function seedProfileAudit(_context: UserContext): Promise<void> {}
