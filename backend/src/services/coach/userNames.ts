import { eq, sql } from 'drizzle-orm';
import { cvVersions } from '../../db/schema/cvStudio.ts';
import type { UserContext } from '../../dependencies.ts';

/** The `first.last` of an e-mail address. */
const ADDRESS_NAME_PATTERN = /^[a-z]{2,}(?:[._][a-z]{2,})+(?=\d*@)/;

/** Returns each name that the user has had on a CV or has in the address. An account stores no name of its own. */
export async function listUserNames({ db, user }: UserContext): Promise<string[]> {
  const name = sql<string>`jsonb_path_query(${cvVersions.lines}, '$[*] ? (@.kind == "name").text') #>> '{}'`;
  const rows = await db.selectDistinct({ name }).from(cvVersions).where(eq(cvVersions.userId, user.id));
  return [...rows.map((row) => row.name), ...(ADDRESS_NAME_PATTERN.exec(user.email) ?? [])];
}
