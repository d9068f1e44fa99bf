import { createApp } from '@kerteriz/backend/src/app.ts';
import type { Dependencies } from '@kerteriz/backend/src/dependencies.ts';
import { createRouter } from '@kerteriz/backend/src/middleware/createRouter.ts';
import { createErrorHandler } from '@kerteriz/backend/src/middleware/errorHandler.ts';
import type { Route } from '@kerteriz/backend/src/routes/defineRoute.ts';
import type { LocalSmtpServer } from '@kerteriz/backend/test/smtpServer.ts';
import cors from 'cors';
import express, { type Express, type Request } from 'express';
import { createDevRoutes, hasPreviewOrigin } from './devRoutes.ts';

interface DevAppOptions {
  smtpServer: LocalSmtpServer;
  previewPort: number;
  standInRoutes: Route[];
}

/** The production app behind CORS for the browser preview and the `/dev/` routes. */
export function createDevApp(
  dependencies: Dependencies,
  { smtpServer, previewPort, standInRoutes }: DevAppOptions,
): Express {
  const allowPreview = cors<Request>((request, callback) =>
    callback(null, {
      origin: hasPreviewOrigin(request, previewPort),
      exposedHeaders: ['Content-Disposition'],
      maxAge: 600,
    }),
  );
  return express().use(
    allowPreview,
    createRouter(dependencies, [...createDevRoutes(smtpServer, previewPort), ...standInRoutes]),
    createApp(dependencies),
    createErrorHandler(dependencies.logger),
  );
}
