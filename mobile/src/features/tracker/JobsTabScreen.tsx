import { router } from 'expo-router';
import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import Pencil from 'lucide-react-native/icons/pencil';
import { memo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Screen } from '../../components/Screen';
import { MenuSheet, SegmentedControl } from '../../components/ui';
import { JobList } from '../jobs/JobList';
import { useJobs } from '../jobs/queries';
import { ApplicationSearch } from './ApplicationSearch';
import { FunnelSheet } from './FunnelSheet';
import { JobsTabActions } from './JobsTabActions';
import { NewApplicationSheet } from './NewApplicationSheet';
import { useApplications } from './queries';
import { TrackerPane } from './TrackerPane';
import { useJobsTabSelection, type JobsPane } from './useJobsTabSelection';

const PANES = ['tracker', 'postings'] as const;

interface PaneControlProps {
  pane: JobsPane;
  onChange: (pane: JobsPane) => void;
}

const PaneControl = memo(function PaneControl({ pane, onChange }: PaneControlProps): ReactElement {
  const { t } = useTranslation('tracker');
  const options = PANES.map((value) => ({ value, label: t(`panes.${value}`) }));
  return (
    <View className="px-5 pt-3">
      <SegmentedControl label={t('panes.label')} options={options} value={pane} onChange={onChange} />
    </View>
  );
});

export function JobsTabScreen(): ReactElement {
  const { t } = useTranslation(['tracker', 'common']);
  const applications = useApplications().data;
  const jobs = useJobs().data;
  const { pane, stage, setPane, showStage } = useJobsTabSelection();
  const [openSheet, setOpenSheet] = useState<'add' | 'form' | 'funnel' | null>(null);
  const hasRows = Boolean((pane === 'postings' ? jobs : applications)?.length);
  const closeSheet = (): void => setOpenSheet(null);

  const headerActions = (
    <JobsTabActions pane={pane} hasRows={hasRows} onSelectPane={setPane} onOpenSheet={setOpenSheet} />
  );

  return (
    <Screen isTab isScrollable={false} title={t('common:tabs.jobs')} headerActions={headerActions}>
      {pane === 'search' ? (
        <ApplicationSearch onClose={() => setPane('tracker')} />
      ) : (
        <PaneControl pane={pane} onChange={setPane} />
      )}
      {pane === 'tracker' && <TrackerPane stage={stage} onStageChange={showStage} />}
      {pane === 'postings' && <JobList />}
      <MenuSheet
        isOpen={openSheet === 'add'}
        onClose={closeSheet}
        title={t('add.title')}
        items={[
          {
            title: t('add.analyse'),
            subtitle: t('add.analyseHint'),
            icon: ClipboardPaste,
            onPress: () => router.push('/postings/new'),
          },
          { title: t('add.manual'), subtitle: t('add.manualHint'), icon: Pencil, onPress: () => setOpenSheet('form') },
        ]}
      />
      <NewApplicationSheet isOpen={openSheet === 'form'} onClose={closeSheet} onCreated={showStage} />
      <FunnelSheet isOpen={openSheet === 'funnel'} onClose={closeSheet} />
    </Screen>
  );
}
