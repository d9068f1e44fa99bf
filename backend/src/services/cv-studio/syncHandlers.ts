import { cvFixEntity, cvVersionEntity } from '@kerteriz/shared/cv-studio';
import { and, eq } from 'drizzle-orm';
import isEqual from 'lodash/isEqual.js';
import { cvFixes, cvVersions } from '../../db/schema/cvStudio.ts';
import type { UserContext } from '../../dependencies.ts';
import { ApiError } from '../../errors.ts';
import { createRecordSyncHandler } from '../sync/recordSyncHandler.ts';
import { buildOwnerFilter } from '../sync/records.ts';
import type { SyncHandler } from '../sync/syncHandler.ts';
import type { FixRow } from './storedFixes.ts';
import { findLatestVersionRow, MAX_CV_VERSION_COUNT, refreshReview, reviewLines, type VersionRow } from './versions.ts';

const IMMUTABLE_FIELDS = ['lines', 'parentId', 'origin'] as const;

function assertOnlyRenamed(previous: VersionRow, next: VersionRow): void {
  const field = IMMUTABLE_FIELDS.find((name) => !isEqual(previous[name], next[name]));
  if (field) throw new ApiError('validation_failed', `${field} cannot change; create a child version`, { field });
}

/** A child is never older than its parent, whatever the phone's clock said. */
async function getCreationTime(context: UserContext, { parentId, createdAt }: VersionRow): Promise<string> {
  if (!parentId) return createdAt;
  const isParent = and(buildOwnerFilter(context, cvVersions), eq(cvVersions.id, parentId));
  const [parent] = await context.db.select({ createdAt: cvVersions.createdAt }).from(cvVersions).where(isParent);
  return parent && parent.createdAt > createdAt ? parent.createdAt : createdAt;
}

export const cvVersionSyncHandler = createRecordSyncHandler({
  entity: cvVersionEntity,
  table: cvVersions,
  maxRecordCount: MAX_CV_VERSION_COUNT,
  initialValues: { parentId: null, jobId: null, origin: 'edit' },
  references: { parentId: cvVersions },
  async deriveColumns(context, { previous, next }) {
    if (previous) {
      assertOnlyRenamed(previous, next);
      return {};
    }
    const { columns } = await reviewLines(context, next.lines, next.parentId);
    return { ...columns, createdAt: await getCreationTime(context, next) };
  },
  // Fixes reference their version, and inherit dismissals from a parent that may be in the same request.
  async afterSave(context, changes) {
    for (const { previous, next } of changes) {
      if (!previous) await refreshReview(context, next, next.parentId ?? next.id);
    }
  },
});

/** Undoing a dismissal also reopens the copies of the fix that inherited it. */
async function reopenCopies(context: UserContext, { fingerprint }: FixRow): Promise<void> {
  const isDismissedCopy = and(eq(cvFixes.status, 'dismissed'), eq(cvFixes.fingerprint, fingerprint));
  await context.db
    .update(cvFixes)
    .set({ status: 'open' })
    .where(and(buildOwnerFilter(context, cvFixes), isDismissedCopy));
}

export const cvFixSyncHandler = createRecordSyncHandler({
  entity: cvFixEntity,
  table: cvFixes,
  deriveColumns(_context, { previous, next }) {
    // A fix is derived from its line, so deleting one means dismissing it. An accepted fix stays accepted.
    const status = next.isDeleted ? 'dismissed' : next.status;
    return { isDeleted: false, status: previous?.status === 'accepted' ? previous.status : status };
  },
  async afterSave(context, changes) {
    const changedFixes = new Map(changes.map(({ next }) => [next.id, next]));
    for (const fix of changedFixes.values()) {
      if (fix.status === 'open') await reopenCopies(context, fix);
    }
    const activeVersion = await findLatestVersionRow(context, null);
    if (activeVersion) await refreshReview(context, activeVersion);
  },
});

/** Fixes come first, so that a version created later in the same queue inherits their dismissals. */
export const cvStudioSyncHandlers: SyncHandler[] = [cvFixSyncHandler, cvVersionSyncHandler];
