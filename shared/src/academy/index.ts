import { z } from 'zod';
import type { Entity } from '../sync/index.ts';

export const ACADEMY_WEEK_COUNT = 12;
export const ACADEMY_WEEKS_PATH = '/academy-weeks';
export const MAX_TASK_ID_COUNT = 200;

const weekNumberSchema = z.int().min(1).max(ACADEMY_WEEK_COUNT);
export const taskIdSchema = z.string().regex(/^[\w.:-]{1,60}$/);

/** `route` is the app path that the task opens. */
const academyTaskSchema = z.object({ id: taskIdSchema, title: z.string(), route: z.string() });
type AcademyTask = z.infer<typeof academyTaskSchema>;

export const academyWeekSchema = z.object({
  week: weekNumberSchema,
  title: z.string(),
  lesson: z.object({
    title: z.string(),
    readingMinutes: z.int(),
    sections: z.array(z.object({ heading: z.string(), paragraphs: z.array(z.string()) })),
    exercise: z.string(),
  }),
  tasks: z.array(academyTaskSchema),
});
export type AcademyWeek = z.infer<typeof academyWeekSchema>;

export const academyProgressSchema = z.object({
  /** A user has one record, and its id is the user's. */
  id: z.string(),
  userId: z.string(),
  week: weekNumberSchema,
  tasksDone: z.array(z.string()),
});
export type AcademyProgress = z.infer<typeof academyProgressSchema>;

/** Each list changes only the tasks that it names. `week` is accepted and ignored, because the tasks determine it. */
export const academyProgressFieldsSchema = z.object({
  tasksDone: z.array(taskIdSchema).max(MAX_TASK_ID_COUNT).optional(),
  tasksUndone: z.array(taskIdSchema).max(MAX_TASK_ID_COUNT).optional(),
  week: weekNumberSchema.optional(),
});
export type AcademyProgressFields = z.infer<typeof academyProgressFieldsSchema>;

export const academyProgressEntity: Entity<AcademyProgress, AcademyProgressFields> = {
  name: 'academyProgress',
  path: '/academy-progress',
  itemSchema: academyProgressSchema,
  fieldsSchema: academyProgressFieldsSchema,
};

export function selectOpenTasks({ tasks }: AcademyWeek, tasksDone: string[]): AcademyTask[] {
  return tasks.filter(({ id }) => !tasksDone.includes(id));
}

/** Returns the first week with an open task, or undefined when every task is done. */
export function findCurrentWeek(weeks: AcademyWeek[], tasksDone: string[]): AcademyWeek | undefined {
  return weeks.find((week) => selectOpenTasks(week, tasksDone).length > 0);
}
