import type { ProfileAudit, ProfileTexts } from '@kerteriz/shared/profile-audit';
import { desc, eq, getTableColumns, inArray } from 'drizzle-orm';
import mapValues from 'lodash/mapValues.js';
import omit from 'lodash/omit.js';
import { defineUserQuery, selectJson } from '../../db/batchedQuery.ts';
import { getOnlyRow } from '../../db/connection.ts';
import { profileAudits } from '../../db/schema/profileAudit.ts';
import type { UserContext } from '../../dependencies.ts';
import { profileAuditPrompt } from '../../prompts/profileAudit.ts';
import { loadCvLines } from '../coach/activeCv.ts';
import { rewriteWithModel } from '../coach/rewriteWithModel.ts';
import { auditProfile } from './auditProfile.ts';

const KEPT_AUDIT_COUNT = 5;
const AUDIT_COLUMNS = omit(getTableColumns(profileAudits), 'userId');

/** Returns the user's audits, newest first. */
export const listProfileAudits = defineUserQuery('list_profile_audits', {}, ({ user }) =>
  selectJson(AUDIT_COLUMNS)
    .from(profileAudits)
    .where(eq(profileAudits.userId, user.id))
    .orderBy(desc(profileAudits.createdAt))
    .limit(KEPT_AUDIT_COUNT),
);

async function deleteOldAudits({ db, user }: UserContext): Promise<void> {
  const oldIds = db
    .select({ id: profileAudits.id })
    .from(profileAudits)
    .where(eq(profileAudits.userId, user.id))
    .orderBy(desc(profileAudits.createdAt))
    .offset(KEPT_AUDIT_COUNT);
  await db.delete(profileAudits).where(inArray(profileAudits.id, oldIds));
}

export async function createProfileAudit(context: UserContext, texts: ProfileTexts): Promise<ProfileAudit> {
  const cvLines = await loadCvLines(context);
  const { audits, applyRewordings } = auditProfile(texts, cvLines, context.user.language);
  const sections = await rewriteWithModel(context, {
    prompt: profileAuditPrompt,
    input: mapValues(audits, 'rewrite'),
    template: audits,
    validate: (rewordings) => ({ result: applyRewordings(rewordings) }),
  });

  const rows = await context.db
    .insert(profileAudits)
    .values({ ...sections, userId: context.user.id })
    .returning({ id: profileAudits.id, createdAt: profileAudits.createdAt });
  await deleteOldAudits(context);
  return { ...getOnlyRow(rows), ...sections };
}
