import { findBlanks, type SectionAudit } from '@kerteriz/shared/profile-audit';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Badge, Text } from '../../components/ui';
import { HighlightedText } from '../tailoring/HighlightedText';

interface RewriteBoxProps {
  audit: SectionAudit;
  showsOriginal: boolean;
}

export function RewriteBox({
  audit: { original, rewrite, rewriteScore },
  showsOriginal,
}: RewriteBoxProps): ReactElement {
  const { t } = useTranslation('profileAudit');
  const isKept = rewrite === original;
  const blanks = isKept ? [] : findBlanks(rewrite);
  const rewriteLabel = t(original ? 'result.rewrite' : 'result.firstDraft');
  return (
    <View className="gap-2 rounded-input bg-surface p-3">
      <View className="flex-row flex-wrap items-center justify-between gap-2">
        <Text variant="caption" weight="medium" color="secondary">
          {isKept ? t('result.kept') : rewriteLabel}
        </Text>
        {!isKept && <Badge tone="plain" label={t('result.rewriteScore', { score: rewriteScore })} />}
      </View>
      {showsOriginal && original !== '' && !isKept && (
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
    </View>
  );
}
