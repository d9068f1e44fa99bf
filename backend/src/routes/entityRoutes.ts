import { createListSchema, idSchema } from '@kerteriz/shared/api';
import type { Entity } from '@kerteriz/shared/sync';
import { z } from 'zod';
import type { UserContext } from '../dependencies.ts';
import { applyEdit } from '../services/sync/applyMutations.ts';
import type { SyncHandler } from '../services/sync/syncHandler.ts';
import { defineRoute, type Route } from './defineRoute.ts';

export const idParamsSchema = z.object({ id: idSchema });

interface EntityRouteOptions<Item extends { id: string }, Detail> {
  entity: Entity<Item>;
  syncHandler: SyncHandler;
  /** One record with its large fields; the entity's `itemSchema` when the list omits nothing. */
  detailSchema: z.ZodType<Detail>;
  listItems(context: UserContext): Promise<NoInfer<Item>[]>;
  /** Throws `not_found` unless the record belongs to the user. */
  getDetail(context: UserContext, id: string): Promise<NoInfer<Detail>>;
}

/** Returns `GET path` and `GET`, `PUT` and `DELETE path/:id`. Writes use the same merge as `POST /sync`. */
export function createEntityRoutes<Item extends { id: string }, Detail>(
  options: EntityRouteOptions<Item, Detail>,
): Route[] {
  const { entity, syncHandler, detailSchema, listItems, getDetail } = options;
  const recordRoute = { path: `${entity.path}/:id`, params: idParamsSchema };
  return [
    defineRoute({
      method: 'get',
      path: entity.path,
      summary: `Lists the user's ${entity.name} records.`,
      response: createListSchema(entity.itemSchema),
      handle: async (context) => ({ items: await listItems(context) }),
    }),
    defineRoute({
      ...recordRoute,
      method: 'get',
      summary: `Returns one ${entity.name}.`,
      response: detailSchema,
      handle: (context, { params }) => getDetail(context, params.id),
    }),
    defineRoute({
      ...recordRoute,
      method: 'put',
      summary: `Writes the given fields of one ${entity.name}; read-only fields are ignored.`,
      body: entity.fieldsSchema.partial(),
      response: detailSchema,
      async handle(context, { params, body }) {
        await applyEdit(context, syncHandler, { recordId: params.id, operation: 'upsert', fields: body });
        return getDetail(context, params.id);
      },
    }),
    defineRoute({
      ...recordRoute,
      method: 'delete',
      summary: `Deletes one ${entity.name}.`,
      handle: (context, { params }) =>
        applyEdit(context, syncHandler, { recordId: params.id, operation: 'delete', fields: {} }),
    }),
  ];
}
