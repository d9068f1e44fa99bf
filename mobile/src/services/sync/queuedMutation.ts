import { errorBodySchema } from '@kerteriz/shared/api';
import { mutationSchema } from '@kerteriz/shared/sync';
import { z } from 'zod';

export const queuedMutationSchema = mutationSchema.extend({
  /** The position in the queue. It does not depend on the phone's clock. */
  sequence: z.number(),
  /** The path of the entity's list, whose cached rows the mutation is applied to. */
  path: z.string(),
  /** Shown until the server answers, and never sent. */
  optimisticFields: z.record(z.string(), z.unknown()).optional(),
  /** The whole record, shown when the cache has no row for it: on creation and on Undo. */
  baseRecord: z.record(z.string(), z.unknown()).optional(),
  rejection: errorBodySchema.optional(),
  /** Set when the user retries a rejected mutation, which later mutations may have overtaken. */
  isRetry: z.boolean().optional(),
});
export type QueuedMutation = z.infer<typeof queuedMutationSchema>;

/** Returns `items` with `mutations` applied in order. New records come first; untouched items keep their identity. */
export function applyQueuedMutations<Item extends { id: string }>(items: Item[], mutations: QueuedMutation[]): Item[] {
  if (mutations.length === 0) return items;
  const itemsById = new Map<string, object>(items.map((item) => [item.id, item] as const).reverse());
  const deletedIds = new Set<string>();
  for (const { recordId, operation, fields, optimisticFields, baseRecord } of mutations) {
    const record = itemsById.get(recordId) ?? baseRecord;
    if (record) itemsById.set(recordId, { ...record, ...fields, ...optimisticFields, id: recordId });
    if (operation === 'delete') deletedIds.add(recordId);
    else deletedIds.delete(recordId);
  }
  return ([...itemsById.values()] as Item[]).filter((item) => !deletedIds.has(item.id)).reverse();
}
