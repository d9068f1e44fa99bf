import { useMutation, useQueryClient, type MutationKey } from '@tanstack/react-query';
import type { AxiosRequestConfig } from 'axios';
import { use, useRef } from 'react';
import { openUpgradePrompt } from '../../stores/upgradePrompt';
import { generateId } from '../generateId';
import { AccountContext } from '../session/useAccount';
import { useSession } from '../session/SessionProvider';
import { RequestError, type ApiClient } from './apiClient';
import { refreshQueries } from './queryClient';

export interface ActionStatus {
  isPending: boolean;
  /** Null also when the failure opened the upgrade sheet. */
  error: RequestError | null;
  retry: () => void;
  reset: () => void;
}

export interface OnlineAction<Input, Result> extends ActionStatus {
  run: (input: Input) => void;
  data: Result | undefined;
}

/** `config` carries the `Idempotency-Key` header; pass it to the request. */
type SendRequest<Input, Result> = (api: ApiClient, input: Input, config: AxiosRequestConfig) => Promise<Result>;

function getVisibleError(error: Error | null): RequestError | null {
  if (!error) return null;
  if (!(error instanceof RequestError)) return new RequestError('internal_error');
  return error.code === 'cancelled' || error.details.feature || error.details.meter ? null : error;
}

/**
 * Runs a request that needs the server, such as a coach action. Success refreshes every query, and a plan or quota
 * refusal opens the upgrade sheet. Attempts with the same input share an idempotency key until one succeeds.
 */
export function useOnlineAction<Result, Input = void>(
  sendRequest: SendRequest<Input, Result>,
  onSuccess?: (result: Result, input: Input) => void,
  mutationKey?: MutationKey,
): OnlineAction<Input, Result> {
  const publicApi = useSession((session) => session.publicApi);
  const api = use(AccountContext)?.api ?? publicApi;
  const queryClient = useQueryClient();
  const attempt = useRef<{ inputJson: string | undefined; key: string }>(null);

  const mutation = useMutation({
    mutationKey,
    mutationFn(input: Input) {
      const inputJson = JSON.stringify(input);
      if (!attempt.current || attempt.current.inputJson !== inputJson)
        attempt.current = { inputJson, key: generateId() };
      return sendRequest(api, input, { headers: { 'Idempotency-Key': attempt.current.key } });
    },
    onSuccess() {
      attempt.current = null;
      void refreshQueries(queryClient);
    },
    onError(error) {
      if (!(error instanceof RequestError)) return;
      const { feature, meter } = error.details;
      if (feature) openUpgradePrompt({ feature });
      if (meter) openUpgradePrompt({ meter });
      if (feature || meter || error.code === 'account_locked') void refreshQueries(queryClient);
    },
  });

  // A callback passed to `mutate` does not run after the screen has closed, so it cannot navigate from elsewhere.
  const run = (input: Input): void => mutation.mutate(input, { onSuccess: (result) => onSuccess?.(result, input) });
  return {
    run,
    data: mutation.data,
    isPending: mutation.isPending,
    error: getVisibleError(mutation.error),
    retry: () => run(mutation.variables as Input),
    reset: mutation.reset,
  };
}
