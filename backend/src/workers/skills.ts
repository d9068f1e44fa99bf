import { refreshSkillTrends } from '../services/skills/trends.ts';
import type { ScheduledTask } from './scheduledTask.ts';

export const skillsTasks: ScheduledTask[] = [
  { name: 'refresh-skill-trends', cron: '15 4 * * *', run: refreshSkillTrends },
];
