import orderBy from 'lodash/orderBy';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AnimatedItem, Button, CoachNote, InlineAlert, ListGroup, Section, Skeleton } from '../../components/ui';
import { useIsOnline } from '../../services/connectivity';
import type { QueryState } from '../../services/sync/useRecords';
import { AttemptRow } from '../cases/AttemptRow';
import { useCaseAttempts } from '../cases/queries';
import { useMockSessions } from '../interview/queries';
import { SessionRow } from '../interview/SessionRow';

const MAX_ROW_COUNT = 5;

/** A compact state for `queries` that have no data, because the rest of the tab works without them. */
function LoadStatus({ queries }: { queries: QueryState<unknown>[] }): ReactElement {
  const { t } = useTranslation(['common', 'coach']);
  if (!useIsOnline()) return <InlineAlert icon={CloudOff} tone="neutral" title={t('coach:recent.offline')} />;
  if (queries.some(({ error, fetchStatus }) => !error || fetchStatus === 'fetching')) return <Skeleton variant="row" />;
  return (
    <InlineAlert icon={TriangleAlert} title={t('states.errorTitle')} message={t('states.errorMessage')}>
      <Button
        label={t('actions.retry')}
        variant="dark"
        size="small"
        className="grow"
        onPress={() => queries.forEach((query) => query.refetch())}
      />
    </InlineAlert>
  );
}

export function RecentWork(): ReactElement {
  const { t } = useTranslation('coach');
  const sessionsQuery = useMockSessions();
  const attemptsQuery = useCaseAttempts();
  const unloadedQueries = [sessionsQuery, attemptsQuery].filter(({ data }) => data === undefined);
  const items = [...(sessionsQuery.data?.items ?? []), ...(attemptsQuery.data?.items ?? [])];
  const rows = orderBy(items, 'createdAt', 'desc')
    .slice(0, MAX_ROW_COUNT)
    .map((item) => (
      <AnimatedItem key={item.id}>
        {'caseId' in item ? <AttemptRow attempt={item} /> : <SessionRow session={item} />}
      </AnimatedItem>
    ));
  return (
    <Section title={t('recent.title')}>
      {rows.length > 0 && <ListGroup>{rows}</ListGroup>}
      {unloadedQueries.length > 0 && <LoadStatus queries={unloadedQueries} />}
      {unloadedQueries.length === 0 && rows.length === 0 && <CoachNote text={t('recent.empty')} isMuted />}
    </Section>
  );
}
