import { appendStageChange } from '@kerteriz/shared/tracker';
import type { applications } from '../../db/schema/tracker.ts';
import type { UserContext } from '../../dependencies.ts';
import { ApiError } from '../../errors.ts';
import type { JobRow } from '../jobs/jobs.ts';
import type { RecordChange } from '../sync/recordSyncHandler.ts';
import { findLinkedJob, matchLinkedJob } from './linkedJobs.ts';
import { renderStageNote } from './stageNotes.ts';

export type ApplicationRow = typeof applications.$inferSelect;
type Change = RecordChange<ApplicationRow>;

const NOTE_INPUT_COLUMNS = ['stage', 'outcome', 'company', 'role', 'jobId'] as const;

/** Copies the job's company, role and link, so that the application keeps them when the job is deleted. */
function deriveIdentity({ previous, next }: Change, job: JobRow | undefined): Partial<ApplicationRow> {
  if (previous && previous.jobId === next.jobId) return {};
  if (job)
    return {
      company: next.company || job.company,
      role: next.role || job.role,
      sourceUrl: next.sourceUrl ?? job.sourceUrl,
    };
  if (previous || (next.company && next.role)) return {};
  throw new ApiError('validation_failed', 'A new application needs jobId, or company and role', {
    field: next.company ? 'role' : 'company',
  });
}

function deriveStageChange({ previous, next, editedAt }: Change): Partial<ApplicationRow> {
  if (previous?.stage === next.stage) return {};
  // Network latency can date a device's edit before its previous one.
  const changedAt = previous && previous.stageChangedAt > editedAt ? previous.stageChangedAt : editedAt;
  return {
    stageChangedAt: changedAt,
    stageHistory: appendStageChange(next.stageHistory, { stage: next.stage, changedAt }),
  };
}

export async function deriveApplicationColumns(context: UserContext, change: Change): Promise<ApplicationRow> {
  const { previous, next } = change;
  const job = next.jobId === null ? undefined : await findLinkedJob(context, next.jobId);
  const row = {
    ...next,
    ...deriveIdentity(change, job),
    ...deriveStageChange(change),
    outcome: next.stage === 'closed' ? next.outcome : null,
  };
  if (NOTE_INPUT_COLUMNS.every((column) => row[column] === previous?.[column])) return row;

  const match = job && !job.isDeleted ? await matchLinkedJob(context, job) : undefined;
  const translations = { tr: renderStageNote(row, match, 'tr'), en: renderStageNote(row, match, 'en') };
  return { ...row, directorNote: translations[context.user.language], directorNoteTranslations: translations };
}
