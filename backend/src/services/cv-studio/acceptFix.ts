import {
  containsPlaceholder,
  versionLinesSchema,
  type AcceptFixRequest,
  type CvVersion,
} from '@kerteriz/shared/cv-studio';
import { and, eq } from 'drizzle-orm';
import isEqual from 'lodash/isEqual.js';
import { cvFixes, cvVersions } from '../../db/schema/cvStudio.ts';
import type { UserContext } from '../../dependencies.ts';
import { ApiError, parseInput } from '../../errors.ts';
import { runWithSyncLock } from '../sync/applyMutations.ts';
import { buildOwnerFilter, getRecord } from '../sync/records.ts';
import { applyFix, type LineEdit } from './applyFix.ts';
import type { FixRow } from './storedFixes.ts';
import { createCvVersion, findLatestVersionRow, getCvVersion, type VersionRow } from './versions.ts';

function findLineText({ lines }: VersionRow, lineId: string): string | undefined {
  return lines.find(({ id }) => id === lineId)?.text;
}

function createTextError(reason: string, message: string): ApiError {
  return new ApiError('validation_failed', `text ${message}`, { field: 'text', reason });
}

function createStaleFixError({ id }: FixRow): ApiError {
  return new ApiError('conflict', `cvFix ${id} concerns a line that has changed since`, { reason: 'stale_fix' });
}

function buildEdit(fix: FixRow, version: VersionRow, request: AcceptFixRequest): LineEdit {
  const lineId = request.lineId ?? fix.lineId;
  const placement = [fix, ...(fix.details.keyword?.placements ?? [])].find((candidate) => candidate.lineId === lineId);
  if (!placement)
    throw new ApiError('validation_failed', `lineId ${lineId} is not a placement of cvFix ${fix.id}`, {
      field: 'lineId',
    });

  const text = request.text ?? placement.suggestion;
  if (containsPlaceholder(text, findLineText(version, lineId) ?? ''))
    throw createTextError('placeholder', 'has a placeholder in place of a number');
  return { operation: fix.details.operation, lineId, text };
}

/** Carries an edit of an older version over to `latestVersion`, or throws when it would overwrite a later edit. */
async function rebaseEdit(
  context: UserContext,
  fix: FixRow,
  edit: LineEdit,
  versions: [VersionRow, VersionRow],
): Promise<LineEdit> {
  const [version, latestVersion] = versions;
  const isLineUnchanged = findLineText(version, edit.lineId) === findLineText(latestVersion, edit.lineId);
  if (edit.operation.type !== 'insert' && !isLineUnchanged) throw createStaleFixError(fix);
  if (edit.operation.type === 'replace') return edit;

  // A move, an insertion or a removal depends on other lines, so it needs the same fix in the latest version.
  const isSameFix = and(eq(cvFixes.cvVersionId, latestVersion.id), eq(cvFixes.fingerprint, fix.fingerprint));
  const [latestFix] = await context.db
    .select()
    .from(cvFixes)
    .where(and(buildOwnerFilter(context, cvFixes), isSameFix));
  if (!latestFix) throw createStaleFixError(fix);
  return { ...edit, lineId: latestFix.lineId, operation: latestFix.details.operation };
}

/** Applies a fix to the latest version, whichever version it was drafted for, and returns the new version. */
export function acceptFix(userContext: UserContext, fixId: string, request: AcceptFixRequest): Promise<CvVersion> {
  return runWithSyncLock(userContext, async (context) => {
    const fix = await getRecord(context, cvFixes, fixId);
    const version = await getRecord(context, cvVersions, fix.cvVersionId);
    const latestVersion = (await findLatestVersionRow(context, version.jobId)) ?? version;
    const edit = buildEdit(fix, version, request);
    const isStale = latestVersion.id !== version.id;
    // The retry of a request whose response was lost creates no second version.
    if (isStale && fix.acceptedText === edit.text) return getCvVersion(context, latestVersion.id);

    const lines = applyFix(
      latestVersion.lines,
      isStale ? await rebaseEdit(context, fix, edit, [version, latestVersion]) : edit,
    );
    if (!edit.text || isEqual(lines, latestVersion.lines))
      throw createTextError('unchanged', 'must differ from the current line');

    await context.db
      .update(cvFixes)
      .set({ status: 'accepted', acceptedText: edit.text })
      .where(and(buildOwnerFilter(context, cvFixes), eq(cvFixes.id, fix.id)));
    const { id: parentId, title, jobId } = latestVersion;
    return createCvVersion(context, {
      lines: parseInput(versionLinesSchema, lines),
      title,
      origin: 'fix',
      parentId,
      jobId,
    });
  });
}
