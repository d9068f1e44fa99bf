import { dailyActionEntity, type DailyAction, type PersonaMap } from '@kerteriz/shared/home';
import { formatDate } from '@kerteriz/shared/locale';
import type { Signal } from '@kerteriz/shared/signals';
import { router } from 'expo-router';
import Radar from 'lucide-react-native/icons/radar';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '../../components/Screen';
import { IconButton } from '../../components/ui';
import { useLanguage } from '../../locales';
import { useApiQuery } from '../../services/api/useApiQuery';
import { useRecords } from '../../services/sync/useRecords';
import { useActiveCv } from '../cv-studio/queries';
import { useOnboardingProfile } from '../onboarding/queries';
import { PayBandCard } from '../pay/PayBandCard';
import { useSignalAlerts, useUnseenSignalCount } from '../signals/queries';
import { SignalCard } from '../signals/SignalCard';
import { AtsScoreCard } from './AtsScoreCard';
import { DailyActionSection } from './DailyActionSection';
import { findFirstName, getDayPeriod } from './greeting';
import { MissingCvCard } from './MissingCvCard';
import { PersonaMapCard } from './PersonaMapCard';
import { PipelineChart } from './PipelineChart';

function isActionForAlert(action: DailyAction | undefined, { applicationIds }: Signal): boolean {
  return action?.kind === 'companyRisk' && applicationIds.some((id) => action.target === `/applications/${id}`);
}

function SignalsButton(): ReactElement {
  const { t } = useTranslation('home');
  const unseenCount = useUnseenSignalCount();
  const label = unseenCount > 0 ? t('unseenSignals', { unseenCount }) : t('signals');
  return (
    <IconButton icon={Radar} label={label} hasIndicator={unseenCount > 0} onPress={() => router.push('/signals')} />
  );
}

export function HomeScreen(): ReactElement {
  const { t } = useTranslation('home');
  const language = useLanguage();
  const actionsQuery = useRecords(dailyActionEntity);
  const cv = useActiveCv().data;
  const profile = useOnboardingProfile().data;
  const personaMap = useApiQuery<PersonaMap>('/persona-map').data;
  // The cards below the daily action do not repeat it.
  const dailyAction = actionsQuery.data?.[0];
  const openAction = dailyAction?.status === 'open' ? dailyAction : undefined;
  const newestAlert = useSignalAlerts().find((alert) => !isActionForAlert(openAction, alert));
  const now = new Date();
  const greeting = [t(`greetings.${getDayPeriod(now)}`), cv && findFirstName(cv.lines, cv.language)]
    .filter(Boolean)
    .join(', ');

  return (
    <Screen
      isTab
      title={greeting}
      subtitle={formatDate(now, language, 'dayMonthWeekday')}
      headerActions={<SignalsButton />}
    >
      <DailyActionSection query={actionsQuery} />
      {cv && <AtsScoreCard cv={cv} />}
      {cv === null && openAction?.kind !== 'uploadCv' && <MissingCvCard />}
      <PipelineChart />
      {newestAlert && <SignalCard signal={newestAlert} />}
      {personaMap && <PersonaMapCard personaMap={personaMap} />}
      {profile && <PayBandCard band={profile.payBand} />}
    </Screen>
  );
}
