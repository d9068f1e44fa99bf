import type { ScheduledTask } from './scheduledTask.ts';

export const signalsTasks: ScheduledTask[] = [];
