import type { Application, Outcome } from '@kerteriz/shared/tracker';
import Archive from 'lucide-react-native/icons/archive';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { navigateBack } from '../../components/navigateBack';
import { QueryView } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { Button, ChipGroup, EmptyState } from '../../components/ui';
import { ApplicationList } from './ApplicationList';
import { getOutcomeChoices } from './labels';
import { useApplications } from './queries';

export function ClosedApplicationsScreen(): ReactElement {
  const { t } = useTranslation(['tracker', 'common']);
  const query = useApplications();
  const [filter, setFilter] = useState<Outcome | 'all'>('all');
  const filterOptions = [{ value: 'all' as const, label: t('closed.all') }, ...getOutcomeChoices()];
  const isVisible = ({ stage, outcome }: Application): boolean =>
    stage === 'closed' && (filter === 'all' || outcome === filter);
  return (
    <Screen title={t('closed.title')} isScrollable={!query.data}>
      <QueryView query={query}>
        {(applications) => (
          <>
            <View className="px-5 pt-2">
              <ChipGroup
                isScrollable
                label={t('closed.filter')}
                options={filterOptions}
                value={filter}
                onChange={setFilter}
              />
            </View>
            <ApplicationList
              applications={applications.filter(isVisible)}
              pendingIds={query.pendingIds}
              emptyState={
                <EmptyState icon={Archive} title={t('closed.emptyTitle')} message={t('closed.emptyMessage')}>
                  <Button label={t('common:actions.goBack')} variant="dark" onPress={navigateBack} />
                </EmptyState>
              }
            />
          </>
        )}
      </QueryView>
    </Screen>
  );
}
