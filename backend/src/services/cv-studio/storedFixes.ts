import { hash } from 'node:crypto';
import { fixDetailsSchema, type CvFix } from '@kerteriz/shared/cv-studio';
import { foldText } from '@kerteriz/shared/text';
import { and, eq, or, sql, type SQL } from 'drizzle-orm';
import type { TypedQueryBuilder } from 'drizzle-orm/query-builders/query-builder';
import pick from 'lodash/pick.js';
import uniqBy from 'lodash/uniqBy.js';
import { selectJson, type Owner } from '../../db/batchedQuery.ts';
import { cvFixes } from '../../db/schema/cvStudio.ts';
import type { UserContext } from '../../dependencies.ts';
import { buildOwnerFilter } from '../sync/records.ts';
import type { FixDraft } from './fixes/fixDraft.ts';

export type FixRow = typeof cvFixes.$inferSelect;
export type ResolvedFix = FixDraft & Pick<FixRow, 'fingerprint' | 'status'>;
type ListedFixRow = Pick<FixRow, (keyof FixRow & keyof CvFix) | 'details'>;

export function toCvFix({ id, cvVersionId, lineId, kind, suggestion, status, details }: ListedFixRow): CvFix {
  return { id, cvVersionId, lineId, kind, suggestion, status, ...details };
}

export function buildFixQuery(owner: Owner, cvVersionId: SQL): TypedQueryBuilder<unknown, ListedFixRow[]> {
  return selectJson(pick(cvFixes, 'id', 'cvVersionId', 'lineId', 'kind', 'suggestion', 'status', 'details'))
    .from(cvFixes)
    .where(and(buildOwnerFilter(owner, cvFixes), eq(cvFixes.cvVersionId, cvVersionId)))
    .orderBy(cvFixes.rank);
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
  const hasSameFingerprint = sql`${cvFixes.fingerprint} = any(${sql.param(fixes.map(({ fingerprint }) => fingerprint))})`;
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
    return { rule, fingerprint, lineId, kind, suggestion, status, rank, details: fixDetailsSchema.parse(fix) };
  });
  // The rows are sent as one JSON parameter, because building a multi-row insert in Drizzle blocks the event loop.
  const { rows } = await db.execute<Pick<FixRow, 'id' | 'rank'>>(sql`
    insert into cv_fixes (user_id, cv_version_id, rule, fingerprint, line_id, kind, suggestion, status, rank, details)
    select ${user.id}::uuid, ${cvVersionId}::uuid, fix.*
    from jsonb_to_recordset(${JSON.stringify(values)}::jsonb)
      as fix(rule text, fingerprint text, "lineId" text, kind text, suggestion text, status text, rank int, details jsonb)
    on conflict (cv_version_id, fingerprint) do update
      set (line_id, suggestion, status, rank, details) =
        (excluded.line_id, excluded.suggestion, excluded.status, excluded.rank, excluded.details)
    returning id, rank`);
  return rows.flatMap(({ id, rank }) => (values[rank] ? toCvFix({ ...values[rank], id, cvVersionId }) : []));
}

/** Deletes the fixes of a version that are not among `currentFixes`. */
export async function deleteObsoleteFixes(
  context: UserContext,
  cvVersionId: string,
  currentFixes: CvFix[],
): Promise<void> {
  const isObsolete = sql`${cvFixes.id} <> all(${sql.param(currentFixes.map(({ id }) => id))})`;
  await context.db
    .delete(cvFixes)
    .where(and(buildOwnerFilter(context, cvFixes), eq(cvFixes.cvVersionId, cvVersionId), isObsolete));
}
