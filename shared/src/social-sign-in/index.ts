import { z } from 'zod';

export const identityProviderNameSchema = z.enum(['apple', 'google']);
export type IdentityProviderName = z.infer<typeof identityProviderNameSchema>;

/** The app route to which the backend redirects after the provider's callback. */
export const SOCIAL_REDIRECT_PATH = 'social-sign-in';

/** The `error` parameter of that redirect. */
export type SocialSignInFailure = 'access_denied' | 'email_unverified' | 'server_error';

export const socialCodeExchangeSchema = z.object({
  code: z.string().min(1).max(200),
  codeVerifier: z.string().min(1).max(128),
});
export type SocialCodeExchange = z.infer<typeof socialCodeExchangeSchema>;
