import type { ExpertSessionList, ExpertSessionRequest } from '@kerteriz/shared/expert-session';
import { useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import { useApiQuery } from '../../services/api/useApiQuery';
import { useOnlineAction, type OnlineAction } from '../../services/api/useOnlineAction';

const SESSIONS_PATH = '/expert-sessions';

export function useExpertSessions(): UseQueryResult<ExpertSessionList> {
  return useApiQuery<ExpertSessionList>(SESSIONS_PATH);
}

export function useRequestExpertSession(onRequested: () => void): OnlineAction<ExpertSessionRequest, void> {
  const queryClient = useQueryClient();
  return useOnlineAction(async (api, request: ExpertSessionRequest) => {
    // Also after a failure, because the response to a stored request can get lost.
    await api.post(SESSIONS_PATH, request).finally(() => queryClient.invalidateQueries({ queryKey: [SESSIONS_PATH] }));
  }, onRequested);
}

export function useCancelExpertSession(onCancelled: () => void): OnlineAction<string, unknown> {
  return useOnlineAction((api, id: string) => api.delete(`${SESSIONS_PATH}/${id}`), onCancelled);
}
