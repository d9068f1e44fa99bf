import type { Job } from '@kerteriz/shared/jobs';
import {
  appendStageChange,
  applicationEntity,
  INITIAL_APPLICATION_VALUES,
  type Application,
  type ApplicationFields,
  type Outcome,
  type Stage,
  type StageChange,
} from '@kerteriz/shared/tracker';
import { useMemo } from 'react';
import { RequestError } from '../../services/api/apiClient';
import { useRecords, type QueryState, type RecordsState } from '../../services/sync/useRecords';
import { useRecordWriter, type RecordWriter } from '../../services/sync/useRecordWriter';
import { useJobs } from '../jobs/queries';

interface ApplicationWriter extends RecordWriter<Application, ApplicationFields> {
  /** Returns false when nothing changes. */
  moveApplication(application: Application, stage: Stage, outcome?: Outcome | null): boolean;
}

export function useApplications(): RecordsState<Application> {
  return useRecords(applicationEntity);
}

/** Reads from the list, which holds every field, so that any application opens offline. */
export function useApplication(id: string): QueryState<Application> {
  const query = useApplications();
  const application = query.data?.find((candidate) => candidate.id === id);
  const isMissing = query.data !== undefined && !application;
  return { ...query, data: application, error: query.error ?? (isMissing ? new RequestError('not_found') : null) };
}

/** Returns undefined when the application has no posting, or its posting was deleted. */
export function useLinkedJob({ jobId }: Application): Job | undefined {
  return useJobs().data?.find((job) => job.id === jobId);
}

/** Returns what the server will compute for a move, except the note, which is empty until the server writes it. */
function predictStageChange(history: StageChange[], stage: Stage): Partial<Application> {
  const changedAt = new Date().toISOString();
  return {
    directorNote: '',
    stageChangedAt: changedAt,
    stageHistory: appendStageChange(history, { stage, changedAt }),
  };
}

export function useApplicationWriter(): ApplicationWriter {
  const writer = useRecordWriter(applicationEntity);
  return useMemo(
    () => ({
      ...writer,
      createRecord: (fields, optimisticFields) =>
        writer.createRecord(fields, {
          ...INITIAL_APPLICATION_VALUES,
          ...predictStageChange([], fields.stage ?? 'saved'),
          ...optimisticFields,
        }),
      moveApplication(application, stage, outcome = null) {
        if (stage === application.stage && outcome === application.outcome) return false;
        const optimisticFields = stage === application.stage ? {} : predictStageChange(application.stageHistory, stage);
        return writer.updateRecord(application.id, { stage, outcome }, { ...optimisticFields, directorNote: '' });
      },
    }),
    [writer],
  );
}
