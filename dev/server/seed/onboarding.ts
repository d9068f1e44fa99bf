import type { UserContext } from '@kerteriz/backend/src/dependencies.ts';

export async function seedOnboarding(_context: UserContext): Promise<void> {}
