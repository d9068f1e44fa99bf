import once from 'lodash/once.js';
import { z } from 'zod';
import type { UserContext } from '../dependencies.ts';
import { SOURCES_BY_CACHED_PATH } from '../routes/cachedReads.ts';
import type { Route, RouteInput, UserRoute } from '../routes/defineRoute.ts';
import { defineResultCache } from '../services/result-cache/resultCache.ts';

export type ResponseBody = string | Buffer;
type BodyRenderer = (context: UserContext, input: RouteInput) => Promise<ResponseBody>;

/** Parsing removes every column that the response schema does not name. A route without one has an empty body. */
export function createSerializer({ response }: Route): (result: unknown) => string {
  if (!response) return () => '';
  const getCompiledSchema = once(() => z.compile(response));
  return (result) => JSON.stringify(getCompiledSchema().parse(result));
}

function createSharedResultRenderer(route: UserRoute): BodyRenderer {
  const serializeResult = createSerializer(route);
  const bodiesByResult = new WeakMap<object, Buffer>();
  return async (context, input) => {
    const result = (await route.handle(context, input)) as object;
    const body = bodiesByResult.get(result) ?? Buffer.from(serializeResult(result));
    bodiesByResult.set(result, body);
    return body;
  };
}

/** Returns a function that runs the handler of `route` and serializes its result, or reuses an equal body. */
export function createBodyRenderer(route: UserRoute): BodyRenderer {
  if (route.isResultShared) return createSharedResultRenderer(route);

  const serializeResult = createSerializer(route);
  const renderBody = async (context: UserContext, input: RouteInput): Promise<string> =>
    serializeResult(await route.handle(context, input));
  const sources = route.method === 'get' && SOURCES_BY_CACHED_PATH[route.path];
  if (!sources) return renderBody;

  const readThroughCache = defineResultCache(route.path, sources);
  return (context, input) => {
    const recordId = (input.params as { id: string } | undefined)?.id ?? null;
    return readThroughCache(context, recordId, () => renderBody(context, input));
  };
}
