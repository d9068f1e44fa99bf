import { errorBodySchema } from '@kerteriz/shared/api';
import { getRequiredPlan } from '@kerteriz/shared/plans';
import { z } from 'zod';
import { createDocument, type ZodOpenApiOperationObject, type ZodOpenApiPathsObject } from 'zod-openapi';
import type { Route } from '../routes/defineRoute.ts';
import { routesByTag } from '../routes/index.ts';

const errorResponseSchema = z.object({ error: errorBodySchema }).meta({ id: 'Error' });

function describeRequestBody({
  body,
  maxUploadBytes,
  acceptsFormBody,
}: Route): ZodOpenApiOperationObject['requestBody'] {
  if (!body && !maxUploadBytes) return undefined;
  return {
    content: {
      ...(body && { 'application/json': { schema: body } }),
      ...(acceptsFormBody && { 'application/x-www-form-urlencoded': { schema: body } }),
      ...(maxUploadBytes && { 'multipart/form-data': { schema: z.object({ file: z.file().max(maxUploadBytes) }) } }),
    },
  };
}

function describeOperation(route: Route, tag: string): ZodOpenApiOperationObject {
  const feature = route.access === 'user' ? route.feature : undefined;
  return {
    tags: [tag],
    summary: route.summary,
    description: feature && `Requires the ${getRequiredPlan(feature)} plan or above.`,
    security: route.access === 'user' ? [{ bearerToken: [] }] : [],
    requestParams: {
      ...(route.params && { path: route.params as z.ZodObject }),
      ...(route.query && { query: route.query as z.ZodObject }),
    },
    requestBody: describeRequestBody(route),
    responses: {
      ...(route.response
        ? { 200: { description: 'Success', content: { 'application/json': { schema: route.response } } } }
        : { '2XX': { description: 'No content, or the file or redirect that the summary names' } }),
      default: { description: 'Error', content: { 'application/json': { schema: errorResponseSchema } } },
    },
  };
}

/** Builds the OpenAPI 3.1 document from the routes' zod schemas. */
export function createOpenApiDocument(): ReturnType<typeof createDocument> {
  const paths: ZodOpenApiPathsObject = {};
  for (const [tag, routes] of Object.entries(routesByTag)) {
    for (const route of routes) {
      const path = route.path.replace(/:(\w+)/g, '{$1}');
      paths[path] = { ...paths[path], [route.method]: describeOperation(route, tag) };
    }
  }
  return createDocument({
    openapi: '3.1.0',
    info: { title: 'Kerteriz API', version: '1.0.0' },
    components: { securitySchemes: { bearerToken: { type: 'http', scheme: 'bearer' } } },
    paths,
  });
}
