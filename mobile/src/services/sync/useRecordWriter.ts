import type { Entity } from '@kerteriz/shared/sync';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useToast } from '../../components/ui';
import { useIsReadOnly } from '../api/accountQueries';
import { generateId } from '../generateId';
import { useAccount } from '../session/useAccount';
import type { NewMutation } from './mutationQueue';

/** Each function returns false or null, after showing a toast, when the account is read-only. */
export interface RecordWriter<Item, Fields> {
  /** Returns the new id. `optimisticFields` stand for what the server will fill in, and may set the `id`. */
  createRecord(fields: Fields, optimisticFields?: Partial<Item>): string | null;
  /** Pass only the fields that the user changed: each one overwrites older edits from other devices. */
  updateRecord(id: string, fields: Partial<Fields>, optimisticFields?: Partial<Item>): boolean;
  /** With `undoMessage`, shows a toast that offers Undo. */
  deleteRecord(record: Item, undoMessage?: string): boolean;
  restoreRecord(record: Item): boolean;
}

/** Returns the entries of `fields` whose values differ from those in `original`. */
export function pickChangedFields<Fields extends object>(original: object, fields: Fields): Partial<Fields> {
  const originalValues: Record<string, unknown> = { ...original };
  const changedEntries = Object.entries(fields).filter(
    ([name, value]) => JSON.stringify(value) !== JSON.stringify(originalValues[name]),
  );
  return Object.fromEntries(changedEntries) as Partial<Fields>;
}

/** The one write path for an entity, online or offline. */
export function useRecordWriter<Item extends { id: string }, Fields extends object>(
  entity: Entity<Item, Fields>,
): RecordWriter<Item, Fields> {
  const { t } = useTranslation();
  const { queue, userAtSignIn } = useAccount();
  const isReadOnly = useIsReadOnly();
  const showToast = useToast();

  return useMemo(() => {
    function appendMutation(recordId: string, mutation: Partial<NewMutation>): boolean {
      if (isReadOnly) {
        showToast(t('errors.account_locked.title'));
        return false;
      }
      queue.getState().appendMutation({
        entity: entity.name,
        path: entity.path,
        recordId,
        operation: 'upsert',
        fields: {},
        ...mutation,
      });
      return true;
    }
    const restoreRecord = (record: Item): boolean => appendMutation(record.id, { baseRecord: record });

    return {
      createRecord(fields, optimisticFields) {
        const id = optimisticFields?.id ?? generateId();
        const now = new Date().toISOString();
        const baseRecord = { userId: userAtSignIn.id, createdAt: now, updatedAt: now, ...optimisticFields };
        return appendMutation(id, { fields: fields as NewMutation['fields'], baseRecord }) ? id : null;
      },
      updateRecord: (id, fields, optimisticFields) =>
        Object.keys(fields).length === 0 || appendMutation(id, { fields, optimisticFields }),
      deleteRecord(record, undoMessage) {
        const isQueued = appendMutation(record.id, { operation: 'delete' });
        if (isQueued && undoMessage)
          showToast(undoMessage, { label: t('actions.undo'), onPress: () => restoreRecord(record) });
        return isQueued;
      },
      restoreRecord,
    };
  }, [entity, queue, userAtSignIn, isReadOnly, showToast, t]);
}
