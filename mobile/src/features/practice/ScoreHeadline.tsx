import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Badge, ScoreRing, Text, useIsLargeText } from '../../components/ui';

interface ScoreHeadlineProps {
  score: number;
  /** What is scored, for screen readers. */
  scoreLabel: string;
  headline: string;
  caption?: string;
  comparison?: { previousScore: number; label: string };
}

export function ScoreHeadline({ score, scoreLabel, headline, caption, comparison }: ScoreHeadlineProps): ReactElement {
  const isStacked = useIsLargeText();
  return (
    <>
      <View className={`gap-4 ${isStacked ? '' : 'flex-row items-center'}`}>
        <ScoreRing score={score} label={scoreLabel} size="extraLarge" />
        <View className={`gap-1 ${isStacked ? '' : 'flex-1'}`}>
          {caption !== undefined && (
            <Text variant="small" color="secondary">
              {caption}
            </Text>
          )}
          <Text role="heading" variant="heading">
            {headline}
          </Text>
        </View>
      </View>
      {comparison && (
        <Badge
          size="large"
          tone={score > comparison.previousScore ? 'success' : 'neutral'}
          label={comparison.label}
          className="self-start"
        />
      )}
    </>
  );
}
