import type { ScheduledTask } from './scheduledTask.ts';

export const accountTasks: ScheduledTask[] = [];
