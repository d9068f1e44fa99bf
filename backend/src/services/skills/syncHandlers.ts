import { skillEntity } from '@kerteriz/shared/skills';
import { skills, type SkillRow } from '../../db/schema/skills.ts';
import { createRecordSyncHandler } from '../sync/recordSyncHandler.ts';
import type { SyncHandler } from '../sync/syncHandler.ts';
import { findKeywordByName } from './estimates.ts';

const MAX_SKILL_COUNT = 1000;

export const INITIAL_SKILL_VALUES = { level: 1, lastUsed: null, premium: null, outlook: null, weeksToBridge: null };

/** A new skill that omits `isGap` is a gap unless it has been used. */
function deriveIsGap({ isGap, lastUsed }: Partial<SkillRow>): boolean {
  return isGap ?? !lastUsed;
}

export const skillSyncHandler = createRecordSyncHandler({
  entity: skillEntity,
  table: skills,
  initialValues: INITIAL_SKILL_VALUES,
  maxRecordCount: MAX_SKILL_COUNT,
  deriveColumns: (_context, { next }) => ({
    keywordId: findKeywordByName(next.name)?.id ?? null,
    isGap: deriveIsGap(next),
  }),
});

export const skillsSyncHandlers: SyncHandler[] = [skillSyncHandler];
