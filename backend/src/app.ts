import express, { type Express } from 'express';
import helmet, { type HelmetOptions } from 'helmet';
import once from 'lodash/once.js';
import type { Dependencies } from './dependencies.ts';
import { ApiError } from './errors.ts';
import { createRouter } from './middleware/createRouter.ts';
import { createErrorHandler } from './middleware/errorHandler.ts';
import { createRequestLogger } from './middleware/requestLogger.ts';
import { createOpenApiDocument } from './openapi/createOpenApiDocument.ts';
import { routes } from './routes/index.ts';

/** No response is a web page, so the policy allows nothing and the headers that only tune pages are omitted. */
const SECURITY_HEADER_OPTIONS: HelmetOptions = {
  contentSecurityPolicy: { useDefaults: false, directives: { defaultSrc: ["'none'"], frameAncestors: ["'none'"] } },
  originAgentCluster: false,
  xDnsPrefetchControl: false,
  xDownloadOptions: false,
  xPermittedCrossDomainPolicies: false,
  xXssProtection: false,
};

const getOpenApiJson = once(() => JSON.stringify(createOpenApiDocument()));

export function createApp(dependencies: Dependencies): Express {
  const app = express();
  app.set('trust proxy', dependencies.config.TRUST_PROXY);
  app.set('etag', false);
  app.use(createRequestLogger(dependencies.logger), helmet(SECURITY_HEADER_OPTIONS));
  app.use((_request, response, next) => {
    // A response in the phone's HTTP cache would survive sign-out.
    response.setHeader('Cache-Control', 'no-store');
    next();
  });
  app.use(createRouter(dependencies, routes));
  app.get('/openapi.json', (_request, response) => response.type('json').send(getOpenApiJson()));
  app.use((request) => {
    throw new ApiError('not_found', `No ${request.method} route matches the path`);
  });
  app.use(createErrorHandler(dependencies.logger));
  return app;
}
