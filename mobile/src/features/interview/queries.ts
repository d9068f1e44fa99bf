import type { List } from '@kerteriz/shared/api';
import type {
  CompletionOptions,
  MockMode,
  MockSession,
  MockSessionInput,
  MockSessionSummary,
  QuestionSet,
} from '@kerteriz/shared/interview';
import { useQueryClient, type QueryClient, type UseQueryResult } from '@tanstack/react-query';
import type { AxiosRequestConfig } from 'axios';
import { useState } from 'react';
import { getErrorCode } from '../../services/api/apiClient';
import { useApiQuery } from '../../services/api/useApiQuery';
import { useOnlineAction, type OnlineAction } from '../../services/api/useOnlineAction';
import { useAccount } from '../../services/session/useAccount';
import { clearAnswerDrafts } from './answerDrafts';

type OnSession = (session: MockSession) => void;

export function getSessionPath(sessionId: string): string {
  return `/mock-sessions/${encodeURIComponent(sessionId)}`;
}

export function useQuestionSets(): UseQueryResult<List<QuestionSet>> {
  return useApiQuery('/question-sets');
}

/** Newest first. An unfinished session has a null `score`. */
export function useMockSessions(): UseQueryResult<List<MockSessionSummary>> {
  return useApiQuery('/mock-sessions');
}

export function useMockSession(sessionId: string): UseQueryResult<MockSession> {
  return useApiQuery(getSessionPath(sessionId));
}

/** Cancels an in-flight read first, because its stale response would reopen an answered question. */
export async function cacheSession(queryClient: QueryClient, session: MockSession): Promise<void> {
  const queryKey = [getSessionPath(session.id)];
  await queryClient.cancelQueries({ queryKey });
  queryClient.setQueryData(queryKey, session);
}

/** Caches the returned session, so that its screen opens with no further request. */
function useSessionAction<Input = void>(
  buildRequest: (input: Input) => AxiosRequestConfig,
  onSuccess?: OnSession,
): OnlineAction<Input, MockSession> {
  const queryClient = useQueryClient();
  return useOnlineAction<MockSession, Input>(async (api, input) => {
    const session = (await api.request<MockSession>({ method: 'post', data: {}, ...buildRequest(input) })).data;
    await cacheSession(queryClient, session);
    return session;
  }, onSuccess);
}

export function useStartSession(onSuccess: OnSession): OnlineAction<MockSessionInput, MockSession> {
  return useSessionAction((data) => ({ url: '/mock-sessions', data }), onSuccess);
}

export function useRetryWeakestQuestion(sessionId: string, onSuccess: OnSession): OnlineAction<MockMode, MockSession> {
  return useSessionAction((mode) => ({ url: `${getSessionPath(sessionId)}/retry`, data: { mode } }), onSuccess);
}

export function useSwitchToTextMode(sessionId: string): OnlineAction<void, MockSession> {
  return useSessionAction(() => ({ method: 'put', url: getSessionPath(sessionId), data: { mode: 'text' } }));
}

/** `hasFailed` also covers a quota refusal and a dismissed error, which leave no `error`. */
export function useCompleteSession(sessionId: string): OnlineAction<CompletionOptions, void> & { hasFailed: boolean } {
  const queryClient = useQueryClient();
  const { draftStore } = useAccount();
  const [hasFailed, setHasFailed] = useState(false);
  const path = getSessionPath(sessionId);
  const action = useOnlineAction(async (api, options: CompletionOptions) => {
    setHasFailed(false);
    try {
      await cacheSession(queryClient, (await api.post<MockSession>(`${path}/complete`, options)).data);
      clearAnswerDrafts(draftStore, sessionId);
    } catch (error) {
      // The session says which answers were inaudible.
      if (getErrorCode(error) === 'conflict') await queryClient.refetchQueries({ queryKey: [path] });
      setHasFailed(true);
      throw error;
    }
  });
  return { ...action, hasFailed };
}
