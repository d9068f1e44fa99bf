import { sortByStageChange, type Application } from '@kerteriz/shared/tracker';
import type { ReactElement } from 'react';
import { Keyboard, View } from 'react-native';
import { RecordList } from '../../components/RecordList';
import { ApplicationCard } from './ApplicationCard';
import { useAlertedApplicationIds } from './signalAlerts';

interface ApplicationListProps {
  applications: Application[];
  pendingIds: Set<string>;
  emptyState: ReactElement;
}

/** Cards of mixed stages, each with its stage or outcome. */
export function ApplicationList({ applications, pendingIds, emptyState }: ApplicationListProps): ReactElement {
  const alertedIds = useAlertedApplicationIds();
  return (
    <RecordList
      data={sortByStageChange(applications)}
      onScrollBeginDrag={Keyboard.dismiss}
      ListEmptyComponent={<View className="pt-6">{emptyState}</View>}
      renderItem={({ item }) => (
        <ApplicationCard
          application={item}
          isPending={pendingIds.has(item.id)}
          hasSignalAlert={alertedIds.has(item.id)}
          showsStatus
          containerClassName="mb-2"
        />
      )}
    />
  );
}
