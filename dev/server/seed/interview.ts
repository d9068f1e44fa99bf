import type { UserContext } from '@kerteriz/backend/src/dependencies.ts';

export async function seedInterview(_context: UserContext): Promise<void> {}
