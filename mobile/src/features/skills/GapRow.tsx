import { calculateGapScore, type GapFactors, type Skill } from '@kerteriz/shared/skills';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconTile, ProgressBar, ScalePressable, Text } from '../../components/ui';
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
      <View className="flex-row items-center gap-3">
        <IconTile text={String(rank)} tone={rank === 1 ? 'primary' : 'plain'} />
        <View className="flex-1">
          <View className="flex-row items-center gap-2">
            <View className="flex-1 flex-row flex-wrap items-center gap-x-2">
              <Text weight="medium" className="max-w-full">
                {gap.name}
              </Text>
              {isPending && <PendingBadge />}
            </View>
            <Text variant="heading">{formatGapScore(gap, language)}</Text>
          </View>
          <Text variant="small" color="secondary">
            {t('gaps.factors', {
              premium: describeFactor('premium'),
              outlook: describeFactor('outlook'),
              weeksToBridge: describeFactor('weeksToBridge'),
            })}
          </Text>
        </View>
      </View>
      <ProgressBar fraction={calculateGapScore(gap) / topScore} />
    </ScalePressable>
  );
}
