import type { BoardStage } from '@kerteriz/shared/tracker';
import { router } from 'expo-router';
import BriefcaseBusiness from 'lucide-react-native/icons/briefcase-business';
import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { QueryStatusPane } from '../../components/QueryStatusPane';
import { Button, EmptyState } from '../../components/ui';
import { Board } from './board/Board';
import { useApplications } from './queries';

interface TrackerPaneProps {
  stage: BoardStage | undefined;
  onStageChange: (stage: BoardStage) => void;
}

/** The board, or the loading, error or empty state. */
export const TrackerPane = memo(function TrackerPane(props: TrackerPaneProps): ReactElement {
  const { t } = useTranslation('tracker');
  const query = useApplications();
  if (query.data?.length) return <Board applications={query.data} pendingIds={query.pendingIds} {...props} />;
  return (
    <QueryStatusPane query={query}>
      <EmptyState icon={BriefcaseBusiness} title={t('empty.title')} message={t('empty.message')}>
        <Button label={t('add.analyse')} icon={ClipboardPaste} onPress={() => router.push('/postings/new')} />
      </EmptyState>
    </QueryStatusPane>
  );
});
