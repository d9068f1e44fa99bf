import { calculateSalarySteps, LOG_ENTRY_TYPES, type LogEntry, type LogEntryType } from '@kerteriz/shared/logbook';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { RecordList } from '../../components/RecordList';
import { Button, Card, ChipGroup, Text } from '../../components/ui';
import { LogEntryRow } from './LogEntryRow';
import { usePriceIndex } from './queries';
import { SalaryCard } from './SalaryCard';

export type TypeFilter = LogEntryType | 'all';
const TYPE_FILTERS: TypeFilter[] = ['all', ...LOG_ENTRY_TYPES];

interface TimelineProps {
  entries: LogEntry[];
  pendingIds: Set<string>;
  filter: TypeFilter;
  onFilterChange: (filter: TypeFilter) => void;
  onAdd: () => void;
  onEdit: (entry: LogEntry) => void;
}

export function Timeline({ entries, pendingIds, filter, onAdd, onFilterChange, onEdit }: TimelineProps): ReactElement {
  const { t } = useTranslation('logbook');
  const priceIndex = usePriceIndex();
  const salarySteps = calculateSalarySteps(entries, priceIndex);
  const visibleEntries = entries.filter((entry) => filter === 'all' || entry.type === filter);
  return (
    <RecordList
      data={visibleEntries}
      ListHeaderComponent={
        <View className="gap-3 pb-3">
          <SalaryCard steps={salarySteps} priceIndex={priceIndex} />
          <ChipGroup
            isScrollable
            label={t('filter')}
            options={TYPE_FILTERS.map((type) => ({ value: type, label: t(`types.${type}`) }))}
            value={filter}
            onChange={onFilterChange}
          />
        </View>
      }
      ListEmptyComponent={
        <Card variant="filled" className="items-center gap-3">
          <Text color="secondary">{t('empty.filteredTitle')}</Text>
          <Button label={t('add')} variant="dark" size="small" onPress={onAdd} />
        </Card>
      }
      renderItem={({ item, index }) => (
        <LogEntryRow
          entry={item}
          salaryStep={salarySteps.find((step) => step.entry.id === item.id)}
          isPending={pendingIds.has(item.id)}
          isLast={index === visibleEntries.length - 1}
          onPress={() => onEdit(item)}
        />
      )}
    />
  );
}
