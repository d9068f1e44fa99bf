import ArrowRight from 'lucide-react-native/icons/arrow-right';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Badge, Card, Icon, Text, useAnimatedNumber } from '../../components/ui';

interface ScoreChangeCardProps {
  before: number;
  after: number;
  /** The selection differs from the one that `after` was calculated for. */
  isStale: boolean;
}

export function ScoreChangeCard({ before, after, isStale }: ScoreChangeCardProps): ReactElement {
  const { t } = useTranslation('tailoring');
  const displayedScore = useAnimatedNumber(after);
  return (
    <Card variant="filled" className="gap-2">
      <View className="flex-row flex-wrap items-center justify-between gap-2">
        <View accessible role="img" aria-label={t('score.description', { before, after })} className="max-w-full">
          <Text variant="small" color="secondary">
            {t('score.label')}
          </Text>
          <View className="flex-row items-center gap-2">
            <Text variant="display" color="secondary">
              {before}
            </Text>
            <Icon icon={ArrowRight} />
            <Text variant="display">{isStale ? '…' : displayedScore}</Text>
          </View>
        </View>
        <Badge icon={ShieldCheck} tone="success" label={t('score.nothingAdded')} />
      </View>
      {isStale && (
        <Text variant="caption" color="secondary">
          {t('score.updatesOnSave')}
        </Text>
      )}
    </Card>
  );
}
