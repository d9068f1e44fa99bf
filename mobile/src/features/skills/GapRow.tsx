import { calculateGapScore, type GapFactors, type Skill } from '@kerteriz/shared/skills';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconTile, ProgressBar, ScalePressable, Text } from '../../components/ui';
import { useIsLargeText } from '../../components/ui/useIsLargeText';
import { useLanguage } from '../../locales';
import { PendingBadge } from '../sync/PendingBadge';
import { formatFactor, formatGapScore } from './formatting';

interface GapRowProps {
  gap: Skill;
  rank: number;
  /** The score that fills the bar. */
  topScore: number;
  isPending: boolean;
  onPress: () => void;
}

export function GapRow({ gap, rank, topScore, isPending, onPress }: GapRowProps): ReactElement {
  const { t } = useTranslation('skills');
  const language = useLanguage();
  const isStacked = useIsLargeText();
  const describeFactor = (name: keyof GapFactors): string =>
    `${gap.estimatedFactors.includes(name) ? '≈' : ''}${formatFactor(gap[name], language)}`;
  const description = (
    <View>
      <View className="flex-row flex-wrap items-center gap-x-2">
        <Text weight="medium" className="max-w-full">
          {gap.name}
        </Text>
        {isPending && <PendingBadge />}
      </View>
      <Text variant="caption" color="secondary">
        {t('gaps.factors', {
          premium: describeFactor('premium'),
          outlook: describeFactor('outlook'),
          weeksToBridge: describeFactor('weeksToBridge'),
        })}
      </Text>
    </View>
  );

  return (
    <ScalePressable onPress={onPress} containerClassName="bg-surface" className="gap-2 px-4 py-3">
      <View className="flex-row items-center justify-between gap-3">
        <IconTile text={String(rank)} tone={rank === 1 ? 'primary' : 'plain'} />
        {!isStacked && <View className="flex-1">{description}</View>}
        <Text variant="heading">{formatGapScore(gap, language)}</Text>
      </View>
      {isStacked && description}
      <ProgressBar fraction={calculateGapScore(gap) / topScore} />
    </ScalePressable>
  );
}
