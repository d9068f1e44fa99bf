import { dailyActionEntity } from '@kerteriz/shared/home';
import { dailyActions } from '../../db/schema/home.ts';
import type { UserContext } from '../../dependencies.ts';
import { editAcademyTasks } from '../academy/syncHandlers.ts';
import { createRecordSyncHandler, type RecordChange } from '../sync/recordSyncHandler.ts';
import type { SyncHandler } from '../sync/syncHandler.ts';

/** Marking an Academy action done also completes its task, and undoing that reopens the task. */
async function updateAcademyTasks(
  context: UserContext,
  changes: RecordChange<typeof dailyActions.$inferSelect>[],
): Promise<void> {
  for (const { previous, next } of changes) {
    const isDone = next.status === 'done';
    if (next.kind !== 'academyTask' || isDone === (previous?.status === 'done')) continue;
    await editAcademyTasks(context, isDone ? { tasksDone: [next.subjectKey] } : { tasksUndone: [next.subjectKey] });
  }
}

export const dailyActionSyncHandler = createRecordSyncHandler({
  entity: dailyActionEntity,
  table: dailyActions,
  // A day has exactly one action, so deleting it skips it.
  deriveColumns: (_context, { next }) => (next.isDeleted ? { isDeleted: false, status: 'skipped' as const } : {}),
  afterSave: updateAcademyTasks,
});

export const homeSyncHandlers: SyncHandler[] = [dailyActionSyncHandler];
