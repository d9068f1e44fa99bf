import type { Entity } from '@kerteriz/shared/sync';
import { useState } from 'react';
import { pickChangedFields, useRecordWriter } from './useRecordWriter';

/**
 * Returns `record` as it was when the form opened. A form compares its fields with this, so that a field that another
 * device has changed since does not count as changed here.
 */
export function useOriginalRecord<Item>(record: Item): Item {
  const [originalRecord] = useState(record);
  return originalRecord;
}

/** Returns a function that queues the fields that the user changed, and returns false when the account is read-only. */
export function useSaveChanges<Item extends { id: string }, Fields extends object>(
  entity: Entity<Item, Fields>,
  record: NoInfer<Item>,
): (fields: Partial<Fields>) => boolean {
  const { updateRecord } = useRecordWriter(entity);
  const originalRecord = useOriginalRecord(record);
  return (fields) => updateRecord(originalRecord.id, pickChangedFields(originalRecord, fields));
}
