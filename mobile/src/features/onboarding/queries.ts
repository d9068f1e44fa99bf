import type { OnboardingAnswers, OnboardingProfile } from '@kerteriz/shared/onboarding';
import { useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import { useOptionalApiQuery } from '../../services/api/useApiQuery';
import { useOnlineAction, type OnlineAction } from '../../services/api/useOnlineAction';

const PROFILE_PATH = '/onboarding-profile';

/** The data is null until the user has answered the onboarding questions. */
export function useOnboardingProfile(): UseQueryResult<OnboardingProfile | null> {
  return useOptionalApiQuery<OnboardingProfile>(PROFILE_PATH);
}

export function useSaveAnswers(
  onSuccess: (profile: OnboardingProfile) => void,
): OnlineAction<OnboardingAnswers, OnboardingProfile> {
  const queryClient = useQueryClient();
  return useOnlineAction(async (api, answers: OnboardingAnswers) => {
    const { data: profile } = await api.put<OnboardingProfile>(PROFILE_PATH, answers);
    queryClient.setQueryData([PROFILE_PATH], profile);
    return profile;
  }, onSuccess);
}
