import { formatDate } from '@kerteriz/shared/locale';
import { hasFeature, type PlanFeature } from '@kerteriz/shared/plans';
import { router } from 'expo-router';
import ChartColumns from 'lucide-react-native/icons/chart-no-axes-column-increasing';
import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import Radar from 'lucide-react-native/icons/radar';
import Settings from 'lucide-react-native/icons/settings';
import UserRoundCheck from 'lucide-react-native/icons/user-round-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '../../components/Screen';
import { Badge, IconButton, ListGroup, ListRow, type ListRowProps } from '../../components/ui';
import { useLanguage } from '../../locales';
import { useUser } from '../../services/api/accountQueries';
import { useAcademySummary } from '../academy/queries';
import { PlanBadge } from '../billing/PlanBadge';
import { PlanSummaryCard } from '../billing/PlanSummaryCard';
import { useLogEntries } from '../logbook/queries';
import { useUnseenSignalCount } from '../signals/queries';
import { useSkillsSummary } from '../skills/queries';
import { ProfileHeader } from './ProfileHeader';

interface FeatureRowProps extends Pick<ListRowProps, 'icon' | 'subtitle' | 'badge'> {
  name: 'skills' | 'logbook' | 'academy' | 'signals' | 'expertSession';
  href: string;
  /** While the user's plan lacks this feature, a badge names the plan needed. */
  feature?: PlanFeature;
}

function FeatureRow({ name, href, feature, icon, subtitle, badge }: FeatureRowProps): ReactElement {
  const { t } = useTranslation('account');
  const { plan } = useUser();
  const isLocked = feature !== undefined && !hasFeature(plan, feature);
  return (
    <ListRow
      icon={icon}
      title={t(`me.${name}.title`)}
      subtitle={subtitle ?? t(`me.${name}.subtitle`)}
      badge={isLocked ? <PlanBadge feature={feature} /> : badge}
      onPress={() => router.push(href)}
    />
  );
}

export function MeScreen(): ReactElement {
  const language = useLanguage();
  const latestEntry = useLogEntries().data?.[0];
  const unseenCount = useUnseenSignalCount();
  const { t } = useTranslation(['account', 'common', 'signals']);
  const settingsButton = (
    <IconButton icon={Settings} label={t('settings.title')} onPress={() => router.push('/settings')} />
  );
  return (
    <Screen isTab title={t('common:tabs.me')} headerActions={settingsButton}>
      <ProfileHeader />
      <PlanSummaryCard />
      <ListGroup>
        <FeatureRow name="skills" icon={ChartColumns} href="/skills" subtitle={useSkillsSummary()} />
        <FeatureRow
          name="logbook"
          icon={NotebookPen}
          href="/logbook"
          subtitle={
            latestEntry && t('me.logbook.latest', { date: formatDate(latestEntry.date, language, 'dayMonthYear') })
          }
        />
        <FeatureRow name="academy" icon={GraduationCap} href="/academy" subtitle={useAcademySummary()} />
        <FeatureRow
          name="signals"
          icon={Radar}
          href="/signals"
          feature="signals"
          badge={unseenCount > 0 && <Badge tone="primary" label={t('signals:unseenCount', { unseenCount })} />}
        />
        <FeatureRow name="expertSession" icon={UserRoundCheck} href="/expert-session" feature="expertSession" />
      </ListGroup>
    </Screen>
  );
}
