import { z } from 'zod';
import { errorBodySchema, idSchema, timestampSchema } from '../api/index.ts';

export const MAX_MUTATIONS_PER_REQUEST = 1000;

export const mutationSchema = z.object({
  id: idSchema,
  entity: z.string().max(40),
  recordId: idSchema,
  operation: z.enum(['upsert', 'delete']),
  fields: z.record(z.string(), z.unknown()).default({}),
  editedAt: timestampSchema,
});
export type Mutation = z.infer<typeof mutationSchema>;

export const syncRequestSchema = z.object({
  sentAt: timestampSchema,
  /** Identifies one ordered queue. Its later mutations win over its earlier ones whatever the timestamps say. */
  deviceId: idSchema.optional(),
  mutations: z.array(mutationSchema).max(MAX_MUTATIONS_PER_REQUEST),
});
export type SyncRequest = z.infer<typeof syncRequestSchema>;

export const mutationResultSchema = z.object({
  id: idSchema,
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
