import type { MockSessionSummary } from '@kerteriz/shared/interview';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { PagedList } from '../../components/PagedList';
import { Section } from '../../components/ui';
import { ScoreTrendCard } from '../practice/ScoreTrendCard';
import { SessionRow } from './SessionRow';

interface SessionsProps {
  /** Newest first. */
  sessions: MockSessionSummary[];
}

export function UnfinishedSessions({ sessions }: SessionsProps): ReactElement | null {
  const { t } = useTranslation('interview');
  const unfinishedSessions = sessions.filter(({ score }) => score === null);
  if (unfinishedSessions.length === 0) return null;

  return (
    <Section title={t('history.unfinished')}>
      <PagedList items={unfinishedSessions} initialCount={1}>
        {(session) => <SessionRow session={session} />}
      </PagedList>
    </Section>
  );
}

/** The trend leaves out retries, whose one question is not comparable. */
export function CompletedSessions({ sessions }: SessionsProps): ReactElement | null {
  const { t } = useTranslation('interview');
  const completedSessions = sessions.filter(({ score }) => score !== null);
  if (completedSessions.length === 0) return null;

  const scores = sessions.flatMap(({ score, previousScore }) =>
    score !== null && previousScore === null ? score : [],
  );
  return (
    <Section title={t('history.title')}>
      <ScoreTrendCard title={t('history.trend')} scores={scores} />
      <PagedList items={completedSessions} initialCount={5}>
        {(session) => <SessionRow session={session} />}
      </PagedList>
    </Section>
  );
}
