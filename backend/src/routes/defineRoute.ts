import type { PlanFeature } from '@kerteriz/shared/plans';
import type { Request, Response } from 'express';
import type { z } from 'zod';
import type { Dependencies, UserContext } from '../dependencies.ts';
import type { RateLimitName } from '../services/auth/rateLimits.ts';

export interface RouteInput<Params = unknown, Query = unknown, Body = unknown> {
  params: Params;
  query: Query;
  body: Body;
  /** The multipart field `file`, on routes with `maxUploadBytes`. */
  file: Express.Multer.File | undefined;
  request: Request;
  /** For routes that send a file or a redirect themselves. */
  response: Response;
}

interface RouteOptions<Context, Params, Query, Body, Result> {
  method: 'get' | 'post' | 'put' | 'delete';
  path: string;
  /** One sentence for the OpenAPI document. */
  summary: string;
  params?: z.ZodType<Params>;
  query?: z.ZodType<Query>;
  body?: z.ZodType<Body>;
  /** The JSON response. A route without one answers 204, unless its handler has sent the response. */
  response?: z.ZodType<Result>;
  /** Also accepts multipart with one `file` of at most this size. */
  maxUploadBytes?: number;
  /** Also accepts `application/x-www-form-urlencoded`. */
  acceptsFormBody?: boolean;
  /** The handler calls `findJsonDefect` on each part of the body, so that one defect does not refuse the rest. */
  checksBodyDefects?: boolean;
  handle(context: Context, input: RouteInput<Params, Query, Body>): Promise<NoInfer<Result>> | NoInfer<Result>;
}

interface PublicAccess {
  /** A limit per IP address. */
  rateLimit?: RateLimitName;
}

interface UserAccess {
  /** Refused with `plan_required` unless the user's plan has this feature. */
  feature?: PlanFeature;
  /** Runs under the coach's rate limit and deadline, and sets `context.signal`. */
  isCoachAction?: boolean;
  /** A write that stays available while the account is read-only. */
  isAllowedWhenLocked?: boolean;
  /** The handler returns the same immutable object to many requests, so each such object is serialized once. */
  isResultShared?: boolean;
}

export type PublicRoute = { access: 'public' } & PublicAccess &
  RouteOptions<Dependencies, unknown, unknown, unknown, unknown>;
export type UserRoute = { access: 'user' } & UserAccess & RouteOptions<UserContext, unknown, unknown, unknown, unknown>;
export type Route = PublicRoute | UserRoute;

/** Declares a route that needs a bearer token. */
export function defineRoute<Params, Query, Body, Result = void>(
  options: UserAccess & RouteOptions<UserContext, Params, Query, Body, Result>,
): Route {
  return { access: 'user', ...options };
}

export function definePublicRoute<Params, Query, Body, Result = void>(
  options: PublicAccess & RouteOptions<Dependencies, Params, Query, Body, Result>,
): Route {
  return { access: 'public', ...options };
}
