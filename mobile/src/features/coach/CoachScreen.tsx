import { useDeferredValue, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '../../components/Screen';
import { CoachTiles } from './CoachTiles';
import { InterviewCard } from './InterviewCard';
import { RecentWork } from './RecentWork';

/** The list is mostly below the screen, so it mounts in a later render than the cards above it. */
function DeferredRecentWork(): ReactElement | false {
  return useDeferredValue(true, false) && <RecentWork />;
}

export function CoachScreen(): ReactElement {
  const { t } = useTranslation(['coach', 'common']);
  return (
    <Screen isTab title={t('common:tabs.coach')} subtitle={t('subtitle')}>
      <InterviewCard />
      <CoachTiles />
      <DeferredRecentWork />
    </Screen>
  );
}
