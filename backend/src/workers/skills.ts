import type { ScheduledTask } from './scheduledTask.ts';

export const skillsTasks: ScheduledTask[] = [];
