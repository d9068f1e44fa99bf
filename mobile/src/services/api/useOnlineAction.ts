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
 * Flushes the queue, then runs a request that needs the server. Success refreshes every query, and a plan or quota
 * refusal opens the upgrade sheet. Attempts with the same input share an idempotency key until one succeeds.
 */
export function useOnlineAction<Result, Input = void>(
  sendRequest: SendRequest<Input, Result>,
  onSuccess?: (result: Result, input: Input) => void,
  mutationKey?: MutationKey,
): OnlineAction<Input, Result> {
  const publicApi = useSession((session) => session.publicApi);
  const account = use(AccountContext);
  const queryClient = useQueryClient();
  const attempt = useRef<{ inputJson: string | undefined; key: string }>(null);

  const mutation = useMutation({
    mutationKey,
    async mutationFn(input: Input) {
      const inputJson = JSON.stringify(input);
      if (!attempt.current || attempt.current.inputJson !== inputJson)
        attempt.current = { inputJson, key: generateId() };
      const config = { headers: { 'Idempotency-Key': attempt.current.key } };
      // The request may depend on a queued edit, such as a new CV version.
      await account?.flushQueue();
      return sendRequest(account?.api ?? publicApi, input, config);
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
