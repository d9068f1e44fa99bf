import { eq, sql } from 'drizzle-orm';
import { cvVersions } from '../../db/schema/cvStudio.ts';
import type { UserContext } from '../../dependencies.ts';

/** Returns each name that the user has had on a CV. An account stores no name of its own. */
export async function listUserNames({ db, user }: UserContext): Promise<string[]> {
  const name = sql<string>`jsonb_path_query(${cvVersions.lines}, '$[*] ? (@.kind == "name").text') #>> '{}'`;
  const rows = await db.selectDistinct({ name }).from(cvVersions).where(eq(cvVersions.userId, user.id));
  return rows.map((row) => row.name);
}
