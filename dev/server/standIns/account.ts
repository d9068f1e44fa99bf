import type { Environment } from '@kerteriz/backend/src/config/loadConfig.ts';
import { startIdentityServer } from '@kerteriz/backend/test/identityServer.ts';
import { SOCIAL_REDIRECT_PATH } from '@kerteriz/shared/social-sign-in';
import { createDevStore } from './devStore.ts';
import type { StandIn } from './standIn.ts';

function listRedirectUris(environment: Environment): string {
  const previewPort = environment.PREVIEW_PORT || 8081;
  const prefixes = ['kerteriz-dev://', `http://localhost:${previewPort}/`, `http://127.0.0.1:${previewPort}/`];
  return prefixes.map((prefix) => prefix + SOCIAL_REDIRECT_PATH).join();
}

/** The dev store and, unless real sign-in credentials are set, a local OpenID Connect server per provider. */
export async function startAccountStandIn(environment: Environment): Promise<StandIn> {
  const { store, routes } = createDevStore();
  const stores = { apple: store, google: store };
  const standIn = { environment: { APP_REDIRECT_URIS: listRedirectUris(environment) }, overrides: { stores }, routes };
  if (environment.APPLE_CLIENT_ID || environment.GOOGLE_CLIENT_ID) return standIn;

  const [apple, google] = await Promise.all([startIdentityServer('apple'), startIdentityServer('google')]);
  return {
    ...standIn,
    overrides: { stores, identityProviders: { apple: apple.provider, google: google.provider } },
    async close() {
      await Promise.all([apple.server.stop(), google.server.stop()]);
    },
  };
}
