import type { UserContext } from '@kerteriz/backend/src/dependencies.ts';

export async function seedSkills(_context: UserContext): Promise<void> {}
