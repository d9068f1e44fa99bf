import type { ProfileSection, SectionAudit } from '@kerteriz/shared/profile-audit';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { CopyButton } from '../../components/CopyButton';
import { Button, Card, ScoreRing, Text } from '../../components/ui';
import { AdaptiveRow } from '../../components/ui/AdaptiveRow';
import { ScoreDelta } from '../cv-studio/ScoreDelta';
import { ReasonsSheet } from './ReasonsSheet';
import { RewriteBox } from './RewriteBox';

interface SectionCardProps {
  section: ProfileSection;
  audit: SectionAudit;
  previousScore: number | undefined;
}

export function SectionCard({ section, audit, previousScore = audit.score }: SectionCardProps): ReactElement {
  const { t } = useTranslation('profileAudit');
  const [areReasonsOpen, setAreReasonsOpen] = useState(false);
  const values = { section: t(`sections.${section}`) };
  const problem = audit.reasons[0]?.problem;
  return (
    <Card className="gap-3">
      <AdaptiveRow leading={<ScoreRing score={audit.score} label={t('result.score', values)} />}>
        <View className="flex-row flex-wrap items-center gap-2">
          <Text role="heading" weight="semibold">
            {values.section}
          </Text>
          <ScoreDelta points={audit.score - previousScore} />
        </View>
        <Text variant="small" color="secondary">
          {problem?.critique ?? t('result.noProblem')}
        </Text>
      </AdaptiveRow>
      {problem && <Text variant="small">{problem.fix}</Text>}
      <RewriteBox audit={audit} showsOriginal={section === 'headline'} />
      <View className="flex-row flex-wrap justify-between gap-y-2">
        <CopyButton text={audit.rewrite} accessibilityLabel={t('result.copy', values)} />
        <Button
          label={t('result.reasons')}
          accessibilityLabel={t('result.showReasons', values)}
          variant="ghost"
          size="small"
          onPress={() => setAreReasonsOpen(true)}
        />
      </View>
      <ReasonsSheet
        title={`${t('result.score', values)}: ${audit.score}`}
        reasons={audit.reasons}
        isOpen={areReasonsOpen}
        onClose={() => setAreReasonsOpen(false)}
      />
    </Card>
  );
}
