import { signInResultSchema } from '@kerteriz/shared/auth';
import { identityProviderNameSchema, socialCodeExchangeSchema } from '@kerteriz/shared/social-sign-in';
import { z } from 'zod';
import { redeemAuthorizationCode } from '../services/social-sign-in/authorizationCodes.ts';
import {
  appRequestSchema,
  completeAuthorization,
  providerCallbackSchema,
  startAuthorization,
} from '../services/social-sign-in/authorizationRequests.ts';
import { definePublicRoute } from './defineRoute.ts';

const SEE_OTHER = 303;

const providerRoute = {
  params: z.object({ provider: identityProviderNameSchema }),
  rateLimit: 'signInRequestsPerIp',
} as const;

export const socialSignInRoutes = [
  definePublicRoute({
    ...providerRoute,
    method: 'get',
    path: '/auth/social/:provider/authorize',
    summary: "Redirects the app's PKCE authorization request to the provider.",
    query: appRequestSchema,
    handle: async (dependencies, { params, query, response }) =>
      response.redirect(SEE_OTHER, await startAuthorization(dependencies, params.provider, query)),
  }),
  definePublicRoute({
    ...providerRoute,
    method: 'get',
    path: '/auth/social/:provider/callback',
    summary: "Verifies the provider's answer and redirects to the app with a single-use code.",
    query: providerCallbackSchema,
    handle: async (dependencies, { params, query, response }) =>
      response.redirect(SEE_OTHER, await completeAuthorization(dependencies, params.provider, query)),
  }),
  definePublicRoute({
    ...providerRoute,
    method: 'post',
    path: '/auth/social/:provider/callback',
    summary: 'The same callback as a form POST, which Apple uses.',
    acceptsFormBody: true,
    body: providerCallbackSchema,
    handle: async (dependencies, { params, body, response }) =>
      response.redirect(SEE_OTHER, await completeAuthorization(dependencies, params.provider, body)),
  }),
  definePublicRoute({
    method: 'post',
    path: '/auth/social',
    summary: 'Exchanges the single-use code and its PKCE verifier for a bearer token.',
    rateLimit: 'signInRequestsPerIp',
    body: socialCodeExchangeSchema,
    response: signInResultSchema,
    handle: (dependencies, { body }) => redeemAuthorizationCode(dependencies, body),
  }),
];
