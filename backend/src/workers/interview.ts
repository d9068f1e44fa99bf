import { processRecordingBacklog } from '../services/interview/transcription.ts';
import { deleteExpiredClips } from '../services/speech/speechClips.ts';
import type { ScheduledTask } from './scheduledTask.ts';

export const interviewTasks: ScheduledTask[] = [
  { name: 'process-recording-backlog', cron: '* * * * *', run: processRecordingBacklog },
  { name: 'delete-expired-speech-clips', cron: '15 * * * *', run: deleteExpiredClips },
];
