import {
  academyProgressEntity,
  academyProgressFieldsSchema,
  MAX_TASK_ID_COUNT,
  type AcademyProgressFields,
} from '@kerteriz/shared/academy';
import difference from 'lodash/difference.js';
import union from 'lodash/union.js';
import type { UserContext } from '../../dependencies.ts';
import { ApiError, parseInput } from '../../errors.ts';
import { applyEdit } from '../sync/applyMutations.ts';
import { loadFieldClocks, saveFieldClocks } from '../sync/fieldClocks.ts';
import { mergeFields, type FieldClocks } from '../sync/mergeFields.ts';
import { collectRejections, type ClockedMutation, type SyncHandler } from '../sync/syncHandler.ts';
import { assertOwnProgressId, getAcademyProgress, saveTasksDone } from './progress.ts';

const strictFieldsSchema = academyProgressFieldsSchema.strict();

interface TaskState {
  tasksDone: string[];
  clocks: FieldClocks;
}

/** The prefix keeps a task id such as `constructor` from naming a property of `Object.prototype`. */
function toFieldName(taskId: string): string {
  return `task:${taskId}`;
}

/** Merges each task as a field of its own. A deletion reopens every task. */
function mergeTasks(state: TaskState, { operation, fields, clock }: ClockedMutation): TaskState {
  const { tasksDone = [], tasksUndone = [] } = parseInput(
    strictFieldsSchema,
    operation === 'delete' ? { tasksUndone: state.tasksDone } : fields,
  );
  const taskFields = Object.fromEntries([...tasksDone, ...tasksUndone].map((id) => [toFieldName(id), id]));
  const { newerFields, clocks } = mergeFields(state.clocks, taskFields, clock);
  if (Object.keys(clocks).length > MAX_TASK_ID_COUNT) {
    throw new ApiError('payload_too_large', `academyProgress is limited to ${MAX_TASK_ID_COUNT} task ids`);
  }
  const isNewer = (id: string): boolean => toFieldName(id) in newerFields;
  return {
    tasksDone: difference(union(state.tasksDone, tasksDone.filter(isNewer)), tasksUndone.filter(isNewer)),
    clocks,
  };
}

export const academyProgressSyncHandler: SyncHandler = {
  entityName: academyProgressEntity.name,
  async applyMutations(context, mutations) {
    const { id, tasksDone } = await getAcademyProgress(context);
    const clocksById = await loadFieldClocks(context, academyProgressEntity.name, [id]);
    let state: TaskState = { tasksDone, clocks: clocksById.get(id) ?? {} };
    const rejections = await collectRejections(mutations, async (mutation) => {
      await assertOwnProgressId(context, mutation.recordId);
      state = mergeTasks(state, mutation);
    });
    await saveTasksDone(context, state.tasksDone);
    await saveFieldClocks(context, academyProgressEntity.name, new Map([[id, state.clocks]]));
    return rejections;
  },
};

export function editAcademyTasks(context: UserContext, fields: AcademyProgressFields): Promise<void> {
  return applyEdit(context, academyProgressSyncHandler, { recordId: context.user.id, operation: 'upsert', fields });
}

export const academySyncHandlers: SyncHandler[] = [academyProgressSyncHandler];
