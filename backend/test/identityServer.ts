import { generateKeyPairSync, type KeyObject } from 'node:crypto';
import { text } from 'node:stream/consumers';
import type { IdentityProviderName } from '@kerteriz/shared/social-sign-in';
import { OAuth2Server, type MutableToken } from 'oauth2-mock-server';
import type { IdentityProvider } from '../src/providers/identity/openIdProvider.ts';
import { createAppleProvider, createGoogleProvider } from '../src/providers/identityProviders.ts';

interface LocalIdentityServer {
  server: OAuth2Server;
  /** The production adapter, pointed at `server`. */
  provider: IdentityProvider;
  /** Verifies the client secret that the Apple adapter signs. */
  clientPublicKey: KeyObject;
  /** Merged into each token that the server signs. */
  claims: Record<string, unknown>;
  /** The form body of each revocation request. */
  revocations: Promise<URLSearchParams>[];
}

function createProvider(name: IdentityProviderName, issuer: string, privateKey: KeyObject): IdentityProvider {
  if (name === 'google')
    return createGoogleProvider({ GOOGLE_CLIENT_ID: 'google-client', GOOGLE_CLIENT_SECRET: 'secret' }, issuer);
  const credentials = { APPLE_CLIENT_ID: 'apple-client', APPLE_TEAM_ID: 'TEAM', APPLE_KEY_ID: 'KEY' };
  return createAppleProvider({ ...credentials, APPLE_PRIVATE_KEY: privateKey }, issuer);
}

/** Starts an OpenID Connect server on loopback that approves every request as `<name>@kerteriz.test`. */
export async function startIdentityServer(name: IdentityProviderName): Promise<LocalIdentityServer> {
  const server = new OAuth2Server();
  await server.issuer.keys.generate('RS256');
  await server.start(0, '127.0.0.1');
  server.issuer.url = `http://127.0.0.1:${server.address().port}`;

  const { publicKey, privateKey } = generateKeyPairSync('ec', { namedCurve: 'P-256' });
  const identityServer: LocalIdentityServer = {
    server,
    provider: createProvider(name, server.issuer.url, privateKey),
    clientPublicKey: publicKey,
    claims: { sub: `${name}-user`, email: `${name}@kerteriz.test`, email_verified: true },
    revocations: [],
  };
  server.service.on('beforeTokenSigning', (token: MutableToken) => Object.assign(token.payload, identityServer.claims));
  server.service.on('beforeRevoke', (_response, request) =>
    identityServer.revocations.push(text(request).then((body) => new URLSearchParams(body))),
  );
  return identityServer;
}
