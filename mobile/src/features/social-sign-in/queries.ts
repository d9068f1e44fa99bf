import type { SignInResult } from '@kerteriz/shared/auth';
import { SOCIAL_REDIRECT_PATH, type IdentityProviderName } from '@kerteriz/shared/social-sign-in';
import { useMutation, useQuery, type UseMutationResult, type UseQueryResult } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useServices } from '../../services/services';
import { useSession } from '../../services/session/SessionProvider';
import { requestAuthorization, takeCodeVerifier } from './authorization';

export type RedirectParams = Partial<Record<'code' | 'state' | 'error', string>>;

export function useStartSocialSignIn(onError: () => void): UseMutationResult<void, Error, IdentityProviderName> {
  const services = useServices();
  return useMutation({
    async mutationFn(provider: IdentityProviderName) {
      const params = await requestAuthorization(services, provider);
      if (params) router.navigate({ pathname: `/${SOCIAL_REDIRECT_PATH}`, params });
    },
    onError,
  });
}

/** A query keyed by the code redeems it once, also on Android, where a deep link delivers the redirect a second time. */
export function useCodeExchange({ code, state }: RedirectParams): UseQueryResult<null> {
  const services = useServices();
  const publicApi = useSession((session) => session.publicApi);
  const signIn = useSession((session) => session.signIn);
  return useQuery({
    queryKey: ['code-exchange', code],
    async queryFn() {
      const codeVerifier = await takeCodeVerifier(services, state);
      await signIn((await publicApi.post<SignInResult>('/auth/social', { code, codeVerifier })).data);
      return null;
    },
    enabled: Boolean(code),
    staleTime: 'static',
    gcTime: 0,
    networkMode: 'always',
    retry: false,
  });
}
