import type { User } from '@kerteriz/shared/auth';
import { and, eq, gt, sql } from 'drizzle-orm';
import { createBatchLoader } from '../../db/batching.ts';
import { ASYNCHRONOUS_COMMIT } from '../../db/connection.ts';
import { rateLimits, sessions, users } from '../../db/schema/auth.ts';
import { selectRowAsJson } from '../../db/selectRowAsJson.ts';
import type { Dependencies } from '../../dependencies.ts';
import { ApiError } from '../../errors.ts';
import { hashToken } from './hashing.ts';
import {
  assertWithinRateLimit,
  buildCounterIncrement,
  getWindowEnd,
  type Counter,
  type RateLimitName,
} from './rateLimits.ts';
import { extendSession } from './sessions.ts';

export type Authenticator = (token: string) => Promise<User>;

interface CountedRequest extends Counter {
  /** The request's index in its batch. */
  index: number;
  user: User;
  sessionExpiresAt: string;
}

/** Returns one result per token hash, in order. It is undefined when the hash has no valid session. */
type RequestCounter = (tokenHashes: readonly string[]) => Promise<(CountedRequest | undefined)[]>;

function createRequestCounter({ db, getNow }: Dependencies, rateLimitName: RateLimitName): RequestCounter {
  const now = sql.placeholder('now');
  // The subquery hides the array's length, which would make PostgreSQL plan each execution again.
  const tokens = sql`unnest((select ${sql.placeholder('tokenHashes')}::text[])) with ordinality as token(hash, position)`;
  const request = db.$with('request').as(
    db
      .select({
        userId: sessions.userId,
        expiresAt: sessions.expiresAt,
        index: sql<number>`token.position::int - 1`.as('index'),
      })
      .from(sessions)
      .innerJoin(tokens, and(eq(sessions.tokenHash, sql`token.hash`), gt(sessions.expiresAt, now))),
  );
  const key = sql`${`${rateLimitName}:`} || ${request.userId}::text`;
  // Counters are locked in key order, so that two batches cannot deadlock.
  const counter = db.$with('counter').as(
    db
      .insert(rateLimits)
      .select(
        sql`select ${key} as key, count(*), ${sql.placeholder('windowEnd')} from request group by key order by key`,
      )
      .onConflictDoUpdate(buildCounterIncrement(now))
      .returning(),
  );
  const laterRequestCount = sql`row_number() over (partition by ${request.userId} order by ${request.index} desc) - 1`;
  const statement = db
    .with(request, counter)
    .select({
      countedRequest: sql<CountedRequest>`json_build_object(
        'index', ${request.index},
        'user', ${selectRowAsJson(users)},
        'sessionExpiresAt', ${request.expiresAt},
        'requestCount', ${counter.requestCount} - (${laterRequestCount}),
        'expiresAt', ${counter.expiresAt})`,
      commitMode: ASYNCHRONOUS_COMMIT,
    })
    .from(request)
    .innerJoin(users, eq(users.id, request.userId))
    .innerJoin(counter, eq(counter.key, key))
    .prepare('authenticate');

  return async (tokenHashes) => {
    const time = getNow();
    const rows = await statement.execute({
      tokenHashes,
      now: time.toISOString(),
      windowEnd: getWindowEnd(rateLimitName, time),
    });
    const requestsByIndex = new Map(rows.map(({ countedRequest }) => [countedRequest.index, countedRequest]));
    return tokenHashes.map((_tokenHash, index) => requestsByIndex.get(index));
  };
}

/**
 * Returns a function that resolves a bearer token to its user and counts the request against `rateLimitName`.
 * Concurrent requests share one statement.
 */
export function createAuthenticator(dependencies: Dependencies, rateLimitName: RateLimitName): Authenticator {
  const loader = createBatchLoader(createRequestCounter(dependencies, rateLimitName));
  return async (token) => {
    const tokenHash = hashToken(token);
    const request = await loader.load(tokenHash);
    if (!request) throw new ApiError('unauthenticated', 'The bearer token is unknown, expired or revoked');
    assertWithinRateLimit(rateLimitName, request, dependencies.getNow());
    await extendSession(dependencies, tokenHash, request.sessionExpiresAt);
    return request.user;
  };
}
