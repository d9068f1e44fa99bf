import { codeRequestSchema, codeVerificationSchema, signInResultSchema, userSchema } from '@kerteriz/shared/auth';
import { getBearerToken } from '../middleware/createRouter.ts';
import { revokeSession } from '../services/auth/sessions.ts';
import { sendSignInCode, verifySignInCode } from '../services/auth/signInCodes.ts';
import { definePublicRoute, defineRoute } from './defineRoute.ts';

export const authRoutes = [
  definePublicRoute({
    method: 'post',
    path: '/auth/code',
    summary: 'Mails a six-digit sign-in code.',
    rateLimit: 'signInRequestsPerIp',
    body: codeRequestSchema,
    handle: (dependencies, { body }) => sendSignInCode(dependencies, body),
  }),
  definePublicRoute({
    method: 'post',
    path: '/auth/verify',
    summary: 'Exchanges a sign-in code for a bearer token.',
    rateLimit: 'signInRequestsPerIp',
    body: codeVerificationSchema,
    response: signInResultSchema,
    handle: (dependencies, { body }) => verifySignInCode(dependencies, body),
  }),
  defineRoute({
    method: 'delete',
    path: '/auth/session',
    summary: 'Revokes the bearer token.',
    isAllowedWhenLocked: true,
    handle: (context, { request }) => revokeSession(context, getBearerToken(request)),
  }),
  defineRoute({
    method: 'get',
    path: '/me',
    summary: 'Returns the signed-in user.',
    response: userSchema,
    handle: ({ user }) => user,
  }),
];
