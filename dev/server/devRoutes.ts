import { isLoopbackUrl } from '@kerteriz/backend/src/config/variables.ts';
import { ApiError } from '@kerteriz/backend/src/errors.ts';
import { definePublicRoute, type Route } from '@kerteriz/backend/src/routes/defineRoute.ts';
import { createSession, findOrCreateUser } from '@kerteriz/backend/src/services/auth/sessions.ts';
import type { LocalSmtpServer } from '@kerteriz/backend/test/smtpServer.ts';
import { createListSchema } from '@kerteriz/shared/api';
import { signInResultSchema } from '@kerteriz/shared/auth';
import type { Request } from 'express';
import { z } from 'zod';
import { TEST_LOGINS } from './seed/testLogins.ts';

const MAX_LISTED_CODE_COUNT = 3;

/** Returns true when the request comes from the preview, which is served from the API's host on `previewPort`. */
export function hasPreviewOrigin(request: Request, previewPort: number): boolean {
  const origin = URL.parse(request.get('Origin') ?? '');
  return origin?.port === String(previewPort) && (origin.hostname === request.hostname || isLoopbackUrl(origin.href));
}

/** The Host header is checked too, so that a site cannot read codes by resolving its own name to loopback. */
function isLoopbackRequest(request: Request): boolean {
  return (
    /^(::1$|(::ffff:)?127\.)/.test(request.socket.remoteAddress ?? '') && isLoopbackUrl(`http://${request.get('Host')}`)
  );
}

export function createDevRoutes(smtpServer: LocalSmtpServer, previewPort: number): Route[] {
  return [
    definePublicRoute({
      method: 'get',
      path: '/dev/sign-in-codes',
      summary: 'Lists the newest sign-in codes, to loopback clients and the preview only.',
      response: createListSchema(z.object({ email: z.string(), code: z.string() })),
      handle(_dependencies, { request }) {
        const isAllowedOrigin = !request.get('Origin') || hasPreviewOrigin(request, previewPort);
        if (!isLoopbackRequest(request) || !isAllowedOrigin)
          throw new ApiError('not_found', 'Sign-in codes are shown on loopback only');
        const emails = new Set(smtpServer.messages.map((message) => message.to).reverse());
        const items = [...emails].flatMap((email) => {
          const code = smtpServer.findSignInCode(email);
          return code ? [{ email, code }] : [];
        });
        return { items: items.slice(0, MAX_LISTED_CODE_COUNT) };
      },
    }),
    definePublicRoute({
      method: 'get',
      path: '/dev/test-logins',
      summary: 'Lists the seeded accounts.',
      response: createListSchema(z.object({ email: z.string(), description: z.string() })),
      handle: () => ({ items: TEST_LOGINS }),
    }),
    definePublicRoute({
      method: 'post',
      path: '/dev/test-logins',
      summary: 'Signs in to a seeded account.',
      body: z.object({ email: z.enum(TEST_LOGINS.map((login) => login.email)) }),
      response: signInResultSchema,
      handle: async (dependencies, { body }) =>
        createSession(dependencies, await findOrCreateUser(dependencies, body.email)),
    }),
  ];
}
