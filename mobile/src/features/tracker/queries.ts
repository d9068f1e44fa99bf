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
import { useRecords, type QueryState } from '../../services/sync/useRecords';
import { useRecordWriter, type RecordWriter } from '../../services/sync/useRecordWriter';

export interface TrackableJob {
  id: string;
  company: string | null;
  role: string | null;
  sourceUrl?: string | null;
}

interface ApplicationWriter extends RecordWriter<Application, ApplicationFields> {
  moveApplication(application: Application, stage: Stage, outcome?: Outcome | null): boolean;
}

export function useApplications(): QueryState<Application[]> & { pendingIds: Set<string> } {
  return useRecords(applicationEntity);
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
      moveApplication({ id, stage: currentStage, stageHistory }, stage, outcome = null) {
        const optimisticFields = stage === currentStage ? {} : predictStageChange(stageHistory, stage);
        return writer.updateRecord(id, { stage, outcome }, { ...optimisticFields, directorNote: '' });
      },
    }),
    [writer],
  );
}

/**
 * Returns a function that adds a job to the Saved stage, unless it is tracked already. The function returns the
 * application's id, or null when the account is read-only.
 */
export function useSaveToTracker(): (job: TrackableJob, fields?: ApplicationFields) => string | null {
  const applications = useApplications().data;
  const writer = useApplicationWriter();
  return ({ id: jobId, company, role, sourceUrl = null }, fields) =>
    applications?.find((application) => application.jobId === jobId)?.id ??
    writer.createRecord({ jobId, stage: 'saved', ...fields }, { company: company ?? '', role: role ?? '', sourceUrl });
}
