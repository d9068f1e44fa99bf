import { selectOpenTasks } from '@kerteriz/shared/academy';
import { router } from 'expo-router';
import partition from 'lodash/partition';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { QueryView } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { Button } from '../../components/ui';
import { ProgressCard } from './ProgressCard';
import { useAcademy, type Academy } from './queries';
import { WeekTimeline } from './WeekTimeline';
import { WeekView } from './WeekView';

function AcademyOverview({ academy }: { academy: Academy }): ReactElement {
  const { t } = useTranslation('academy');
  const { weeks, currentWeek, progress } = academy;
  const [upcomingWeeks, completedWeeks] = partition(
    weeks.filter((week) => week !== currentWeek),
    (week) => selectOpenTasks(week, progress.tasksDone).length > 0,
  );
  return (
    <>
      {currentWeek ? (
        <WeekView academy={academy} week={currentWeek} />
      ) : (
        <ProgressCard academy={academy} label={t('finished.label')} title={t('finished.title')}>
          <Button label={t('finished.logbook')} size="small" onPress={() => router.push('/logbook')} />
        </ProgressCard>
      )}
      <WeekTimeline title={t('upcoming')} weeks={upcomingWeeks} tasksDone={progress.tasksDone} />
      <WeekTimeline title={t('completed')} weeks={completedWeeks} tasksDone={progress.tasksDone} />
    </>
  );
}

export function AcademyScreen(): ReactElement {
  const { t } = useTranslation('academy');
  return (
    <Screen title={t('title')}>
      <QueryView query={useAcademy()}>{(academy) => <AcademyOverview academy={academy} />}</QueryView>
    </Screen>
  );
}
