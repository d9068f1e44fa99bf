import type { Database } from './connection.ts';

/** Builds a prepared statement once per pool or transaction. Building a Drizzle query costs more than running it. */
export function cachePerDatabase<Statement>(prepare: (db: Database) => Statement): (db: Database) => Statement {
  const statements = new WeakMap<Database, Statement>();
  return (db) => {
    const statement = statements.get(db) ?? prepare(db);
    statements.set(db, statement);
    return statement;
  };
}
