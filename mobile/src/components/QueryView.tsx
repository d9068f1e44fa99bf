import CloudOff from 'lucide-react-native/icons/cloud-off';
import SearchX from 'lucide-react-native/icons/search-x';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { getErrorCode } from '../services/api/apiClient';
import { useIsOnline } from '../services/connectivity';
import type { QueryState } from '../services/sync/useRecords';
import { navigateBack } from './navigateBack';
import { Button, EmptyState, Skeleton } from './ui';

interface QueryViewProps<Data> {
  query: QueryState<Data>;
  skeleton?: ReactNode;
  /** Not a component: it must not call hooks. */
  children: (data: Data) => ReactNode;
}

/** Draws cached data when there is any; otherwise the offline, loading, not-found or error state. */
export function QueryView<Data>({ query, skeleton = <Skeleton />, children }: QueryViewProps<Data>): ReactNode {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  if (query.data !== undefined) return children(query.data);
  if (!isOnline)
    return (
      <EmptyState
        icon={CloudOff}
        tone="neutral"
        title={t('states.offlineTitle')}
        message={t('states.offlineMessage')}
      />
    );
  if (!query.error || query.fetchStatus === 'fetching') return skeleton;

  if (getErrorCode(query.error) === 'not_found') {
    return (
      <EmptyState
        icon={SearchX}
        tone="neutral"
        title={t('errors.not_found.title')}
        message={t('errors.not_found.message')}
      >
        <Button label={t('actions.goBack')} variant="dark" onPress={navigateBack} />
      </EmptyState>
    );
  }
  return (
    <EmptyState icon={TriangleAlert} tone="warning" title={t('states.errorTitle')} message={t('states.errorMessage')}>
      <Button label={t('actions.retry')} variant="dark" onPress={query.refetch} />
    </EmptyState>
  );
}
