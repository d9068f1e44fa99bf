import type { DailyAction } from '@kerteriz/shared/home';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { OnlineButton } from '../../components/OnlineButton';
import { InlineAlert, Skeleton } from '../../components/ui';
import type { QueryState } from '../../services/sync/useRecords';
import { DailyActionCard } from './DailyActionCard';

/** The daily action. Its error state is compact, because the rest of Home still draws. */
export function DailyActionSection({ query }: { query: QueryState<DailyAction[]> }): ReactElement | undefined {
  const { t } = useTranslation(['home', 'common']);
  if (query.data) return query.data[0] && <DailyActionCard action={query.data[0]} />;
  if (query.fetchStatus === 'fetching') return <Skeleton count={1} />;
  return (
    <InlineAlert icon={TriangleAlert} title={t('action.unavailable')}>
      <OnlineButton
        label={t('common:actions.retry')}
        variant="dark"
        size="small"
        className="grow"
        onPress={query.refetch}
      />
    </InlineAlert>
  );
}
