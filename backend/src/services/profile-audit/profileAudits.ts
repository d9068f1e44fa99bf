import type { ProfileAudit, ProfileTexts } from '@kerteriz/shared/profile-audit';
import { and, desc, eq, getTableColumns, notInArray } from 'drizzle-orm';
import mapValues from 'lodash/mapValues.js';
import omit from 'lodash/omit.js';
import { getOnlyRow } from '../../db/connection.ts';
import { profileAudits } from '../../db/schema/profileAudit.ts';
import type { UserContext } from '../../dependencies.ts';
import { profileAuditPrompt } from '../../prompts/profileAudit.ts';
import { rewriteWithModel } from '../coach/rewriteWithModel.ts';
import { findLatestVersionRow } from '../cv-studio/versions.ts';
import { runWithSyncLock } from '../sync/applyMutations.ts';
import { auditProfile } from './auditProfile.ts';

const KEPT_AUDIT_COUNT = 5;
const AUDIT_COLUMNS = omit(getTableColumns(profileAudits), 'userId');

/** Returns the user's audits, newest first. */
export function listProfileAudits({ db, user }: UserContext): Promise<ProfileAudit[]> {
  return db
    .select(AUDIT_COLUMNS)
    .from(profileAudits)
    .where(eq(profileAudits.userId, user.id))
    .orderBy(desc(profileAudits.createdAt))
    .limit(KEPT_AUDIT_COUNT);
}

async function deleteOldAudits(context: UserContext): Promise<void> {
  const keptIds = (await listProfileAudits(context)).map(({ id }) => id);
  await context.db
    .delete(profileAudits)
    .where(and(eq(profileAudits.userId, context.user.id), notInArray(profileAudits.id, keptIds)));
}

export async function createProfileAudit(context: UserContext, texts: ProfileTexts): Promise<ProfileAudit> {
  const cvLines = (await findLatestVersionRow(context, null))?.lines ?? [];
  const { audits, applyRewordings } = auditProfile(texts, cvLines, context.user.language);
  const sections = await rewriteWithModel(context, {
    prompt: profileAuditPrompt,
    input: mapValues(audits, 'rewrite'),
    template: audits,
    validate: (rewordings) => ({ result: applyRewordings(rewordings) }),
  });

  return runWithSyncLock(context, async (transaction) => {
    const rows = await transaction.db
      .insert(profileAudits)
      .values({ ...sections, userId: context.user.id })
      .returning(AUDIT_COLUMNS);
    await deleteOldAudits(transaction);
    return getOnlyRow(rows);
  });
}
