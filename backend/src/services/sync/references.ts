import { idSchema } from '@kerteriz/shared/api';
import { and, eq, inArray } from 'drizzle-orm';
import type { UserContext } from '../../dependencies.ts';
import type { SyncedTable } from './records.ts';
import type { ClockedMutation } from './syncHandler.ts';

/** Maps a field that holds a record id to the table of that record. */
export type References = Record<string, SyncedTable>;

/** Returns, per reference field, the ids named by `mutations` that belong to the user. */
export async function loadOwnedReferenceIds(
  { db, user }: UserContext,
  references: References,
  mutations: ClockedMutation[],
): Promise<Map<string, Set<unknown>>> {
  const ownedIdsByField = new Map<string, Set<unknown>>();
  for (const [field, table] of Object.entries(references)) {
    const ids = mutations.flatMap(({ fields }) =>
      fields[field] ? (idSchema.safeParse(fields[field]).data ?? []) : [],
    );
    const isOwned = and(eq(table.userId, user.id), inArray(table.id, ids));
    const rows = ids.length === 0 ? [] : await db.select({ id: table.id }).from(table).where(isOwned);
    ownedIdsByField.set(field, new Set(rows.map((row) => row.id)));
  }
  return ownedIdsByField;
}
