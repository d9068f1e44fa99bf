import { hash } from 'node:crypto';
import { fixDetailsSchema, type CvFix } from '@kerteriz/shared/cv-studio';
import { foldText } from '@kerteriz/shared/text';
import { and, eq, inArray, notInArray, or, sql } from 'drizzle-orm';
import uniqBy from 'lodash/uniqBy.js';
import { cvFixes } from '../../db/schema/cvStudio.ts';
import type { UserContext } from '../../dependencies.ts';
import { buildOwnerFilter } from '../sync/records.ts';
import type { FixDraft } from './fixes/fixDraft.ts';

export type FixRow = typeof cvFixes.$inferSelect;
export type ResolvedFix = FixDraft & Pick<FixRow, 'fingerprint' | 'status'>;

export function toCvFix({ id, cvVersionId, lineId, kind, suggestion, status, details }: FixRow): CvFix {
  return { id, cvVersionId, lineId, kind, suggestion, status, ...details };
}

export async function listFixes(context: UserContext, cvVersionId: string): Promise<CvFix[]> {
  const isOfVersion = and(buildOwnerFilter(context, cvFixes), eq(cvFixes.cvVersionId, cvVersionId));
  return (await context.db.select().from(cvFixes).where(isOfVersion).orderBy(cvFixes.rank)).map(toCvFix);
}

function calculateFingerprint({ rule, isAboutLine, lineText }: FixDraft): string {
  return isAboutLine ? `${rule}:${hash('sha1', foldText(lineText), 'base64url')}` : rule;
}

/**
 * Marks the drafts that the user has dismissed: for the same text in any version, which covers a new upload,
 * or for the same line in `previousVersionId`, which covers a line that was reworded since.
 */
export async function resolveDismissals(
  context: UserContext,
  drafts: FixDraft[],
  previousVersionId: string | null,
): Promise<ResolvedFix[]> {
  const fixes = uniqBy(
    drafts.map((draft) => ({ ...draft, fingerprint: calculateFingerprint(draft) })),
    'fingerprint',
  );
  const isInPreviousVersion = sql<boolean | null>`${cvFixes.cvVersionId} = ${previousVersionId}`;
  const hasSameFingerprint = inArray(
    cvFixes.fingerprint,
    fixes.map(({ fingerprint }) => fingerprint),
  );
  const dismissals = await context.db
    .selectDistinct({
      fingerprint: cvFixes.fingerprint,
      rule: cvFixes.rule,
      lineId: cvFixes.lineId,
      isInPreviousVersion,
    })
    .from(cvFixes)
    .where(
      and(
        buildOwnerFilter(context, cvFixes),
        eq(cvFixes.status, 'dismissed'),
        or(hasSameFingerprint, isInPreviousVersion),
      ),
    );

  return fixes.map((fix) => {
    const isDismissed = dismissals.some(
      (dismissal) =>
        dismissal.fingerprint === fix.fingerprint ||
        (dismissal.isInPreviousVersion && dismissal.rule === fix.rule && dismissal.lineId === fix.lineId),
    );
    return { ...fix, status: isDismissed ? 'dismissed' : 'open' };
  });
}

/** Stores the fixes of a version. A fix that it already has keeps its id. */
export async function saveFixes(
  { db, user }: UserContext,
  cvVersionId: string,
  fixes: ResolvedFix[],
): Promise<CvFix[]> {
  if (fixes.length === 0) return [];
  const values = fixes.map((fix, rank) => {
    const { rule, fingerprint, lineId, kind, suggestion, status } = fix;
    return {
      userId: user.id,
      cvVersionId,
      rule,
      fingerprint,
      lineId,
      kind,
      suggestion,
      status,
      rank,
      details: fixDetailsSchema.parse(fix),
    };
  });
  const rows = await db
    .insert(cvFixes)
    .values(values)
    .onConflictDoUpdate({
      target: [cvFixes.cvVersionId, cvFixes.fingerprint],
      set: {
        lineId: sql`excluded.line_id`,
        suggestion: sql`excluded.suggestion`,
        status: sql`excluded.status`,
        rank: sql`excluded.rank`,
        details: sql`excluded.details`,
      },
    })
    .returning();
  return rows.map(toCvFix);
}

/** Deletes the fixes of a version that are not among `currentFixes`. */
export async function deleteObsoleteFixes(
  context: UserContext,
  cvVersionId: string,
  currentFixes: CvFix[],
): Promise<void> {
  const isObsolete = notInArray(
    cvFixes.id,
    currentFixes.map(({ id }) => id),
  );
  await context.db
    .delete(cvFixes)
    .where(and(buildOwnerFilter(context, cvFixes), eq(cvFixes.cvVersionId, cvVersionId), isObsolete));
}
