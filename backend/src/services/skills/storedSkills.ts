import { skillEntity } from '@kerteriz/shared/skills';
import { and, desc, eq, sql } from 'drizzle-orm';
import { cachePerDatabase } from '../../db/cachePerDatabase.ts';
import { skills, type SkillRow } from '../../db/schema/skills.ts';
import { recordClocks } from '../../db/schema/sync.ts';
import { selectRowAsJson } from '../../db/selectRowAsJson.ts';
import type { UserContext } from '../../dependencies.ts';
import type { ClocksByRecordId } from '../sync/fieldClocks.ts';

export interface StoredSkills {
  /** Newest first, including deleted rows. */
  rows: SkillRow[];
  /** Includes the clocks of purged rows. */
  clocksById: ClocksByRecordId;
}

const getRowsStatement = cachePerDatabase((db) =>
  db
    .select({ row: selectRowAsJson(skills) })
    .from(skills)
    .where(eq(skills.userId, sql.placeholder('userId')))
    .orderBy(desc(skills.createdAt), skills.id)
    .prepare('list_stored_skills'),
);

const getClocksStatement = cachePerDatabase((db) =>
  db
    .select({ recordId: recordClocks.recordId, clocks: recordClocks.clocks })
    .from(recordClocks)
    .where(and(eq(recordClocks.userId, sql.placeholder('userId')), eq(recordClocks.entity, skillEntity.name)))
    .prepare('list_skill_clocks'),
);

export async function loadStoredSkills({ db, user }: UserContext): Promise<StoredSkills> {
  const results = await getRowsStatement(db).execute({ userId: user.id });
  const clockRows = await getClocksStatement(db).execute({ userId: user.id });
  return {
    rows: results.map(({ row }) => row),
    clocksById: new Map(clockRows.map(({ recordId, clocks }) => [recordId, clocks])),
  };
}
