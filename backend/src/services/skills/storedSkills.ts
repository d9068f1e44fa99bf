import { skillEntity } from '@kerteriz/shared/skills';
import { and, desc, eq } from 'drizzle-orm';
import { combineUserQueries, defineUserQuery, selectJson } from '../../db/batchedQuery.ts';
import { skills, type SkillRow } from '../../db/schema/skills.ts';
import { recordClocks } from '../../db/schema/sync.ts';
import type { UserContext } from '../../dependencies.ts';
import type { ClocksByRecordId } from '../sync/fieldClocks.ts';

export interface StoredSkills {
  /** Newest first, including deleted rows. */
  rows: SkillRow[];
  /** Includes the clocks of purged rows. */
  clocksById: ClocksByRecordId;
}

const selectRows = defineUserQuery('list_stored_skills', {}, ({ user }) =>
  selectJson(skills).from(skills).where(eq(skills.userId, user.id)).orderBy(desc(skills.createdAt), skills.id),
);

const selectClocks = defineUserQuery('list_skill_clocks', {}, ({ user }) =>
  selectJson({ recordId: recordClocks.recordId, clocks: recordClocks.clocks })
    .from(recordClocks)
    .where(and(eq(recordClocks.userId, user.id), eq(recordClocks.entity, skillEntity.name))),
);

const selectRowsAndClocks = combineUserQueries('load_stored_skills', {}, { rows: selectRows, clockRows: selectClocks });

export async function loadStoredSkills(context: UserContext): Promise<StoredSkills> {
  const { rows, clockRows } = await selectRowsAndClocks(context);
  return { rows, clocksById: new Map(clockRows.map(({ recordId, clocks }) => [recordId, clocks])) };
}
