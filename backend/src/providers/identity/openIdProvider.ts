import { emailSchema } from '@kerteriz/shared/api';
import { createRemoteJWKSet, jwtVerify, type JWTVerifyGetKey } from 'jose';
import { z } from 'zod';
import { serviceUrlSchema } from '../../config/variables.ts';
import { fetchVendorJson, fetchVendorText } from '../vendorRequest.ts';

export interface VerifiedIdentity {
  issuer: string;
  subject: string;
  /** Absent unless the provider has verified the address. */
  verifiedEmail?: string;
  refreshToken?: string;
}

export interface IdentityProvider {
  createAuthorizationUrl(request: { callbackUrl: string; state: string; nonce: string }): Promise<string>;
  /** Redeems `code`, and checks the ID token's signature, issuer, audience, expiry and nonce. */
  exchangeCode(grant: { callbackUrl: string; code: string; nonce: string }): Promise<VerifiedIdentity>;
  revokeRefreshToken(refreshToken: string): Promise<void>;
}

interface OpenIdClient {
  issuer: string;
  /** Other spellings of `issuer` in ID tokens. */
  issuerAliases?: string[];
  clientId: string;
  getClientSecret(): Promise<string>;
  authorizationParameters: Record<string, string>;
}

const metadataSchema = z.object({
  authorization_endpoint: serviceUrlSchema,
  token_endpoint: serviceUrlSchema,
  revocation_endpoint: serviceUrlSchema,
  jwks_uri: serviceUrlSchema,
});
type Discovery = z.infer<typeof metadataSchema> & { keys: JWTVerifyGetKey };

const tokensSchema = z.object({ id_token: z.string(), refresh_token: z.string().optional() });
const claimsSchema = z.object({ sub: z.string().min(1), exp: z.number(), nonce: z.string() });
/** Apple sends `email_verified` as a string. */
const verifiedEmailSchema = z.object({ email: emailSchema, email_verified: z.literal([true, 'true']) });

async function fetchDiscovery(issuer: string): Promise<Discovery> {
  const metadata = await fetchVendorJson(metadataSchema, `${issuer}/.well-known/openid-configuration`);
  return { ...metadata, keys: createRemoteJWKSet(new URL(metadata.jwks_uri)) };
}

/** A confidential OpenID Connect client that uses the authorization code flow. */
export function createOpenIdProvider(client: OpenIdClient): IdentityProvider {
  const { issuer, issuerAliases = [], clientId } = client;
  let discovery: Discovery | undefined;
  const getDiscovery = async (): Promise<Discovery> => (discovery ??= await fetchDiscovery(issuer));

  async function buildClientRequest(parameters: Record<string, string>): Promise<RequestInit> {
    const credentials = { client_id: clientId, client_secret: await client.getClientSecret() };
    return { method: 'POST', body: new URLSearchParams({ ...parameters, ...credentials }) };
  }

  return {
    async createAuthorizationUrl({ callbackUrl, state, nonce }) {
      const request = { response_type: 'code', client_id: clientId, redirect_uri: callbackUrl, state, nonce };
      const query = new URLSearchParams({ ...client.authorizationParameters, ...request });
      return `${(await getDiscovery()).authorization_endpoint}?${query}`;
    },
    async exchangeCode({ callbackUrl, code, nonce }) {
      const { token_endpoint: tokenUrl, keys } = await getDiscovery();
      const request = await buildClientRequest({ grant_type: 'authorization_code', code, redirect_uri: callbackUrl });
      const tokens = await fetchVendorJson(tokensSchema, tokenUrl, request);
      const options = { issuer: [issuer, ...issuerAliases], audience: clientId, algorithms: ['RS256'] };
      const { payload } = await jwtVerify(tokens.id_token, keys, options);
      const claims = claimsSchema.parse(payload);
      if (claims.nonce !== nonce) throw new Error('The ID token has the nonce of another request');
      const verifiedEmail = verifiedEmailSchema.safeParse(payload).data?.email;
      return { issuer, subject: claims.sub, verifiedEmail, refreshToken: tokens.refresh_token };
    },
    async revokeRefreshToken(token) {
      const request = await buildClientRequest({ token, token_type_hint: 'refresh_token' });
      await fetchVendorText((await getDiscovery()).revocation_endpoint, request);
    },
  };
}
