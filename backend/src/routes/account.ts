import {
  legalDocumentNameSchema,
  legalDocumentSchema,
  settingsEntity,
  settingsFieldsSchema,
} from '@kerteriz/shared/account';
import { createListSchema } from '@kerteriz/shared/api';
import { userSchema } from '@kerteriz/shared/auth';
import { languageSchema } from '@kerteriz/shared/locale';
import { z } from 'zod';
import { dataExportSchema, exportUserData } from '../services/account/dataExport.ts';
import { cancelDeletion, requestDeletion } from '../services/account/deletion.ts';
import { getLegalDocument } from '../services/account/legalDocuments.ts';
import { updateSettings } from '../services/account/settings.ts';
import { definePublicRoute, defineRoute } from './defineRoute.ts';

export const accountRoutes = [
  defineRoute({
    method: 'get',
    path: settingsEntity.path,
    summary: "Lists the user's one settings record, which POST /sync edits.",
    response: createListSchema(settingsEntity.itemSchema),
    handle: ({ user }) => ({ items: [user] }),
  }),
  defineRoute({
    method: 'put',
    path: '/me',
    summary: 'Writes the given settings; read-only fields are ignored.',
    body: settingsFieldsSchema.partial(),
    response: userSchema,
    handle: (context, { body }) => updateSettings(context, body),
  }),
  defineRoute({
    method: 'post',
    path: '/export',
    summary: "Returns all of the user's data as one JSON file.",
    isAllowedWhenLocked: true,
    response: dataExportSchema,
    async handle(context, { response }) {
      const dataExport = await exportUserData(context);
      response.attachment('kerteriz.json');
      return dataExport;
    },
  }),
  defineRoute({
    method: 'post',
    path: '/account/deletion',
    summary: 'Requests deletion and makes the account read-only.',
    isAllowedWhenLocked: true,
    response: userSchema,
    handle: requestDeletion,
  }),
  defineRoute({
    method: 'delete',
    path: '/account/deletion',
    summary: 'Cancels a deletion request within 7 days.',
    isAllowedWhenLocked: true,
    response: userSchema,
    handle: cancelDeletion,
  }),
  definePublicRoute({
    method: 'get',
    path: '/legal/:document',
    summary: "Returns the privacy notice or the terms, with the operator's details.",
    params: z.object({ document: legalDocumentNameSchema }),
    query: z.object({ language: languageSchema.default('tr') }),
    response: legalDocumentSchema,
    handle: ({ config }, { params, query }) => getLegalDocument(config, params.document, query.language),
  }),
];
