import { z } from 'zod';
import { errorBodySchema, idSchema, timestampSchema } from '../api/index.ts';

const MAX_MUTATIONS_PER_REQUEST = 1000;

const mutationIdSchema = z.string().regex(/^[ -~]{1,100}$/, 'must be 1 to 100 printable ASCII characters');

export const mutationSchema = z.object({
  id: mutationIdSchema,
  entity: z.string().max(40),
  recordId: idSchema,
  operation: z.enum(['upsert', 'delete']),
  fields: z
    .record(z.string(), z.unknown())
    .nullish()
    .transform((fields) => fields ?? {}),
  editedAt: timestampSchema,
});
export type Mutation = z.infer<typeof mutationSchema>;

export const syncRequestSchema = z.object({
  sentAt: timestampSchema,
  /** Identifies one ordered queue. Its later mutations win over its earlier ones whatever the timestamps say. */
  deviceId: idSchema.optional(),
  /** A malformed mutation needs only its `id`, so that it is rejected without the rest of the request. */
  mutations: z.array(z.union([mutationSchema, z.looseObject({ id: mutationIdSchema })])).max(MAX_MUTATIONS_PER_REQUEST),
});
export type ReceivedSyncRequest = z.infer<typeof syncRequestSchema>;

export interface SyncRequest extends ReceivedSyncRequest {
  mutations: Mutation[];
}

const mutationResultSchema = z.object({
  id: mutationIdSchema,
  status: z.enum(['applied', 'rejected']),
  error: errorBodySchema.optional(),
});
export type MutationResult = z.infer<typeof mutationResultSchema>;

export const syncResponseSchema = z.object({ results: z.array(mutationResultSchema) });
export type SyncResponse = z.infer<typeof syncResponseSchema>;

/** An editable entity, declared once for the app's queue and the backend's merge. */
export interface Entity<Item extends { id: string } = { id: string }, Fields extends object = object> {
  /** The `entity` value of its mutations, such as `logEntry`. */
  name: string;
  /** The collection's path, such as `/log-entries`. */
  path: string;
  /** One item of `GET path`. */
  itemSchema: z.ZodType<Item>;
  /** The allow-list of writable fields. Creating a record needs the required ones. It has no `.default()`. */
  fieldsSchema: z.ZodObject & z.ZodType<Fields>;
}
