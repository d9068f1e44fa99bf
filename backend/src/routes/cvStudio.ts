import {
  acceptFixRequestSchema,
  cvFixEntity,
  cvFixSchema,
  cvVersionEntity,
  cvVersionSchema,
  fixWordingSchema,
} from '@kerteriz/shared/cv-studio';
import { cvFixes } from '../db/schema/cvStudio.ts';
import { acceptFix } from '../services/cv-studio/acceptFix.ts';
import { rewordFix } from '../services/cv-studio/rewordFix.ts';
import { toCvFix } from '../services/cv-studio/storedFixes.ts';
import { cvFixSyncHandler, cvVersionSyncHandler } from '../services/cv-studio/syncHandlers.ts';
import { findActiveCv, getCvVersion, listCvVersions } from '../services/cv-studio/versions.ts';
import { getRecord } from '../services/sync/records.ts';
import { defineRoute, type Route } from './defineRoute.ts';
import { createEntityRoutes, idParamsSchema } from './entityRoutes.ts';

export const cvStudioRoutes: Route[] = [
  ...createEntityRoutes({
    entity: cvVersionEntity,
    syncHandler: cvVersionSyncHandler,
    detailSchema: cvVersionSchema,
    listItems: listCvVersions,
    getDetail: getCvVersion,
  }),
  ...createEntityRoutes({
    entity: cvFixEntity,
    syncHandler: cvFixSyncHandler,
    detailSchema: cvFixSchema,
    listItems: async (context) => (await findActiveCv(context))?.fixes ?? [],
    getDetail: async (context, id) => toCvFix(await getRecord(context, cvFixes, id)),
  }),
  defineRoute({
    method: 'post',
    path: '/cv-fixes/:id/accept',
    summary: 'Applies a fix to the latest CV and returns the new, rescored version.',
    params: idParamsSchema,
    body: acceptFixRequestSchema,
    response: cvVersionSchema,
    isCoachAction: true,
    handle: (context, { params, body }) => acceptFix(context, params.id, body),
  }),
  defineRoute({
    method: 'post',
    path: '/cv-fixes/:id/reword',
    summary: "Returns the language model's wording of a clarity fix, checked for invented facts.",
    params: idParamsSchema,
    response: fixWordingSchema,
    isCoachAction: true,
    handle: (context, { params }) => rewordFix(context, params.id),
  }),
];
