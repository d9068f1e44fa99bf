import type { ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedProps } from 'react-native-reanimated';
import Svg, { Circle } from 'react-native-svg';
import { colors } from '../../theme';
import { Text } from './Text';
import { useAnimatedFraction } from './useAnimatedFraction';
import { useAnimatedNumber } from './useAnimatedNumber';

const AnimatedCircle = Animated.createAnimatedComponent(Circle);
const LOW_SCORE_THRESHOLD = 50;

const SIZES = {
  small: { diameter: 46, strokeWidth: 4, variant: 'caption' },
  medium: { diameter: 58, strokeWidth: 5, variant: 'body' },
  large: { diameter: 76, strokeWidth: 7, variant: 'heading' },
  extraLarge: { diameter: 90, strokeWidth: 8, variant: 'title' },
} as const;

interface ScoreRingProps {
  /** From 0 to 100. */
  score: number;
  /** What is scored, for screen readers. */
  label: string;
  size?: keyof typeof SIZES;
  formatScore?: (score: number) => string;
}

export function ScoreRing({ score, label, size = 'medium', formatScore = String }: ScoreRingProps): ReactElement {
  const { diameter, strokeWidth, variant } = SIZES[size];
  const circle = { cx: diameter / 2, cy: diameter / 2, r: (diameter - strokeWidth) / 2, strokeWidth, fill: 'none' };
  const circumference = 2 * Math.PI * circle.r;
  const displayedScore = useAnimatedNumber(score);
  const fraction = useAnimatedFraction(score / 100);
  const arcProps = useAnimatedProps(() => ({ strokeDashoffset: circumference * (1 - fraction.get()) }));

  return (
    <View
      accessible
      role="img"
      aria-label={`${label}: ${formatScore(score)}`}
      className="items-center justify-center"
      style={{ width: diameter, height: diameter }}
    >
      <View className="absolute" style={{ transform: [{ rotate: '-90deg' }] }}>
        <Svg width={diameter} height={diameter}>
          <Circle {...circle} stroke={colors.border} />
          <AnimatedCircle
            {...circle}
            stroke={score < LOW_SCORE_THRESHOLD ? colors.marker : colors.foreground}
            strokeLinecap="round"
            strokeDasharray={circumference}
            animatedProps={arcProps}
          />
        </Svg>
      </View>
      <Text variant={variant} weight="semibold" maxFontSizeMultiplier={1.1}>
        {formatScore(displayedScore)}
      </Text>
    </View>
  );
}
