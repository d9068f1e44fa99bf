import type { UserContext } from '@kerteriz/backend/src/dependencies.ts';
import { editAcademyTasks } from '@kerteriz/backend/src/services/academy/syncHandlers.ts';
import { ACADEMY_WEEKS } from '@kerteriz/backend/src/services/academy/weeks.ts';

/** Three weeks and half of the fourth. */
const DONE_TASK_COUNT = 12;

export async function seedAcademy(context: UserContext): Promise<void> {
  const taskIds = ACADEMY_WEEKS[context.user.language].flatMap(({ tasks }) => tasks.map(({ id }) => id));
  await editAcademyTasks(context, { tasksDone: taskIds.slice(0, DONE_TASK_COUNT) });
}
