import type { Capabilities } from '@kerteriz/shared/api';
import type { User } from '@kerteriz/shared/auth';
import { hasFeature, type PlanFeature, type Usage } from '@kerteriz/shared/plans';
import type { UseQueryResult } from '@tanstack/react-query';
import { useAccount } from '../session/useAccount';
import { useApiQuery } from './useApiQuery';

export function useUser(): User {
  const { userAtSignIn } = useAccount();
  return useApiQuery<User>('/me').data ?? userAtSignIn;
}

export function useHasFeature(feature: PlanFeature): boolean {
  return hasFeature(useUser().plan, feature);
}

/** Returns true while a deletion request locks the account. */
export function useIsReadOnly(): boolean {
  return useUser().deletionRequestedAt !== null;
}

export function useUsage(): UseQueryResult<Usage> {
  return useApiQuery<Usage>('/usage');
}

/** Also works when signed out. */
export function useCapabilities(): UseQueryResult<Capabilities> {
  return useApiQuery<Capabilities>('/capabilities');
}
