import Puzzle from 'lucide-react-native/icons/puzzle';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { QueryView } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { Button, EmptyState, SegmentedControl, Skeleton } from '../../components/ui';
import { useHasFeature } from '../../services/api/accountQueries';
import { AttemptHistory } from './AttemptHistory';
import { CaseLibrary } from './CaseLibrary';
import { LockedCases } from './LockedCases';
import { useCaseAttempts, useCases } from './queries';

const PANES = ['cases', 'history'] as const;

export function CasesScreen(): ReactElement {
  const { t } = useTranslation('cases');
  const [pane, setPane] = useState<(typeof PANES)[number]>('cases');
  const casesQuery = useCases();
  const attemptsQuery = useCaseAttempts();
  if (!useHasFeature('casePractice')) return <LockedCases />;

  const skeleton = <Skeleton variant="row" count={5} />;
  const emptyHistory = (
    <EmptyState icon={Puzzle} title={t('list.emptyTitle')} message={t('list.emptyMessage')}>
      <Button label={t('list.emptyAction')} onPress={() => setPane('cases')} />
    </EmptyState>
  );
  return (
    <Screen title={t('title')}>
      <SegmentedControl
        label={t('title')}
        options={PANES.map((value) => ({ value, label: t(`list.panes.${value}`) }))}
        value={pane}
        onChange={setPane}
      />
      {pane === 'cases' ? (
        <QueryView query={casesQuery} skeleton={skeleton}>
          {({ items }) => <CaseLibrary cases={items} attempts={attemptsQuery.data?.items ?? []} />}
        </QueryView>
      ) : (
        <QueryView query={attemptsQuery} skeleton={skeleton}>
          {({ items }) => (items.length > 0 ? <AttemptHistory attempts={items} /> : emptyHistory)}
        </QueryView>
      )}
    </Screen>
  );
}
