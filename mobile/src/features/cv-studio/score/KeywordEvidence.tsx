import Check from 'lucide-react-native/icons/check';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Badge, Button, Section } from '../../../components/ui';
import type { PaneProps } from '../paneProps';

const STATUSES = ['listed', 'missing', 'backed'] as const;

/** Groups the keywords by credit. One that has a fix is a button that opens it. */
export function KeywordEvidence({ cv, report, onOpenFix }: PaneProps): ReactElement[] {
  const { t } = useTranslation('cvStudio');
  return STATUSES.flatMap((status) => {
    const keywords = report.keywords.items.filter((keyword) => keyword.status === status);
    if (keywords.length === 0) return [];
    const badgeProps = status === 'backed' ? ({ tone: 'success', icon: Check } as const) : {};
    return (
      <Section key={status} title={t(`score.keywordStatuses.${status}`)} detail={String(keywords.length)}>
        <View className="flex-row flex-wrap items-center gap-2">
          {keywords.map(({ id, label }) => {
            const fix = cv.fixes.find(({ keyword }) => keyword?.id === id);
            return fix ? (
              <Button
                key={id}
                label={label}
                icon={Plus}
                variant="secondary"
                size="small"
                className="max-w-full"
                onPress={() => onOpenFix(fix)}
              />
            ) : (
              <Badge key={id} label={label} size="large" {...badgeProps} />
            );
          })}
        </View>
      </Section>
    );
  });
}
