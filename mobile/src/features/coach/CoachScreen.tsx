import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '../../components/Screen';
import { CoachTiles } from './CoachTiles';
import { InterviewCard } from './InterviewCard';
import { RecentWork } from './RecentWork';

export function CoachScreen(): ReactElement {
  const { t } = useTranslation(['coach', 'common']);
  return (
    <Screen isTab title={t('common:tabs.coach')} subtitle={t('subtitle')}>
      <InterviewCard />
      <CoachTiles />
      <RecentWork />
    </Screen>
  );
}
