import { CASE_CATEGORIES, type CaseAttemptSummary, type CaseCategory, type PracticeCase } from '@kerteriz/shared/cases';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AnimatedItem, Button, Card, ChipGroup, ListGroup, Text } from '../../components/ui';
import { CaseRow } from './CaseRow';
import { chooseNextCase, collectBestGrades } from './progress';

interface CaseLibraryProps {
  cases: PracticeCase[];
  attempts: CaseAttemptSummary[];
}

export function CaseLibrary({ cases, attempts }: CaseLibraryProps): ReactElement {
  const { t } = useTranslation('cases');
  const [filter, setFilter] = useState<CaseCategory | 'all'>('all');
  const bestGrades = collectBestGrades(attempts);
  const nextCase = chooseNextCase(cases, bestGrades);
  const categoryOptions = CASE_CATEGORIES.map((value) => ({ value, label: t(`categories.${value}`) }));
  return (
    <>
      {nextCase && (
        <Card variant="hero" className="gap-1">
          <Text variant="small" weight="medium" color="primary">
            {t(bestGrades.has(nextCase.id) ? 'list.weakest' : 'list.next')}
          </Text>
          <Text role="heading" variant="heading" color="inverse">
            {nextCase.title}
          </Text>
          <Text variant="small" color="inverse">
            {bestGrades.size > 0
              ? t('list.progress', { attempted: bestGrades.size, total: cases.length })
              : t('list.intro')}
          </Text>
          <Button
            label={t('list.open')}
            size="small"
            className="mt-3 self-start"
            onPress={() => router.push(`/cases/${nextCase.id}`)}
          />
        </Card>
      )}
      <ChipGroup<CaseCategory | 'all'>
        isScrollable
        label={t('list.category')}
        options={[{ value: 'all', label: t('list.all') }, ...categoryOptions]}
        value={filter}
        onChange={setFilter}
      />
      <ListGroup>
        {cases
          .filter(({ category }) => filter === 'all' || category === filter)
          .map((practiceCase) => (
            <AnimatedItem key={practiceCase.id}>
              <CaseRow practiceCase={practiceCase} bestGrade={bestGrades.get(practiceCase.id)} />
            </AnimatedItem>
          ))}
      </ListGroup>
    </>
  );
}
