import { formatDate } from '@kerteriz/shared/locale';
import type { ProfileAudit, ProfileSection } from '@kerteriz/shared/profile-audit';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AdaptiveRow, AnimatedItem, CoachNote, ListGroup, Section, Text } from '../../components/ui';
import { useLanguage } from '../../locales';
import { ScoreDelta } from '../cv-studio/ScoreDelta';
import { ReasonRow } from './ReasonRow';
import { RewriteCard } from './RewriteCard';
import { SectionTabs } from './SectionTabs';

interface AuditResultProps {
  audit: ProfileAudit;
  previousAudit: ProfileAudit | undefined;
}

export function AuditResult({ audit, previousAudit = audit }: AuditResultProps): ReactElement {
  const { t } = useTranslation('profileAudit');
  const date = formatDate(audit.createdAt, useLanguage());
  const [section, setSection] = useState<ProfileSection>('headline');
  const { score, reasons } = audit[section];
  const scoreChange = score - previousAudit[section].score;
  return (
    <>
      <SectionTabs audit={audit} selectedSection={section} onSelect={setSection} />
      <AnimatedItem key={section}>
        <View className="gap-4">
          <AdaptiveRow trailing={scoreChange !== 0 && <ScoreDelta points={scoreChange} />}>
            <Text role="heading" variant="heading">
              {reasons[0]?.problem?.critique ?? t('result.noProblem')}
            </Text>
          </AdaptiveRow>
          <RewriteCard section={section} audit={audit[section]} />
          <Section title={t('result.reasons')} detail={t('result.auditedOn', { date })}>
            <ListGroup>
              {reasons.map((reason) => (
                <ReasonRow key={reason.label} {...reason} />
              ))}
            </ListGroup>
          </Section>
        </View>
      </AnimatedItem>
      <CoachNote text={t('result.confidentiality')} />
    </>
  );
}
