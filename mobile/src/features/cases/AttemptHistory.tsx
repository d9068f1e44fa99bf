import type { CaseAttemptSummary } from '@kerteriz/shared/cases';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Card, ListGroup, Section, TrendChart } from '../../components/ui';
import { AttemptRow } from './AttemptRow';

const PAGE_SIZE = 12;

/** `attempts` must be newest first. */
export function AttemptHistory({ attempts }: { attempts: CaseAttemptSummary[] }): ReactElement {
  const { t } = useTranslation('cases');
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);
  const grades = attempts
    .slice(0, PAGE_SIZE)
    .map(({ grade }) => grade)
    .reverse();
  return (
    <>
      {grades.length > 1 && (
        <Card>
          <Section title={t('list.trend')} detail={`${grades[0]} → ${grades.at(-1)}`}>
            <TrendChart scores={grades} label={t('list.trend')} />
          </Section>
        </Card>
      )}
      <ListGroup>
        {attempts.slice(0, visibleCount).map((attempt) => (
          <AttemptRow key={attempt.id} attempt={attempt} />
        ))}
      </ListGroup>
      {attempts.length > visibleCount && (
        <Button
          label={t('list.showOlder')}
          variant="ghost"
          size="small"
          onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
        />
      )}
    </>
  );
}
