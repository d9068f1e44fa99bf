import type { MockSessionSummary } from '@kerteriz/shared/interview';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, ListGroup, Section, TrendChart } from '../../components/ui';
import { SessionRow } from './SessionRow';

const TREND_SESSION_COUNT = 12;

interface SessionListProps {
  title: string;
  /** Newest first. */
  sessions: MockSessionSummary[];
  collapsedCount: number;
  children?: ReactNode;
}

export function SessionList({ title, sessions, collapsedCount, children }: SessionListProps): ReactElement | null {
  const { t } = useTranslation('interview');
  const [visibleCount, setVisibleCount] = useState(collapsedCount);
  if (sessions.length === 0) return null;
  const showAllProps = { detail: t('history.showAll'), onDetailPress: () => setVisibleCount(Infinity) };
  return (
    <Section title={title} {...(sessions.length > visibleCount && showAllProps)}>
      {children}
      <ListGroup>
        {sessions.slice(0, visibleCount).map((session) => (
          <SessionRow key={session.id} session={session} />
        ))}
      </ListGroup>
    </Section>
  );
}

/** Lists the completed sessions. The trend leaves out retries, whose one question is not comparable. */
export function SessionHistory({ sessions }: Pick<SessionListProps, 'sessions'>): ReactElement {
  const { t } = useTranslation('interview');
  const scores = sessions
    .flatMap(({ score, previousScore }) => (score !== null && previousScore === null ? score : []))
    .slice(0, TREND_SESSION_COUNT)
    .reverse();
  return (
    <SessionList
      title={t('history.title')}
      sessions={sessions.filter(({ score }) => score !== null)}
      collapsedCount={5}
    >
      {scores.length > 1 && (
        <Card>
          <Section title={t('history.trend')} detail={`${scores[0]} → ${scores.at(-1)}`}>
            <TrendChart scores={scores} label={t('history.trend')} />
          </Section>
        </Card>
      )}
    </SessionList>
  );
}
