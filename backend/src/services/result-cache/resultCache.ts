import { hash } from 'node:crypto';
import { DAY_MS, getIstanbulDate, getIstanbulMonth } from '@kerteriz/shared/locale';
import { and, eq, lt, sql, type SQL } from 'drizzle-orm';
import type { PgTable } from 'drizzle-orm/pg-core';
import mapValues from 'lodash/mapValues.js';
import type { Owner } from '../../db/batchedQuery.ts';
import { BATCH_ORDER, buildBatchTable, createStatementLoader, getBatchColumns } from '../../db/batching.ts';
import { cachePerDatabase } from '../../db/cachePerDatabase.ts';
import { ASYNCHRONOUS_COMMIT } from '../../db/connection.ts';
import { cachedResults } from '../../db/schema/resultCache.ts';
import type { Dependencies, UserContext } from '../../dependencies.ts';
import { RELEASE_HASH } from './releaseHash.ts';

/** Shorter than the retention of a deleted record, whose text an outdated result can still hold. */
const RESULT_RETENTION_MS = 7 * DAY_MS;
const LOOKUP_PARAMETER_TYPES = { userId: 'uuid', recordId: 'uuid', key: 'text', contextHash: 'text' } as const;

export interface SourceParameters extends Owner {
  recordId: SQL;
}

/** Selects the rows of one table that a result may depend on. */
export type RowSource = (parameters: SourceParameters) => { table: PgTable; filter?: SQL };

/** The source of a result that depends on the date in Europe/Istanbul. */
export const CURRENT_DATE = 'currentDate';
export type Source = RowSource | typeof CURRENT_DATE;

/** Returns the stored JSON while it is current, and otherwise that of `computeJson`. `context.db` must be the pool. */
export type ResultCache = (
  context: UserContext,
  recordId: string | null,
  computeJson: () => Promise<string>,
) => Promise<string>;

/** Hashes the inputs that are not rows. The conditions of a job count months in UTC. */
function hashContext({ user }: UserContext, now: Date, sources: Source[]): string {
  const period = sources.includes(CURRENT_DATE) ? getIstanbulDate(now) : getIstanbulMonth(now);
  return hash('sha256', JSON.stringify([RELEASE_HASH, user, period, now.getUTCMonth()]));
}

/** `xmin` is the transaction that wrote a row, so any insert, update or delete in any process changes the hash. */
function buildInputHash(
  sources: Source[],
  parameters: Record<'userId' | 'recordId' | 'contextHash', SQL>,
): SQL<string> {
  const rowVersions = sources
    .filter((source) => source !== CURRENT_DATE)
    .map((selectSource) => selectSource({ user: { id: parameters.userId }, recordId: parameters.recordId }))
    .map(({ table, filter }) => sql`array(select xmin from ${table} where ${filter ?? sql`true`})::text`);
  return sql`md5(${sql.join([parameters.contextHash, ...rowVersions], sql` || `)})`;
}

/** Stores a result only if its inputs did not change while it was computed. */
function buildResultRow(sources: Source[]): SQL {
  const getParameter = (name: string, type: string): SQL => sql`${sql.placeholder(name)}::${sql.raw(type)}`;
  const parameters = mapValues(LOOKUP_PARAMETER_TYPES, (type, name) => getParameter(name, type));
  const inputHash = getParameter('inputHash', 'text');
  return sql`
    select ${parameters.userId}, ${parameters.key}, ${inputHash}, ${getParameter('date', 'date')}, ${getParameter('json', 'text')}
    where ${inputHash} = ${buildInputHash(sources, parameters)}`;
}

/**
 * Declares the cache of a result that depends only on the user, the month and `sources`.
 * It is in PostgreSQL, so all processes share it and no write has to invalidate it.
 */
export function defineResultCache(name: string, sources: Source[]): ResultCache {
  const getLoader = cachePerDatabase((db) => {
    const batch = getBatchColumns(LOOKUP_PARAMETER_TYPES);
    // `offset 0` keeps PostgreSQL from computing the hash once for each use.
    const inputs = sql`lateral (select ${buildInputHash(sources, batch)} as hash offset 0) as inputs`;
    const inputHash = sql<string>`inputs.hash`;
    const isCurrent = and(
      eq(cachedResults.userId, batch.userId),
      eq(cachedResults.key, batch.key),
      eq(cachedResults.inputHash, inputHash),
    );
    return createStatementLoader(
      db
        .select({
          inputHash,
          storedJson: sql<string | null>`(select ${cachedResults.json} from ${cachedResults} where ${isCurrent})`,
        })
        .from(sql`${buildBatchTable(LOOKUP_PARAMETER_TYPES)}, ${inputs}`)
        .orderBy(BATCH_ORDER)
        .prepare(`find_result ${name}`),
    );
  });

  const getStoreStatement = cachePerDatabase((db) =>
    db
      .insert(cachedResults)
      .select(buildResultRow(sources))
      .onConflictDoUpdate({
        target: [cachedResults.userId, cachedResults.key],
        set: { inputHash: sql`excluded.input_hash`, date: sql`excluded.date`, json: sql`excluded.json` },
      })
      .returning({ commitMode: ASYNCHRONOUS_COMMIT })
      .prepare(`store_result ${name}`),
  );

  return async (context, recordId, computeJson) => {
    const { db, user, getNow } = context;
    const now = getNow();
    const key = recordId ? `${name} ${recordId}` : name;
    const parameters = { userId: user.id, recordId, key, contextHash: hashContext(context, now, sources) };
    const { inputHash, storedJson } = await getLoader(db).load(parameters);
    if (storedJson !== null) return storedJson;

    const json = await computeJson();
    await getStoreStatement(db).execute({ ...parameters, inputHash, date: getIstanbulDate(now), json });
    return json;
  };
}

export async function deleteExpiredCachedResults({ db, getNow }: Dependencies): Promise<void> {
  const cutoffDate = getIstanbulDate(new Date(getNow().getTime() - RESULT_RETENTION_MS));
  await db.delete(cachedResults).where(lt(cachedResults.date, cutoffDate));
}
