import { hash } from 'node:crypto';
import type { IdentityProviderName } from '@kerteriz/shared/social-sign-in';
import type { TestBackend } from '../testBackend.ts';

export const CODE_VERIFIER = 'v'.repeat(64);

/** The query that the app sends to `/auth/social/:provider/authorize`. */
export const APP_REQUEST = {
  redirect_uri: 'kerteriz://social-sign-in',
  state: 'app-state',
  code_challenge: hash('sha256', CODE_VERIFIER, 'base64url'),
  code_challenge_method: 'S256',
};

export function readQuery(url: string | null | undefined): Record<string, string> {
  return Object.fromEntries(new URL(String(url)).searchParams);
}

/** Follows the browser to the local provider, and returns the parameters of the provider's callback. */
export async function visitProvider(
  backend: TestBackend,
  provider: IdentityProviderName,
  query: object = {},
): Promise<Record<string, string>> {
  const response = await backend.client.get(`/auth/social/${provider}/authorize`).query({ ...APP_REQUEST, ...query });
  return readQuery((await fetch(String(response.headers.location), { redirect: 'manual' })).headers.get('Location'));
}
