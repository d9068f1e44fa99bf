import { findBlanks, type SectionAudit } from '@kerteriz/shared/profile-audit';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Badge, Text } from '../../components/ui';
import { HighlightedText } from '../../components/ui/HighlightedText';

interface RewriteBoxProps {
  audit: SectionAudit;
  showsOriginal: boolean;
}

export function RewriteBox({
  audit: { original, rewrite, rewriteScore },
  showsOriginal,
}: RewriteBoxProps): ReactElement {
  const { t } = useTranslation('profileAudit');
  const isUnchanged = rewrite === original;
  const blanks = isUnchanged ? [] : findBlanks(rewrite);
  const rewriteLabel = t(original ? 'result.rewrite' : 'result.firstDraft');
  return (
    <View className="gap-2 rounded-input bg-surface p-3">
      <View className="flex-row flex-wrap items-center justify-between gap-2">
        <Text variant="caption" weight="medium" color="secondary">
          {isUnchanged ? t('result.kept') : rewriteLabel}
        </Text>
        {!isUnchanged && <Badge tone="plain" label={t('result.rewriteScore', { score: rewriteScore })} />}
      </View>
      {showsOriginal && original !== '' && !isUnchanged && (
        <Text variant="small" color="secondary" className="line-through">
          {original}
        </Text>
      )}
      <HighlightedText variant="small" selectable text={rewrite} highlights={blanks} isMarked />
      {blanks.length > 0 && (
        <Text variant="caption" color="secondary">
          {t('result.blanks')}
        </Text>
      )}
    </View>
  );
}
