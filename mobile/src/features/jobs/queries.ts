import { jobEntity, type CreateJobRequest, type Job, type JobDetail } from '@kerteriz/shared/jobs';
import { useQueryClient } from '@tanstack/react-query';
import { useOnlineAction, type OnlineAction } from '../../services/api/useOnlineAction';
import { useRecordDetail, useRecords, type QueryState } from '../../services/sync/useRecords';

export function useJobs(): QueryState<Job[]> {
  return useRecords(jobEntity);
}

export function useJob(id: string): QueryState<JobDetail> {
  return useRecordDetail<JobDetail>(jobEntity, id);
}

export function useCreateJob(onCreated: (job: JobDetail) => void): OnlineAction<CreateJobRequest, JobDetail> {
  const queryClient = useQueryClient();
  return useOnlineAction(
    async (api, request: CreateJobRequest, config) => (await api.post<JobDetail>(jobEntity.path, request, config)).data,
    (job) => {
      queryClient.setQueryData([`${jobEntity.path}/${job.id}`], job);
      onCreated(job);
    },
  );
}
