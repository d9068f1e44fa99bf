import type { Entity } from '@kerteriz/shared/sync';
import type { UserContext } from '../../dependencies.ts';
import { ApiError, parseInput } from '../../errors.ts';
import { loadFieldClocks, saveFieldClocks, type ClocksByRecordId } from './fieldClocks.ts';
import { mergeFields } from './mergeFields.ts';
import { assertWithinRecordLimit, countRecords, type RecordCounts } from './recordLimit.ts';
import { lockRowsById, upsertRows, type SyncedRow, type SyncedTable } from './records.ts';
import { loadOwnedReferenceIds, type References } from './references.ts';
import { collectRejections, type ClockedMutation, type SyncHandler } from './syncHandler.ts';

const DEFAULT_MAX_RECORD_COUNT = 20_000;

export interface RecordChange<Row> {
  /** Undefined when the mutation creates the record. */
  previous: Row | undefined;
  next: Row;
  /** The ISO timestamp of the edit on the server's clock. */
  editedAt: string;
}

export interface RecordSyncOptions<Table extends SyncedTable> {
  entity: Entity;
  table: Table;
  /** Values of a new row for the columns that a client may omit. Without it, clients cannot create records. */
  initialValues?: Partial<SyncedRow<Table>>;
  references?: References;
  maxRecordCount?: number;
  /**
   * Returns the server-computed columns, or throws an ApiError to reject the mutation. It runs once per mutation
   * before any row is stored, and must not write. `context` is the same object for a whole request.
   */
  deriveColumns?(
    context: UserContext,
    change: RecordChange<SyncedRow<Table>>,
  ): Promise<Partial<SyncedRow<Table>>> | Partial<SyncedRow<Table>>;
  /** Runs once, in the same transaction, after the changed rows are stored. */
  afterSave?(context: UserContext, changes: RecordChange<SyncedRow<Table>>[]): Promise<void>;
}

/** The rows of one request. They are loaded once, merged in memory and stored once. */
interface Batch<Row> {
  rowsById: Map<string, Row>;
  clocksByRecordId: ClocksByRecordId;
  ownedIdsByField: Map<string, Set<unknown>>;
  counts: RecordCounts;
  changes: RecordChange<Row>[];
}

function getCountsAfter(counts: RecordCounts, { previous, next }: RecordChange<{ isDeleted: boolean }>): RecordCounts {
  return {
    recordCount: counts.recordCount + Number(!next.isDeleted) - Number(previous?.isDeleted === false),
    rowCount: counts.rowCount + Number(!previous),
  };
}

/** Returns the handler of an entity that has one row per record. */
export function createRecordSyncHandler<Table extends SyncedTable>(options: RecordSyncOptions<Table>): SyncHandler {
  type Row = SyncedRow<Table>;
  const { entity, table, initialValues, references = {}, maxRecordCount = DEFAULT_MAX_RECORD_COUNT } = options;
  const creationSchema = entity.fieldsSchema.strict();
  const updateSchema = creationSchema.partial();

  function parseFields(batch: Batch<Row>, mutation: ClockedMutation): Record<string, unknown> {
    if (mutation.operation === 'delete') return { isDeleted: true };

    const fields = parseInput(batch.rowsById.has(mutation.recordId) ? updateSchema : creationSchema, mutation.fields);
    for (const [field, ownedIds] of batch.ownedIdsByField) {
      if (fields[field] && !ownedIds.has(fields[field])) {
        throw new ApiError('not_found', `${field} ${String(fields[field])} does not exist`, { field });
      }
    }
    return { ...fields, isDeleted: false };
  }

  async function applyMutation(context: UserContext, batch: Batch<Row>, mutation: ClockedMutation): Promise<void> {
    const { recordId: id, clock } = mutation;
    const previous = batch.rowsById.get(id);
    const isWritable = previous ? previous.userId === context.user.id : initialValues !== undefined;
    if (!isWritable) throw new ApiError('not_found', `${entity.name} ${id} does not exist`);

    const fields = parseFields(batch, mutation);
    const { newerFields, clocks } = mergeFields(batch.clocksByRecordId.get(id) ?? {}, fields, clock);
    if (previous || mutation.operation === 'upsert') {
      const editedAt = new Date(clock.editedAt).toISOString();
      // Clocks outlive a purged row, so a new row takes every field. It stays deleted when its deletion is newer.
      const newRow = { ...initialValues, ...fields, id, userId: context.user.id, createdAt: editedAt, isDeleted: true };
      const mergedRow = { ...(previous ?? newRow), ...newerFields, updatedAt: context.getNow().toISOString() } as Row;
      const change = { previous, next: mergedRow, editedAt };
      const counts = getCountsAfter(batch.counts, change);
      if (!previous || counts.recordCount > batch.counts.recordCount) {
        assertWithinRecordLimit(table, counts, maxRecordCount);
      }
      recordChange(batch, { ...change, next: { ...mergedRow, ...(await options.deriveColumns?.(context, change)) } });
    }
    batch.clocksByRecordId.set(id, clocks);
  }

  function recordChange(batch: Batch<Row>, change: RecordChange<Row>): void {
    batch.changes.push(change);
    batch.rowsById.set(change.next.id, change.next);
    batch.counts = getCountsAfter(batch.counts, change);
    for (const [field, ownedIds] of batch.ownedIdsByField) {
      if (references[field] === table) ownedIds.add(change.next.id);
    }
  }

  return {
    entityName: entity.name,
    table,
    async applyMutations(context, mutations) {
      const recordIds = mutations.map((mutation) => mutation.recordId);
      const batch: Batch<Row> = {
        rowsById: await lockRowsById(context, table, recordIds),
        clocksByRecordId: await loadFieldClocks(context, entity.name, recordIds),
        ownedIdsByField: await loadOwnedReferenceIds(context, references, mutations),
        counts: await countRecords(context, table),
        changes: [],
      };
      const rejections = await collectRejections(mutations, (mutation) => applyMutation(context, batch, mutation));

      const changedRowsById = new Map(batch.changes.map(({ next }) => [next.id, next]));
      await upsertRows(context, table, [...changedRowsById.values()]);
      await saveFieldClocks(context, entity.name, batch.clocksByRecordId);
      if (batch.changes.length > 0) await options.afterSave?.(context, batch.changes);
      return rejections;
    },
  };
}
