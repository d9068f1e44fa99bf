import ChartBarDecreasing from 'lucide-react-native/icons/chart-bar-decreasing';
import Plus from 'lucide-react-native/icons/plus';
import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../components/ui';
import type { JobsPane } from './useJobsTabSelection';

interface JobsTabActionsProps {
  pane: JobsPane;
  /** False while the pane shows its empty state, which has the screen's lime button. */
  hasRows: boolean;
  onSelectPane: (pane: JobsPane) => void;
  onOpenSheet: (name: 'add' | 'funnel') => void;
}

export const JobsTabActions = memo(function JobsTabActions(props: JobsTabActionsProps): ReactElement {
  const { pane, hasRows, onSelectPane, onOpenSheet } = props;
  const { t } = useTranslation('tracker');
  return (
    <>
      {pane === 'tracker' && hasRows && (
        <>
          <IconButton icon={ChartBarDecreasing} label={t('funnel.title')} onPress={() => onOpenSheet('funnel')} />
          <IconButton icon={Search} label={t('search.label')} onPress={() => onSelectPane('search')} />
        </>
      )}
      {pane === 'search' && <IconButton icon={X} label={t('search.close')} onPress={() => onSelectPane('tracker')} />}
      <IconButton
        icon={Plus}
        variant={hasRows ? 'primary' : 'glass'}
        label={t('add.title')}
        onPress={() => onOpenSheet('add')}
      />
    </>
  );
});
