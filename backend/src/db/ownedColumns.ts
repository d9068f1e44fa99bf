import { sql } from 'drizzle-orm';
import { boolean, uuid } from 'drizzle-orm/pg-core';
import { isoTimestamp } from './columns.ts';
import { users } from './schema/auth.ts';

/** Every table with user data has this column. Deleting the user deletes the rows. */
export const ownerColumns = {
  userId: uuid()
    .notNull()
    .references(() => users.id, { onDelete: 'cascade' }),
};

export const recordColumns = {
  id: uuid().primaryKey().defaultRandom(),
  ...ownerColumns,
  createdAt: isoTimestamp()
    .notNull()
    .default(sql`clock_timestamp()`),
};

/** The columns of a table that `POST /sync` writes. A deleted row stays for a while, so that Undo can restore it. */
export const syncedColumns = {
  ...recordColumns,
  updatedAt: isoTimestamp()
    .notNull()
    .default(sql`now()`),
  isDeleted: boolean().notNull().default(false),
};
