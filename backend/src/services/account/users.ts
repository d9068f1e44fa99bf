import type { User } from '@kerteriz/shared/auth';
import { eq } from 'drizzle-orm';
import type { Database } from '../../db/connection.ts';
import { users } from '../../db/schema/auth.ts';
import { requireFound } from '../../errors.ts';

export async function findUser(db: Database, field: 'id' | 'email', value: string): Promise<User | undefined> {
  return (await db.select().from(users).where(eq(users[field], value)))[0];
}

export async function getUser(db: Database, id: string): Promise<User> {
  return requireFound(await findUser(db, 'id', id), `user ${id}`);
}
