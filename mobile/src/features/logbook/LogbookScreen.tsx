import type { LogEntry, LogEntryType } from '@kerteriz/shared/logbook';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { QueryView } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { Button, EmptyState, IconButton, Sheet } from '../../components/ui';
import { LogEntryForm } from './LogEntryForm';
import { useLogEntries } from './queries';
import { Timeline, type TypeFilter } from './Timeline';

export function LogbookScreen(): ReactElement {
  const { t } = useTranslation('logbook');
  const query = useLogEntries();
  const [filter, setFilter] = useState<TypeFilter>('all');
  const [openForm, setOpenForm] = useState<{ entry?: LogEntry } | null>(null);
  const addEntry = (): void => setOpenForm({});
  const closeForm = (): void => setOpenForm(null);

  function showSavedEntry(type: LogEntryType): void {
    closeForm();
    if (filter !== type) setFilter('all');
  }

  return (
    <>
      <Screen
        title={t('title')}
        isScrollable={!query.data?.length}
        headerActions={<IconButton icon={Plus} label={t('add')} onPress={addEntry} />}
      >
        <QueryView query={query}>
          {(entries) =>
            entries.length === 0 ? (
              <EmptyState icon={NotebookPen} title={t('empty.title')} message={t('empty.message')}>
                <Button label={t('add')} icon={Plus} onPress={addEntry} />
              </EmptyState>
            ) : (
              <Timeline
                entries={entries}
                pendingIds={query.pendingIds}
                filter={filter}
                onAdd={addEntry}
                onFilterChange={setFilter}
                onEdit={(entry) => setOpenForm({ entry })}
              />
            )
          }
        </QueryView>
      </Screen>
      <Sheet isOpen={openForm !== null} onClose={closeForm} title={t(openForm?.entry ? 'edit' : 'add')}>
        <LogEntryForm
          entry={openForm?.entry}
          initialType={filter === 'all' ? 'salary' : filter}
          onSaved={showSavedEntry}
          onDeleted={closeForm}
        />
      </Sheet>
    </>
  );
}
