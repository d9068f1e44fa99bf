import type { Environment } from '@kerteriz/backend/src/config/loadConfig.ts';
import { startIdentityServer } from '@kerteriz/backend/test/identityServer.ts';
import { SOCIAL_REDIRECT_PATH } from '@kerteriz/shared/social-sign-in';
import type { StandIn } from './standIn.ts';

function listRedirectUris(environment: Environment): string {
  const previewPort = environment.PREVIEW_PORT || 8081;
  const prefixes = ['kerteriz-dev://', `http://localhost:${previewPort}/`, `http://127.0.0.1:${previewPort}/`];
  return prefixes.map((prefix) => prefix + SOCIAL_REDIRECT_PATH).join();
}

/** Starts a local OpenID Connect server per provider, unless real sign-in credentials are set. */
export async function startSocialSignInStandIn(environment: Environment): Promise<StandIn> {
  const standIn = { environment: { APP_REDIRECT_URIS: listRedirectUris(environment) } };
  if (environment.APPLE_CLIENT_ID || environment.GOOGLE_CLIENT_ID) return standIn;

  const [apple, google] = await Promise.all([startIdentityServer('apple'), startIdentityServer('google')]);
  return {
    ...standIn,
    overrides: { identityProviders: { apple: apple.provider, google: google.provider } },
    async close() {
      await Promise.all([apple.server.stop(), google.server.stop()]);
    },
  };
}
