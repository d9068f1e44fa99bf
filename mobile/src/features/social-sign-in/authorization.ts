import { SOCIAL_REDIRECT_PATH, type IdentityProviderName } from '@kerteriz/shared/social-sign-in';
import { AuthRequest, makeRedirectUri } from 'expo-auth-session';
import { getAppLanguage } from '../../locales';
import type { Services } from '../../services/services';

/** Stored, because Android can end the app while the browser is open and deliver the redirect on a cold start. */
const PENDING_REQUEST_KEY = 'kerteriz.authorizationRequest';

type PendingRequest = Pick<AuthRequest, 'state' | 'codeVerifier'>;

/** Opens the provider's page through the backend. Returns the redirect's parameters, or null when the browser closes. */
export async function requestAuthorization(
  services: Services,
  provider: IdentityProviderName,
): Promise<Record<string, string> | null> {
  const request = new AuthRequest({
    clientId: 'kerteriz',
    redirectUri: makeRedirectUri({ path: SOCIAL_REDIRECT_PATH }),
    extraParams: { language: getAppLanguage() },
  });
  const discovery = { authorizationEndpoint: `${services.apiUrl}/auth/social/${provider}/authorize` };
  // Building the URL generates the PKCE verifier.
  await request.makeAuthUrlAsync(discovery);
  const pendingRequest: PendingRequest = { state: request.state, codeVerifier: request.codeVerifier };
  await services.secureStore.setItem(PENDING_REQUEST_KEY, JSON.stringify(pendingRequest));

  const result = await services.promptAuthRequest(request, discovery);
  return 'params' in result ? result.params : null;
}

/** Removes and returns the verifier of the request that this phone started with `state`. */
export async function takeCodeVerifier({ secureStore }: Services, state: string | undefined): Promise<string> {
  const request = JSON.parse((await secureStore.getItem(PENDING_REQUEST_KEY)) ?? 'null') as PendingRequest | null;
  if (!request?.codeVerifier || request.state !== state)
    throw new Error('state matches no pending authorization request');
  await secureStore.deleteItem(PENDING_REQUEST_KEY);
  return request.codeVerifier;
}
