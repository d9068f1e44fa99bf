import { languageSchema, MINUTE_MS } from '@kerteriz/shared/locale';
import type { IdentityProviderName, SocialSignInFailure } from '@kerteriz/shared/social-sign-in';
import { and, eq } from 'drizzle-orm';
import { z } from 'zod';
import type { Config } from '../../config/loadConfig.ts';
import { authorizationRequests } from '../../db/schema/socialSignIn.ts';
import type { Dependencies } from '../../dependencies.ts';
import { ApiError, requireFound } from '../../errors.ts';
import type { IdentityProvider } from '../../providers/identity/openIdProvider.ts';
import { generateToken, hashToken, hashWithSecret } from '../auth/hashing.ts';
import { issueAuthorizationCode } from './authorizationCodes.ts';
import { linkIdentity } from './identities.ts';

const REQUEST_LIFETIME_MS = 15 * MINUTE_MS;
const CANCELLATION_ERRORS = ['access_denied', 'user_cancelled_authorize'];

export const appRequestSchema = z.object({
  redirect_uri: z.string(),
  state: z.string().min(1).max(200),
  code_challenge: z.base64url().length(43),
  code_challenge_method: z.literal('S256'),
  language: languageSchema.default('tr'),
});

export const providerCallbackSchema = z.object({
  state: z.string().max(200),
  code: z.string().max(2000).optional(),
  error: z.string().default(''),
});

type AuthorizationRequest = typeof authorizationRequests.$inferSelect;
type ProviderCallback = z.infer<typeof providerCallbackSchema>;
type AppResult = { code: string } | { error: SocialSignInFailure };

function getProvider({ identityProviders }: Dependencies, name: IdentityProviderName): IdentityProvider {
  return requireFound(identityProviders[name], `identity provider ${name}`);
}

function buildProviderParameters(
  config: Config,
  provider: IdentityProviderName,
  state: string,
): { callbackUrl: string; nonce: string } {
  return {
    callbackUrl: `${config.PUBLIC_URL}/auth/social/${provider}/callback`,
    nonce: hashWithSecret(config, 'social-nonce', state),
  };
}

function buildAppUrl(request: Pick<AuthorizationRequest, 'appRedirectUri' | 'appState'>, result: AppResult): string {
  return `${request.appRedirectUri}?${new URLSearchParams({ ...result, state: request.appState })}`;
}

/** Stores the app's request, and returns the URL of the provider's sign-in page. */
export async function startAuthorization(
  dependencies: Dependencies,
  provider: IdentityProviderName,
  query: z.infer<typeof appRequestSchema>,
): Promise<string> {
  const { config, db, getNow, logger } = dependencies;
  const identityProvider = getProvider(dependencies, provider);
  if (!config.APP_REDIRECT_URIS.includes(query.redirect_uri)) {
    throw new ApiError('validation_failed', 'redirect_uri is not in APP_REDIRECT_URIS', { field: 'redirect_uri' });
  }

  const state = generateToken();
  const request: AuthorizationRequest = {
    stateHash: hashToken(state),
    provider,
    appRedirectUri: query.redirect_uri,
    appState: query.state,
    codeVerifierHash: query.code_challenge,
    language: query.language,
    expiresAt: new Date(getNow().getTime() + REQUEST_LIFETIME_MS).toISOString(),
  };
  await db.insert(authorizationRequests).values(request);
  try {
    return await identityProvider.createAuthorizationUrl({
      ...buildProviderParameters(config, provider, state),
      state,
    });
  } catch (error) {
    logger.error({ error, provider }, 'identity provider discovery failed');
    return buildAppUrl(request, { error: 'server_error' });
  }
}

async function resolveCallback(
  dependencies: Dependencies,
  request: AuthorizationRequest,
  { state, code, error }: ProviderCallback,
): Promise<AppResult> {
  if (CANCELLATION_ERRORS.includes(error)) return { error: 'access_denied' };
  if (!code || new Date(request.expiresAt) <= dependencies.getNow()) return { error: 'server_error' };

  const parameters = buildProviderParameters(dependencies.config, request.provider, state);
  const identity = await getProvider(dependencies, request.provider).exchangeCode({ ...parameters, code });
  const userId = await linkIdentity(dependencies, identity, request);
  if (!userId) return { error: 'email_unverified' };
  return { code: await issueAuthorizationCode(dependencies, userId, request.codeVerifierHash) };
}

/** Handles the provider's callback once, and returns the app URL that carries a code or an error. */
export async function completeAuthorization(
  dependencies: Dependencies,
  provider: IdentityProviderName,
  callback: ProviderCallback,
): Promise<string> {
  const [request] = await dependencies.db
    .delete(authorizationRequests)
    .where(
      and(eq(authorizationRequests.stateHash, hashToken(callback.state)), eq(authorizationRequests.provider, provider)),
    )
    .returning();
  if (!request) throw new ApiError('validation_failed', 'state is unknown or already used', { field: 'state' });

  try {
    return buildAppUrl(request, await resolveCallback(dependencies, request, callback));
  } catch (error) {
    dependencies.logger.warn({ error, provider }, 'social sign-in failed');
    return buildAppUrl(request, { error: 'server_error' });
  }
}
