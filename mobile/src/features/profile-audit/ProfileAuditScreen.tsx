import { formatDate } from '@kerteriz/shared/locale';
import { PROFILE_SECTIONS, type ProfileAudit } from '@kerteriz/shared/profile-audit';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { UpgradeButton } from '../../components/LockedView';
import { CoachButton } from '../../components/OnlineButton';
import { QueryView } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { CoachNote, Skeleton, Text } from '../../components/ui';
import { useLanguage } from '../../locales';
import { useHasFeature } from '../../services/api/accountQueries';
import { AuditForm } from './AuditForm';
import { LockedAudit } from './LockedAudit';
import { useProfileAudits } from './queries';
import { SectionCard } from './SectionCard';

function AuditResult({ audit, previousAudit }: { audit: ProfileAudit; previousAudit?: ProfileAudit }): ReactElement {
  const { t } = useTranslation('profileAudit');
  const date = formatDate(audit.createdAt, useLanguage());
  return (
    <>
      {PROFILE_SECTIONS.map((section) => (
        <SectionCard
          key={section}
          section={section}
          audit={audit[section]}
          previousScore={previousAudit?.[section].score}
        />
      ))}
      <CoachNote text={t('result.confidentiality')} />
      <Text variant="caption" color="secondary" className="text-center">
        {t('result.auditedOn', { date })}
      </Text>
    </>
  );
}

/** Shows the latest audit, which stays readable after a downgrade, or else the form or the plan gate. */
export function ProfileAuditScreen(): ReactElement {
  const { t } = useTranslation('profileAudit');
  const isUnlocked = useHasFeature('profileAudit');
  const query = useProfileAudits();
  const [audit, previousAudit] = query.data?.items ?? [];
  if (isUnlocked && query.data && !audit) return <AuditForm />;

  const auditButton = audit && (
    <CoachButton label={t('result.auditAgain')} onPress={() => router.push('/profile-audit/new')} />
  );
  return (
    <Screen title={t('title')} footer={isUnlocked ? auditButton : <UpgradeButton feature="profileAudit" />}>
      {isUnlocked || audit ? (
        <QueryView query={query} skeleton={<Skeleton count={3} />}>
          {() => audit && <AuditResult audit={audit} previousAudit={previousAudit} />}
        </QueryView>
      ) : (
        <LockedAudit />
      )}
    </Screen>
  );
}
