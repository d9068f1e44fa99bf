import type { Mutation } from '@kerteriz/shared/sync';
import type { UserContext } from '../../dependencies.ts';
import { ApiError } from '../../errors.ts';
import type { FieldClock } from './mergeFields.ts';
import type { SyncedTable } from './records.ts';

export interface ClockedMutation extends Omit<Mutation, 'editedAt'> {
  clock: FieldClock;
}

export type RejectionsByMutationId = Map<string, ApiError>;

export interface SyncHandler {
  entityName: string;
  /** The table whose deleted rows the clean-up worker removes. */
  table?: SyncedTable;
  /** Applies one entity's mutations in order. `context.db` is a transaction that holds the user's sync lock. */
  applyMutations(context: UserContext, mutations: ClockedMutation[]): Promise<RejectionsByMutationId>;
}

/** Calls `applyMutation` for each mutation in order. An ApiError rejects that mutation and does not block the rest. */
export async function collectRejections<Item extends { id: string }>(
  mutations: Item[],
  applyMutation: (mutation: Item) => Promise<void> | void,
): Promise<RejectionsByMutationId> {
  const rejections: RejectionsByMutationId = new Map();
  for (const mutation of mutations) {
    try {
      await applyMutation(mutation);
    } catch (error) {
      if (!(error instanceof ApiError)) throw error;
      rejections.set(mutation.id, error);
    }
  }
  return rejections;
}
