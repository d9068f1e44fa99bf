import { findBlanks, type ProfileSection, type SectionAudit } from '@kerteriz/shared/profile-audit';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { CopyButton } from '../../components/CopyButton';
import { Badge, Card, HighlightedText, Text } from '../../components/ui';

export function RewriteCard({ section, audit }: { section: ProfileSection; audit: SectionAudit }): ReactElement {
  const { t } = useTranslation('profileAudit');
  const { original, rewrite, rewriteScore } = audit;
  const isUnchanged = rewrite === original;
  const blanks = isUnchanged ? [] : findBlanks(rewrite);
  const rewriteLabel = t(original ? 'result.rewrite' : 'result.firstDraft');
  return (
    <Card className="gap-3">
      <View className="flex-row flex-wrap items-center justify-between gap-2">
        <Text weight="semibold">{isUnchanged ? t('result.kept') : rewriteLabel}</Text>
        {!isUnchanged && <Badge tone="tint" label={t('result.rewriteScore', { score: rewriteScore })} />}
      </View>
      {section === 'headline' && original !== '' && !isUnchanged && (
        <Text variant="small" color="secondary" className="line-through">
          {original}
        </Text>
      )}
      <HighlightedText selectable text={rewrite} highlights={blanks} isMarked />
      {blanks.length > 0 && (
        <Text variant="caption" color="secondary">
          {t('result.blanks')}
        </Text>
      )}
      <CopyButton
        text={rewrite}
        variant="dark"
        accessibilityLabel={t('result.copy', { section: t(`sections.${section}`) })}
        className="self-start"
      />
    </Card>
  );
}
