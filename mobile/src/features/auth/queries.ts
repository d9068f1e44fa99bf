import type { SignInResult } from '@kerteriz/shared/auth';
import { getAppLanguage } from '../../locales';
import { useOnlineAction, type OnlineAction } from '../../services/api/useOnlineAction';
import { useSession } from '../../services/session/SessionProvider';

export function useRequestCode(onSent: (email: string) => void): OnlineAction<string, unknown> {
  return useOnlineAction(
    (api, email: string) => api.post('/auth/code', { email, language: getAppLanguage() }),
    (_response, email) => onSent(email),
  );
}

export function useVerifyCode(email: string): OnlineAction<string, void> {
  const signIn = useSession((session) => session.signIn);
  return useOnlineAction(async (api, code: string) => {
    const response = await api.post<SignInResult>('/auth/verify', { email, code, language: getAppLanguage() });
    await signIn(response.data);
  });
}
