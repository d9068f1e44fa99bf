import type { ChangeSelection, CoverLetter, Tailoring } from '@kerteriz/shared/tailoring';
import { useIsMutating, useQueryClient } from '@tanstack/react-query';
import { useEffect, useRef } from 'react';
import { useIsReadOnly } from '../../services/api/accountQueries';
import { useOptionalApiQuery } from '../../services/api/useApiQuery';
import { useOnlineAction, type OnlineAction } from '../../services/api/useOnlineAction';
import type { QueryState } from '../../services/sync/useRecords';

/** A result generated for one job: its query, and the action that generates it again. */
export interface JobResult<Result> {
  query: QueryState<Result | null>;
  action: OnlineAction<void, Result>;
}

function getJobPath(jobId: string, resource: string): string {
  return `/jobs/${encodeURIComponent(jobId)}/${resource}`;
}

/**
 * Runs the action once when the server confirms that nothing is stored, so reopening a result costs nothing.
 * `onCreated` is also called after the screen has closed.
 */
function useJobResult<Result>(
  queryPath: string,
  actionPath: string,
  onCreated: (result: Result) => void,
): JobResult<Result> {
  const queryClient = useQueryClient();
  const query = useOptionalApiQuery<Result>(queryPath, { refetchOnMount: 'always' });
  const action = useOnlineAction<Result>(
    async (api, _input, config) => {
      const { data: result } = await api.post<Result>(actionPath, {}, config);
      queryClient.setQueryData([queryPath], result);
      onCreated(result);
      return result;
    },
    undefined,
    [actionPath],
  );
  // A request outlives its screen, so a reopened screen waits for it instead of spending quota again.
  const isPending = useIsMutating({ mutationKey: [actionPath] }) > 0;

  const isReadOnly = useIsReadOnly();
  const hasStarted = useRef(false);
  const isFetched = query.isSuccess && query.isFetchedAfterMount;
  useEffect(() => {
    if (!isFetched || isPending || hasStarted.current) return;
    hasStarted.current = true;
    if (query.data === null && !isReadOnly) action.run();
  });
  return { query, action: { ...action, isPending } };
}

export function useTailoring(jobId: string, onCreated: (tailoring: Tailoring) => void): JobResult<Tailoring> {
  const { query, action } = useJobResult(getJobPath(jobId, 'tailoring'), getJobPath(jobId, 'tailor'), onCreated);
  // A run that changed nothing is not stored, so only the action has it.
  return { action, query: action.data?.id === null ? { ...query, data: action.data } : query };
}

export function useCoverLetter(jobId: string, onCreated: () => void): JobResult<CoverLetter> {
  const path = getJobPath(jobId, 'cover-letter');
  return useJobResult<CoverLetter>(path, path, onCreated);
}

type NextStep = 'close' | 'export';

/** Each attempt, a retry included, sends the current `selection`. */
export function useSaveSelection(
  jobId: string,
  selection: ChangeSelection,
  onSaved: (nextStep: NextStep) => void,
): OnlineAction<NextStep, Tailoring> {
  const queryClient = useQueryClient();
  const path = getJobPath(jobId, 'tailoring');
  return useOnlineAction<Tailoring, NextStep>(
    async (api) => (await api.put<Tailoring>(path, selection)).data,
    (tailoring, nextStep) => {
      queryClient.setQueryData([path], tailoring);
      onSaved(nextStep);
    },
  );
}
