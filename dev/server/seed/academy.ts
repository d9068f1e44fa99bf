import type { UserContext } from '@kerteriz/backend/src/dependencies.ts';

export async function seedAcademy(_context: UserContext): Promise<void> {}
