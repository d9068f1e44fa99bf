import type { IdentityProviderName } from '@kerteriz/shared/social-sign-in';
import { SignJWT } from 'jose';
import { hasCredentials, type Credentials } from '../config/account.ts';
import type { Config } from '../config/loadConfig.ts';
import { createOpenIdProvider, type IdentityProvider } from './identity/openIdProvider.ts';

export type IdentityProviders = Partial<Record<IdentityProviderName, IdentityProvider>>;

export function createAppleProvider(
  credentials: Credentials<'appleSignIn'>,
  issuer = 'https://appleid.apple.com',
): IdentityProvider {
  return createOpenIdProvider({
    issuer,
    clientId: credentials.APPLE_CLIENT_ID,
    // Apple answers a request for the address only with a form POST.
    authorizationParameters: { scope: 'email', response_mode: 'form_post' },
    getClientSecret: () =>
      new SignJWT()
        .setProtectedHeader({ alg: 'ES256', kid: credentials.APPLE_KEY_ID })
        .setIssuer(credentials.APPLE_TEAM_ID)
        .setSubject(credentials.APPLE_CLIENT_ID)
        .setAudience(issuer)
        .setIssuedAt()
        .setExpirationTime('5m')
        .sign(credentials.APPLE_PRIVATE_KEY),
  });
}

export function createGoogleProvider(
  credentials: Credentials<'googleSignIn'>,
  issuer = 'https://accounts.google.com',
): IdentityProvider {
  return createOpenIdProvider({
    issuer,
    issuerAliases: [new URL(issuer).host],
    clientId: credentials.GOOGLE_CLIENT_ID,
    authorizationParameters: { scope: 'openid email', prompt: 'select_account' },
    getClientSecret: async () => credentials.GOOGLE_CLIENT_SECRET,
  });
}

export function createIdentityProviders(config: Config): IdentityProviders {
  return {
    apple: hasCredentials(config, 'appleSignIn') ? createAppleProvider(config) : undefined,
    google: hasCredentials(config, 'googleSignIn') ? createGoogleProvider(config) : undefined,
  };
}
