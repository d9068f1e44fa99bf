import { calculateGapScore, type GapFactors, type Skill } from '@kerteriz/shared/skills';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AdaptiveRow, IconTile, ProgressBar, ScalePressable, Text } from '../../components/ui';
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
  const describeFactor = (name: keyof GapFactors): string =>
    `${gap.estimatedFactors.includes(name) ? '≈' : ''}${formatFactor(gap[name], language)}`;
  return (
    <ScalePressable onPress={onPress} containerClassName="bg-surface" className="gap-2 px-4 py-3">
      <AdaptiveRow leading={<IconTile text={String(rank)} tone={rank === 1 ? 'primary' : 'plain'} />}>
        <View className="flex-row items-center gap-3">
          <Text weight="medium" className="flex-1">
            {gap.name}
          </Text>
          <Text variant="heading">{formatGapScore(gap, language)}</Text>
        </View>
        <Text variant="small" color="secondary">
          {t('gaps.factors', {
            premium: describeFactor('premium'),
            outlook: describeFactor('outlook'),
            weeksToBridge: describeFactor('weeksToBridge'),
          })}
        </Text>
      </AdaptiveRow>
      {isPending && (
        <View className="self-end">
          <PendingBadge />
        </View>
      )}
      <ProgressBar fraction={calculateGapScore(gap) / topScore} />
    </ScalePressable>
  );
}
