import type { List } from '@kerteriz/shared/api';
import type { CaseAttempt, CaseAttemptInput, CaseAttemptSummary, PracticeCase } from '@kerteriz/shared/cases';
import { useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import { RequestError } from '../../services/api/apiClient';
import { useApiQuery } from '../../services/api/useApiQuery';
import { useOnlineAction, type OnlineAction } from '../../services/api/useOnlineAction';
import type { QueryState } from '../../services/sync/useRecords';

const ATTEMPTS_PATH = '/case-attempts';

export function getAttemptPath(id: string): string {
  return `${ATTEMPTS_PATH}/${encodeURIComponent(id)}`;
}

export function useCases(): UseQueryResult<List<PracticeCase>> {
  return useApiQuery('/cases');
}

/** Reads from the cached list, so that every case opens offline. */
export function useCase(caseId: string | undefined): QueryState<PracticeCase> {
  const { data: list, error, fetchStatus, refetch } = useCases();
  const data = list?.items.find(({ id }) => id === caseId);
  return { data, fetchStatus, refetch, error: list && !data ? new RequestError('not_found') : error };
}

/** Newest first. */
export function useCaseAttempts(): UseQueryResult<List<CaseAttemptSummary>> {
  return useApiQuery(ATTEMPTS_PATH);
}

export function useCaseAttempt(id: string): UseQueryResult<CaseAttempt> {
  return useApiQuery(getAttemptPath(id));
}

export function useGradeAnswer(onSuccess: (attempt: CaseAttempt) => void): OnlineAction<CaseAttemptInput, CaseAttempt> {
  const queryClient = useQueryClient();
  return useOnlineAction(async (api, input: CaseAttemptInput, config) => {
    const { data: attempt } = await api.post<CaseAttempt>(ATTEMPTS_PATH, input, config);
    queryClient.setQueryData([getAttemptPath(attempt.id)], attempt);
    return attempt;
  }, onSuccess);
}
