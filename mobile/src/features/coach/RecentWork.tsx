import orderBy from 'lodash/orderBy';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { QueryView } from '../../components/QueryView';
import { CoachNote, ListGroup, Section, Skeleton } from '../../components/ui';
import { AttemptRow } from '../cases/AttemptRow';
import { useCaseAttempts } from '../cases/queries';
import { useMockSessions } from '../interview/queries';
import { SessionRow } from '../interview/SessionRow';

const MAX_ROW_COUNT = 5;

export function RecentWork(): ReactElement {
  const { t } = useTranslation('coach');
  const sessionsQuery = useMockSessions();
  const attemptsQuery = useCaseAttempts();
  const items = [...(sessionsQuery.data?.items ?? []), ...(attemptsQuery.data?.items ?? [])];
  const rows = orderBy(items, 'createdAt', 'desc')
    .slice(0, MAX_ROW_COUNT)
    .map((item) =>
      'caseId' in item ? <AttemptRow key={item.id} attempt={item} /> : <SessionRow key={item.id} session={item} />,
    );
  return (
    <Section title={t('recent.title')}>
      <QueryView<unknown>
        query={sessionsQuery.data ? attemptsQuery : sessionsQuery}
        skeleton={<Skeleton variant="row" />}
      >
        {() => (rows.length > 0 ? <ListGroup>{rows}</ListGroup> : <CoachNote text={t('recent.empty')} isMuted />)}
      </QueryView>
    </Section>
  );
}
